import {
  openApp,
  openAppWithJobs,
  openScreen,
  reloadApp,
  returnToJobs,
} from './support/app';
import {copyText} from './support/clipboard';
import {
  addJob,
  createSizeFields,
  expectFields,
  fillFields,
  saveJob,
  startJob,
} from './support/editor';
import {expect, test} from './support/fixtures';
import {swipeByTouch} from './support/gestures';
import {DEN_FIELDS, DEN_JOB, HALL_JOB} from './support/jobs';
import {
  getAlert,
  getButton,
  getDocumentBlocks,
  getField,
  getHeading,
  getJobRow,
  getJobRows,
  getLabeledValue,
  getRadio,
  getText,
} from './support/locators';
import {disableToastTimeouts} from './support/toasts';

const DISCLAIMER =
  'Estimate only — verify rabbet, reveal, cutter settings, glazing fit and shop requirements.';

const expectReceiptLines = (page, expectedLines) =>
  expect
    .poll(async () => (await getDocumentBlocks(page).textContent()).split('\n'))
    .toEqual(expect.arrayContaining(expectedLines));

const changeMountStyle = async (page, room, mountStyle) => {
  await getJobRow(page, room).tap();
  await getRadio(page, mountStyle).tap();
  await saveJob(page);
};

test('a fresh install shows the empty list and the empty receipt', async ({
  page,
}) => {
  await openApp(page);
  await expect(getHeading(page, 'No frame jobs yet')).toBeVisible();
  await expect(getButton(page, 'Add job')).toBeEnabled();

  await openScreen(page, 'Receipt');
  await expect(getHeading(page, 'Add a job to build a receipt')).toBeVisible();
});

test('an opening taller than the artwork is saved with a warning', async ({
  page,
}) => {
  const warning = 'Opening larger than artwork (height, 0.5 a side)';
  await openApp(page);

  await startJob(page, {
    Room: 'Hall',
    ...createSizeFields('16x20', '11x14'),
    'Mat border': '2.5',
    Quantity: '2',
  });
  await expect(getRadio(page, 'Matted')).toBeChecked();
  await expect(getLabeledValue(page, 'Opening')).toHaveText('11×15 in');
  await expect(getText(page, warning)).toBeVisible();

  await saveJob(page);
  await expect(getJobRow(page, 'Hall')).toContainText('Opening 11×15');
  await expect(getJobRow(page, 'Hall')).toContainText(warning);
});

test('two matted 16×20 frames cost 46.00 with the default materials', async ({
  page,
}) => {
  await openApp(page);

  await addJob(page, DEN_FIELDS);

  await expect(getJobRow(page, 'Den')).toContainText('Overlap under 0.25');
  await expect(getLabeledValue(page, 'Frames')).toHaveText('2');
  await expect(getLabeledValue(page, 'Estimated cost')).toHaveText('$46.00');
  await openScreen(page, 'Receipt');
  await expectReceiptLines(page, [
    'Den · matted · 2 × frame 16×20 · opening 12×16',
    'Mat area: 640 sq in (704 with waste)',
    'Mat boards: 1 · $12.00',
    'Backing boards: 1 · $8.00',
    'Glazing (glass): 1 · $20.00',
    'Kits: 2 in 2 packs · $6.00',
    'Total: $46.00',
  ]);
});

test('changing to a double mat doubles the mat area', async ({page}) => {
  await openAppWithJobs(page, [DEN_JOB]);

  await changeMountStyle(page, 'Den', 'Double mat');

  await openScreen(page, 'Receipt');
  await expectReceiptLines(page, [
    'Mat area: 1280 sq in (1408 with waste)',
    expect.stringContaining('Mat boards: 2 · $24.00'),
  ]);
});

test('a border of 9 on a 16×20 frame shows an error and disables Save', async ({
  page,
}) => {
  await openAppWithJobs(page, [DEN_JOB]);
  await getJobRow(page, 'Den').tap();
  await expect(getButton(page, 'Save')).toBeEnabled();

  await getField(page, 'Mat border').fill('9');

  await expect(getAlert(page, 'Must be less than 8')).toBeVisible();
  await expect(getButton(page, 'Save')).toBeDisabled();
});

