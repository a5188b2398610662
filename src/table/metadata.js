/**
 * The properties of a job that are not fields of its form. `parseCell` returns
 * undefined for invalid text.
 */
import {parseISO} from 'date-fns/parseISO';
import * as v from 'valibot';
import {TIMESTAMP_SCHEMA} from '~config/records';

// parseISO also accepts a bare year or century, such as "20".
const CALENDAR_DATE = /^\+?\d{4,6}-\d\d-\d\d/;

const formatTimestamp = timestamp => new Date(timestamp).toISOString();

const parseTimestamp = text => {
  const timestamp = CALENDAR_DATE.test(text) ? parseISO(text).getTime() : null;
  return v.is(TIMESTAMP_SCHEMA, timestamp) ? timestamp : undefined;
};

const TIMESTAMP = {formatCell: formatTimestamp, parseCell: parseTimestamp};

export const METADATA_FIELDS = {
  createdAt: {label: 'Created', ...TIMESTAMP},
  updatedAt: {label: 'Updated', ...TIMESTAMP},
  id: {label: 'Job ID', formatCell: id => id, parseCell: text => text},
};
