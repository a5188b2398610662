/** Solves for borders from a frame, and for a frame from borders. */
import {
  addLengths,
  doubleLength,
  halveLength,
  roundMixedLength,
  subtractLengths,
} from '~utils/length';
import {containsSize, rotateSize} from '~utils/size';
import {sumBorders} from './geometry';

const OVERLAP_ERROR = 'The default overlap would cover the whole artwork';

export const BOTTOM_WEIGHT_ERROR =
  'The bottom weight is more than the top and bottom borders together';

/** Returns the opening that overlaps each side by `overlap`, or null. */
const computeOpening = (artwork, overlap) => {
  const w = subtractLengths(artwork.w, doubleLength(overlap));
  const h = subtractLengths(artwork.h, doubleLength(overlap));
  return w.ticks > 0 && h.ticks > 0 ? {w, h} : null;
};

/**
 * Splits `total` into `{top, bottom}` with the bottom deeper by
 * `bottomWeight`. Returns null if the weight exceeds the total.
 */
export const splitVerticalBorders = (total, bottomWeight) => {
  const top = halveLength(subtractLengths(total, bottomWeight));
  return top.ticks < 0 ? null : {top, bottom: subtractLengths(total, top)};
};

/**
 * Returns `{borders}` that give `overlap` on every side, or `{error}`. A border
 * derived from both units is rounded up to 0.01 `unit`, so that it can be
 * measured and the overlap is never short.
 */
export const fitBorders = ({frame, artwork, overlap, bottomWeight, unit}) => {
  if (!containsSize(frame, artwork)) {
    return {
      error: containsSize(frame, rotateSize(artwork))
        ? 'The artwork is larger than the frame one way. Swap its width and height'
        : 'The artwork is larger than the frame',
    };
  }
  const opening = computeOpening(artwork, overlap);
  if (!opening) {
    return {error: OVERLAP_ERROR};
  }
  const computeBorder = axis => {
    const excess = halveLength(subtractLengths(artwork[axis], frame[axis]));
    return roundMixedLength(subtractLengths(overlap, excess), unit, Math.ceil);
  };
  const vertical = splitVerticalBorders(
    doubleLength(computeBorder('h')),
    bottomWeight,
  );
  return vertical
    ? {borders: {side: computeBorder('w'), ...vertical}}
    : {error: BOTTOM_WEIGHT_ERROR};
};

/**
 * Returns the `{frame}` that gives `overlap` on every side, or `{error}`. A
 * side derived from both units is rounded down to 0.01 `unit`.
 */
export const fitFrame = ({artwork, borders, overlap, unit}) => {
  const opening = computeOpening(artwork, overlap);
  if (!opening) {
    return {error: OVERLAP_ERROR};
  }
  const total = sumBorders(borders);
  const computeSide = axis =>
    roundMixedLength(addLengths(opening[axis], total[axis]), unit, Math.floor);
  return {frame: {w: computeSide('w'), h: computeSide('h')}};
};
