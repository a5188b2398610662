import {screen} from '@testing-library/react-native';
import {
  DEN_FIELDS,
  advanceTime,
  deleteRow,
  failWrites,
  fillFields,
  getControl,
  getField,
  launchApp,
  launchWithJobs,
  pressControl,
  readStoredWorksheet,
} from '../support/appDriver';
import {createJob, createMaterials} from '../support/worksheet';

const querySaveError = () => screen.queryByText("Couldn't save, try again");

const failToSaveNewJob = async () => {
  const {storage} = await launchApp();
  await pressControl('Add job');
  fillFields(DEN_FIELDS);
  failWrites(storage);
  await pressControl('Save');
  return storage;
};

test('a failed Save keeps the form open as typed', async () => {
  await failToSaveNewJob();
  expect(querySaveError()).toBeOnTheScreen();
  expect(getField('Room')).toHaveDisplayValue('Den');
});

test('retrying a failed Save stores one job and clears the error', async () => {
  const storage = await failToSaveNewJob();
  storage.shouldFailWrites = false;
  await pressControl('Save');
  expect((await readStoredWorksheet(storage)).jobs).toHaveLength(1);
  expect(querySaveError()).toBeNull();
});

test('a failed delete keeps the row and offers no Undo', async () => {
  const {storage} = await launchWithJobs([createJob()]);
  failWrites(storage);
  await deleteRow(/Den/);
  expect(querySaveError()).toBeOnTheScreen();
  expect(screen.getByText('Den')).toBeVisible();
  expect(screen.queryByText('Undo')).toBeNull();
});

test('a failed Undo can be retried for another five seconds', async () => {
  const {storage} = await launchWithJobs([createJob()]);
  await deleteRow(/Den/);
  await advanceTime(4000);
  failWrites(storage);
  await pressControl('Undo');
  await advanceTime(4000);
  storage.shouldFailWrites = false;
  await pressControl('Undo');
  expect(screen.getByText('Den')).toBeVisible();
});

test('a failed save on Back keeps Materials open as typed', async () => {
  const {storage} = await launchApp();
  await pressControl('Materials');
  fillFields({Waste: '15'});
  failWrites(storage);
  await pressControl('Back');
  expect(querySaveError()).toBeOnTheScreen();
  expect(getField('Waste')).toHaveDisplayValue('15');
});

test('a second failed save on Back offers to discard the edit', async () => {
  const {storage} = await launchApp();
  await pressControl('Materials');
  fillFields({Waste: '15'});
  failWrites(storage);
  await pressControl('Back');
  failWrites(storage);
  await pressControl('Back');
  await pressControl('Discard');
  expect(screen.getByText('No frame jobs yet')).toBeVisible();
});

test('a failed Reset keeps the materials', async () => {
  const materials = createMaterials({wastePct: 15});
  const {storage} = await launchWithJobs([], {materials});
  await pressControl('Materials');
  await pressControl('Reset');
  failWrites(storage);
  await pressControl('Reset');
  expect(querySaveError()).toBeOnTheScreen();
  expect(getField('Waste')).toHaveDisplayValue('15');
});

test('a failed unit switch keeps the unit', async () => {
  const {storage} = await launchApp();
  await pressControl('Settings');
  failWrites(storage);
  await pressControl('Centimetres', 'radio');
  expect(querySaveError()).toBeOnTheScreen();
  expect(getControl('Inches', 'radio')).toBeChecked();
});

test('a failed Delete all keeps the jobs', async () => {
  const {storage} = await launchWithJobs([createJob()]);
  await pressControl('Settings');
  await pressControl('Delete all jobs');
  failWrites(storage);
  await pressControl('Delete all');
  expect(querySaveError()).toBeOnTheScreen();
  await pressControl('Back');
  expect(screen.getByText('Den')).toBeVisible();
});
