/**
 * Finds the header row. A header has:
 *   rowNumber, cells  its row
 *   delimiter         the delimiter of the table
 *   columns           recognised columns: a definition, `index` and `headerText`
 *   ignoredColumns    the text of its other non-empty cells
 */
import {SIZES, matchColumn} from './columns';
import {formatExcerpt} from './excerpt';
import {hasText, splitRows} from './splitRows';

const MAX_HEADER_LINE_NUMBER = 100;
const MAX_COLUMN_COUNT = 256;
const MIN_COLUMN_COUNT = 2;

export const SIZE_FIELDS = SIZES.flatMap(({width, height}) => [width, height]);

export const findColumn = (columns, fieldName) =>
  columns.find(({fieldNames}) => fieldNames.includes(fieldName));

/** Lists the fields that every job needs and no column of `header` fills. */
export const listUnmappedFields = header =>
  ['room', ...SIZE_FIELDS].filter(name => !findColumn(header.columns, name));

const matchColumns = cells => {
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

/** Reads `row` as a header, or returns null if it names too few columns. */
export const parseHeader = (row, delimiter) => {
  const columns = matchColumns(row.cells);
  if (columns.length < MIN_COLUMN_COUNT) {
    return null;
  }
  const columnIndexes = new Set(columns.map(({index}) => index));
  const ignoredColumns = row.cells
    .filter((cell, index) => hasText(cell) && !columnIndexes.has(index))
    .map(formatExcerpt);
  return {...row, delimiter, columns, ignoredColumns};
};

/**
 * Returns the first header that has every required column, with any of
 * `delimiters`. Otherwise returns the one with the most columns, or null.
 */
export const findHeader = (text, delimiters) => {
  const firstLines = text.split('\n', MAX_HEADER_LINE_NUMBER).join('\n');
  let bestHeader = null;
  for (const delimiter of delimiters) {
    for (const row of splitRows(firstLines, delimiter).rows) {
      const header = parseHeader(row, delimiter);
      if (header && listUnmappedFields(header).length === 0) {
        return header;
      }
      if (header && header.columns.length > (bestHeader?.columns.length ?? 0)) {
        bestHeader = header;
      }
    }
  }
  return bestHeader;
};
