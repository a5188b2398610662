/** Reads one row as a job, with the rules of the editor's form. */
import {parseDraft} from '~config/draft';
import {JOB_FORM, NEW_JOB_VALUES} from '~config/jobForm';
import {encodeRecord, listLengthFields} from '~config/records';
import {toFieldInput} from './cellInputs';
import {TABLE_FIELDS} from './columns';
import {formatExcerpt} from './excerpt';
import {findColumn} from './header';
import {appendUnit, getUnitSuffix, isUnitName, splitSize} from './lengthCells';
import {METADATA_FIELDS} from './metadata';
import {hasText} from './splitRows';
import {unescapeText} from './textEscape';

const LENGTH_FIELDS = listLengthFields(JOB_FORM);

/** Required fields for which an empty cell means the value of a new job. */
export const PREFILLED_FIELDS = ['mountStyle', 'quantity'];

const readCell = (cells, column) => unescapeText(cells[column.index] ?? '');

/**
 * An unquoted comma or semicolon in a value shifts the cells after it, so even
 * an empty excess cell is an error. Excess tabs are only padding.
 */
const hasExcessCells = (cells, header) =>
  header.delimiter === '\t'
    ? cells.slice(header.cells.length).some(hasText)
    : cells.length > header.cells.length;

const describeExcessCells = (cells, header) => {
  const advice =
    header.delimiter === ','
      ? 'Put quotes around a value with a comma, like "2,5", or remove the extra comma'
      : 'Remove the extra cells, or name their columns in the header';
  return `Has ${cells.length} cells, but the header has ${header.cells.length}. ${advice}`;
};

/** Returns `{inputs, cellErrors}`, both keyed by field name. */
const readInputs = (cells, columns) => {
  const inputs = {};
  const cellErrors = {};
  const unitColumn = findColumn(columns, 'unit');
  let rowUnitName = unitColumn ? readCell(cells, unitColumn) : '';
  if (rowUnitName && !isUnitName(rowUnitName)) {
    cellErrors.unit = 'Write in, cm or mm';
    rowUnitName = '';
  }
  columns.forEach(column => {
    const text = readCell(cells, column);
    const parts = column.fieldNames.length === 2 ? splitSize(text) : [text];
    column.fieldNames.forEach((name, index) => {
      const field = TABLE_FIELDS[name];
      if (!parts) {
        cellErrors[name] = 'Write both sides, like 16 x 20';
      } else if (field.kind === 'length') {
        inputs[name] = appendUnit(parts[index], column.unitName || rowUnitName);
      } else {
        inputs[name] = toFieldInput(field, parts[index]);
      }
    });
  });
  return {inputs, cellErrors};
};

/** Returns `{metadata, hasInvalidMetadata}`; `metadata` has only valid values. */
const readMetadata = inputs => {
  const metadata = {};
  let hasInvalidMetadata = false;
  for (const name of Object.keys(METADATA_FIELDS).filter(key => inputs[key])) {
    const value = METADATA_FIELDS[name].parseCell(inputs[name]);
    if (value === undefined) {
      hasInvalidMetadata = true;
    } else {
      metadata[name] = value;
    }
  }
  return {metadata, hasInvalidMetadata};
};

/** Lists one error for each column, under the table's own name for it. */
const listErrors = (fieldErrors, columns) => {
  const errors = Object.entries(fieldErrors).map(([name, message]) => ({
    column: findColumn(columns, name)?.headerText ?? TABLE_FIELDS[name].label,
    message,
  }));
  return errors.filter(
    error => errors.find(({column}) => column === error.column) === error,
  );
};

const readLabel = (cells, columns) =>
  formatExcerpt(
    readCell(cells, findColumn(columns, 'room')) || cells.find(hasText),
  );

/**
 * Returns `{label, job, errors}`. A valid row also has
 * `assumptions`: `{prefilledFields, usesDefaultUnit, hasInvalidMetadata}`.
 */
export const parseRow = (cells, header, {settings, defaultProject}) => {
  const label = readLabel(cells, header.columns);
  if (hasExcessCells(cells, header)) {
    const message = describeExcessCells(cells, header);
    return {
      label,
      job: null,
      errors: [{column: 'Whole row', message}],
    };
  }

  const {inputs, cellErrors} = readInputs(cells, header.columns);
  inputs.project ??= defaultProject ?? '';
  const prefilledFields = PREFILLED_FIELDS.filter(name => !inputs[name]);
  const presets = Object.fromEntries(
    prefilledFields.map(name => [name, NEW_JOB_VALUES[name]]),
  );
  const parsed = parseDraft(JOB_FORM, {inputs, presets}, settings);
  const errors = listErrors({...parsed.errors, ...cellErrors}, header.columns);
  if (errors.length > 0) {
    return {label, job: null, errors};
  }

  const record = encodeRecord(JOB_FORM, parsed.values, settings.unit);
  const {metadata, hasInvalidMetadata} = readMetadata(inputs);
  const usesDefaultUnit = LENGTH_FIELDS.some(
    name =>
      inputs[name] &&
      parsed.values[name]?.ticks > 0 &&
      !getUnitSuffix(inputs[name]),
  );
  return {
    label,
    job: Object.assign(record, metadata),
    errors,
    assumptions: {prefilledFields, usesDefaultUnit, hasInvalidMetadata},
  };
};
