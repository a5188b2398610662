/**
 * Builders of valid stored records. `inputs` holds what a user would type, by
 * field name; a number stands for its text. Invalid inputs throw.
 */
import {createDraft, parseDraft, setDraftInput} from '~config/draft';
import {JOB_FORM} from '~config/jobForm';
import {DEFAULT_MATERIALS, MATERIALS_FORM} from '~config/materialsForm';
import {decodeRecord, encodeRecord} from '~config/records';
import {DEFAULT_SETTINGS, SETTINGS_FORM} from '~config/settingsForm';
import {writeWorksheet} from '~services/storageService';
import {createMemoryStorage} from './memoryStorage';

const TIMESTAMP = Date.UTC(2026, 0, 15, 12);

export const DEN_INPUTS = {
  room: 'Den',
  mountStyle: 'matted',
  frameW: '16',
  frameH: '20',
  artW: '12',
  artH: '16',
  border: '2',
  quantity: '2',
};

let jobCount = 0;

/** Types `inputs` over `initialValues`. Returns `{values, errors, isValid}`. */
export const parseInputs = (form, initialValues, inputs, unit = 'in') => {
  const settings = {...DEFAULT_SETTINGS, unit};
  let draft = createDraft(form, initialValues, settings);
  for (const [name, input] of Object.entries(inputs)) {
    if (!(name in form.fields)) {
      throw new Error(`inputs.${name} is not a field of the form`);
    }
    const typedInput = typeof input === 'number' ? String(input) : input;
    draft = setDraftInput(draft, name, typedInput);
  }
  return parseDraft(form, draft, settings);
};

const createRecord = (form, initialValues, inputs, unit) => {
  const result = parseInputs(form, initialValues, inputs, unit);
  if (!result.isValid) {
    throw new Error(`Invalid inputs: ${JSON.stringify(result.errors)}`);
  }
  return encodeRecord(form, result.values, unit);
};

/** Returns a job with a unique id: DEN_INPUTS, overridden by `inputs`. */
export const createJob = (inputs = {}, unit = 'in') => {
  jobCount += 1;
  return {
    id: `job-${jobCount}`,
    createdAt: TIMESTAMP,
    updatedAt: TIMESTAMP,
    ...createRecord(JOB_FORM, {}, {...DEN_INPUTS, ...inputs}, unit),
  };
};

/** Returns the default materials in `unit`, overridden by `inputs`. */
export const createMaterials = (inputs = {}, unit = 'in') => {
  const defaults = decodeRecord(MATERIALS_FORM, DEFAULT_MATERIALS);
  return {
    updatedAt: DEFAULT_MATERIALS.updatedAt,
    ...createRecord(MATERIALS_FORM, defaults, inputs, unit),
  };
};

/** Returns the default settings in `unit`, overridden by `inputs`. */
export const createSettings = (inputs = {}, unit = inputs.unit ?? 'in') => {
  const defaults = decodeRecord(SETTINGS_FORM, DEFAULT_SETTINGS);
  return createRecord(SETTINGS_FORM, defaults, {...inputs, unit}, unit);
};

/** Completes the given records with defaults in the same unit. */
export const createWorksheet = ({jobs = [], materials, settings} = {}) => {
  const {unit} = settings ?? materials ?? jobs[0] ?? DEFAULT_SETTINGS;
  return {
    jobs,
    materials: materials ?? createMaterials({}, unit),
    settings: settings ?? createSettings({}, unit),
  };
};

/**
 * Returns a memory storage that holds `createWorksheet(records)`, with a
 * `writeCount` of 0.
 */
export const createStoredWorksheet = async records => {
  const storage = createMemoryStorage();
  await writeWorksheet(storage, createWorksheet(records));
  storage.writeCount = 0;
  return storage;
};

/** Returns a matted job of the given frame size that has no geometry warning. */
export const createSizedJob = (frameW, frameH, inputs = {}, unit = 'in') =>
  createJob(
    {frameW, frameH, artW: frameW, artH: frameH, quantity: 1, ...inputs},
    unit,
  );
