import {createSelector, weakMapMemoize} from '@reduxjs/toolkit';
import {createEstimateContext, summarizeJob} from '~estimate/jobSummary';
import {createPlanRequest} from '~estimate/planRequest';
import {computePurchase} from '~estimate/purchase';
import {computeTotals} from '~estimate/totals';
import {
  selectChosenProject,
  selectProjects,
  selectScopedJobs,
} from './projects';
import {selectMaterials, selectSettings} from './worksheet';

const selectEstimateContext = createSelector(
  [selectMaterials, selectSettings],
  createEstimateContext,
);

// After one edit, only the edited job is summarized again.
export const selectJobSummarizer = createSelector(
  [selectEstimateContext],
  context => weakMapMemoize(job => summarizeJob(job, context)),
);

/** Summaries of the chosen project's jobs, including those marked done. */
export const selectJobSummaries = createSelector(
  [selectScopedJobs, selectJobSummarizer],
  (jobs, summarize) => jobs.map(job => summarize(job)),
);

const selectAreaTotals = createSelector(
  [selectJobSummaries, selectEstimateContext],
  (summaries, context) =>
    computeTotals(
      summaries.filter(({job}) => !job.isDone),
      context,
    ),
);

export const selectPlanRequests = createSelector([selectAreaTotals], totals =>
  totals.stocks.map(createPlanRequest),
);

/**
 * The totals of the chosen project's open jobs. They have `isPlanned` and the
 * counts to buy once every plan for exactly these pieces is in the cache.
 */
export const selectTotals = createSelector(
  [selectAreaTotals, selectPlanRequests, state => state.plans],
  (totals, requests, planCache) => {
    const plans = requests.map(({key}) => planCache[key]);
    return plans.every(Boolean) ? computePurchase(totals, plans) : totals;
  },
);

/** The totals together with a description of the jobs that they cover. */
export const selectScopedTotals = createSelector(
  [selectTotals, selectChosenProject, selectProjects, selectScopedJobs],
  (totals, project, projects, jobs) => ({
    totals,
    projectName: project?.name,
    scopeLabel: project?.name ?? (projects.length > 0 ? 'All projects' : ''),
    doneJobCount: jobs.length - totals.summaries.length,
  }),
);
