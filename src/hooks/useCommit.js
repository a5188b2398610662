import {useDispatch} from 'react-redux';
import {useToasts} from '~providers/ToastProvider';
import {commitAction} from '~redux/store/persistence';

export const SAVE_ERROR = "Couldn't save, try again";

/**
 * Returns `commitChange(action)`. It resolves to true once the change is
 * stored, or shows the save error and resolves to false.
 */
const useCommit = () => {
  const dispatch = useDispatch();
  const {showErrorToast, hideToast} = useToasts();

  return async action => {
    try {
      await dispatch(commitAction(action));
      hideToast(SAVE_ERROR);
      return true;
    } catch {
      showErrorToast(SAVE_ERROR);
      return false;
    }
  };
};

export default useCommit;
