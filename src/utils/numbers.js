/** Fixed-point arithmetic on non-negative BigInts, for prices and percentages. */

export const FIXED_POINT_DIGITS = 4;
export const FIXED_POINT_SCALE = 10_000n;

/** Converts a number of up to FIXED_POINT_DIGITS decimal places, exactly. */
export const toFixedPoint = value =>
  BigInt(Math.round(value * Number(FIXED_POINT_SCALE)));

export const divideCeiling = (dividend, divisor) =>
  (dividend + divisor - 1n) / divisor;

/** Rounds half up. */
export const divideRounded = (dividend, divisor) =>
  (2n * dividend + divisor) / (2n * divisor);

export const sumBigInts = (items, getValue) =>
  items.reduce((sum, item) => sum + getValue(item), 0n);

/** Prints `value` / 10^digitCount with `digitCount` decimal places. */
export const formatScaledInteger = (value, digitCount) => {
  const digits = String(value).padStart(digitCount + 1, '0');
  return `${digits.slice(0, -digitCount)}.${digits.slice(-digitCount)}`;
};

/** `decimalText` must contain a decimal point. */
export const trimDecimalZeros = decimalText =>
  decimalText.replace(/\.?0+$/, '');

/** Inserts thousands separators into a number of up to three decimal places. */
export const groupThousands = number =>
  String(number).replace(/\B(?=(\d{3})+(?!\d))/g, ',');
