import {useSelector} from 'react-redux';
import {selectSettings} from '~redux/selectors/worksheet';

/** Returns the app settings, which also serve as the `format` of lengths. */
const useSettings = () => useSelector(selectSettings);

export default useSettings;
