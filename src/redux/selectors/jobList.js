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

export const selectSearchTexts = createSelector(
  [selectOrderedSummaries, selectSettings],
  (summaries, settings) =>
    summaries.map(summary => getSearchText(summary, settings)),
);

const selectMatchingRows = createSelector(
  [selectOrderedSummaries, selectSearchTexts, (state, query) => query],
  (summaries, texts, query) => {
    const terms = parseSearchQuery(query);
    return summaries.filter((_, index) =>
      terms.every(term => texts[index].includes(term)),
    );
  },
  {memoize: lruMemoize, argsMemoize: lruMemoize},
);

/** The rows that match `query`, with done jobs last. */
export const selectJobRows = (state, query) =>
  query === ''
    ? selectOrderedSummaries(state)
    : selectMatchingRows(state, query);
