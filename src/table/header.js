/**
 * Finds and checks the header row. A header has:
 *   rowNumber, cells  its row
 *   delimiter         the delimiter of the table
 *   columns           recognised columns: a definition, `index` and `headerText`
 *   ignoredColumns    the text of its other non-empty cells
 */
import {SIZES, TABLE_FIELDS, matchColumn} from './columns';
import {formatExcerpt} from './excerpt';
import {
  NO_HEADER_MESSAGE,
  describeColumnConflict,
  describeMissingColumns,
  describeUnclosedQuote,
} from './refusals';
import {hasText, splitRows} from './splitRows';

const MAX_HEADER_LINE_NUMBER = 100;
const MAX_COLUMN_COUNT = 256;

export const SIZE_FIELDS = SIZES.flatMap(({width, height}) => [width, height]);

export const findColumn = (columns, fieldName) =>
  columns.find(({fieldNames}) => fieldNames.includes(fieldName));

/** Lists the fields that every job needs and none of `columns` fills. */
const listUnmappedFields = columns =>
  ['room', ...SIZE_FIELDS].filter(name => !findColumn(columns, name));

export const hasRequiredColumns = columns =>
  listUnmappedFields(columns).length === 0;

export const matchColumns = cells => {
  const columns = cells.slice(0, MAX_COLUMN_COUNT).flatMap((cell, index) => {
    const column = matchColumn(cell.trim());
    return column ? [{...column, index, headerText: formatExcerpt(cell)}] : [];
  });
  const primaryColumns = columns.filter(({isFallback}) => !isFallback);
  return columns.filter(
    ({isFallback, fieldNames}) =>
      !isFallback || !findColumn(primaryColumns, fieldNames[0]),
  );
};

const createHeader = (row, delimiter, columns) => {
  const columnIndexes = new Set(columns.map(({index}) => index));
  const ignoredColumns = row.cells
    .filter((cell, index) => hasText(cell) && !columnIndexes.has(index))
    .map(formatExcerpt);
  return {...row, delimiter, columns, ignoredColumns};
};

/**
 * Returns `{header}` or `{error}`. The header is the first row that has every
 * required column with one of `delimiters`, or else the row with the most.
 */
export const findHeader = (text, delimiters) => {
  const firstLines = text.split('\n', MAX_HEADER_LINE_NUMBER).join('\n');
  const unclosedQuoteRowNumbers = [];
  let header = null;
  for (const delimiter of delimiters) {
    const {rows, unclosedQuoteRowNumber} = splitRows(firstLines, delimiter);
    unclosedQuoteRowNumbers.push(unclosedQuoteRowNumber);
    for (const row of rows) {
      const columns = matchColumns(row.cells);
      if (hasRequiredColumns(columns)) {
        return {header: createHeader(row, delimiter, columns)};
      }
      // One column name alone may be part of a title: "Project, Gallery".
      if (columns.length > (header?.columns.length ?? 1)) {
        header = createHeader(row, delimiter, columns);
      }
    }
  }
  if (header) {
    return {header};
  }
  return unclosedQuoteRowNumbers.includes(null)
    ? {error: NO_HEADER_MESSAGE}
    : {error: describeUnclosedQuote(unclosedQuoteRowNumbers[0])};
};

/** Returns why the columns of `header` cannot be read, or null. */
export const validateHeader = header => {
  for (const name of Object.keys(TABLE_FIELDS)) {
    const [first, second] = header.columns.filter(({fieldNames}) =>
      fieldNames.includes(name),
    );
    if (second) {
      return describeColumnConflict(name, first, second);
    }
  }
  return hasRequiredColumns(header.columns)
    ? null
    : describeMissingColumns(listUnmappedFields(header.columns), header);
};
