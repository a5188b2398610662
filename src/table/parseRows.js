/**
 * Memoizes parseRow over the most recent table. The table is parsed on every
 * keystroke, which changes one row, and the form's rules take most of the time.
 */
import {parseRow} from './parseRow';

let cache = {contextKey: null, resultsByCells: new Map()};

/** Returns the result of parseRow, with `rowNumber`, for each of `rows`. */
export const parseRows = (rows, header, {settings, defaultProject}) => {
  const options = {settings, defaultProject};
  const contextKey = JSON.stringify([header.cells, header.delimiter, options]);
  const previousResults =
    contextKey === cache.contextKey ? cache.resultsByCells : new Map();
  cache = {contextKey, resultsByCells: new Map()};

  return rows.map(({rowNumber, cells}) => {
    const key = JSON.stringify(cells);
    const result = previousResults.get(key) ?? parseRow(cells, header, options);
    cache.resultsByCells.set(key, result);
    return {...result, rowNumber};
  });
};
