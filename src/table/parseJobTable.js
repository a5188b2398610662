/** Reads a pasted table of jobs. */
/* global TextEncoder */
import {TABLE_FIELDS} from './columns';
import {findDuplicateRows} from './duplicates';
import {findColumn, findHeader, validateHeader} from './header';
import {listNotes} from './notes';
import {parseRows} from './parseRows';
import {
  TOO_LARGE_MESSAGE,
  describeMissingColumns,
  describeTooManyJobs,
} from './refusals';
import {hasText, prepareText} from './splitRows';
import {readTableBody} from './tableBody';

const MAX_BYTE_COUNT = 1_000_000;

const createResult = properties => ({
  error: null,
  columns: [],
  ignoredColumns: [],
  notes: [],
  rows: [],
  ...properties,
});

// The first comparison avoids encoding a text of unbounded length.
const isTooLarge = text =>
  text.length > MAX_BYTE_COUNT ||
  new TextEncoder().encode(text).length > MAX_BYTE_COUNT;

/** True if the table has no border column and every row needs one. */
const needsBorderColumn = (header, rows) =>
  !findColumn(header.columns, 'border') &&
  rows.length > 0 &&
  rows.every(({errors}) =>
    errors.some(({column}) => column === TABLE_FIELDS.border.label),
  );

/** Returns `{rows, notes}` or `{error}`. */
const readJobs = (text, header, options) => {
  const headerError = validateHeader(header);
  if (headerError) {
    return {error: headerError};
  }
  const body = readTableBody(text, header);
  if (body.error) {
    return body;
  }
  const rows = parseRows(body.jobRows, header, options);
  if (needsBorderColumn(header, rows)) {
    return {error: describeMissingColumns(['border'], header)};
  }
  const validRows = rows.filter(({job}) => job !== null);
  const duplicateRows = findDuplicateRows(validRows, options.existingJobs);
  const newJobCount = validRows.length - duplicateRows.size;
  if (newJobCount > options.capacity) {
    return {error: describeTooManyJobs(newJobCount, options.capacity)};
  }
  return {
    notes: listNotes(header, body, validRows, options),
    rows: rows.map(row => ({
      rowNumber: row.rowNumber,
      label: row.label,
      job: row.job,
      errors: row.errors,
      isDuplicate: duplicateRows.has(row),
    })),
  };
};

/**
 * `options` has:
 *   settings        the app settings
 *   existingJobs    the stored jobs, against which duplicates are found
 *   capacity        the number of jobs that can still be added
 *   defaultProject  the project of every job if the table has no such column
 *
 * Returns:
 *   error           why the whole table is refused, with `rows` empty; or null
 *   columns         the labels of the recognised columns
 *   ignoredColumns  the header text of the other columns
 *   notes           sentences about what was skipped or assumed
 *   rows            `{rowNumber, label, job, errors, isDuplicate}` for each row
 *
 * `job` is a stored record, with `id`, `createdAt` and `updatedAt` only where
 * the table has valid ones. It is null if `errors` has any `{column, message}`.
 * Calls may return the same `job` and `errors` objects: do not mutate them.
 */
export const parseJobTable = (pastedText, options) => {
  if (isTooLarge(pastedText)) {
    return createResult({error: TOO_LARGE_MESSAGE});
  }
  const {text, delimiters} = prepareText(pastedText);
  if (!hasText(text)) {
    return createResult({});
  }
  const {header, error} = findHeader(text, delimiters);
  if (error) {
    return createResult({error});
  }
  return createResult({
    columns: header.columns.map(({label}) => label),
    ignoredColumns: header.ignoredColumns,
    ...readJobs(text, header, options),
  });
};
