import fc from 'fast-check';
import {
  deleteJobs,
  saveJob,
  undoDelete,
  updateJobs,
} from '~redux/reducers/jobsSlice';
import {updateMaterials} from '~redux/reducers/materialsSlice';
import {switchUnit} from '~redux/reducers/settingsSlice';
import {selectWorksheet} from '~redux/selectors/worksheet';
import {createMemoryStorage} from '../../support/memoryStorage';
import {
  launchStore,
  loadStateAfterRestart,
  suppressWriteErrorLogs,
} from '../../support/store';
import {createJob} from '../../support/worksheet';

const CHANGE_COUNT = 1000;

suppressWriteErrorLogs();

/**
 * Each factory returns `{action, updateModel}`. `updateModel` applies the change
 * to a plain model of the worksheet, without the reducer. A new job's id is
 * the index of its change, so the list is always in ascending id order.
 */
const CHANGE_FACTORIES = {
  add: ({index}) => ({
    action: saveJob({...createJob(), id: String(index)}),
    updateModel: model => model.jobs.push({id: String(index), note: ''}),
  }),
  edit: ({index, targetId}) => ({
    action: updateJobs({ids: [targetId], changes: {note: `Edit ${index}`}}),
    updateModel: model => {
      const job = model.jobs.find(({id}) => id === targetId);
      if (job && !model.deletedIds.has(targetId)) {
        job.note = `Edit ${index}`;
      }
    },
  }),
  delete: ({targetId}) => ({
    action: deleteJobs([targetId]),
    updateModel: model => model.deletedIds.add(targetId),
  }),
  undo: () => ({
    action: undoDelete(),
    updateModel: model => model.deletedIds.clear(),
  }),
  price: ({index}) => ({
    action: updateMaterials({packPrice: index, updatedAt: index}),
    updateModel: model => Object.assign(model, {packPrice: index}),
  }),
  unit: ({index}) => {
    const unit = index % 2 === 0 ? 'in' : 'cm';
    return {
      action: switchUnit(unit),
      updateModel: model => Object.assign(model, {unit}),
    };
  },
};

const generateChanges = seed => {
  const addedIds = [];
  const choices = fc.sample(
    fc.tuple(fc.constantFrom(...Object.keys(CHANGE_FACTORIES)), fc.nat()),
    {seed, numRuns: CHANGE_COUNT, unbiased: true},
  );
  return choices.map(([type, targetIndex], index) => {
    if (type === 'add') {
      addedIds.push(String(index));
    }
    const targetId = addedIds[targetIndex % addedIds.length];
    return CHANGE_FACTORIES[type]({index, targetId});
  });
};

/** A third of its writes reject; each takes up to three event loop turns. */
const createUnreliableStorage = seed => {
  const storage = createMemoryStorage();
  const outcomes = fc.sample(
    fc.record({
      shouldFail: fc.constantFrom(true, false, false),
      turnCount: fc.nat(3),
    }),
    {seed, numRuns: CHANGE_COUNT, unbiased: true},
  );
  const setItem = async (key, text) => {
    const {shouldFail, turnCount} = outcomes.pop();
    for (let turn = 0; turn < turnCount; turn++) {
      await new Promise(setImmediate);
    }
    storage.shouldFailWrites = shouldFail;
    return storage.setItem(key, text);
  };
  return {getItem: storage.getItem, removeItem: storage.removeItem, setItem};
};

test.each([11, 12])(
  'a restart after 1,000 overlapping changes shows exactly the confirmed ones (seed %i)',
  async seed => {
    const {storage, store, commitChange} = await launchStore(
      createUnreliableStorage(seed),
    );
    const changes = generateChanges(seed);

    const results = await Promise.allSettled(
      changes.map(({action}) => commitChange(action)),
    );

    const confirmedChanges = changes.filter(
      (_, index) => results[index].status === 'fulfilled',
    );
    const model = {jobs: [], deletedIds: new Set(), packPrice: 3, unit: 'in'};
    confirmedChanges.forEach(({updateModel}) => updateModel(model));
    const worksheet = selectWorksheet(await loadStateAfterRestart(storage));

    expect(confirmedChanges.length).toBeGreaterThan(600);
    expect(confirmedChanges.length).toBeLessThan(780);
    expect(worksheet).toMatchObject({
      jobs: model.jobs.filter(({id}) => !model.deletedIds.has(id)),
      materials: {packPrice: model.packPrice},
      settings: {unit: model.unit},
    });
    expect(worksheet).toEqual(selectWorksheet(store.getState()));
  },
);
