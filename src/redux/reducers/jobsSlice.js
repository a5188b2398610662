/**
 * The job list and its pending Undo. Only `items` is stored.
 *   deleted   `{job, index}` of each deleted job that Undo can restore
 *   addedIds  ids of the pasted jobs that Undo can remove
 *
 * Reducers read through original(), because iterating an Immer draft creates a
 * proxy for each of up to 500 jobs.
 */
import {createSlice, lruMemoize, original} from '@reduxjs/toolkit';
import {MAX_JOB_COUNT} from '~config/limits';
import {JOB_LENGTH_FIELDS} from '~estimate/geometry';
import {convertRecord} from '~utils/recordLengths';
import {switchUnit} from './settingsSlice';

/** Immer deep-freezes new objects, but skips one that is already frozen. */
const freezeJobs = jobs => jobs.map(job => Object.freeze(job));

export const createJobsState = jobs => ({
  items: freezeJobs(jobs),
  deleted: [],
  addedIds: [],
});

/** A deleted job counts toward the limit until its Undo expires. */
export const getRemainingCapacity = ({items, deleted}) =>
  MAX_JOB_COUNT - items.length - deleted.length;

const convertJob = (job, unit) => convertRecord(job, JOB_LENGTH_FIELDS, unit);

// Memoized because commitAction reduces an action twice: to store it, then to apply it.
const convertJobs = lruMemoize((jobs, unit) =>
  freezeJobs(jobs.map(job => convertJob(job, unit))),
);

const jobsSlice = createSlice({
  name: 'jobs',
  initialState: createJobsState([]),
  reducers: {
    /** Replaces the job with the same id, or appends it if there is capacity. */
    saveJob: (state, {payload: job}) => {
      const index = original(state).items.findIndex(({id}) => id === job.id);
      if (index >= 0) {
        state.items[index] = job;
      } else if (getRemainingCapacity(state) > 0) {
        state.items.push(job);
      }
    },

    /** Appends all jobs with new ids, or none if they exceed the capacity. */
    addJobs: (state, {payload: jobs}) => {
      const {items} = original(state);
      const existingIds = new Set(items.map(({id}) => id));
      const added = jobs.filter(({id}) => !existingIds.has(id));
      if (added.length > 0 && added.length <= getRemainingCapacity(state)) {
        state.items = [...items, ...freezeJobs(added)];
        state.addedIds = added.map(({id}) => id);
      }
    },

    updateJobs: (state, {payload: {ids, changes}}) => {
      const idSet = new Set(ids);
      state.items = original(state).items.map(job =>
        idSet.has(job.id) ? {...job, ...changes} : job,
      );
    },

    deleteJobs: (state, {payload: ids}) => {
      const idSet = new Set(ids);
      const items = [];
      const deleted = [...original(state).deleted];
      for (const job of original(state).items) {
        if (idSet.has(job.id)) {
          deleted.push({job, index: items.length});
        } else {
          items.push(job);
        }
      }
      return {items, deleted, addedIds: []};
    },

    deleteAllJobs: () => createJobsState([]),

    undoDelete: state => {
      const items = [...original(state).items];
      for (const {job, index} of [...original(state).deleted].reverse()) {
        if (!items.some(({id}) => id === job.id)) {
          items.splice(index, 0, job);
        }
      }
      state.items = items;
      state.deleted = [];
    },

    undoAdd: state => {
      const addedIds = new Set(original(state).addedIds);
      state.items = original(state).items.filter(({id}) => !addedIds.has(id));
      state.addedIds = [];
    },

    /** Replaces both arrays, which restarts the Undo timeout. */
    renewUndo: state => {
      state.addedIds = [...original(state).addedIds];
      state.deleted = [...original(state).deleted];
    },

    /** Ends the Undo only if `payload` is still its `deleted` or `addedIds`. */
    expireUndo: (state, {payload: entries}) => {
      if (original(state).addedIds === entries) {
        state.addedIds = [];
      } else if (original(state).deleted === entries) {
        state.deleted = [];
      }
    },
  },
  extraReducers: builder => {
    builder.addCase(switchUnit, (state, {payload: unit}) => {
      const {items, deleted} = original(state);
      state.items = convertJobs(items, unit);
      state.deleted = deleted.map(({job, index}) => ({
        job: convertJob(job, unit),
        index,
      }));
    });
  },
});

export const {
  saveJob,
  addJobs,
  updateJobs,
  deleteJobs,
  deleteAllJobs,
  undoDelete,
  undoAdd,
  renewUndo,
  expireUndo,
} = jobsSlice.actions;
export default jobsSlice.reducer;
