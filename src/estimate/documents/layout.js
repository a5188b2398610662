/** The heading, section spacing and disclaimer that every document shares. */
import {format as formatDate} from 'date-fns/format';
import {UNIT_LABELS} from '~utils/length';
import {toSingleLine} from '~utils/text';

export const DISCLAIMER =
  'Estimate only — verify rabbet, reveal, cutter settings, glazing fit and shop requirements.';

const joinLines = lines => lines.filter(Boolean).join('\n');

/**
 * Joins `sections`, an iterable of arrays of lines, into one text. Falsy lines
 * and empty sections are omitted. With `options.previewLength` it returns a
 * prefix of that text as soon as the prefix is longer.
 */
export const composeDocument = (title, options, sections) => {
  const {format, date, projectName, previewLength = Infinity} = options;
  const unitName = UNIT_LABELS[format.unit].toLowerCase();
  let text = joinLines([
    title,
    `${formatDate(date, 'd MMM yyyy')} · sizes in ${unitName}`,
    projectName && `Project: ${toSingleLine(projectName)}`,
  ]);
  for (const lines of sections) {
    const section = joinLines(lines);
    if (section) {
      text += `\n\n${section}`;
    }
    if (text.length > previewLength) {
      return text;
    }
  }
  return `${text}\n\n${DISCLAIMER}`;
};
