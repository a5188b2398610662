import {expect} from './fixtures';
import {getButton} from './locators';

const readClipboard = page =>
  page.evaluate(() => navigator.clipboard.readText());

/** Taps the button `buttonName` and returns the text it puts on the clipboard. */
export const copyText = async (page, buttonName = 'Copy') => {
  await page.evaluate(() => navigator.clipboard.writeText(''));
  await getButton(page, buttonName).tap();
  await expect.poll(() => readClipboard(page)).not.toBe('');
  return readClipboard(page);
};
