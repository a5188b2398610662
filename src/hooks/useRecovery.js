import {useDispatch, useSelector} from 'react-redux';
import {useToasts} from '~providers/ToastProvider';
import {updateRecovery} from '~redux/reducers/recoverySlice';
import {selectUnreadableTexts} from '~redux/selectors/worksheet';
import {discardUnreadableData} from '~redux/store/persistence';
import {SAVE_ERROR} from './useCommit';

/** Returns the stored texts that could not be read, and this launch's problem. */
const useRecovery = () => {
  const dispatch = useDispatch();
  const {showErrorToast} = useToasts();

  return {
    problem: useSelector(state => state.recovery.problem),
    unreadableTexts: useSelector(selectUnreadableTexts),
    dismissProblem: () => dispatch(updateRecovery({problem: null})),
    discardTexts: () =>
      dispatch(discardUnreadableData()).catch(() => showErrorToast(SAVE_ERROR)),
  };
};

export default useRecovery;
