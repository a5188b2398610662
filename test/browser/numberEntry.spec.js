import {
  openApp,
  openAppWithJobs,
  openScreen,
  returnToJobs,
} from './support/app';
import {startJob} from './support/editor';
import {expect, test} from './support/fixtures';
import {HALL_JOB} from './support/jobs';
import {
  getButton,
  getDocumentBlocks,
  getField,
  getJobRow,
  getRadio,
} from './support/locators';

const getFractionKeys = page =>
  page.getByRole('group', {name: 'Fraction keys'});

const chooseSetting = async (page, optionName) => {
  await openScreen(page, 'Settings');
  await getRadio(page, optionName).tap();
  await returnToJobs(page);
};

test('a fraction key completes the whole number in the focused field', async ({
  page,
}) => {
  await openApp(page);
  await startJob(page, {'Mat border': '2'});

  await getButton(getFractionKeys(page), '15/16').tap();

  await expect(getField(page, 'Mat border')).toHaveValue('2 15/16');
  await expect(getField(page, 'Mat border')).toBeFocused();
});

test('a second fraction key replaces the first fraction', async ({page}) => {
  await openApp(page);
  await startJob(page, {'Mat border': '2'});

  await getButton(getFractionKeys(page), '1/4').tap();
  await getButton(getFractionKeys(page), '3/8').tap();

  await expect(getField(page, 'Mat border')).toHaveValue('2 3/8');
});

test('centimetre fields have no fraction keys', async ({page}) => {
  await openApp(page);
  await chooseSetting(page, 'Centimetres');

  await startJob(page, {'Mat border': '5'});

  await expect(getButton(page, 'Next')).toBeVisible();
  await expect(getFractionKeys(page)).toBeHidden();
});

test('the return key moves from the room to the frame width', async ({
  page,
}) => {
  await openApp(page);
  await startJob(page, {Room: 'Hall'});

  await page.keyboard.press('Enter');

  await expect(getField(page, 'Frame width')).toBeFocused();
});

test('Next moves through the fields that are shown', async ({page}) => {
  const expectedOrder = [
    'Frame height',
    'Artwork width',
    'Artwork height',
    'Mat border',
    'Quantity',
    'Shop note',
  ];
  await openApp(page);
  await startJob(page, {'Frame width': '11'});

  for (const label of expectedOrder) {
    await getButton(page, 'Next').tap();
    await expect(getField(page, label)).toBeFocused();
  }
});

test('the Fractions setting applies to the list, the editor and the receipt', async ({
  page,
}) => {
  await openAppWithJobs(page, [HALL_JOB]);
  await expect(getJobRow(page, 'Hall')).toContainText('Opening 4.5×6.5');

  await chooseSetting(page, 'Fractions');

  await expect(getJobRow(page, 'Hall')).toContainText('Opening 4 1/2 × 6 1/2');
  await getJobRow(page, 'Hall').tap();
  await expect(getField(page, 'Mat border')).toHaveValue('1 3/4');
  await returnToJobs(page);
  await openScreen(page, 'Receipt');
  await expect(getDocumentBlocks(page)).toContainText('opening 4 1/2 × 6 1/2');
});
