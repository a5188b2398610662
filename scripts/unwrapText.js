// A shorter line is a heading or the end of a paragraph, not a wrapped line.
const MIN_WRAPPED_LINE_LENGTH = 45;
const LIST_ITEM_OR_COPYRIGHT = /^(\* |Copyright )/;
const HORIZONTAL_RULE = /^-{3,}$/;

const isContinuation = (line, previousLine) =>
  line !== '' &&
  previousLine.length >= MIN_WRAPPED_LINE_LENGTH &&
  !LIST_ITEM_OR_COPYRIGHT.test(line);

/** Removes hard line wraps, indentation and horizontal rules from text. */
const unwrapText = text => {
  const lines = text
    .split('\n')
    .map(line => line.trim().replace(HORIZONTAL_RULE, ''));

  let result = '';
  let previousLine = '';
  for (const line of lines) {
    result += isContinuation(line, previousLine) ? ` ${line}` : `\n${line}`;
    previousLine = line;
  }
  return result.replace(/\n{3,}/g, '\n\n').trim();
};

module.exports = {unwrapText};
