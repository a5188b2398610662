import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {UNDO_TIMEOUT_MS} from '~config/limits';
import {
  expireUndo,
  renewUndo,
  undoAdd,
  undoDelete,
} from '~redux/reducers/jobsSlice';
import {selectPendingUndo} from '~redux/selectors/worksheet';
import {commitAction} from '~redux/store/persistence';
import {formatCount} from '~utils/text';
import useAnnouncement from './useAnnouncement';
import useCommit from './useCommit';

const describeChange = pendingUndo =>
  pendingUndo &&
  `${formatCount(pendingUndo.entries.length, 'job')} ${pendingUndo.type}`;

/** Returns the description of the change that can be undone, or null. */
export const useUndo = () => {
  const dispatch = useDispatch();
  const commitChange = useCommit();
  const pendingUndo = useSelector(selectPendingUndo);

  const undoChange = () => {
    // If the write fails, the user gets a full timeout to try again.
    dispatch(renewUndo());
    commitChange(pendingUndo?.type === 'added' ? undoAdd() : undoDelete());
  };

  return {description: describeChange(pendingUndo), undoChange};
};

/** Announces a pending Undo and ends it after the timeout. Mount it once. */
export const useUndoTimeout = () => {
  const dispatch = useDispatch();
  const pendingUndo = useSelector(selectPendingUndo);

  useAnnouncement(
    pendingUndo && `${describeChange(pendingUndo)}. Undo is available.`,
  );

  useEffect(() => {
    if (!pendingUndo) {
      return undefined;
    }
    const timerId = setTimeout(
      () => dispatch(commitAction(expireUndo(pendingUndo.entries))),
      UNDO_TIMEOUT_MS,
    );
    return () => clearTimeout(timerId);
  }, [dispatch, pendingUndo]);
};
