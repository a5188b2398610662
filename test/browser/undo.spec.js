import {openAppWithJobs, openScreen, returnToJobs} from './support/app';
import {copyText} from './support/clipboard';
import {expect, test} from './support/fixtures';
import {swipeByTouch} from './support/gestures';
import {DEN_JOB, HALL_JOB, STUDIO_JOB} from './support/jobs';
import {getAlert, getButton, getJobRow, getJobRows} from './support/locators';

const UNDO_TIMEOUT_MS = 5000;
// Covers the toast's animation and the planner's timers.
const SETTLE_DURATION_MS = 1000;
const ALL_ROWS = [/^Den/, /^Hall/, /^Studio/];

const deleteJob = async (page, room) => {
  await swipeByTouch(getJobRow(page, room));
  await expect(getJobRow(page, room)).toBeHidden();
  await expect(getButton(page, 'Undo')).toBeAttached();
  await page.clock.runFor(SETTLE_DURATION_MS);
};

test.beforeEach(async ({page}) => {
  await page.clock.install({time: '2027-01-04T09:00:00'});
  await openAppWithJobs(page, [DEN_JOB, HALL_JOB, STUDIO_JOB]);
  await page.clock.pauseAt('2027-01-04T10:00:00');
});

test('Undo still works just before 5 seconds have passed', async ({page}) => {
  await deleteJob(page, 'Hall');

  await page.clock.runFor(UNDO_TIMEOUT_MS - SETTLE_DURATION_MS - 1);
  await getButton(page, 'Undo').tap();

  await expect(getJobRows(page)).toHaveText(ALL_ROWS);
});

test('Undo ends after 5 seconds', async ({page}) => {
  await deleteJob(page, 'Hall');

  await page.clock.runFor(UNDO_TIMEOUT_MS - SETTLE_DURATION_MS);

  await expect(getButton(page, 'Undo')).toBeHidden();
  await expect(getJobRows(page)).toHaveText([/^Den/, /^Studio/]);
});

test('one Undo restores two quick deletes in their order', async ({page}) => {
  await deleteJob(page, 'Den');
  await deleteJob(page, 'Studio');

  await getButton(getAlert(page, '2 jobs deleted'), 'Undo').tap();

  await expect(getJobRows(page)).toHaveText(ALL_ROWS);
});

test('the Copied toast leaves Undo available', async ({page}) => {
  await deleteJob(page, 'Hall');
  await openScreen(page, 'Receipt');
  await copyText(page);
  await expect(getAlert(page, 'Copied')).toBeVisible();
  await page.clock.runFor(SETTLE_DURATION_MS);

  await getButton(page, 'Undo').tap();

  await returnToJobs(page);
  await expect(getJobRows(page)).toHaveText(ALL_ROWS);
});
