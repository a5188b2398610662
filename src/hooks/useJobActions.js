import {useStore} from 'react-redux';
import {JOB_LIMIT_MESSAGE} from '~config/limits';
import {useToasts} from '~providers/ToastProvider';
import {
  addJobs,
  deleteAllJobs,
  deleteJobs,
  saveJob,
} from '~redux/reducers/jobsSlice';
import {selectJobById} from '~redux/selectors/worksheet';
import useCommit from './useCommit';

/** Each action resolves to true once stored, or reports why not. */
const useJobActions = () => {
  const store = useStore();
  const commitChange = useCommit();
  const {showErrorToast} = useToasts();

  /** The reducer ignores an insertion past the limit, so check the result. */
  const commitInsertion = async (action, jobId) => {
    if (!(await commitChange(action))) {
      return false;
    }
    const isInserted = selectJobById(store.getState(), jobId) !== undefined;
    if (!isInserted) {
      showErrorToast(JOB_LIMIT_MESSAGE);
    }
    return isInserted;
  };

  return {
    saveJob: job => commitInsertion(saveJob(job), job.id),
    addJobs: jobs => commitInsertion(addJobs(jobs), jobs[0].id),
    deleteJob: id => commitChange(deleteJobs([id])),
    deleteAllJobs: () => commitChange(deleteAllJobs()),
  };
};

export default useJobActions;
