import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {groupBy} from '~utils/groupBy';
import {getNameKey} from '~utils/text';
import {selectJobs} from './worksheet';

const getProjectKey = weakMapMemoize(job => getNameKey(job.project));

/** Lists `{key, name, jobs, isDone}` for each project name, done ones last. */
export const selectProjects = createSelector([selectJobs], allJobs => {
  const groups = groupBy(
    allJobs.filter(job => job.project),
    job => getProjectKey(job),
  );
  const projects = Array.from(groups, ([key, jobs]) => ({
    key,
    name: jobs[0].project,
    jobs,
    isDone: jobs.every(job => job.isDone),
  }));
  return [
    ...projects.filter(({isDone}) => !isDone),
    ...projects.filter(({isDone}) => isDone),
  ];
});

/** The chosen project, or null for All. */
export const selectChosenProject = state =>
  selectProjects(state).find(({key}) => key === state.projects.chosenKey) ??
  null;

/** The jobs of the chosen project, including those marked done. */
export const selectScopedJobs = state =>
  selectChosenProject(state)?.jobs ?? selectJobs(state);
