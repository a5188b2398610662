/** Reads and builds the stored text of a worksheet without the app's code. */
import fs from 'node:fs';
import path from 'node:path';

export const WORKSHEET_KEY = 'persist:fourply';

export const getBackupKey = index => `fourply:unreadable:${index}`;

/** Returns the text of `fileName` in test/fixtures/storage. */
export const readSampleText = fileName =>
  fs
    .readFileSync(path.join(__dirname, '../fixtures/storage', fileName), 'utf8')
    .trimEnd();

const mapValues = (object, convertValue) =>
  Object.fromEntries(
    Object.entries(object).map(([key, value]) => [key, convertValue(value)]),
  );

/** Returns `{_persist, jobs, materials, settings}`. */
export const decodeStoredText = text => mapValues(JSON.parse(text), JSON.parse);

/** Returns `text` after `mutateState` has changed its decoded state. */
export const editStoredText = (text, mutateState) => {
  const state = decodeStoredText(text);
  mutateState(state);
  return JSON.stringify(mapValues(state, JSON.stringify));
};
