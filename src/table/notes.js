/** Tells the user what the reader skipped or assumed. */
import {JOB_FORM, NEW_JOB_VALUES} from '~config/jobForm';
import {UNIT_LABELS} from '~utils/length';
import {joinWithAnd} from '~utils/text';
import {formatExcerpt} from './excerpt';
import {findColumn} from './header';
import {PREFILLED_FIELDS} from './parseRow';
import {hasText} from './splitRows';

const MAX_LISTED_ROW_COUNT = 5;

/** Prints "row 2", "rows 2 and 3" or "rows 2, 3, 4, 5, 6 and 9 more". */
const formatRowNumbers = rows => {
  const items = rows.slice(0, MAX_LISTED_ROW_COUNT).map(row => row.rowNumber);
  if (rows.length > items.length) {
    items.push(`${rows.length - items.length} more`);
  }
  return `${rows.length === 1 ? 'row' : 'rows'} ${joinWithAnd(items)}`;
};

/** Returns `formatNote(rowNumbersText)`, or null if `rows` is empty. */
const describeRows = (rows, formatNote) =>
  rows.length > 0 ? formatNote(formatRowNumbers(rows)) : null;

const hasUnnamedCell = ({cells}, header) =>
  cells.some(
    (cell, index) => header.cells[index]?.trim() === '' && hasText(cell),
  );

const describeSkippedText = (header, {titleRows, repeatedHeaders, jobRows}) => [
  describeRows(titleRows, rowNumbers => {
    const title = formatExcerpt(titleRows[0].cells.find(hasText));
    return `Skipped ${rowNumbers} above the header (“${title}”).`;
  }),
  describeRows(
    repeatedHeaders,
    rowNumbers => `Skipped the repeated header in ${rowNumbers}.`,
  ),
  describeRows(
    jobRows.filter(row => hasUnnamedCell(row, header)),
    rowNumbers => `Ignored cells with no column name in ${rowNumbers}.`,
  ),
];

const describePrefilledField = (name, header, validRows) => {
  const {label, options} = JOB_FORM.fields[name];
  const value = options?.[NEW_JOB_VALUES[name]] ?? NEW_JOB_VALUES[name];
  if (!findColumn(header.columns, name)) {
    return `With no ${label} column, ${value} is used for every job.`;
  }
  return describeRows(
    validRows.filter(row => row.assumptions.prefilledFields.includes(name)),
    rowNumbers => `${label} is empty in ${rowNumbers}, so ${value} is used.`,
  );
};

const describeAssumptions = (header, validRows, {settings, defaultProject}) => [
  validRows.some(row => row.assumptions.usesDefaultUnit) &&
    `Sizes with no unit are read as ${UNIT_LABELS[settings.unit].toLowerCase()}.`,
  ...PREFILLED_FIELDS.map(name =>
    describePrefilledField(name, header, validRows),
  ),
  defaultProject &&
    !findColumn(header.columns, 'project') &&
    `With no Project column, the jobs join “${defaultProject}”.`,
  describeRows(
    validRows.filter(row => row.assumptions.hasInvalidMetadata),
    rowNumbers =>
      `A Created or Updated date in ${rowNumbers} is not written like 2026-01-31, so today is used.`,
  ),
];

/** `body` is the result of readTableBody; `validRows` are results of parseRow. */
export const listNotes = (header, body, validRows, options) =>
  [
    ...describeSkippedText(header, body),
    ...(validRows.length > 0
      ? describeAssumptions(header, validRows, options)
      : []),
  ].filter(Boolean);
