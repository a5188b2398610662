/** Normalization and error messages shared by the number parsers. */

const MAX_NUMBER_TEXT_LENGTH = 40;

/** Captures the digits before and after a decimal point or comma. */
export const PLAIN_DECIMAL = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;

const VULGAR_FRACTION = /[¼-¾⅐-⅞]/g;
const FULL_WIDTH_ASCII = /[\uff01-\uff5e]/g;
const ARABIC_INDIC_DIGIT = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ZERO_WIDTH_CHARACTER = /[\u200b-\u200f\u202a-\u202e\u2060]/g;

/** Maps the digits, fractions, dashes and spaces of other keyboards to ASCII. */
export const normalizeNumberText = text =>
  text
    .replace(ZERO_WIDTH_CHARACTER, '')
    .replace(VULGAR_FRACTION, fraction => ` ${fraction.normalize('NFKD')} `)
    .replace(FULL_WIDTH_ASCII, character => character.normalize('NFKD'))
    .replace(ARABIC_INDIC_DIGIT, digit => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[⁄∕]/g, '/')
    .replace(/[‐-—−]/g, '-')
    .replace(/\s+/g, ' ')
    .trim();

/**
 * Wraps `parseNormalized(text, ...options)` so that it receives normalized
 * text of bounded length. A parser returns `{value}` or `{error}`.
 */
export const createNumberParser =
  parseNormalized =>
  (text, ...options) => {
    const normalized = normalizeNumberText(text);
    return normalized.length > MAX_NUMBER_TEXT_LENGTH
      ? {error: 'Too long to be a number'}
      : parseNormalized(normalized, ...options);
  };

/** Names the reason why `text` is not a number like `example`. */
export const describeInvalidNumber = (text, example) => {
  if (/^- ?\D?[\d.,]/.test(text)) {
    return "Can't be negative";
  }
  if (/\d/.test(text) && /[a-z]/i.test(text)) {
    return `Use a number without letters, like ${example}`;
  }
  if (/^\d*([.,]\d*){2,}$/.test(text)) {
    return `Use one decimal mark, like ${example}`;
  }
  return `Enter a number, like ${example}`;
};
