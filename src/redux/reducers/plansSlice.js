/** A cache of finished cut plans by request key. It is never stored. */
import {createSlice, original} from '@reduxjs/toolkit';

// Plans kept beyond those in use, for Undo and for switching projects.
const MAX_UNUSED_PLAN_COUNT = 100;

const plansSlice = createSlice({
  name: 'plans',
  initialState: {},
  reducers: {
    /** Adds `plans` and evicts the oldest entries outside `activeKeys`. */
    cachePlans: (state, {payload: {plans, activeKeys}}) => {
      const cache = {...original(state), ...plans};
      const activeKeySet = new Set(activeKeys);
      const unusedKeys = Object.keys(cache).filter(
        key => !activeKeySet.has(key),
      );
      for (const key of unusedKeys.slice(0, -MAX_UNUSED_PLAN_COUNT)) {
        delete cache[key];
      }
      return cache;
    },
  },
});

export const {cachePlans} = plansSlice.actions;
export default plansSlice.reducer;
