import {JOB_FORM} from '~config/jobForm';
import {decodeRecord} from '~config/records';
import {groupBy} from '~utils/groupBy';

const valuesKeyCache = new WeakMap();

// Lengths compare by tick count, so 1 in equals 2.54 cm.
const getValuesKey = job => {
  if (!valuesKeyCache.has(job)) {
    const values = Object.values(decodeRecord(JOB_FORM, job));
    const key = JSON.stringify(values.map(value => value?.ticks ?? value));
    valuesKeyCache.set(job, key);
  }
  return valuesKeyCache.get(job);
};

/**
 * Returns the Set of `validRows` whose job has the field values of an existing
 * job. Each existing job matches once: of three equal rows, with one such job
 * stored, two are new.
 */
export const findDuplicateRows = (validRows, existingJobs) => {
  const unmatchedJobs = groupBy(existingJobs, getValuesKey);
  const duplicateRows = new Set();
  for (const row of validRows) {
    const match = unmatchedJobs.get(getValuesKey(row.job))?.pop();
    if (match) {
      duplicateRows.add(row);
    }
  }
  return duplicateRows;
};
