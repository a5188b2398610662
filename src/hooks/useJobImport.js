import {useDeferredValue, useRef, useState} from 'react';
import {useSelector, useStore} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {selectChosenProject} from '~redux/selectors/projects';
import {
  selectJobCapacity,
  selectJobs,
  selectUsedJobIds,
} from '~redux/selectors/worksheet';
import {parseJobTable} from '~table';
import useJobActions from './useJobActions';
import useSettings from './useSettings';

/** Gives each job timestamps, and an id that no other job has. */
const completeRecords = (jobs, usedJobIds) => {
  const now = Date.now();
  const usedIds = new Set(usedJobIds);
  return jobs.map(job => {
    const id = job.id && !usedIds.has(job.id) ? job.id : createUuid();
    usedIds.add(id);
    return {createdAt: now, updatedAt: now, ...job, id};
  });
};

/** Parses pasted text as it is typed, and adds its valid rows in one save. */
const useJobImport = () => {
  const store = useStore();
  const settings = useSettings();
  const {addJobs} = useJobActions();
  const existingJobs = useSelector(selectJobs);
  const capacity = useSelector(selectJobCapacity);
  const defaultProject = useSelector(
    state => selectChosenProject(state)?.name ?? '',
  );
  const [text, setText] = useState('');
  const [includesDuplicates, setIncludesDuplicates] = useState(false);
  const isSavingRef = useRef(false);
  const parsedText = useDeferredValue(text);

  const table = parseJobTable(parsedText, {
    settings,
    existingJobs,
    capacity,
    defaultProject,
  });
  const validRows = table.rows.filter(row => row.job);
  const jobsToAdd = validRows
    .filter(row => includesDuplicates || !row.isDuplicate)
    .map(row => row.job);
  const exceedsCapacity = jobsToAdd.length > capacity;

  /** Resolves to true once stored. A second call during the write adds nothing. */
  const importJobs = async () => {
    if (isSavingRef.current) {
      return false;
    }
    isSavingRef.current = true;
    const usedJobIds = selectUsedJobIds(store.getState());
    const isSaved = await addJobs(completeRecords(jobsToAdd, usedJobIds));
    isSavingRef.current = isSaved;
    return isSaved;
  };

  return {
    text,
    setText,
    table,
    validRows,
    invalidRows: table.rows.filter(row => !row.job),
    duplicateCount: validRows.filter(row => row.isDuplicate).length,
    includesDuplicates,
    setIncludesDuplicates,
    addCount: jobsToAdd.length,
    exceedsCapacity,
    canImport: text === parsedText && jobsToAdd.length > 0 && !exceedsCapacity,
    importJobs,
  };
};

export default useJobImport;
