import {configureStore} from '@reduxjs/toolkit';
import {readBackups, readWorksheet} from '~services/storageService';
import {rootReducer} from '../reducers';
import {createJobsState} from '../reducers/jobsSlice';
import {createWriteQueue} from './persistence';

export const createStore = (storage, preloadedState) =>
  configureStore({
    reducer: rootReducer,
    preloadedState,
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: {extraArgument: {storage, enqueue: createWriteQueue()}},
        // These development checks traverse every job and plan on each action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });

/**
 * Reads `storage` once and returns the store. Writes nothing. Rejects if a
 * read fails, so no store exists that could overwrite unread data.
 */
export const loadStore = async storage => {
  const [{worksheet, problem, text}, backups] = await Promise.all([
    readWorksheet(storage),
    readBackups(storage),
  ]);
  const pendingText = problem && !backups.includes(text) ? text : null;
  return createStore(storage, {
    ...worksheet,
    jobs: createJobsState(worksheet.jobs),
    recovery: {problem, pendingText, backups},
  });
};
