import {groupBy} from '~utils/groupBy';
import {formatCount} from '~utils/text';

const MAX_LISTED_WARNING_COUNT = 5;

/** Lists one job's warnings, including oversize ones, without its name. */
export const listJobWarnings = ({warnings, exceededMaterials}) => [
  ...warnings,
  ...exceededMaterials.map(material => `Frame exceeds ${material} sheet`),
];

const removeDetails = warning => warning.split(' (')[0];

/** Lists a few warnings in full, or many as one count for each kind. */
export const summarizeWarnings = ({warnings, summaries}) => {
  if (warnings.length <= MAX_LISTED_WARNING_COUNT) {
    return warnings;
  }
  return Array.from(
    groupBy(summaries.flatMap(listJobWarnings), removeDetails),
    ([kind, group]) => `${formatCount(group.length, 'job')}: ${kind}`,
  );
};
