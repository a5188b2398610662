import {
  addJobs,
  deleteJobs,
  expireUndo,
  saveJob,
  undoDelete,
} from '~redux/reducers/jobsSlice';
import {
  selectJobCapacity,
  selectJobCount,
  selectJobs,
  selectPendingUndo,
} from '~redux/selectors/worksheet';
import {applyActions, createState} from '../../support/state';
import {createJob} from '../../support/worksheet';

const createJobs = length => Array.from({length}, () => createJob());

const JOBS = createJobs(500);

const getStateAfter = (jobCount, ...actions) =>
  applyActions(createState({jobs: JOBS.slice(0, jobCount)}), ...actions);

test('the 500th job is saved', () => {
  expect(selectJobCount(getStateAfter(499, saveJob(createJob())))).toBe(500);
});

test('the 501st job is not saved', () => {
  expect(selectJobs(getStateAfter(500, saveJob(createJob())))).toEqual(JOBS);
});

test('a job can be edited at the limit', () => {
  const state = getStateAfter(500, saveJob({...JOBS[7], room: 'Hall'}));

  expect(selectJobs(state)[7].room).toBe('Hall');
});

test.each([
  [2, 500],
  [3, 498],
])('pasting %i jobs into 498 leaves %i', (pastedCount, expected) => {
  expect(
    selectJobCount(getStateAfter(498, addJobs(createJobs(pastedCount)))),
  ).toBe(expected);
});

test.each([
  ['save', saveJob(createJob())],
  ['paste', addJobs([createJob()])],
])('a %s cannot take the capacity of a pending Undo', (_, action) => {
  const state = getStateAfter(
    500,
    deleteJobs([JOBS[7].id]),
    action,
    undoDelete(),
  );

  expect(selectJobs(state)).toEqual(JOBS);
});

test('the expiry of an Undo releases its capacity', () => {
  const state = getStateAfter(500, deleteJobs([JOBS[7].id]));
  const {entries} = selectPendingUndo(state);

  expect(selectJobCapacity(state)).toBe(0);
  expect(selectJobCapacity(applyActions(state, expireUndo(entries)))).toBe(1);
});
