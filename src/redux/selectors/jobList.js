import {createSelector, lruMemoize, weakMapMemoize} from '@reduxjs/toolkit';
import {createSearchText, parseSearchQuery} from '~estimate/search';
import {selectJobSummaries} from './estimate';
import {selectSettings} from './worksheet';

const getSearchText = weakMapMemoize(createSearchText);

const selectOrderedSummaries = createSelector(
  [selectJobSummaries],
  summaries => [
    ...summaries.filter(({job}) => !job.isDone),
    ...summaries.filter(({job}) => job.isDone),
  ],
);

/** The rows that match `query`, with done jobs last. */
export const selectJobRows = createSelector(
  [selectOrderedSummaries, selectSettings, (state, query) => query],
  (summaries, settings, query) => {
    const terms = parseSearchQuery(query);
    return summaries.filter(summary =>
      terms.every(term => getSearchText(summary, settings).includes(term)),
    );
  },
  {memoize: lruMemoize, argsMemoize: lruMemoize},
);
