/**
 * Thunks that write to storage. They run one at a time on the store's write
 * queue, and the state changes only after the write has succeeded.
 */
import {shallowEqual} from 'react-redux';
import {
  removeBackup,
  writeBackup,
  writeWorksheet,
} from '~services/storageService';
import {rootReducer} from '../reducers';
import {updateRecovery} from '../reducers/recoverySlice';
import {selectWorksheet} from '../selectors/worksheet';

/** Returns `enqueue(task)`, which runs async tasks in call order. */
export const createWriteQueue = () => {
  let previous = Promise.resolve();
  return task => {
    previous = previous.then(task, task);
    return previous;
  };
};

/** Copies an unreadable worksheet to a backup key before it is overwritten. */
const backUpPendingText =
  () =>
  async (dispatch, getState, {storage}) => {
    const {pendingText, backups} = getState().recovery;
    if (pendingText) {
      await writeBackup(storage, backups.length, pendingText);
      dispatch(
        updateRecovery({pendingText: null, backups: [...backups, pendingText]}),
      );
    }
  };

/**
 * Stores the state that `action` produces, then dispatches it. Rejects, with
 * the worksheet unchanged, if the write fails.
 */
export const commitAction =
  action =>
  (dispatch, getState, {storage, enqueue}) =>
    enqueue(async () => {
      const worksheet = selectWorksheet(rootReducer(getState(), action));
      if (!shallowEqual(worksheet, selectWorksheet(getState()))) {
        await dispatch(backUpPendingText());
        await writeWorksheet(storage, worksheet);
      }
      dispatch(action);
    });

/** Erases every unreadable text. Rejects if a write fails. */
export const discardUnreadableData =
  () =>
  (dispatch, getState, {storage, enqueue}) =>
    enqueue(async () => {
      await writeWorksheet(storage, selectWorksheet(getState()));
      dispatch(updateRecovery({pendingText: null, problem: null}));
      const {backups} = getState().recovery;
      // Descending order keeps the backup indexes contiguous after a failure.
      for (let index = backups.length - 1; index >= 0; index--) {
        await removeBackup(storage, index);
        dispatch(updateRecovery({backups: backups.slice(0, index)}));
      }
    });
