import {openAppWithJobs} from './support/app';
import {expect, test} from './support/fixtures';
import {
  SHORT_SWIPE_DISTANCE,
  swipeByMouse,
  swipeByTouch,
} from './support/gestures';
import {DEN_JOB, HALL_JOB} from './support/jobs';
import {getHeading, getJobRow, getJobRows, getText} from './support/locators';

const POINTERS = [
  {name: 'touch', hasTouch: true, swipeRow: swipeByTouch},
  {name: 'mouse', hasTouch: false, swipeRow: swipeByMouse},
];

for (const {name, hasTouch, swipeRow} of POINTERS) {
  test.describe(`by ${name}`, () => {
    test.use({hasTouch});
    test.beforeEach(({page}) => openAppWithJobs(page, [DEN_JOB, HALL_JOB]));

    test('a long swipe deletes the job without opening the editor', async ({
      page,
    }) => {
      await swipeRow(getJobRow(page, 'Den'));

      await expect(getJobRows(page)).toHaveText([/^Hall/]);
      await expect(getHeading(page, 'Edit job')).toBeHidden();
    });

    test('a short swipe returns the row without opening the editor', async ({
      page,
    }) => {
      const row = getJobRow(page, 'Den');
      const initialBox = await row.boundingBox();

      await swipeRow(row, SHORT_SWIPE_DISTANCE);

      await expect(getText(page, 'Delete')).toBeHidden();
      await expect.poll(() => row.boundingBox()).toEqual(initialBox);
      await expect(getJobRows(page)).toHaveCount(2);
      await expect(getHeading(page, 'Edit job')).toBeHidden();
    });

    test('a row opens the editor again after a short swipe', async ({page}) => {
      await swipeRow(getJobRow(page, 'Den'), SHORT_SWIPE_DISTANCE);
      await expect(getText(page, 'Delete')).toBeHidden();

      await getJobRow(page, 'Den').click();

      await expect(getHeading(page, 'Edit job')).toBeVisible();
    });
  });
}
