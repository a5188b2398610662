import {planCuts, planCutsIncrementally} from '~cutting';
import {deleteJobs, saveJob, undoDelete} from '~redux/reducers/jobsSlice';
import {updateMaterials} from '~redux/reducers/materialsSlice';
import {switchUnit} from '~redux/reducers/settingsSlice';
import {selectPlanRequests, selectTotals} from '~redux/selectors/estimate';
import {startPlanScheduler} from '~redux/store/planScheduler';
import {readLength} from '../../support/lengths';
import {getSheetCounts} from '../../support/state';
import {launchWithRecords} from '../../support/store';
import {createSizedJob} from '../../support/worksheet';

// The real planner, wrapped to count its calls.
jest.mock('~cutting', () => {
  const planner = jest.requireActual('~cutting');
  return {
    ...planner,
    planCutsIncrementally: jest.fn(planner.planCutsIncrementally),
  };
});

// One 20×24 piece fits a glass sheet, so the sheets to buy equal the quantity.
const JOB = createSizedJob(20, 24, {quantity: 6});

let store;
let stopScheduler;

const getTotals = () => selectTotals(store.getState());

const getGlassToBuy = () => getSheetCounts(getTotals(), 'buyCount').glazing;

const saveQuantity = quantity => store.dispatch(saveJob({...JOB, quantity}));

/** Each clock reading advances 4 ms, so a slice runs one planner step. */
const simulateSlowDevice = () => {
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (time += 4));
};

beforeEach(async () => {
  ({store} = await launchWithRecords({jobs: [JOB]}));
  jest.useFakeTimers();
  stopScheduler = startPlanScheduler(store);
});

afterEach(() => {
  stopScheduler();
  jest.useRealTimers();
});

test('the area totals are available before any planning', () => {
  expect(getTotals().isPlanned).toBeFalsy();
  expect(getSheetCounts(getTotals()).glazing).toBe(4);
});

test('the counts to buy appear once the timers have run', () => {
  jest.runAllTimers();

  expect(getGlassToBuy()).toBe(6);
});

test('a stopped scheduler plans nothing', () => {
  stopScheduler();
  saveQuantity(7);
  jest.runAllTimers();

  expect(store.getState().plans).toEqual({});
});

describe('on a slow device', () => {
  beforeEach(simulateSlowDevice);

  test('a slice ends before the plans are complete', () => {
    jest.runOnlyPendingTimers();

    expect(getTotals().isPlanned).toBeFalsy();
    expect(jest.getTimerCount()).toBe(1);
  });

  test('the plans equal those of planCuts', () => {
    jest.runAllTimers();

    const state = store.getState();
    const expected = selectPlanRequests(state).map(({key, request}) => [
      key,
      planCuts(request),
    ]);
    expect(state.plans).toEqual(Object.fromEntries(expected));
  });

  test('an edit between any two slices ends with the plan of the last edit', () => {
    for (let sliceCount = 1; sliceCount <= 5; sliceCount++) {
      saveQuantity(10 + sliceCount);
      for (let index = 0; index < sliceCount; index++) {
        jest.runOnlyPendingTimers();
      }

      saveQuantity(20 + sliceCount);
      jest.runAllTimers();

      expect(getGlassToBuy()).toBe(20 + sliceCount);
    }
  });

  test('a note saved during planning restarts no plan', () => {
    jest.runOnlyPendingTimers();
    planCutsIncrementally.mockClear();

    store.dispatch(saveJob({...JOB, note: 'Oak'}));
    jest.runAllTimers();

    expect(planCutsIncrementally).not.toHaveBeenCalled();
    expect(getGlassToBuy()).toBe(6);
  });
});

describe('with complete plans', () => {
  beforeEach(() => {
    jest.runAllTimers();
    planCutsIncrementally.mockClear();
  });

  describe.each([
    ['quantity', saveJob({...JOB, quantity: 7})],
    ['frame size', saveJob({...JOB, frameW: 21})],
    ['sheet size', updateMaterials({glazeSheetH: readLength('40')})],
    ['kerf', updateMaterials({matKerf: readLength('1/8')})],
    ['trim', updateMaterials({backTrim: readLength('1/8')})],
  ])('a changed %s', (_, action) => {
    test('removes the stale plan from the totals at once', () => {
      store.dispatch(action);

      expect(getTotals().isPlanned).toBeFalsy();
    });

    test('is planned again', () => {
      store.dispatch(action);
      jest.runAllTimers();

      expect(getTotals().isPlanned).toBe(true);
    });
  });

  test.each([
    ['a unit switch', [switchUnit('cm')]],
    [
      'a new room, note and border',
      [saveJob({...JOB, room: 'Hall', note: 'Oak', border: 3})],
    ],
    ['a rotated frame', [saveJob({...JOB, frameW: 24, frameH: 20})]],
    [
      'a new price and waste',
      [updateMaterials({glazeSheetPrice: 25, wastePct: 5})],
    ],
    ['a delete and its Undo', [deleteJobs([JOB.id]), undoDelete()]],
  ])('%s reuses the plans', (_, actions) => {
    actions.forEach(action => store.dispatch(action));

    expect(getGlassToBuy()).toBe(6);
    jest.runAllTimers();
    expect(planCutsIncrementally).not.toHaveBeenCalled();
  });

  test('only the stock whose sheet changed is planned again', () => {
    store.dispatch(updateMaterials({glazeKerf: readLength('1/8')}));
    jest.runAllTimers();

    expect(planCutsIncrementally).toHaveBeenCalledTimes(1);
  });

  test('the cache keeps the plans in use and at most 100 others', () => {
    for (let quantity = 7; quantity <= 70; quantity++) {
      saveQuantity(quantity);
      jest.runAllTimers();
    }

    expect(getGlassToBuy()).toBe(70);
    // Mat and backing have the same sheet and pieces, so they share one plan.
    expect(Object.keys(store.getState().plans)).toHaveLength(102);
  });
});
