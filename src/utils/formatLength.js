/** Prints lengths. `format` is `{unit, inchFormat}`, as in the app settings. */
import {computeGcd} from './computeGcd';
import {TICKS_PER_UNIT, isFiniteDecimal, roundToHundredths} from './length';
import {divideRounded, formatScaledInteger, trimDecimalZeros} from './numbers';

const TICKS_PER_64TH_INCH = TICKS_PER_UNIT.in / 64;
const MAX_DENOMINATOR = 128;

// String() is much faster than toFixed(), but uses an exponent below 1e-6.
const formatDecimal = value =>
  value < 1e-6 ? trimDecimalZeros(value.toFixed(8)) : String(value);

const formatMixedFraction = (ticks, unit) => {
  const ticksPerUnit = TICKS_PER_UNIT[unit];
  const remainder = ticks % ticksPerUnit;
  const whole = (ticks - remainder) / ticksPerUnit;
  if (remainder === 0) {
    return String(whole);
  }
  const divisor = computeGcd(ticksPerUnit, remainder);
  const fraction = `${remainder / divisor}/${ticksPerUnit / divisor}`;
  return whole === 0 ? fraction : `${whole} ${fraction}`;
};

const isShownAsFraction = (ticks, {unit, inchFormat}) =>
  unit === 'in' &&
  inchFormat === 'fraction' &&
  ticks % TICKS_PER_64TH_INCH === 0;

/** Prints non-negative `ticks` in `format.unit`, as text that parses back exactly. */
export const formatExactTicks = (ticks, format) =>
  isFiniteDecimal(ticks, format.unit) && !isShownAsFraction(ticks, format)
    ? formatDecimal(ticks / TICKS_PER_UNIT[format.unit])
    : formatMixedFraction(ticks, format.unit);

const hasShortExactForm = ({ticks, unit}) =>
  isFiniteDecimal(ticks, unit) ||
  TICKS_PER_UNIT[unit] / computeGcd(TICKS_PER_UNIT[unit], ticks) <=
    MAX_DENOMINATOR;

/**
 * Prints a length without its unit: in full if it was typed in `format.unit`,
 * otherwise to 0.01.
 */
export const formatLength = (length, format) => {
  const {ticks} = length;
  if (ticks < 0) {
    return `-${formatLength({...length, ticks: -ticks}, format)}`;
  }
  if (
    (length.unit === format.unit && hasShortExactForm(length)) ||
    isShownAsFraction(ticks, format)
  ) {
    return formatExactTicks(ticks, format);
  }
  const rounded = roundToHundredths(ticks, format.unit);
  return rounded === 0 && ticks > 0 ? '<0.01' : String(rounded);
};

/** Prints "16×20", or "7 1/2 × 9 1/2" when a side has a fraction. */
export const formatSize = ({w, h}, format) => {
  const text = `${formatLength(w, format)}×${formatLength(h, format)}`;
  return text.includes('/') ? text.replace('×', ' × ') : text;
};

export const formatSizeWithUnit = (size, format) =>
  `${formatSize(size, format)} ${format.unit}`;

/** Prints BigInt square ticks as square `unit`, to 0.01. */
export const formatArea = (area, unit) => {
  const ticksPerUnit = BigInt(TICKS_PER_UNIT[unit]);
  const hundredths = divideRounded(area * 100n, ticksPerUnit * ticksPerUnit);
  return trimDecimalZeros(formatScaledInteger(hundredths, 2));
};