test('a 30×40 frame is marked as exceeding the glazing sheet', async ({
  page,
}) => {
  await openAppWithJobs(page, [
    {room: 'Den', frame: '30x40', art: '25x35', border: '3'},
  ]);

  await openScreen(page, 'Receipt');

  await expect(getText(page, 'Job Den exceeds glazing sheet')).toBeVisible();
  await expectReceiptLines(page, [
    'Glazing (glass): 2 · $40.00 !',
    'Job Den exceeds glazing sheet',
  ]);
});

test('Undo restores a swiped job with the same values', async ({page}) => {
  await disableToastTimeouts(page);
  await openAppWithJobs(page, [{...DEN_JOB, note: 'oak frames'}]);

  await swipeByTouch(getJobRow(page, 'Den'));
  await expect(getHeading(page, 'No frame jobs yet')).toBeVisible();
  await getButton(page, 'Undo').tap();

  await getJobRow(page, 'Den').tap();
  await expectFields(page, {...DEN_FIELDS, 'Shop note': 'oak frames'});
  await expect(getRadio(page, 'Matted')).toBeChecked();
});

test('Copy puts the previewed receipt on the clipboard', async ({page}) => {
  await disableToastTimeouts(page);
  await openAppWithJobs(page, [DEN_JOB, HALL_JOB]);
  await openScreen(page, 'Receipt');

  const copiedText = await copyText(page);

  await expect(getAlert(page, 'Copied')).toBeVisible();
  expect(copiedText).toBe(await getDocumentBlocks(page).textContent());
  expect(copiedText.split('\n').at(-1)).toBe(DISCLAIMER);
});

test('switching to centimetres converts the frame and the totals', async ({
  page,
}) => {
  await openAppWithJobs(page, [DEN_JOB]);

  await openScreen(page, 'Settings');
  await getRadio(page, 'Centimetres').tap();
  await returnToJobs(page);

  await expect(getJobRow(page, 'Den')).toContainText('Frame 40.64×50.8');
  await openScreen(page, 'Receipt');
  await expectReceiptLines(page, [
    'Mat area: 4129.02 sq cm (4541.93 with waste)',
    'Total: $46.00',
  ]);
});

test('jobs and materials saved offline survive a restart', async ({
  context,
  page,
}) => {
  const materialFields = {'Mat sheet price': '15.50', Waste: '20'};
  await openApp(page);
  await context.setOffline(true);
  await addJob(page, DEN_FIELDS);
  await addJob(page, {...DEN_FIELDS, Room: 'Hall'});
  await openScreen(page, 'Materials');
  await fillFields(page, materialFields);
  await getRadio(page, 'Acrylic').tap();
  await expect(getRadio(page, 'Acrylic')).toBeChecked();

  // A phone holds the bundle; the browser has to fetch it again.
  await context.setOffline(false);
  await reloadApp(page);
  await context.setOffline(true);

  await expect(getJobRows(page)).toContainText(['Den', 'Hall']);
  await expect(getLabeledValue(page, 'Estimated cost')).toHaveText('$99.00');
  await openScreen(page, 'Materials');
  await expectFields(page, materialFields);
  await expect(getRadio(page, 'Acrylic')).toBeChecked();
});

test('a job with no mat counts backing and glazing but no mat area', async ({
  page,
}) => {
  await openAppWithJobs(page, [DEN_JOB]);

  await changeMountStyle(page, 'Den', 'No mat');

  await openScreen(page, 'Receipt');
  await expectReceiptLines(page, [
    'Mat area: 0 sq in (0 with waste)',
    'Mat boards: 0 · $0.00',
    'Backing boards: 1 · $8.00',
    'Glazing (glass): 1 · $20.00',
  ]);
});
