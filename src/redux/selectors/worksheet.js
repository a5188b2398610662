import {createSelector} from '@reduxjs/toolkit';
import {getRemainingCapacity} from '../reducers/jobsSlice';

export const selectJobs = state => state.jobs.items;
export const selectMaterials = state => state.materials;
export const selectSettings = state => state.settings;

export const selectJobCount = state => selectJobs(state).length;
export const selectJobCapacity = state => getRemainingCapacity(state.jobs);

export const selectJobById = (state, id) =>
  selectJobs(state).find(job => job.id === id);

/** The part of the state that is stored. */
export const selectWorksheet = state => ({
  jobs: selectJobs(state),
  materials: selectMaterials(state),
  settings: selectSettings(state),
});

/** The change that Undo would revert: `{type, entries}`, or null. */
export const selectPendingUndo = createSelector(
  [state => state.jobs.addedIds, state => state.jobs.deleted],
  (addedIds, deleted) => {
    if (addedIds.length > 0) {
      return {type: 'added', entries: addedIds};
    }
    return deleted.length > 0 ? {type: 'deleted', entries: deleted} : null;
  },
);

export const selectUnreadableTexts = createSelector(
  [state => state.recovery],
  ({backups, pendingText}) =>
    pendingText ? [...backups, pendingText] : backups,
);

/** Includes the ids of deleted jobs that Undo can still restore. */
export const selectUsedJobIds = state => [
  ...selectJobs(state).map(({id}) => id),
  ...state.jobs.deleted.map(({job}) => job.id),
];
