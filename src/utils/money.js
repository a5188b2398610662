import {
  FIXED_POINT_DIGITS,
  FIXED_POINT_SCALE,
  divideRounded,
  formatScaledInteger,
  groupThousands,
} from './numbers';

/** Prints a fixed-point `amount` to two decimals: "$1,234.50", "CHF 12.00". */
export const formatMoney = (amount, currency) => {
  const cents = divideRounded(amount * 100n, FIXED_POINT_SCALE);
  const separator = /[a-z]{2}\.?$/i.test(currency) ? ' ' : '';
  return currency + separator + groupThousands(formatScaledInteger(cents, 2));
};

/**
 * Prints a stored `price` for editing, with two or four decimals. Three would
 * read back as ambiguous.
 */
export const formatPriceInput = price =>
  price.toFixed(FIXED_POINT_DIGITS).replace(/00$/, '');
