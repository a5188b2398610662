import {act, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {
  blurField,
  fillFields,
  flushWork,
  getField,
  launchApp,
  launchWithJobs,
  pressControl,
  readStoredWorksheet,
} from '../support/appDriver';
import {createJob, createSettings} from '../support/worksheet';

const typeWaste = async text => {
  const {storage} = await launchApp();
  await pressControl('Materials');
  fillFields({Waste: text});
  return storage;
};

const readWaste = async storage =>
  (await readStoredWorksheet(storage)).materials.wastePct;

test('a valid value is stored on blur', async () => {
  const storage = await typeWaste('12,5');
  await blurField('Waste');
  expect(await readWaste(storage)).toBe(12.5);
});

test('a valid value is stored on Back', async () => {
  const storage = await typeWaste('15');
  await pressControl('Back');
  expect(screen.getByText('No frame jobs yet')).toBeVisible();
  expect(await readWaste(storage)).toBe(15);
});

test('a valid value is stored when the app goes to the background', async () => {
  const storage = await typeWaste('15');
  const [, handleChange] = AppState.addEventListener.mock.calls.at(-1);
  act(() => handleChange('background'));
  await flushWork();
  expect(await readWaste(storage)).toBe(15);
});

test('an invalid value shows its error and is not stored', async () => {
  const storage = await typeWaste('150');
  await blurField('Waste');
  expect(screen.getByText('Must be from 0 to 100')).toBeVisible();
  expect(storage.writeCount).toBe(0);
});

test('leaving with an invalid value says that it was not changed', async () => {
  await typeWaste('150');
  await pressControl('Back');
  expect(screen.getByText(/^Waste not changed/)).toBeOnTheScreen();
});

test('Reset restores the defaults after a confirmation', async () => {
  const storage = await typeWaste('15');
  await blurField('Waste');
  await pressControl('Reset');
  expect(await readWaste(storage)).toBe(15);
  await pressControl('Reset');
  expect(getField('Waste')).toHaveDisplayValue('10');
  expect(await readWaste(storage)).toBe(10);
});

test('an overlap typed before a unit switch keeps its typed unit', async () => {
  await launchApp();
  await pressControl('Settings');
  fillFields({'Default overlap': '0.5'});
  await pressControl('Centimetres', 'radio');
  expect(getField('Default overlap')).toHaveDisplayValue('1.27');
});

test('Delete all jobs keeps the settings', async () => {
  const settings = createSettings({currency: '€'});
  const {storage} = await launchWithJobs([createJob()], {settings});
  await pressControl('Settings');
  await pressControl('Delete all jobs');
  await pressControl('Delete all');
  expect(await readStoredWorksheet(storage)).toMatchObject({
    jobs: [],
    settings,
  });
});
