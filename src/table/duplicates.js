import {JOB_FORM} from '~config/jobForm';
import {decodeRecord} from '~config/records';
import {groupBy} from '~utils/groupBy';

// Lengths compare by tick count, so 1 in equals 2.54 cm.
const getValuesKey = job =>
  JSON.stringify(
    Object.values(decodeRecord(JOB_FORM, job)).map(
      value => value?.ticks ?? value,
    ),
  );

/**
 * Returns the Set of `jobs` whose field values equal those of an existing job.
 * Each existing job matches once: of three equal rows, with one such job on
 * file, two are new.
 */
export const findDuplicates = (jobs, existingJobs) => {
  const unmatchedJobs = groupBy(existingJobs, getValuesKey);
  const duplicates = new Set();
  for (const job of jobs) {
    const match = unmatchedJobs.get(getValuesKey(job))?.pop();
    if (match) {
      duplicates.add(job);
    }
  }
  return duplicates;
};
