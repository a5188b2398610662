/** Prepares the text of length and size cells for parseLength. */
import {parseLength} from '~utils/parseLength';

const SIZE_SEPARATOR = /[x×✕*]|by/i;
const UNIT_SUFFIX = /[a-z"“”″'’′]{1,12}\.?$/i;

/** Returns the trailing letters or inch mark of `text`, or ''. */
export const getUnitSuffix = text => UNIT_SUFFIX.exec(text)?.[0] ?? '';

export const isUnitName = text =>
  text !== '' && !parseLength(`1 ${text}`, 'in').error;

/** Appends `unitName` to a non-empty length that has no unit of its own. */
export const appendUnit = (text, unitName) =>
  unitName && text && !getUnitSuffix(text) ? `${text} ${unitName}` : text;

/**
 * Splits "40 x 50 cm" into ["40 cm", "50 cm"]: a unit on one side covers both.
 * Returns null unless `text` has exactly two sides.
 */
export const splitSize = text => {
  const sides = text.split(SIZE_SEPARATOR, 3).map(side => side.trim());
  if (sides.length !== 2 || sides.includes('')) {
    return null;
  }
  const unitName = getUnitSuffix(sides[1]) || getUnitSuffix(sides[0]);
  return sides.map(side => appendUnit(side, unitName));
};
