import {
  addJobs,
  deleteAllJobs,
  deleteJobs,
  expireUndo,
  renewUndo,
  saveJob,
  undoAdd,
  undoDelete,
} from '~redux/reducers/jobsSlice';
import {switchUnit} from '~redux/reducers/settingsSlice';
import {selectJobs, selectPendingUndo} from '~redux/selectors/worksheet';
import {applyActions, createState} from '../../support/state';
import {createJob} from '../../support/worksheet';

const JOBS = ['Den', 'Hall', 'Loft', 'Porch'].map(room => createJob({room}));
const [DEN, HALL, LOFT, PORCH] = JOBS;
const NEW_JOB = createJob({room: 'Studio'});

const getStateAfter = (...actions) =>
  applyActions(createState({jobs: JOBS}), ...actions);

const createExpiry = state => expireUndo(selectPendingUndo(state).entries);

describe('Undo of a delete', () => {
  test.each([
    ['one job', [[HALL.id]]],
    ['two jobs in list order', [[DEN.id], [LOFT.id]]],
    ['two jobs in reverse order', [[LOFT.id], [HALL.id]]],
    ['several jobs at once', [[DEN.id, HALL.id, PORCH.id]]],
    ['the same job twice', [[HALL.id], [HALL.id]]],
  ])('restores values and positions after deleting %s', (_, idLists) => {
    const state = getStateAfter(
      ...idLists.map(ids => deleteJobs(ids)),
      undoDelete(),
    );

    expect(selectJobs(state)).toEqual(JOBS);
  });

  test('covers both of two quick deletes', () => {
    const state = getStateAfter(deleteJobs([DEN.id]), deleteJobs([LOFT.id]));

    expect(selectJobs(state)).toEqual([HALL, PORCH]);
    expect(selectPendingUndo(state)).toMatchObject({
      type: 'deleted',
      entries: [{job: DEN}, {job: LOFT}],
    });
  });

  test('restores a job once on a double tap', () => {
    const state = getStateAfter(
      deleteJobs([DEN.id]),
      undoDelete(),
      undoDelete(),
    );

    expect(selectJobs(state)).toEqual(JOBS);
  });

  test.each([
    ['save', saveJob(NEW_JOB)],
    ['paste', addJobs([NEW_JOB])],
  ])('survives a %s', (_, action) => {
    const state = getStateAfter(deleteJobs([PORCH.id]), action, undoDelete());

    expect(selectJobs(state)).toEqual([...JOBS, NEW_JOB]);
  });

  test('restores the same physical size after a unit switch', () => {
    const state = getStateAfter(
      deleteJobs([DEN.id]),
      switchUnit('cm'),
      undoDelete(),
    );

    expect(selectJobs(state)[0]).toMatchObject({
      id: DEN.id,
      unit: 'cm',
      frameW: 40.64,
      frameH: 50.8,
    });
  });

  test('does not repeat the id of a job that was saved again', () => {
    const editedJob = {...DEN, note: 'Edited'};

    const state = getStateAfter(
      deleteJobs([DEN.id]),
      saveJob(editedJob),
      undoDelete(),
    );

    expect(selectJobs(state).filter(({id}) => id === DEN.id)).toEqual([
      editedJob,
    ]);
  });

  test('restores nothing once it has expired', () => {
    const deletedState = getStateAfter(deleteJobs([DEN.id]));

    const state = applyActions(
      deletedState,
      createExpiry(deletedState),
      undoDelete(),
    );

    expect(selectJobs(state)).toEqual([HALL, LOFT, PORCH]);
  });

  test('is not ended by the expiry of an earlier delete', () => {
    const deletedState = getStateAfter(deleteJobs([DEN.id]));

    const state = applyActions(
      deletedState,
      deleteJobs([HALL.id]),
      createExpiry(deletedState),
      undoDelete(),
    );

    expect(selectJobs(state)).toEqual(JOBS);
  });

  test('is not ended by an expiry from before its renewal', () => {
    const deletedState = getStateAfter(deleteJobs([DEN.id]));

    const state = applyActions(
      deletedState,
      renewUndo(),
      createExpiry(deletedState),
    );

    expect(selectPendingUndo(state).type).toBe('deleted');
  });

  test('is ended by Delete all', () => {
    const state = getStateAfter(deleteJobs([DEN.id]), deleteAllJobs());

    expect(selectPendingUndo(state)).toBeNull();
  });
});

describe('Undo of a paste', () => {
  test('removes only the pasted jobs', () => {
    const state = getStateAfter(
      addJobs([createJob(), createJob()]),
      saveJob(NEW_JOB),
      undoAdd(),
    );

    expect(selectJobs(state)).toEqual([...JOBS, NEW_JOB]);
  });

  test('removes only the latest paste', () => {
    const state = getStateAfter(
      addJobs([NEW_JOB]),
      addJobs([createJob()]),
      undoAdd(),
    );

    expect(selectJobs(state)).toEqual([...JOBS, NEW_JOB]);
  });

  test('survives a double tap on Add jobs', () => {
    const state = getStateAfter(
      addJobs([NEW_JOB]),
      addJobs([NEW_JOB]),
      undoAdd(),
    );

    expect(selectJobs(state)).toEqual(JOBS);
  });

  test('removes nothing once it has expired', () => {
    const pastedState = getStateAfter(addJobs([NEW_JOB]));

    const state = applyActions(
      pastedState,
      createExpiry(pastedState),
      undoAdd(),
    );

    expect(selectJobs(state)).toEqual([...JOBS, NEW_JOB]);
  });
});
