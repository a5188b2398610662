/**
 * Computes missing cut plans in short slices. Idle callbacks yield to input and
 * rendering, and unlike Android's timers they are not limited to one a frame.
 */
import {planCutsIncrementally} from '~cutting';
import {cachePlans} from '../reducers/plansSlice';
import {selectPlanRequests} from '../selectors/estimate';

// The clock decides only when a slice ends; the plan does not depend on it.
const SLICE_DURATION_MS = 6;

const IDLE_OPTIONS = {timeout: 16};

/** Keeps `store`'s plan cache complete. Returns a function that stops it. */
export const startPlanScheduler = store => {
  // Unfinished generators and finished, undispatched plans, by request key.
  let generators = new Map();
  let finishedPlans = {};
  let requests = null;
  let idleHandle = null;

  const runSlice = () => {
    const deadline = performance.now() + SLICE_DURATION_MS;
    for (const [key, generator] of generators) {
      let step;
      do {
        if (performance.now() >= deadline) {
          idleHandle = requestIdleCallback(runSlice, IDLE_OPTIONS);
          return;
        }
        step = generator.next();
      } while (!step.done);
      // Immer does not traverse a frozen object.
      finishedPlans[key] = Object.freeze(step.value);
      generators.delete(key);
    }
    const plans = finishedPlans;
    finishedPlans = {};
    idleHandle = null;
    store.dispatch(
      cachePlans({plans, activeKeys: requests.map(({key}) => key)}),
    );
  };

  const updateGenerators = () => {
    const state = store.getState();
    if (selectPlanRequests(state) === requests) {
      return;
    }
    requests = selectPlanRequests(state);
    generators = new Map(
      requests
        .filter(({key}) => !state.plans[key] && !finishedPlans[key])
        .map(({key, request}) => [
          key,
          generators.get(key) ?? planCutsIncrementally(request),
        ]),
    );
    if (generators.size > 0 && idleHandle === null) {
      idleHandle = requestIdleCallback(runSlice, IDLE_OPTIONS);
    }
  };

  const unsubscribe = store.subscribe(updateGenerators);
  updateGenerators();
  return () => {
    unsubscribe();
    if (idleHandle !== null) {
      cancelIdleCallback(idleHandle);
    }
  };
};
