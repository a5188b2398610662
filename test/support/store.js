/** The real store over a memory storage. */
/* eslint-env jest */
import {loadStore} from '~redux/store';
import {commitAction} from '~redux/store/persistence';
import {createMemoryStorage} from './memoryStorage';
import {WORKSHEET_KEY} from './storedText';
import {createStoredWorksheet} from './worksheet';

/** Returns `{storage, store, commitChange}`, as after a launch. */
export const launchStore = async storage => {
  const store = await loadStore(storage);
  const commitChange = action => store.dispatch(commitAction(action));
  return {storage, store, commitChange};
};

export const launchWithRecords = async records =>
  launchStore(await createStoredWorksheet(records));

export const launchWithText = text =>
  launchStore(createMemoryStorage({[WORKSHEET_KEY]: text}));

export const loadStateAfterRestart = async storage =>
  (await loadStore(storage)).getState();

/** Hides the message that redux-persist logs for each rejected write. */
export const suppressWriteErrorLogs = () => {
  const logError = console.error;
  beforeAll(() => {
    jest.spyOn(console, 'error').mockImplementation((message, ...details) => {
      if (message !== 'Error storing data') {
        logError(message, ...details);
      }
    });
  });
  afterAll(() => console.error.mockRestore());
};
