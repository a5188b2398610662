/** Converts between a form's parsed values and its stored record. */
import * as v from 'valibot';
import {UNIT_LABELS} from '~utils/length';
import {encodeLengths, getExactLength} from '~utils/recordLengths';
import {validateFields} from './draft';

const UNIT_SCHEMA = v.picklist(Object.keys(UNIT_LABELS));

// The largest time value that a Date can hold.
const MAX_TIMESTAMP = 8.64e15;

export const TIMESTAMP_SCHEMA = v.pipe(
  v.number(),
  v.minValue(0),
  v.maxValue(MAX_TIMESTAMP),
);

export const listLengthFields = form =>
  Object.keys(form.fields).filter(name => form.fields[name].kind === 'length');

const readValue = (form, record, name) =>
  form.fields[name].kind === 'length'
    ? getExactLength(record, name)
    : record[name];

export const decodeRecord = (form, record) =>
  Object.fromEntries(
    Object.keys(form.fields).map(name => [name, readValue(form, record, name)]),
  );

export const encodeRecord = (form, values, unit) =>
  encodeLengths(values, listLengthFields(form), name => values[name], unit);

/** Returns `record` in `unit`, with the parsed values in `changes` applied. */
export const updateRecord = (form, record, changes, unit = record.unit) =>
  encodeRecord(
    form,
    {...record, ...decodeRecord(form, record), ...changes},
    unit,
  );

const createStoredFieldSchema = ({kind, defaultValue}) => {
  if (kind !== 'length') {
    return v.optional(v.any(), defaultValue);
  }
  if (defaultValue === null) {
    return v.nullish(v.number(), null);
  }
  return defaultValue === undefined ? v.number() : v.optional(v.number());
};

/**
 * Returns `parseStoredRecord(stored)`, which checks untrusted JSON with the
 * form's own rules and `metadataSchemas`. It returns a complete record, with
 * defaults for absent optional fields, or null.
 */
export const createRecordParser = (form, metadataSchemas) => {
  const fieldSchemas = Object.entries(form.fields).map(([name, field]) => [
    name,
    createStoredFieldSchema(field),
  ]);
  const lengthFields = listLengthFields(form);
  const typedSchema = v.record(
    v.picklist(lengthFields),
    v.object({value: v.number(), unit: UNIT_SCHEMA}),
  );
  const recordSchema = v.object({
    ...metadataSchemas,
    ...Object.fromEntries(fieldSchemas),
    unit: UNIT_SCHEMA,
    typed: v.optional(
      v.pipe(
        v.custom(typed => !Array.isArray(typed)),
        typedSchema,
      ),
      {},
    ),
  });

  // The app never stores an invalid value, even in a field that is not in use.
  const strictForm = {...form, getInactiveValues: undefined};

  return stored => {
    const {success, output: record} = v.safeParse(recordSchema, stored);
    if (!success) {
      return null;
    }
    const readField = name => {
      const {kind, defaultValue} = form.fields[name];
      const value = readValue(form, record, name);
      return {value: kind === 'length' ? (value ?? defaultValue) : value};
    };
    const {values, isValid} = validateFields(strictForm, readField, record);
    return isValid
      ? encodeLengths(record, lengthFields, name => values[name], record.unit)
      : null;
  };
};
