/** Parsers for prices, percentages and counts. Each returns `{value}` or `{error}`. */
import {
  PLAIN_DECIMAL,
  createNumberParser,
  describeInvalidNumber,
  normalizeNumberText,
} from './numberText';
import {FIXED_POINT_DIGITS} from './numbers';

const GROUPED_DECIMALS = [
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:,(\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’]\d{3})+)(?:[.,](\d*))?$/,
];
// The mark in "1,234" may be a decimal mark or a thousands separator.
const AMBIGUOUS_DECIMAL = /^([1-9]\d{0,2})([.,])(\d{3})$/;

const COMMON_CURRENCIES = '$ € £ ¥ ₹ USD EUR GBP CHF CAD AUD'.split(' ');

const parseDecimal = (text, example) => {
  const match = [PLAIN_DECIMAL, ...GROUPED_DECIMALS]
    .find(pattern => pattern.test(text))
    ?.exec(text);
  if (!match) {
    return {error: describeInvalidNumber(text, example)};
  }
  const [, whole, decimals = ''] = match;
  if (decimals.replace(/0+$/, '').length > FIXED_POINT_DIGITS) {
    return {error: `Use up to ${FIXED_POINT_DIGITS} decimal places`};
  }
  return {value: Number(`0${whole.replace(/\D/g, '')}.${decimals}0`)};
};

const stripCurrency = (text, currency) => {
  const symbols = [normalizeNumberText(currency), ...COMMON_CURRENCIES]
    // A symbol that could be part of a number is never stripped.
    .filter(symbol => /^[^\d.,-][^\d-]*$/.test(symbol))
    .map(symbol => symbol.toLowerCase());
  const lowerCaseText = text.toLowerCase();
  for (const symbol of symbols) {
    // The point in "Rs.50" may end the symbol or start the number.
    const isAmbiguous =
      /[a-z]$/.test(symbol) && lowerCaseText[symbol.length] === '.';
    if (lowerCaseText.startsWith(symbol) && !isAmbiguous) {
      return lowerCaseText.slice(symbol.length).trim();
    }
    if (lowerCaseText.endsWith(symbol)) {
      return lowerCaseText.slice(0, -symbol.length).trim();
    }
  }
  return text;
};

/** Accepts `currency` or a common currency symbol before or after the number. */
export const parsePrice = createNumberParser((text, currency) => {
  const numberText = stripCurrency(text, currency);
  const ambiguous = AMBIGUOUS_DECIMAL.exec(numberText);
  if (ambiguous) {
    const [, whole, mark, digits] = ambiguous;
    const decimal = whole + mark + digits.slice(0, 2);
    return {error: `Ambiguous: write ${whole}${digits} or ${decimal}`};
  }
  return parseDecimal(numberText, '12.50');
});

export const parsePercentage = createNumberParser(text =>
  parseDecimal(text.replace(/ ?%$/, ''), '10'),
);

export const parseCount = createNumberParser(text => {
  if (AMBIGUOUS_DECIMAL.test(text)) {
    return {error: 'Enter a whole number, with no point or comma'};
  }
  const result = parseDecimal(text, '2');
  return result.error || Number.isInteger(result.value)
    ? result
    : {error: 'Enter a whole number'};
});
