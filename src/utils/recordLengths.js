/**
 * Lengths in stored records. `record[field]` is a number in `record.unit`.
 * A length typed in the other unit is rounded to 0.01 there, and
 * `record.typed[field]` holds its original `{value, unit}`.
 */
import {TICKS_PER_UNIT, createLength, roundToHundredths} from './length';

/** Returns the length as it was typed, or null if the field is empty. */
export const getExactLength = (record, field) => {
  const typed = record.typed[field];
  if (typed) {
    return createLength(typed.value, typed.unit);
  }
  return typeof record[field] === 'number'
    ? createLength(record[field], record.unit)
    : null;
};

/**
 * Returns a copy of `source` as a record in `unit`, with `getLength(field)`
 * stored in each of `lengthFields`.
 */
export const encodeLengths = (source, lengthFields, getLength, unit) => {
  const record = {...source, unit, typed: {}};
  for (const field of lengthFields) {
    const length = getLength(field);
    if (length === null) {
      record[field] = null;
      continue;
    }
    // A sum of inches and centimetres is a finite decimal in centimetres.
    const typedUnit = length.unit ?? 'cm';
    const value = length.ticks / TICKS_PER_UNIT[typedUnit];
    if (typedUnit === unit || value === 0) {
      record[field] = value;
    } else {
      record[field] = roundToHundredths(length.ticks, unit);
      record.typed[field] = {value, unit: typedUnit};
    }
  }
  return record;
};

export const convertRecord = (record, lengthFields, unit) =>
  record.unit === unit
    ? record
    : encodeLengths(
        record,
        lengthFields,
        field => getExactLength(record, field),
        unit,
      );
