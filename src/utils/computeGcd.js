/** Returns the greatest common divisor of two non-negative safe integers. */
export const computeGcd = (a, b) => (b === 0 ? a : computeGcd(b, a % b));
