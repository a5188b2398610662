/** Launches the app with given stored data and navigates in it. */
import {EMPTY_WORKSHEET} from '~services/storageFormat';
import {writeWorksheet} from '~services/storageService';
import {createSampleJob} from '../../../dev/samples/createSampleJob';
import {expect} from './fixtures';
import {getButton, getHeading} from './locators';

export const waitForJobsScreen = page =>
  expect(getHeading(page, 'Fourply')).toBeVisible();

/** Stores an item before the first launch; a reload keeps the app's own writes. */
export const seedStorageItem = (page, key, value) =>
  page.addInitScript(
    item => {
      if (localStorage.getItem(item.key) === null) {
        localStorage.setItem(item.key, item.value);
      }
    },
    {key, value},
  );

export const openApp = async (page, url = '/') => {
  await page.goto(url);
  await waitForJobsScreen(page);
};

/** `jobs` are inputs of createSampleJob. Materials and settings are defaults. */
export const openAppWithJobs = async (page, jobs) => {
  await writeWorksheet(
    {setItem: (key, value) => seedStorageItem(page, key, value)},
    {...EMPTY_WORKSHEET, jobs: jobs.map(createSampleJob)},
  );
  await openApp(page);
};

export const reloadApp = async page => {
  await page.reload();
  await waitForJobsScreen(page);
};

/** Opens the screen whose button and title are both `name`. */
export const openScreen = async (page, name) => {
  await getButton(page, name).tap();
  await expect(getHeading(page, name)).toBeVisible();
};

export const returnToJobs = async page => {
  await getButton(page, 'Back').tap();
  await waitForJobsScreen(page);
};
