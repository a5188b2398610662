/**
 * The properties of a job that are not fields of its form. `parseCell` returns
 * undefined for text that `formatCell` cannot have written.
 */
import * as v from 'valibot';
import {TIMESTAMP_SCHEMA} from '~config/records';

const formatTimestamp = timestamp => new Date(timestamp).toISOString();

// Date.parse reads other formats differently in each JavaScript engine.
const parseTimestamp = text => {
  const timestamp = Date.parse(text);
  const isValid =
    v.is(TIMESTAMP_SCHEMA, timestamp) && formatTimestamp(timestamp) === text;
  return isValid ? timestamp : undefined;
};

const TIMESTAMP = {formatCell: formatTimestamp, parseCell: parseTimestamp};

export const METADATA_FIELDS = {
  createdAt: {label: 'Created', ...TIMESTAMP},
  updatedAt: {label: 'Updated', ...TIMESTAMP},
  id: {label: 'Job ID', formatCell: id => id, parseCell: text => text},
};
