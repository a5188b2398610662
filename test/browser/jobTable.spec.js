import {openApp, openScreen, reloadApp, waitForJobsScreen} from './support/app';
import {copyText} from './support/clipboard';
import {expect, test} from './support/fixtures';
import {
  getAlert,
  getButton,
  getField,
  getHeading,
  getJobRows,
  getText,
} from './support/locators';
import {disableToastTimeouts} from './support/toasts';

const SPREADSHEET_ROWS = [
  'Room\tFrame\tArtwork\tBorder\tQty',
  'Den\t16 x 20\t12 x 16\t2 1/4\t2',
  'Hall\t8 x 10\t5 x 7\t1,75\t1',
].join('\n');

const copyAllJobs = async page => {
  await openScreen(page, 'Settings');
  return copyText(page, 'Copy all jobs');
};

test('all jobs copied and pasted into an empty app are restored exactly', async ({
  page,
}) => {
  await openApp(page, '/?sample=shop');
  const originalTable = await copyAllJobs(page);
  await openApp(page);
  await expect(getHeading(page, 'No frame jobs yet')).toBeVisible();

  await openScreen(page, 'Paste jobs');
  await getField(page, 'Pasted rows').press('ControlOrMeta+v');
  await expect(getText(page, '40 jobs to add')).toBeVisible();
  await getButton(page, 'Add jobs').tap();
  await waitForJobsScreen(page);
  await reloadApp(page);

  expect(await copyAllJobs(page)).toBe(originalTable);
});

test('Undo removes the jobs added from spreadsheet rows', async ({page}) => {
  await disableToastTimeouts(page);
  await openApp(page);
  await openScreen(page, 'Paste jobs');
  await getField(page, 'Pasted rows').fill(SPREADSHEET_ROWS);
  await getButton(page, 'Add jobs').tap();
  await expect(getJobRows(page)).toHaveText([/^Den/, /^Hall/]);

  await getButton(getAlert(page, '2 jobs added'), 'Undo').tap();

  await expect(getHeading(page, 'No frame jobs yet')).toBeVisible();
});
