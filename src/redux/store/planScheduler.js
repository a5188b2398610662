/** Computes missing cut plans in short slices, between frames. */
import {planCutsIncrementally} from '~cutting';
import {cachePlans} from '../reducers/plansSlice';
import {selectPlanRequests} from '../selectors/estimate';

// The clock decides only when a slice ends; the plan does not depend on it.
const SLICE_DURATION_MS = 6;

/** Keeps `store`'s plan cache complete. Returns a function that stops it. */
export const startPlanScheduler = store => {
  // Unfinished generators and finished, undispatched plans, by request key.
  let generators = new Map();
  let finishedPlans = {};
  let requests = null;
  let timerId = null;

  const runSlice = () => {
    const deadline = performance.now() + SLICE_DURATION_MS;
    for (const [key, generator] of generators) {
      let step;
      do {
        if (performance.now() >= deadline) {
          timerId = setTimeout(runSlice, 0);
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
    timerId = null;
    store.dispatch(cachePlans({plans, activeKeys: requests.map(r => r.key)}));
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
    if (generators.size > 0 && timerId === null) {
      timerId = setTimeout(runSlice, 0);
    }
  };

  const unsubscribe = store.subscribe(updateGenerators);
  updateGenerators();
  return () => {
    unsubscribe();
    clearTimeout(timerId);
  };
};
