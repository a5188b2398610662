import {openApp} from './support/app';
import {addJob, fillFields, saveJob} from './support/editor';
import {expect, test} from './support/fixtures';
import {DEN_FIELDS} from './support/jobs';
import {getJobRow, getJobRows} from './support/locators';

test('editing a sample worksheet leaves the stored one untouched', async ({
  context,
  page,
}) => {
  await openApp(page);
  await addJob(page, DEN_FIELDS);
  const storedState = await context.storageState({indexedDB: true});

  await openApp(page, '/?sample=home');
  await getJobRow(page, 'Hall').tap();
  await fillFields(page, {Room: 'Porch'});
  await saveJob(page);
  await expect(getJobRow(page, 'Porch')).toBeVisible();

  expect(await context.storageState({indexedDB: true})).toEqual(storedState);
  await openApp(page);
  await expect(getJobRows(page)).toHaveText([/^Den/]);
});
