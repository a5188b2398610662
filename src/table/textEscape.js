/**
 * Escapes text that a spreadsheet would convert to a formula, number, date or
 * Boolean. The escape is a leading apostrophe, which some spreadsheets keep in
 * the cell and others remove; both results read back as the original text.
 */

const FORMULA_START = /^[=+\-@＝＋－＠]/;
const QUOTE_START = /^['"]/;
const CONSTANT = /^(true|false|wahr|falsch|#[a-z][a-z/0]+[!?]?)$/i;
const WORD = /[a-zä]+/gi;

// Words that can be part of a date, time, duration or number in English or German.
const VALUE_WORDS = new Set(
  [
    'jan january januar jän jänner feb february februar',
    'mar march mär mrz märz apr april',
    'may mai jun june juni jul july juli aug august sep sept september',
    'oct october okt oktober nov november dec december dez dezember',
    'mon monday tue tuesday wed wednesday thu thursday fri friday',
    'sat saturday sun sunday mo montag di dienstag mi mittwoch',
    'do donnerstag fr freitag sa samstag so sonntag',
    'a am p pm t w d h m s ms e usd eur gbp chf',
  ].flatMap(line => line.split(' ')),
);

const isValueWord = word => VALUE_WORDS.has(word.toLowerCase());

const isNumberOrDate = text =>
  /\d/.test(text) && (text.match(WORD) ?? []).every(isValueWord);

/** `text` must be trimmed, as the value of every text field is. */
export const escapeText = text => {
  if (QUOTE_START.test(text)) {
    // If a spreadsheet removes the apostrophe, the space still keeps the
    // text's own quote from being read as an escape or as CSV quoting.
    return `' ${text}`;
  }
  const needsEscape =
    FORMULA_START.test(text) || CONSTANT.test(text) || isNumberOrDate(text);
  return needsEscape ? `'${text}` : text;
};

/** Trims `cell` and reverses escapeText. Other apostrophes stay: "'90s poster". */
export const unescapeText = cell => {
  const trimmedCell = cell.trim();
  if (!cell.startsWith("'")) {
    return trimmedCell;
  }
  const text = trimmedCell.slice(1).trim();
  return escapeText(text) === trimmedCell ? text : trimmedCell;
};
