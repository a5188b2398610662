/**
 * Drafts: the editable state of a form.
 *
 * A form is `{fields, getInactiveValues?, validateValues?}`:
 *   getInactiveValues(values)         fallback values of fields not in use
 *   validateValues(values, settings)  errors of rules that span several fields
 *
 * A draft is `{inputs, presets}`. `inputs` is what each control shows.
 * `presets` holds the exact value behind an input that the user has not
 * edited, because a converted length is shown rounded.
 */
import * as v from 'valibot';

const isEmptyInput = input =>
  input === undefined || (typeof input === 'string' && input.trim() === '');

/** Sets inputs from parsed `values`; null empties an input. */
export const setDraftValues = (form, draft, values, settings) => {
  const inputs = {...draft.inputs};
  const presets = {...draft.presets};
  for (const [name, value] of Object.entries(values)) {
    inputs[name] =
      value === null ? '' : form.fields[name].formatInput(value, settings);
    presets[name] = value ?? undefined;
  }
  return {inputs, presets};
};

/** Creates a draft of `values`; other fields start empty. */
export const createDraft = (form, values, settings) => {
  const inputs = Object.fromEntries(
    Object.keys(form.fields).map(name => [name, '']),
  );
  return setDraftValues(form, {inputs, presets: {}}, values, settings);
};

/** Records a user's edit, which replaces the field's preset. */
export const setDraftInput = (draft, name, input) => ({
  inputs: {...draft.inputs, [name]: input},
  presets: {...draft.presets, [name]: undefined},
});

const parseField = (field, input, settings) => {
  if (!isEmptyInput(input)) {
    return field.parseInput(input, settings);
  }
  return field.defaultValue === undefined
    ? {error: `${field.label} is required`}
    : {value: field.defaultValue};
};

/**
 * Applies the form's rules to `readField(name)`, which returns `{value}` or
 * `{error}`. Returns `{values, errors, isValid}`, keyed by field name. A field
 * that breaks its own rule is absent from `values`.
 */
export const validateFields = (form, readField, settings) => {
  const values = {};
  const errors = {};
  for (const name of Object.keys(form.fields)) {
    const {value, error} = readField(name);
    const message =
      error ?? v.safeParse(form.fields[name].schema, value).issues?.[0].message;
    if (message) {
      errors[name] = message;
    } else {
      values[name] = value;
    }
  }
  const inactiveValues = form.getInactiveValues?.(values) ?? {};
  for (const name of Object.keys(errors)) {
    if (name in inactiveValues) {
      values[name] = inactiveValues[name];
      delete errors[name];
    }
  }
  const allErrors = {...form.validateValues?.(values, settings), ...errors};
  const isValid = Object.keys(allErrors).length === 0;
  return {values, errors: allErrors, isValid};
};

/** Returns `{values, errors, isValid}`; see validateFields. */
export const parseDraft = (form, {inputs, presets = {}}, settings) =>
  validateFields(
    form,
    name =>
      presets[name] === undefined
        ? parseField(form.fields[name], inputs[name], settings)
        : {value: presets[name]},
    settings,
  );

/** Lists the invalid fields whose input is empty. */
export const listMissingFields = (draft, errors) =>
  Object.keys(errors).filter(name => isEmptyInput(draft.inputs[name]));

/** Returns a primitive for a parsed value, by which 1 in equals 2.54 cm. */
export const getValueKey = value => value?.ticks ?? value;

export const areValuesEqual = (a, b) => getValueKey(a) === getValueKey(b);
