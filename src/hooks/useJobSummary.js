import {useSelector} from 'react-redux';
import {selectJobSummarizer} from '~redux/selectors/estimate';

/** Summarizes a job record that need not be in the store. */
const useJobSummary = job =>
  useSelector(state => selectJobSummarizer(state)(job));

export default useJobSummary;
