import {openAppWithJobs, openScreen, returnToJobs} from './support/app';
import {copyText} from './support/clipboard';
import {fillFields} from './support/editor';
import {expect, test} from './support/fixtures';
import {
  getCutPlanLink,
  getHeading,
  getLabeledValue,
  getSheetDiagrams,
  getTab,
  getText,
} from './support/locators';

// Only one 20×24 piece fits a 24×36 sheet, although the area of six needs 4.
const SIX_FRAMES_JOB = {
  room: 'Lounge',
  frame: '20x24',
  art: '16x20',
  border: '2.25',
  quantity: '6',
};

const expectGlassPlan = async page => {
  await expect(getHeading(page, 'Cut plan')).toBeVisible();
  await expect(page.getByRole('tab', {selected: true})).toHaveText('Glass 6');
  await expect(getHeading(page, '6 sheets')).toBeVisible();
  await expect(getText(page, 'To buy: 6 · 4 by area')).toBeVisible();
  await expect(getText(page, 'Fewest possible')).toBeVisible();
};

test.beforeEach(({page}) => openAppWithJobs(page, [SIX_FRAMES_JOB]));

test('the header shows the cost to buy beside the estimate', async ({page}) => {
  await expect(getLabeledValue(page, 'Estimated cost')).toHaveText('$158.00');
  await expect(getLabeledValue(page, 'To buy')).toHaveText('$198.00');
  await expect(getCutPlanLink(page)).toHaveText(
    'Cutting every piece takes 2 more glass sheets',
  );
});

test('the receipt counts 4 glass sheets by area and 6 to buy', async ({
  page,
}) => {
  await openScreen(page, 'Receipt');

  const lines = (await copyText(page)).split('\n');

  expect(lines).toContain('Glazing (glass): 4 · $80.00 · buy 6');
  expect(lines).toContain('Total: $158.00');
  expect(lines).toContain('To buy, with 2 more glass sheets: $198.00');
  await expect(getLabeledValue(page, 'To buy')).toHaveText('$198.00');
});

test('the header opens the plan of 6 glass sheets', async ({page}) => {
  await getCutPlanLink(page).tap();

  await expectGlassPlan(page);
});

test('the receipt opens the plan of 6 glass sheets', async ({page}) => {
  await openScreen(page, 'Receipt');
  await expect(getText(page, 'To buy')).toBeVisible();

  await openScreen(page, 'Cut plan');

  await expectGlassPlan(page);
});

test('identical sheets are drawn once, with their offcut', async ({page}) => {
  await getCutPlanLink(page).tap();

  await expect(getHeading(page, 'Sheets 1–6')).toBeVisible();
  await expect(getSheetDiagrams(page)).toHaveAccessibleName(
    'Sheet diagram: 1 of 20×24 · Lounge',
  );
  await expect(getText(page, /^Offcut (16×24|24×16)$/)).toBeVisible();
});

test('the Mat tab shows two pieces on each of 3 boards', async ({page}) => {
  await getCutPlanLink(page).tap();

  await getTab(page, 'Mat 3').tap();

  await expect(getHeading(page, 'Sheets 1–3')).toBeVisible();
  await expect(getSheetDiagrams(page)).toHaveAccessibleName(
    'Sheet diagram: 2 of 20×24 · Lounge',
  );
});

test('a glass sheet that holds four pieces removes the extra cost', async ({
  page,
}) => {
  await openScreen(page, 'Materials');

  await fillFields(page, {
    'Glazing sheet width': '40',
    'Glazing sheet height': '48',
  });
  await returnToJobs(page);

  await expect(getCutPlanLink(page)).toHaveText(
    'Every piece cuts from the estimated sheets',
  );
  await expect(getText(page, 'To buy')).toBeHidden();
});
