import {useDeferredValue, useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import {JOB_LIMIT_MESSAGE, MAX_JOB_COUNT} from '~config/limits';
import {selectJobRows, selectSearchTexts} from '~redux/selectors/jobList';
import {selectJobCapacity, selectJobCount} from '~redux/selectors/worksheet';
import useScreenSelector from './useScreenSelector';

const MIN_SEARCHABLE_JOB_COUNT = 10;

const PENDING_UNDO_MESSAGE = `The limit is ${MAX_JOB_COUNT} jobs. A deleted job counts until its Undo ends.`;

/** Returns the rows of the Jobs screen, its search and its limit note. */
const useJobList = screenRowCount => {
  const store = useStore();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useScreenSelector(state =>
    selectJobRows(state, deferredQuery),
  );
  // A new query renders one screen of rows first, and the others afterwards.
  const isQuerySettled = useDeferredValue(deferredQuery) === deferredQuery;
  const jobCount = useSelector(selectJobCount);
  const isFull = useSelector(state => selectJobCapacity(state) <= 0);
  const limitMessage =
    jobCount < MAX_JOB_COUNT ? PENDING_UNDO_MESSAGE : JOB_LIMIT_MESSAGE;

  return {
    rows: isQuerySettled ? matches : matches.slice(0, screenRowCount),
    hasJobs: jobCount > 0,
    limitNote: isFull ? limitMessage : null,
    isSearchable:
      jobCount >= MIN_SEARCHABLE_JOB_COUNT || (jobCount > 0 && query !== ''),
    matchCount: deferredQuery === '' ? null : matches.length,
    query,
    setQuery,
    prepareSearch: () => selectSearchTexts(store.getState()),
  };
};

export default useJobList;
