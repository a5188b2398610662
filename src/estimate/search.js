/** Matches jobs by room, note, project, mat colour or size. */
import {formatSize} from '~utils/formatLength';
import {normalizeNumberText} from '~utils/numberText';

const COMBINING_MARK = /[\u0300-\u036f]/g;

/** Ignores case and accents, and writes "8,5 x 11" as "8.5×11". */
const normalizeSearchText = text =>
  text
    .toLowerCase()
    .normalize('NFD')
    .replace(COMBINING_MARK, '')
    .replace(/’/g, "'")
    .replace(/(\d),(?=\d)/g, '$1.')
    .replace(/["”]/g, '')
    .replace(/(\d) ?[x×*] ?(?=\d|$)/g, '$1×');

const swapSides = sizeText => sizeText.split(/ ?× ?/).reverse().join('×');

export const createSearchText = (summary, format) => {
  const {job, geometry, frameText, openingText} = summary;
  const artworkText = formatSize(geometry.artwork, format);
  return normalizeSearchText(
    [
      job.room,
      job.note,
      job.project,
      job.matColor,
      job.innerMatColor,
      frameText,
      swapSides(frameText),
      artworkText,
      swapSides(artworkText),
      openingText,
    ].join(' '),
  );
};

/** Splits `query` into terms that must all occur in a job's search text. */
export const parseSearchQuery = query =>
  normalizeSearchText(normalizeNumberText(query))
    .split(' ')
    .filter(Boolean)
    // The leading space keeps 8×10 from matching 18×10.
    .map(term => (/^\d.*×/.test(term) ? ` ${term}` : term));
