import {useSelector} from 'react-redux';
import {selectJobs} from '~redux/selectors/worksheet';
import {formatJobTable} from '~table';
import useSettings from './useSettings';

/** Halves `jobs` until each table fits `maxLength`. Each keeps its header. */
const formatTableParts = (jobs, settings, maxLength) => {
  const text = formatJobTable(jobs, settings);
  if (text.length <= maxLength || jobs.length === 1) {
    return [text];
  }
  const middle = Math.ceil(jobs.length / 2);
  return [jobs.slice(0, middle), jobs.slice(middle)].flatMap(half =>
    formatTableParts(half, settings, maxLength),
  );
};

/** Provides every job, in every project, as spreadsheet rows. */
const useJobExport = () => {
  const jobs = useSelector(selectJobs);
  const settings = useSettings();

  return {
    jobCount: jobs.length,
    getTableParts: maxLength => formatTableParts(jobs, settings, maxLength),
  };
};

export default useJobExport;
