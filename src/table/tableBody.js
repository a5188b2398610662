/** Sorts the rows around a header into titles, repeated headers and job rows. */
import {MAX_JOB_COUNT} from '~config/limits';
import {
  SIZE_FIELDS,
  findColumn,
  hasRequiredColumns,
  matchColumns,
} from './header';
import {isUnitName} from './lengthCells';
import {
  describeSecondHeader,
  describeTooManyRows,
  describeUnclosedQuote,
  describeUnitRow,
} from './refusals';
import {splitRows} from './splitRows';

// Above MAX_JOB_COUNT, because invalid rows and duplicates use no capacity.
const MAX_ROW_COUNT = 2 * MAX_JOB_COUNT;

const listSizeCells = (cells, {columns}) =>
  SIZE_FIELDS.map(name => cells[findColumn(columns, name).index] ?? '');

const hasDigit = cell => /\d/.test(cell);

const hasSizes = (cells, header) =>
  listSizeCells(cells, header).every(hasDigit);

/**
 * Detects an opening quote that an inch mark in a later row closes. That is
 * valid CSV, so the only sign is a multi-line cell whose first line completes
 * a job and whose later lines include another.
 */
const containsMergedRows = ({cells}, header) => {
  const columnCells = cells.slice(0, header.cells.length);
  return columnCells.some((cell, index) => {
    if (!cell.includes('\n')) {
      return false;
    }
    const [firstLine, ...laterLines] = cells
      .slice(index)
      .join(header.delimiter)
      .split('\n')
      .map(line => line.split(header.delimiter));
    const firstRow = [...cells.slice(0, index), ...firstLine];
    return (
      firstRow.length >= columnCells.length &&
      hasSizes(firstRow, header) &&
      laterLines.some(line => line.length >= index && hasSizes(line, header))
    );
  });
};

/** Skipping a row of units would misread every length under it. */
const isUnitRow = ({cells}, header) =>
  listSizeCells(cells, header).some(cell =>
    isUnitName(cell.replace(/[()[\]\s]/g, '')),
  );

const getLayoutKey = ({cells}) =>
  JSON.stringify(
    matchColumns(cells).map(({index, fieldNames, unitName}) => [
      index,
      fieldNames,
      unitName,
    ]),
  );

/** Returns `{titleRows, repeatedHeaders, jobRows}` or `{error}`. */
export const readTableBody = (text, header) => {
  const {rows, unclosedQuoteRowNumber} = splitRows(text, header.delimiter);
  if (unclosedQuoteRowNumber !== null) {
    return {error: describeUnclosedQuote(unclosedQuoteRowNumber)};
  }
  const titleRows = rows.filter(row => row.rowNumber < header.rowNumber);
  const bodyRows = rows.slice(titleRows.length + 1);
  if (bodyRows.length > MAX_ROW_COUNT) {
    return {error: describeTooManyRows(bodyRows.length)};
  }
  const mergedRow = bodyRows.find(row => containsMergedRows(row, header));
  if (mergedRow) {
    return {error: describeUnclosedQuote(mergedRow.rowNumber)};
  }

  const textRows = bodyRows.filter(
    ({cells}) => !listSizeCells(cells, header).some(hasDigit),
  );
  const unitRow = textRows.find(row => isUnitRow(row, header));
  if (unitRow) {
    return {error: describeUnitRow(unitRow.rowNumber)};
  }
  const repeatedHeaders = textRows.filter(({cells}) =>
    hasRequiredColumns(matchColumns(cells)),
  );
  const layoutKey = getLayoutKey(header);
  const otherHeader = repeatedHeaders.find(
    row => getLayoutKey(row) !== layoutKey,
  );
  if (otherHeader) {
    return {error: describeSecondHeader(otherHeader.rowNumber)};
  }
  const jobRows = bodyRows.filter(row => !repeatedHeaders.includes(row));
  return {titleRows, repeatedHeaders, jobRows};
};
