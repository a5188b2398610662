/** The stored worksheet format, described in docs/storage.md. */
import {createMigrate} from 'redux-persist';
import {parseStoredJob} from '~config/jobForm';
import {MAX_JOB_COUNT} from '~config/limits';
import {
  DEFAULT_MATERIALS,
  MATERIALS_FORM,
  parseStoredMaterials,
} from '~config/materialsForm';
import {updateRecord} from '~config/records';
import {
  DEFAULT_SETTINGS,
  SETTINGS_FORM,
  parseStoredSettings,
} from '~config/settingsForm';

export const FORMAT_VERSION = 1;

// MIGRATIONS[n] converts the stored state of version n - 1 to version n.
const MIGRATIONS = {};

const migrateState = createMigrate(MIGRATIONS);

export const EMPTY_WORKSHEET = {
  jobs: [],
  materials: DEFAULT_MATERIALS,
  settings: DEFAULT_SETTINGS,
};

/** Drops invalid jobs, repeated ids and jobs past the limit. */
const parseJobs = storedJobs => {
  const jobsById = new Map();
  for (const job of storedJobs.map(parseStoredJob)) {
    if (job && !jobsById.has(job.id) && jobsById.size < MAX_JOB_COUNT) {
      jobsById.set(job.id, job);
    }
  }
  return [...jobsById.values()];
};

const parseRecords = state => {
  const hasJobList = Array.isArray(state.jobs);
  const jobs = hasJobList ? parseJobs(state.jobs) : [];
  const materials = parseStoredMaterials(state.materials);
  const settings = parseStoredSettings(state.settings);
  const {unit} = settings ?? materials ?? jobs[0] ?? DEFAULT_SETTINGS;
  const isComplete =
    hasJobList && jobs.length === state.jobs.length && materials && settings;
  return {
    worksheet: {
      jobs,
      materials:
        materials ?? updateRecord(MATERIALS_FORM, DEFAULT_MATERIALS, {}, unit),
      settings:
        settings ?? updateRecord(SETTINGS_FORM, DEFAULT_SETTINGS, {}, unit),
    },
    problem: isComplete ? null : 'partial',
  };
};

/**
 * Migrates and validates an untrusted stored `state`. Returns `{worksheet,
 * problem}`; `problem` is null only if nothing was dropped, and otherwise
 * 'partial', 'unreadable' or 'newerVersion'.
 */
export const parseStoredState = async state => {
  const version = state?._persist?.version;
  if (!Number.isInteger(version) || version < 1) {
    return {worksheet: EMPTY_WORKSHEET, problem: 'unreadable'};
  }
  if (version > FORMAT_VERSION) {
    return {worksheet: EMPTY_WORKSHEET, problem: 'newerVersion'};
  }
  return parseRecords(await migrateState(state, FORMAT_VERSION));
};
