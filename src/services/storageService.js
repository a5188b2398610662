/**
 * Reads and writes the worksheet through `storage`, which has AsyncStorage's
 * getItem, setItem and removeItem. Every function rejects if `storage` does.
 */
import {KEY_PREFIX, createPersistoid, getStoredState} from 'redux-persist';
import {
  EMPTY_WORKSHEET,
  FORMAT_VERSION,
  parseStoredState,
} from './storageFormat';

const PERSIST_KEY = 'fourply';

export const WORKSHEET_KEY = KEY_PREFIX + PERSIST_KEY;

const getBackupKey = index => `fourply:unreadable:${index}`;

/** Returns null for invalid JSON, so that one corrupt slice spares the rest. */
const parseJsonOrNull = text => {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
};

/** Returns `{worksheet, problem, text}`; see parseStoredState. Writes nothing. */
export const readWorksheet = async storage => {
  const text = await storage.getItem(WORKSHEET_KEY);
  if (text === null) {
    return {worksheet: EMPTY_WORKSHEET, problem: null, text};
  }
  const state = await getStoredState({
    key: PERSIST_KEY,
    storage: {getItem: async () => text},
    deserialize: json => parseJsonOrNull(json) ?? {},
  });
  return {...(await parseStoredState(state)), text};
};

/**
 * Uses a new persistoid for each write, because a persistoid keeps the state
 * of a failed write and its flush() resolves after a failure.
 */
export const writeWorksheet = (storage, worksheet) =>
  new Promise((resolve, reject) => {
    const persistoid = createPersistoid({
      key: PERSIST_KEY,
      storage,
      writeFailHandler: reject,
    });
    persistoid.update({_persist: {version: FORMAT_VERSION}, ...worksheet});
    persistoid.flush().then(resolve);
  });

/** Returns the backed-up texts of unreadable worksheets, oldest first. */
export const readBackups = async storage => {
  const texts = [];
  let text = await storage.getItem(getBackupKey(0));
  while (text !== null) {
    texts.push(text);
    text = await storage.getItem(getBackupKey(texts.length));
  }
  return texts;
};

export const writeBackup = (storage, index, text) =>
  storage.setItem(getBackupKey(index), text);

export const removeBackup = (storage, index) =>
  storage.removeItem(getBackupKey(index));
