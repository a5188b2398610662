/**
 * Field definitions, from which forms are declared. A field has:
 *   kind          'length' | 'price' | 'percentage' | 'count' | 'text' | 'choice' | 'flag'
 *   label         its name on screen and in tables
 *   parseInput    (input, settings) => {value} | {error}
 *   formatInput   (value, settings) => input
 *   schema        Valibot rules for the value, whether typed, pasted or stored
 *   defaultValue  the value of an empty input; a field without one is required
 */
import * as v from 'valibot';
import {formatLength} from '~utils/formatLength';
import {createLength} from '~utils/length';
import {formatPriceInput} from '~utils/money';
import {groupThousands} from '~utils/numbers';
import {parseCount, parsePercentage, parsePrice} from '~utils/parseAmount';
import {parseLength} from '~utils/parseLength';
import {countCharacters, joinWithAnd} from '~utils/text';
import {MAX_LENGTH_INCHES, MAX_PRICE} from './limits';

const MAX_LENGTH = createLength(MAX_LENGTH_INCHES, 'in');
const MAX_LENGTH_CM = formatLength(MAX_LENGTH, {unit: 'cm'});

const defineField = ({schema, ...field}) => ({
  parseInput: input => ({value: input}),
  formatInput: value => value,
  schema: field.defaultValue === null ? v.nullable(schema) : schema,
  ...field,
});

const createRangeSchema = (min, max) => {
  const message = `Must be from ${min} to ${groupThousands(max)}`;
  return v.pipe(v.number(), v.minValue(min, message), v.maxValue(max, message));
};

export const defineLengthField = (label, {allowsZero, defaultValue} = {}) =>
  defineField({
    kind: 'length',
    label,
    defaultValue,
    parseInput: (text, settings) => parseLength(text, settings.unit),
    formatInput: formatLength,
    schema: v.pipe(
      v.any(),
      allowsZero
        ? v.check(({ticks}) => ticks >= 0, "Can't be negative")
        : v.check(({ticks}) => ticks > 0, 'Must be more than 0'),
      v.check(
        ({ticks}) => ticks <= MAX_LENGTH.ticks,
        `Must be at most ${MAX_LENGTH_INCHES} in (${MAX_LENGTH_CM} cm)`,
      ),
    ),
  });

export const definePriceField = (label, {defaultValue} = {}) =>
  defineField({
    kind: 'price',
    label,
    defaultValue,
    parseInput: (text, settings) => parsePrice(text, settings.currency),
    formatInput: formatPriceInput,
    schema: createRangeSchema(0, MAX_PRICE),
  });

export const definePercentageField = label =>
  defineField({
    kind: 'percentage',
    label,
    parseInput: parsePercentage,
    formatInput: String,
    schema: createRangeSchema(0, 100),
  });

export const defineCountField = (label, {min, max}) =>
  defineField({
    kind: 'count',
    label,
    parseInput: parseCount,
    formatInput: String,
    schema: v.pipe(createRangeSchema(min, max), v.integer()),
  });

export const defineTextField = (label, {maxLength, defaultValue}) =>
  defineField({
    kind: 'text',
    label,
    defaultValue,
    parseInput: text => ({value: text.trim().replace(/\r\n?/g, '\n')}),
    schema: v.pipe(
      v.string(),
      v.check(text => defaultValue === '' || text.trim() !== ''),
      v.check(
        text => text.length <= maxLength || countCharacters(text) <= maxLength,
        `Use at most ${maxLength} characters`,
      ),
    ),
  });

/** `options` maps each value to its label. */
export const defineChoiceField = (label, {options, defaultValue}) =>
  defineField({
    kind: 'choice',
    label,
    options,
    defaultValue,
    schema: v.picklist(
      Object.keys(options),
      `The choices are ${joinWithAnd(Object.values(options))}`,
    ),
  });

export const defineFlagField = (label, {defaultValue}) =>
  defineField({
    kind: 'flag',
    label,
    defaultValue,
    schema: v.boolean('Write yes or no'),
  });
