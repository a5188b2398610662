/** The one parser for typed and pasted lengths. */
import {TICKS_PER_UNIT} from './length';
import {
  PLAIN_DECIMAL,
  createNumberParser,
  describeInvalidNumber,
} from './numberText';

const UNIT_SUFFIXES = [
  {pattern: / ?(["“”″]|['’′]{2}|in\.?|inch|inches)$/i, unit: 'in', divisor: 1n},
  {pattern: / ?(cm\.?|centimet(re|er)s?)$/i, unit: 'cm', divisor: 1n},
  {pattern: / ?(mm\.?|millimet(re|er)s?)$/i, unit: 'cm', divisor: 10n},
];
const MIXED_FRACTION = /^(?:(\d+)(?: | ?- ?))?(\d+) ?\/ ?(\d+)$/;
// "1,200 mm" is plausible both as a decimal and with a thousands separator.
const AMBIGUOUS_MILLIMETRES = /^([1-9])[.,](\d{3}) ?m[mi]/i;

/** Returns BigInt `{numerator, denominator}`, or `{error}`. */
const parseRational = text => {
  const decimal = PLAIN_DECIMAL.exec(text);
  if (decimal) {
    const [, whole, decimals = ''] = decimal;
    return {
      numerator: BigInt(whole + decimals),
      denominator: BigInt(`1${'0'.repeat(decimals.length)}`),
    };
  }
  const fraction = MIXED_FRACTION.exec(text);
  if (!fraction) {
    return {error: describeInvalidNumber(text, '2.5 or 2 1/2')};
  }
  const [whole, numerator, denominator] = fraction
    .slice(1)
    .map((digits = '0') => BigInt(digits));
  if (denominator === 0n) {
    return {error: "A fraction can't divide by zero"};
  }
  if (numerator > denominator) {
    // "21/2" is more likely "2 1/2" with the space missed than 10.5.
    return {error: 'Write a whole number, a space, then a fraction: 2 1/2'};
  }
  return {numerator: whole * denominator + numerator, denominator};
};

/**
 * Parses `text` as a length in `defaultUnit`, unless it names its own unit.
 * Returns `{value}` or `{error}`; the form rules check the range.
 */
export const parseLength = createNumberParser((text, defaultUnit) => {
  const ambiguous = AMBIGUOUS_MILLIMETRES.exec(text);
  if (ambiguous) {
    const [, thousands, rest] = ambiguous;
    return {error: `Ambiguous: write ${thousands}${rest} mm, or use cm`};
  }
  const suffix = UNIT_SUFFIXES.find(({pattern}) => pattern.test(text));
  const {pattern = '', unit = defaultUnit, divisor = 1n} = suffix ?? {};
  const rational = parseRational(text.replace(pattern, ''));
  if (rational.error) {
    return rational;
  }
  const numerator = rational.numerator * BigInt(TICKS_PER_UNIT[unit]);
  const denominator = rational.denominator * divisor;
  if (numerator % denominator !== 0n) {
    return {error: 'Use up to 6 decimal places, or a fraction like 3/16'};
  }
  return {value: {ticks: Number(numerator / denominator), unit}};
});
