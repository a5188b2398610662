import {splitGraphemes} from 'unicode-segmenter/grapheme';

/** Counts Unicode code points, the unit of every text limit. */
export const countCharacters = text => Array.from(text).length;

/** Shortens `text` to `maxLength` code points at a grapheme boundary. */
export const truncateText = (text, maxLength) => {
  let result = '';
  for (const grapheme of splitGraphemes(text)) {
    if (countCharacters(result + grapheme) > maxLength) {
      break;
    }
    result += grapheme;
  }
  return result;
};

export const toSingleLine = text =>
  text.replace(/[\t\n\v\f\r\u0085\u2028\u2029]+/g, ' ');

/** Returns a key that ignores letter case, extra spaces and Unicode composition. */
export const getNameKey = name =>
  name.normalize('NFC').toUpperCase().replace(/\s+/g, ' ').trim();

/** Prints "1 job" or "2 jobs". `count` is a number or a BigInt. */
export const formatCount = (count, noun) =>
  `${count} ${noun}${Number(count) === 1 ? '' : 's'}`;

/** Joins the non-empty `parts` with a middle dot. */
export const joinParts = parts => parts.filter(Boolean).join(' · ');

/** Joins `items` as "a, b and c". */
export const joinWithAnd = items =>
  items.length < 2
    ? items.join('')
    : `${items.slice(0, -1).join(', ')} and ${items[items.length - 1]}`;
