import {normalizeNumberText} from './numberText';

/** Every sixteenth, most used first. */
export const FRACTION_KEYS =
  '1/4 1/2 3/4 1/8 3/8 5/8 7/8 1/16 3/16 5/16 7/16 9/16 11/16 13/16 15/16'.split(
    ' ',
  );

const FRACTIONAL_PART = /([ -]*\d+ ?\/ ?\d*|[.,]\d*)? ?("|in)?$/;

/** Replaces the fractional part of the length in `text` with `fraction`. */
export const applyFraction = (text, fraction) =>
  `${normalizeNumberText(text).replace(FRACTIONAL_PART, '')} ${fraction}`.trim();
