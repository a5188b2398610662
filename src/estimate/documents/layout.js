/** The heading, section spacing and disclaimer that every document shares. */
import {format as formatDate} from 'date-fns/format';
import {UNIT_LABELS} from '~utils/length';
import {toSingleLine} from '~utils/text';

export const DISCLAIMER =
  'Estimate only — verify rabbet, reveal, cutter settings, glazing fit and shop requirements.';

/**
 * Joins `sections`, each an array of lines, into one text. Falsy lines and
 * empty sections are omitted.
 */
export const composeDocument = ({title, date, unit, projectName}, sections) => {
  const unitName = UNIT_LABELS[unit].toLowerCase();
  const heading = [
    title,
    `${formatDate(date, 'd MMM yyyy')} · sizes in ${unitName}`,
    projectName && `Project: ${toSingleLine(projectName)}`,
  ];
  return [heading, ...sections, [DISCLAIMER]]
    .map(lines => lines.filter(Boolean).join('\n'))
    .filter(Boolean)
    .join('\n\n');
};
