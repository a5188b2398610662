import {screen} from '@testing-library/react-native';
import {
  advanceTime,
  deleteRow,
  fillFields,
  getControl,
  launchWithJobs,
  pressControl,
  readStoredWorksheet,
} from '../support/appDriver';
import {createJob} from '../support/worksheet';

const createJobs = count =>
  Array.from({length: count}, (_, index) =>
    createJob({room: `Wall ${index}.`}),
  );

test('Undo restores two quick deletes at their indexes', async () => {
  const jobs = createJobs(3);
  const {storage} = await launchWithJobs(jobs);
  await deleteRow(/Wall 0/);
  await deleteRow(/Wall 2/);
  expect(screen.getByText('2 jobs deleted')).toBeOnTheScreen();
  await pressControl('Undo');
  expect((await readStoredWorksheet(storage)).jobs).toEqual(jobs);
});

test('Undo ends after five seconds', async () => {
  await launchWithJobs(createJobs(1));
  await deleteRow(/Wall 0/);
  await advanceTime(4800);
  expect(getControl('Undo')).toBeOnTheScreen();
  await advanceTime(300);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('Undo stays available above a dialog', async () => {
  const {storage} = await launchWithJobs(createJobs(1));
  await deleteRow(/Wall 0/);
  await pressControl('Materials');
  await pressControl('Reset');
  await pressControl('Undo');
  expect((await readStoredWorksheet(storage)).jobs).toHaveLength(1);
});

test('Add job is disabled with a note at 500 jobs', async () => {
  await launchWithJobs(createJobs(500));
  expect(getControl('Add job')).toBeDisabled();
  expect(screen.getByText(/The limit is 500 jobs/)).toBeVisible();
});

test('Duplicate is refused with the reason at 500 jobs', async () => {
  const {storage} = await launchWithJobs(createJobs(500));
  await pressControl(/Wall 0/);
  await pressControl('Duplicate');
  expect(screen.getByText(/The limit is 500 jobs/)).toBeOnTheScreen();
  expect(storage.writeCount).toBe(0);
});

test('a short list has no search field', async () => {
  await launchWithJobs(createJobs(9));
  expect(screen.queryByLabelText('Search jobs')).toBeNull();
});

test('search narrows the rows and not the totals', async () => {
  await launchWithJobs(createJobs(10));
  fillFields({'Search jobs': 'wall 7.'});
  expect(screen.getAllByText(/^Wall /)).toHaveLength(1);
  expect(screen.getByText('20')).toBeVisible();
});
