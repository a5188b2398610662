/** Openings, borders and overlap of one job. */
import {
  ZERO_LENGTH,
  addLengths,
  doubleLength,
  halveLength,
  subtractLengths,
} from '~utils/length';
import {hasMat} from './mountStyles';

export const JOB_LENGTH_FIELDS = [
  'frameW',
  'frameH',
  'artW',
  'artH',
  'border',
  'borderTop',
  'borderBottom',
  'reveal',
];

const NO_BORDERS = {side: ZERO_LENGTH, top: ZERO_LENGTH, bottom: ZERO_LENGTH};

/** An empty top or bottom border equals the side border. */
export const resolveBorders = ({border, borderTop, borderBottom}) => ({
  side: border,
  top: borderTop ?? border,
  bottom: borderBottom ?? border,
});

/** Returns the total border along each axis, as a size. */
export const sumBorders = ({side, top, bottom}) => ({
  w: doubleLength(side),
  h: addLengths(top, bottom),
});

const computeMatLayer = (frame, borders) => {
  const total = sumBorders(borders);
  return {
    borders,
    opening: {
      w: subtractLengths(frame.w, total.w),
      h: subtractLengths(frame.h, total.h),
    },
  };
};

const computeTopMat = (frame, innerBorders, reveal) => {
  const subtractReveal = border =>
    border.ticks > reveal.ticks ? subtractLengths(border, reveal) : ZERO_LENGTH;
  return computeMatLayer(frame, {
    side: subtractReveal(innerBorders.side),
    top: subtractReveal(innerBorders.top),
    bottom: subtractReveal(innerBorders.bottom),
  });
};

/**
 * `lengths` holds JOB_LENGTH_FIELDS. In the result, `borders` and `opening`
 * belong to the mat next to the artwork, and `topMat` is the second layer of a
 * double mat. `artwork` and `overlap` are null if the artwork size is missing;
 * `overlap` is also null without a mat.
 */
export const computeGeometry = (mountStyle, lengths) => {
  const {frameW, frameH, artW, artH, reveal} = lengths;
  const frame = {w: frameW, h: frameH};
  const artwork = artW && artH ? {w: artW, h: artH} : null;
  const isMatted = hasMat(mountStyle);
  const {borders, opening} = computeMatLayer(
    frame,
    isMatted ? resolveBorders(lengths) : NO_BORDERS,
  );
  const overlap =
    isMatted && artwork
      ? {
          w: halveLength(subtractLengths(artwork.w, opening.w)),
          h: halveLength(subtractLengths(artwork.h, opening.h)),
        }
      : null;
  const topMat =
    mountStyle === 'doubleMat' ? computeTopMat(frame, borders, reveal) : null;
  return {frame, artwork, isMatted, borders, opening, overlap, topMat};
};
