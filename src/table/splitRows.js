/** Splits delimited text into rows of cells. */
import Papa from 'papaparse';

const DELIMITERS = ['\t', ';', ','];
const SEPARATOR_LINE = /^"?sep=([\t;,|])"?[\t;, ]*\n/i;

/**
 * Returns `{text, delimiters}`: `pastedText` with LF line ends, and the
 * delimiters that it may use. A "sep=" line is removed, because a spreadsheet
 * does not count it as a row.
 */
export const prepareText = pastedText => {
  const text = pastedText.replace(/^\ufeff+/, '').replace(/\r\n?/g, '\n');
  const match = SEPARATOR_LINE.exec(text);
  return match
    ? {text: text.slice(match[0].length), delimiters: [match[1]]}
    : {text, delimiters: DELIMITERS};
};

/**
 * Rewrites two forms that are not valid CSV: a space between a comma or
 * semicolon and a quoted cell, and a cell such as `"Irises" print`, which
 * spreadsheets copy without quoting it.
 */
const normalizeQuoting = (text, delimiter) => {
  const boundary = `${delimiter}\n`;
  const padding = delimiter === '\t' ? '' : ' *';
  const quoted = `("[^"]*(?:""[^"]*)*") *(?=[${boundary}]|$)`;
  const literal = `("[^"${boundary}]*"[^${boundary}]*)`;
  return text.replace(
    new RegExp(`(^|[${boundary}])${padding}(?:${quoted}|${literal})`, 'g'),
    (match, prefix, quotedCell, literalCell) =>
      prefix + (quotedCell ?? `"${literalCell.replace(/"/g, '""')}"`),
  );
};

export const hasText = cell => cell.trim() !== '';

/**
 * Returns `{rows, unclosedQuoteRowNumber}`. `rows` holds `{rowNumber, cells}`
 * for each non-empty row; `unclosedQuoteRowNumber` is null if the quoting is
 * valid.
 */
export const splitRows = (text, delimiter) => {
  const {data, errors} = Papa.parse(normalizeQuoting(text, delimiter), {
    delimiter,
    newline: '\n',
  });
  const rows = [];
  data.forEach((cells, index) => {
    if (cells.some(hasText)) {
      rows.push({rowNumber: index + 1, cells});
    }
  });
  return {
    rows,
    unclosedQuoteRowNumber: errors.length > 0 ? errors[0].row + 1 : null,
  };
};
