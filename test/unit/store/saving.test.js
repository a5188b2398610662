import {
  addJobs,
  deleteAllJobs,
  deleteJobs,
  expireUndo,
  saveJob,
  undoAdd,
  undoDelete,
  updateJobs,
} from '~redux/reducers/jobsSlice';
import {resetMaterials, updateMaterials} from '~redux/reducers/materialsSlice';
import {switchUnit, updateSettings} from '~redux/reducers/settingsSlice';
import {selectPendingUndo, selectWorksheet} from '~redux/selectors/worksheet';
import {listRooms} from '../../support/state';
import {
  launchWithRecords,
  loadStateAfterRestart,
  suppressWriteErrorLogs,
} from '../../support/store';
import {WORKSHEET_KEY} from '../../support/storedText';
import {createJob, createMaterials} from '../../support/worksheet';

const [DEN, HALL, LOFT, PORCH] = ['Den', 'Hall', 'Loft', 'Porch'].map(room =>
  createJob({room}),
);

suppressWriteErrorLogs();

let storage;
let store;
let commitChange;

// The list is Den and Loft, with an Undo pending for both Hall and Loft.
beforeEach(async () => {
  ({storage, store, commitChange} = await launchWithRecords({
    jobs: [DEN, HALL],
    materials: createMaterials({wastePct: 20}),
  }));
  await commitChange(deleteJobs([HALL.id]));
  await commitChange(addJobs([LOFT]));
});

describe.each([
  ['a new job', saveJob(PORCH)],
  ['an edit', saveJob({...DEN, quantity: 5})],
  ['a paste', addJobs([PORCH])],
  ['marking done', updateJobs({ids: [DEN.id], changes: {isDone: true}})],
  ['a delete', deleteJobs([DEN.id])],
  ['Undo of a delete', undoDelete()],
  ['Undo of a paste', undoAdd()],
  ['Delete all', deleteAllJobs()],
  ['a materials change', updateMaterials({packPrice: 4, updatedAt: 1})],
  ['Reset', resetMaterials({updatedAt: 1})],
  ['a settings change', updateSettings({currency: '€'})],
  ['a unit switch', switchUnit('cm')],
])('%s', (_, action) => {
  test('is stored in one write and survives a restart', async () => {
    const previousWorksheet = selectWorksheet(store.getState());
    storage.writeCount = 0;

    await commitChange(action);

    const worksheet = selectWorksheet(await loadStateAfterRestart(storage));
    expect(storage.writeCount).toBe(1);
    expect(worksheet).not.toEqual(previousWorksheet);
    expect(worksheet).toEqual(selectWorksheet(store.getState()));
  });

  test('rejects and changes nothing if the write fails', async () => {
    const previousState = store.getState();
    storage.shouldFailWrites = true;

    await expect(commitChange(action)).rejects.toThrow('shouldFailWrites');

    expect(store.getState()).toBe(previousState);
  });
});

test('the state does not change while the write is in progress', async () => {
  let roomsDuringWrite;
  storage.setItem = async () => {
    await new Promise(setImmediate);
    roomsDuringWrite = listRooms(store.getState());
  };

  await commitChange(saveJob(PORCH));

  expect(roomsDuringWrite).toEqual(['Den', 'Loft']);
});

const listStoredRooms = async () =>
  listRooms(await loadStateAfterRestart(storage));

test('a retry after a failed write stores one job', async () => {
  storage.shouldFailWrites = true;
  await expect(commitChange(saveJob(PORCH))).rejects.toThrow();
  storage.shouldFailWrites = false;

  await commitChange(saveJob(PORCH));

  expect(storage.entries.get(WORKSHEET_KEY).match(/Porch/g)).toHaveLength(1);
});

test('a double tap on Save makes one job', async () => {
  await Promise.all([
    commitChange(saveJob(PORCH)),
    commitChange(saveJob({...PORCH})),
  ]);

  expect(listRooms(store.getState())).toEqual(['Den', 'Loft', 'Porch']);
});

test('a setItem that throws synchronously fails only its own change', async () => {
  jest.spyOn(storage, 'setItem').mockImplementationOnce(() => {
    throw new Error('Native module is unavailable');
  });

  await expect(commitChange(deleteAllJobs())).rejects.toThrow('unavailable');
  await commitChange(saveJob(PORCH));

  expect(await listStoredRooms()).toEqual(['Den', 'Loft', 'Porch']);
});

test('an Undo that is queued before its expiry restores the job', async () => {
  const {deleted} = store.getState().jobs;

  await Promise.all([
    commitChange(undoDelete()),
    commitChange(expireUndo(deleted)),
  ]);

  expect(listRooms(store.getState())).toEqual(['Den', 'Hall', 'Loft']);
});

test('the expiry of an Undo needs no write', async () => {
  const {entries} = selectPendingUndo(store.getState());
  storage.shouldFailWrites = true;

  await commitChange(expireUndo(entries));

  expect(store.getState().jobs.addedIds).toEqual([]);
});

test('a deleted job is not stored while its Undo is pending', () => {
  expect(storage.entries.get(WORKSHEET_KEY)).not.toContain('Hall');
});
