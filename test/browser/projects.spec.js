import {openApp, openScreen, returnToJobs} from './support/app';
import {copyText} from './support/clipboard';
import {
  createSizeFields,
  fillFields,
  saveJob,
  startJob,
} from './support/editor';
import {expect, test} from './support/fixtures';
import {DEN_FIELDS} from './support/jobs';
import {
  getButton,
  getDialog,
  getJobRow,
  getJobRows,
  getLabeledValue,
  getRadio,
  getTab,
  getText,
} from './support/locators';

const EXPECTED_ORDER = `Fourply materials order
4 Jan 2027 · sizes in inches

Frames
5 × frame 11×14

Sheets
1 × mat board 32×40 · Ivory
1 × backing board 32×40
2 × glass sheet 24×36

Hardware
5 × pack of 1 hanging kit

Estimate only — verify rabbet, reveal, cutter settings, glazing fit and shop requirements.`;

// The cuts that follow depend on the planner's search, so only their sheet
// counts are compared.
const EXPECTED_CUT_LIST_START = `Fourply cut list
4 Jan 2027 · sizes in inches
Project: Mill House

Hall · matted · 5 × outer size 11×14
  Mat · Ivory · opening 7.5×9.5
    Borders: left 1.75, right 1.75, top 2.25, bottom 2.25
  Note: oak frames
`;

const addMillHouseJob = async page => {
  await startJob(page, {
    Room: 'Hall',
    ...createSizeFields('11x14', '8x10'),
    Quantity: '5',
    'Shop note': 'oak frames',
  });
  await getButton(page, 'Fit to artwork').tap();
  await getButton(page, /^More options/).tap();
  await fillFields(page, {Project: 'Mill House', 'Mat colour': 'Ivory'});
  await saveJob(page);
};

const addLibraryJob = async page => {
  await startJob(page, DEN_FIELDS);
  await getButton(page, /^More options/).tap();
  await fillFields(page, {Project: 'Library'});
  await saveJob(page);
};

const expectHeaderTotals = async (page, frameCount, cost) => {
  await expect(getLabeledValue(page, 'Frames')).toHaveText(frameCount);
  await expect(getLabeledValue(page, 'Estimated cost')).toHaveText(cost);
};

test("one of two customers' projects is ordered, cut and marked done", async ({
  page,
}) => {
  await page.clock.install({time: '2027-01-04T12:00:00'});
  await openApp(page);

  await test.step('enter both customers', async () => {
    await addMillHouseJob(page);
    await addLibraryJob(page);
    await expectHeaderTotals(page, '7', '$101.00');
  });

  await test.step('choose one project', async () => {
    await getRadio(page, /^Mill House/).tap();
    await expect(getJobRows(page)).toHaveText([/^Hall/]);
    await expectHeaderTotals(page, '5', '$55.00');
  });

  await test.step('copy its order', async () => {
    await openScreen(page, 'Receipt');
    await getTab(page, 'Order').tap();
    expect(await copyText(page)).toBe(EXPECTED_ORDER);
  });

  await test.step('copy its cut list', async () => {
    await getTab(page, 'Cut list').tap();
    const cutList = await copyText(page);
    expect(cutList).toContain(EXPECTED_CUT_LIST_START);
    expect(cutList).toContain('Mat · Ivory: 1 sheet\n');
    expect(cutList).toContain('Backing: 1 sheet\n');
    expect(cutList).toContain('Glass: 2 sheets\n');
    expect(cutList).not.toMatch(/Den|Library/);
  });

  await test.step('mark it done', async () => {
    await returnToJobs(page);
    await getButton(page, 'Project options').tap();
    await getButton(getDialog(page, 'Mill House'), 'Mark done').tap();
    await expect(getJobRow(page, 'Hall')).toContainText('Done');
  });

  await test.step("the totals fall to the other customer's", async () => {
    await getRadio(page, /^All/).tap();
    await expectHeaderTotals(page, '2', '$46.00');
    await expect(getText(page, /1 done job left out/)).toBeVisible();
  });
});
