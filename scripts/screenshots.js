/** Writes the README's picture from the app that `npm run dev` is serving. */
const {chromium} = require('@playwright/test');
const path = require('node:path');
const {getChromiumLaunchOptions} = require('../dev/chromium');

const APP_URL = `http://127.0.0.1:${process.env.PORT ?? 8080}/?sample=home`;
const OUTPUT_PATH = path.join(__dirname, '../docs/images/screens.png');
const VIEWPORT = {width: 390, height: 844};
const GAP = 20;

// The buttons to press before each screenshot.
const SCREEN_STEPS = [[], [/^Living room/], ['Back', 'Receipt'], ['Cut plan']];

const captureScreens = async page => {
  await page.goto(APP_URL);
  await page.getByText('To buy').waitFor();
  const images = [];
  for (const names of SCREEN_STEPS) {
    for (const name of names) {
      await page.getByRole('button', {name}).click();
    }
    images.push((await page.screenshot()).toString('base64'));
  }
  return images;
};

const writePicture = async () => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  const images = await captureScreens(
    await browser.newPage({viewport: VIEWPORT}),
  );
  const tags = images.map(
    image =>
      `<img src="data:image/png;base64,${image}" style="border-radius: 24px">`,
  );
  const page = await browser.newPage();
  await page.setContent(
    `<main style="display: inline-flex; gap: ${GAP}px; padding: ${GAP}px; background: #DDE2E8">${tags.join('')}</main>`,
  );
  await page.locator('main').screenshot({path: OUTPUT_PATH});
  await browser.close();
};

writePicture();
