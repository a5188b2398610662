/**
 * Writes jobs as tab-separated text. Lengths and prices carry a suffix, so no
 * spreadsheet locale reads "2.5" as a date or "2.375" as 2375.
 */
import Papa from 'papaparse';
import {JOB_FORM} from '~config/jobForm';
import {decodeRecord} from '~config/records';
import {formatExactTicks} from '~utils/formatLength';
import {METADATA_FIELDS} from './metadata';
import {escapeText} from './textEscape';

const HEADER = Object.values({...JOB_FORM.fields, ...METADATA_FIELDS}).map(
  ({label}) => label,
);

const formatValue = (field, value, {inchFormat}) => {
  if (value === null || value === undefined) {
    return '';
  }
  switch (field.kind) {
    case 'length':
      return `${formatExactTicks(value.ticks, {unit: value.unit, inchFormat})} ${value.unit}`;
    case 'price':
      return `${field.formatInput(value)} each`;
    case 'choice':
      return field.options[value];
    case 'flag':
      return value ? 'Yes' : 'No';
    case 'text':
      return escapeText(value);
    default:
      return field.formatInput(value);
  }
};

const formatRow = (job, settings) => {
  const values = decodeRecord(JOB_FORM, job);
  const inactiveValues = JOB_FORM.getInactiveValues(values);
  const fieldCells = Object.entries(JOB_FORM.fields).map(([name, field]) => {
    const cell = formatValue(field, values[name], settings);
    const isUnusedDefault =
      name in inactiveValues &&
      cell === formatValue(field, field.defaultValue, settings);
    return isUnusedDefault ? '' : cell;
  });
  const metadataCells = Object.entries(METADATA_FIELDS).map(([name, field]) =>
    escapeText(field.formatCell(job[name])),
  );
  return [...fieldCells, ...metadataCells];
};

/** Returns a table from which parseJobTable restores `jobs` exactly. */
export const formatJobTable = (jobs, settings) =>
  Papa.unparse([HEADER, ...jobs.map(job => formatRow(job, settings))], {
    delimiter: '\t',
    newline: '\n',
  });
