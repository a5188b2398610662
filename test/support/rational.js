/** Rational numbers: BigInt `{numerator, denominator}` in lowest terms. */

const computeGcd = (a, b) => (b === 0n ? a : computeGcd(b, a % b));

/** `denominator` must be positive. */
export const createRational = (numerator, denominator = 1n) => {
  const divisor = computeGcd(
    numerator < 0n ? -numerator : numerator,
    denominator,
  );
  return {numerator: numerator / divisor, denominator: denominator / divisor};
};

export const ZERO = createRational(0n);

export const addRationals = (a, b) =>
  createRational(
    a.numerator * b.denominator + b.numerator * a.denominator,
    a.denominator * b.denominator,
  );

export const subtractRationals = (a, b) =>
  addRationals(a, {numerator: -b.numerator, denominator: b.denominator});

export const multiplyRationals = (a, b) =>
  createRational(a.numerator * b.numerator, a.denominator * b.denominator);

/** `b` must be positive. */
export const divideRationals = (a, b) =>
  createRational(a.numerator * b.denominator, a.denominator * b.numerator);

/** `factor` is an integer, as a number or a BigInt. */
export const scaleRational = (a, factor) =>
  createRational(a.numerator * BigInt(factor), a.denominator);

export const sumRationals = values => values.reduce(addRationals, ZERO);

export const isLessThan = (a, b) =>
  a.numerator * b.denominator < b.numerator * a.denominator;

/** Returns the ceiling of a non-negative rational as a BigInt. */
export const computeCeiling = ({numerator, denominator}) =>
  numerator / denominator + (denominator === 1n ? 0n : 1n);

export const formatRational = ({numerator, denominator}) =>
  `${numerator}/${denominator}`;

/** Parses "12", "12.5", "12,5" or "12 1/2". */
export const parseRational = text => {
  if (text.includes('/')) {
    const [whole, numerator, denominator] = text.split(/[ /]/).map(BigInt);
    return createRational(whole * denominator + numerator, denominator);
  }
  const [whole, decimals = ''] = text.split(/[.,]/);
  return createRational(
    BigInt(whole + decimals),
    BigInt(10 ** decimals.length),
  );
};
