import {openAppWithJobs} from './support/app';
import {expect, test} from './support/fixtures';
import {
  LONG_SWIPE_DISTANCE,
  SHORT_SWIPE_DISTANCE,
  dragByMouse,
  dragByTouch,
} from './support/gestures';
import {DEN_JOB, HALL_JOB} from './support/jobs';
import {getHeading, getJobRow, getJobRows, getText} from './support/locators';

const POINTERS = [
  {name: 'touch', hasTouch: true, dragRow: dragByTouch},
  {name: 'mouse', hasTouch: false, dragRow: dragByMouse},
];

for (const {name, hasTouch, dragRow} of POINTERS) {
  /** Swipes the Den row and waits until its Delete label is gone again. */
  const swipeRow = async (page, distance) => {
    const releasePointer = await dragRow(getJobRow(page, 'Den'), distance);
    await expect(getText(page, 'Delete')).toBeVisible();
    await releasePointer();
    await expect(getText(page, 'Delete')).toBeHidden();
  };

  test.describe(`by ${name}`, () => {
    test.use({hasTouch});
    test.beforeEach(({page}) => openAppWithJobs(page, [DEN_JOB, HALL_JOB]));

    test('a long swipe deletes the job without opening the editor', async ({
      page,
    }) => {
      await swipeRow(page, LONG_SWIPE_DISTANCE);

      await expect(getJobRows(page)).toHaveText([/^Hall/]);
      await expect(getHeading(page, 'Edit job')).toBeHidden();
    });

    test('a short swipe neither deletes nor opens the job', async ({page}) => {
      await swipeRow(page, SHORT_SWIPE_DISTANCE);

      await expect(getJobRows(page)).toHaveText([/^Den/, /^Hall/]);
      await expect(getJobRow(page, 'Den')).toBeInViewport({ratio: 1});
      await expect(getHeading(page, 'Edit job')).toBeHidden();
    });

    test('a row opens the editor again after a short swipe', async ({page}) => {
      await swipeRow(page, SHORT_SWIPE_DISTANCE);

      await getJobRow(page, 'Den').click();

      await expect(getHeading(page, 'Edit job')).toBeVisible();
    });
  });
}
