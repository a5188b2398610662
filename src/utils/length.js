/**
 * Exact lengths. A length is `{ticks, unit}`: an integer tick count and the
 * unit it was typed in, or null if it was derived from both units. A size is
 * `{w, h}` of two lengths.
 *
 * One centimetre is 9009 × 10^8 ticks. In either unit, a decimal of up to six
 * places, a fraction with a denominator up to 16 and a 128th are whole tick
 * counts, and sums of lengths up to 200 in stay safe integers.
 */
export const TICKS_PER_UNIT = {cm: 900_900_000_000, in: 2_288_286_000_000};

export const UNIT_LABELS = {in: 'Inches', cm: 'Centimetres'};

// TICKS_PER_UNIT without its factors 2 and 5.
const DECIMAL_TICK_STEP = {cm: 9009, in: 9009 * 127};

/** Exact for lengths up to 200 in: the product's error is below half a tick. */
export const createLength = (value, unit) => ({
  ticks: Math.round(value * TICKS_PER_UNIT[unit]),
  unit,
});

export const ZERO_LENGTH = createLength(0, 'in');

export const isFiniteDecimal = (ticks, unit) =>
  ticks % DECIMAL_TICK_STEP[unit] === 0;

const combineUnits = (a, b) => {
  if (b.ticks === 0 || a.unit === b.unit) {
    return a.unit;
  }
  return a.ticks === 0 ? b.unit : null;
};

export const addLengths = (a, b) => ({
  ticks: a.ticks + b.ticks,
  unit: combineUnits(a, b),
});

export const subtractLengths = (a, b) => ({
  ticks: a.ticks - b.ticks,
  unit: combineUnits(a, b),
});

export const doubleLength = length => addLengths(length, length);

/** Rounds down, so `halveLength(a).ticks < n` exactly when `a.ticks < 2n`. */
export const halveLength = ({ticks, unit}) => ({
  ticks: Math.floor(ticks / 2),
  unit,
});

/** Returns non-negative `ticks` as a number of `unit`, rounded half up to 0.01. */
export const roundToHundredths = (ticks, unit) =>
  Math.round(ticks / (TICKS_PER_UNIT[unit] / 100)) / 100;

/**
 * Rounds a length derived from both units to 0.01 `unit` with `round`
 * (Math.ceil or Math.floor). Other lengths are returned unchanged.
 */
export const roundMixedLength = (length, unit, round) => {
  if (length.unit !== null) {
    return length;
  }
  const step = TICKS_PER_UNIT[unit] / 100;
  return {ticks: round(length.ticks / step) * step, unit};
};
