import {useSelector} from 'react-redux';
import {selectTotals} from '~redux/selectors/estimate';
import {
  selectChosenProject,
  selectProjects,
  selectScopedJobs,
} from '~redux/selectors/projects';

/** Returns the totals of the chosen project's open jobs, and what they cover. */
const useTotals = () => {
  const totals = useSelector(selectTotals);
  const projectName = useSelector(state => selectChosenProject(state)?.name);
  const hasProjects = useSelector(state => selectProjects(state).length > 0);
  const scopedJobCount = useSelector(state => selectScopedJobs(state).length);

  return {
    totals,
    projectName,
    scopeLabel: projectName ?? (hasProjects ? 'All projects' : ''),
    doneJobCount: scopedJobCount - totals.summaries.length,
  };
};

export default useTotals;
