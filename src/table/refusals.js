/** The messages with which a whole table is refused. */
import {MAX_JOB_COUNT} from '~config/limits';
import {groupThousands} from '~utils/numbers';
import {formatCount, joinWithAnd} from '~utils/text';
import {SIZES, TABLE_FIELDS} from './columns';

export const TOO_LARGE_MESSAGE =
  'This is more than 1 MB of text. Copy only the rows and columns with jobs.';

export const NO_HEADER_MESSAGE =
  'No header row found. Start with a row of column names, separated by tabs, ' +
  'commas or semicolons: Room, Style, Frame, Artwork, Border, Qty.';

// A size with neither side is named once: "Frame".
const listColumnLabels = fieldNames => {
  const sizes = SIZES.filter(
    ({width, height}) =>
      fieldNames.includes(width) && fieldNames.includes(height),
  );
  const labels = fieldNames.map(name => {
    const size = sizes.find(({width, height}) =>
      [width, height].includes(name),
    );
    return (size ?? TABLE_FIELDS[name]).label;
  });
  return [...new Set(labels)];
};

export const describeMissingColumns = (fieldNames, {rowNumber}) => {
  const labels = listColumnLabels(fieldNames);
  return labels.length === 1
    ? `The ${labels[0]} column is missing. Add it, or give a column that name in row ${rowNumber}.`
    : `The ${joinWithAnd(labels)} columns are missing. Add them, or give columns those names in row ${rowNumber}.`;
};

export const describeColumnConflict = (fieldName, first, second) =>
  `The columns “${first.headerText}” and “${second.headerText}” both give ` +
  `${TABLE_FIELDS[fieldName].label}. Remove or rename one of them.`;

export const describeUnclosedQuote = rowNumber =>
  `A cell in row ${rowNumber} opens with a quote (") that is not closed. ` +
  'Close the quote or remove it.';

export const describeSecondHeader = rowNumber =>
  `Row ${rowNumber} is a second header with different columns. ` +
  'Paste one table at a time.';

export const describeUnitRow = rowNumber =>
  `Row ${rowNumber} lists units. Remove it and put them in the column names, ` +
  'like Frame (cm).';

export const describeTooManyRows = rowCount =>
  `This table has ${groupThousands(rowCount)} rows, and Fourply holds at most ` +
  `${MAX_JOB_COUNT} jobs. Paste fewer rows.`;

export const describeTooManyJobs = (newJobCount, capacity) =>
  `This table has ${formatCount(newJobCount, 'new job')}, but ` +
  (capacity > 0
    ? `there is room for only ${capacity} under the limit of ${MAX_JOB_COUNT}. Paste fewer rows or delete some jobs.`
    : `the list is at its limit of ${MAX_JOB_COUNT}. Delete some jobs first.`);
