/**
 * Computes missing cut plans in short slices. Idle callbacks yield to input and
 * rendering, and unlike Android's timers they are not limited to one a frame.
 */
import {planCutsIncrementally} from '~cutting';
import {cachePlans} from '../reducers/plansSlice';
import {selectPlanRequests} from '../selectors/estimate';

// The clock decides only when a slice ends; the plan does not depend on it.
const SLICE_DURATION_MS = 6;

// The longer timeout lets the render caused by a state change finish first.
const FIRST_SLICE_TIMEOUT_MS = 300;
const NEXT_SLICE_TIMEOUT_MS = 16;

/** Runs `generator` until `deadline`. Returns its result, or null if unfinished. */
const advanceGenerator = (generator, deadline) => {
  while (performance.now() < deadline) {
    const {done, value} = generator.next();
    if (done) {
      return value;
    }
  }
  return null;
};

/** Keeps `store`'s plan cache complete. Returns a function that stops it. */
export const startPlanScheduler = store => {
  // Running generators and finished, undispatched plans, by request key.
  let generators = new Map();
  let finishedPlans = {};
  let idleHandle = null;

  const scheduleSlice = (timeout = FIRST_SLICE_TIMEOUT_MS) => {
    idleHandle ??= requestIdleCallback(runSlice, {timeout});
  };

  const runSlice = () => {
    idleHandle = null;
    const state = store.getState();
    const requests = selectPlanRequests(state);
    generators = new Map(
      requests
        .filter(({key}) => !state.plans[key] && !finishedPlans[key])
        .map(({key, request}) => [
          key,
          generators.get(key) ?? planCutsIncrementally(request),
        ]),
    );
    const deadline = performance.now() + SLICE_DURATION_MS;
    for (const [key, generator] of generators) {
      const plan = advanceGenerator(generator, deadline);
      if (!plan) {
        scheduleSlice(NEXT_SLICE_TIMEOUT_MS);
        return;
      }
      // Immer does not traverse a frozen object.
      finishedPlans[key] = Object.freeze(plan);
    }
    if (Object.keys(finishedPlans).length > 0) {
      const activeKeys = requests.map(({key}) => key);
      store.dispatch(cachePlans({plans: finishedPlans, activeKeys}));
      finishedPlans = {};
      generators.clear();
    }
  };

  const unsubscribe = store.subscribe(scheduleSlice);
  scheduleSlice();
  return () => {
    unsubscribe();
    if (idleHandle !== null) {
      cancelIdleCallback(idleHandle);
    }
  };
};
