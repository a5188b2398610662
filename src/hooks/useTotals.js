import {selectScopedTotals} from '~redux/selectors/estimate';
import useScreenSelector from './useScreenSelector';

/** Returns `{totals, projectName, scopeLabel, doneJobCount}`. */
const useTotals = () => useScreenSelector(selectScopedTotals);

export default useTotals;
