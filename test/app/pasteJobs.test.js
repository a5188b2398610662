import {fireEvent, screen} from '@testing-library/react-native';
import {
  failWrites,
  fillFields,
  flushWork,
  getControl,
  getField,
  launchWithJobs,
  pressControl,
  readStoredWorksheet,
} from '../support/appDriver';
import {createJob} from '../support/worksheet';

const HEADER = 'Room,Frame,Artwork,Border,Qty';
const DEN_ROW = 'Den,16x20,12x16,2,2';
const HALL_ROW = 'Hall,11x14,8x10,2,1';
const INVALID_ROW = 'Loft,16x20,12x16,9,1';

const pasteRows = async (rows, existingJobs = []) => {
  const {storage} = await launchWithJobs(existingJobs);
  await pressControl('Settings');
  await pressControl('Paste jobs');
  fillFields({'Pasted rows': [HEADER, ...rows].join('\n')});
  return storage;
};

const readRooms = async storage =>
  (await readStoredWorksheet(storage)).jobs.map(job => job.room);

test('Add jobs stores every row in one write and returns to the list', async () => {
  const storage = await pasteRows([DEN_ROW, HALL_ROW]);
  await pressControl('Add jobs');
  expect(getControl('Add job')).toBeVisible();
  expect(await readRooms(storage)).toEqual(['Den', 'Hall']);
  expect(storage.writeCount).toBe(1);
});

test('a double tap on Add jobs adds the rows once', async () => {
  const storage = await pasteRows([HALL_ROW]);
  fireEvent.press(getControl('Add jobs'));
  fireEvent.press(getControl('Add jobs'));
  await flushWork();
  expect(await readRooms(storage)).toEqual(['Hall']);
});

test('Undo removes only the pasted jobs', async () => {
  const storage = await pasteRows([HALL_ROW], [createJob()]);
  await pressControl('Add jobs');
  await pressControl('Undo');
  expect(await readRooms(storage)).toEqual(['Den']);
});

test('an invalid row is named with its column and cause', async () => {
  await pasteRows([DEN_ROW, INVALID_ROW]);
  expect(screen.getByText('Row 3 · Loft')).toBeVisible();
  expect(screen.getByText(/^Border: Must be less than 8/)).toBeVisible();
});

test('invalid rows are left out only after a confirmation', async () => {
  const storage = await pasteRows([DEN_ROW, INVALID_ROW]);
  await pressControl('Add jobs');
  expect(storage.writeCount).toBe(0);
  await pressControl('Add the rest');
  expect(await readRooms(storage)).toEqual(['Den']);
});

test('a job already in the list is pointed out and skipped', async () => {
  const storage = await pasteRows([DEN_ROW, HALL_ROW], [createJob()]);
  expect(screen.getByText('Already there')).toBeVisible();
  await pressControl('Add jobs');
  expect(await readRooms(storage)).toEqual(['Den', 'Hall']);
});

test('a job already in the list can be added again', async () => {
  const storage = await pasteRows([DEN_ROW], [createJob()]);
  await pressControl(/Also add/, 'checkbox');
  await pressControl('Add jobs');
  expect(await readRooms(storage)).toEqual(['Den', 'Den']);
});

test('a failed write keeps the pasted text for a retry', async () => {
  const storage = await pasteRows([HALL_ROW]);
  failWrites(storage);
  await pressControl('Add jobs');
  expect(getField('Pasted rows')).toHaveDisplayValue(/Hall/);
  storage.shouldFailWrites = false;
  await pressControl('Add jobs');
  expect(await readRooms(storage)).toEqual(['Hall']);
});
