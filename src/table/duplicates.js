import {getValueKey} from '~config/draft';
import {JOB_FORM} from '~config/jobForm';
import {decodeRecord} from '~config/records';
import {groupBy} from '~utils/groupBy';

const jobKeyCache = new WeakMap();

const getJobKey = job => {
  if (!jobKeyCache.has(job)) {
    const values = Object.values(decodeRecord(JOB_FORM, job));
    const key = JSON.stringify(values.map(getValueKey));
    jobKeyCache.set(job, key);
  }
  return jobKeyCache.get(job);
};

/**
 * Returns the Set of `validRows` whose job has the field values of an existing
 * job. Each existing job matches once: of three equal rows, with one such job
 * stored, two are new.
 */
export const findDuplicateRows = (validRows, existingJobs) => {
  const unmatchedJobs = groupBy(existingJobs, getJobKey);
  const duplicateRows = new Set();
  for (const row of validRows) {
    const match = unmatchedJobs.get(getJobKey(row.job))?.pop();
    if (match) {
      duplicateRows.add(row);
    }
  }
  return duplicateRows;
};
