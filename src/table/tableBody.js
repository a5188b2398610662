/** Sorts the rows around a header into titles, repeated headers and job rows. */
import {MAX_JOB_COUNT} from '~config/limits';
import {SIZE_FIELDS, findColumn, parseHeader} from './header';
import {
  describeSecondHeader,
  describeTooManyRows,
  describeUnclosedQuote,
} from './refusals';
import {splitRows} from './splitRows';

// Above MAX_JOB_COUNT, because invalid rows and duplicates use no capacity.
const MAX_ROW_COUNT = 2 * MAX_JOB_COUNT;

const hasSizes = (cells, {columns}) =>
  SIZE_FIELDS.every(name =>
    /\d/.test(cells[findColumn(columns, name).index] ?? ''),
  );

/**
 * Detects an opening quote that an inch mark in a later row closes. That is
 * valid CSV, so the only sign is a multi-line cell whose first line completes
 * its own row and whose later lines include a job.
 */
const containsMergedRows = ({cells}, header) =>
  cells.some((cell, index) => {
    if (!cell.includes('\n')) {
      return false;
    }
    const [firstLine, ...laterLines] = cells
      .slice(index)
      .join(header.delimiter)
      .split('\n')
      .map(line => line.split(header.delimiter));
    return (
      index + firstLine.length >= Math.min(cells.length, header.cells.length) &&
      laterLines.some(line => line.length >= index && hasSizes(line, header))
    );
  });

const getLayoutKey = ({columns}) =>
  JSON.stringify(
    columns.map(({index, fieldNames, unitName}) => [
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
  const repeatedHeaders = [];
  const jobRows = [];
  for (const row of bodyRows) {
    if (containsMergedRows(row, header)) {
      return {error: describeUnclosedQuote(row.rowNumber)};
    }
    const otherHeader = hasSizes(row.cells, header)
      ? null
      : parseHeader(row, header.delimiter);
    if (!otherHeader) {
      jobRows.push(row);
    } else if (getLayoutKey(otherHeader) === getLayoutKey(header)) {
      repeatedHeaders.push(row);
    } else {
      return {error: describeSecondHeader(row.rowNumber)};
    }
  }
  return {titleRows, repeatedHeaders, jobRows};
};
