/** The warnings of one job, without the job's name. */
import {formatLength} from '~utils/formatLength';
import {containsSize} from '~utils/size';
import {joinWithAnd} from '~utils/text';

const AXIS_NAMES = {w: 'width', h: 'height'};

/** Returns 'gap', 'short' or 'ok' for one axis of the overlap. */
export const classifyOverlap = (overlap, minOverlap) => {
  if (overlap.ticks < 0) {
    return 'gap';
  }
  return overlap.ticks < minOverlap.ticks ? 'short' : 'ok';
};

/** Prints the gap that a negative `overlap` leaves on each side. */
export const formatGap = (overlap, format) =>
  formatLength({...overlap, ticks: -overlap.ticks}, format);

const listOverlapWarnings = (overlap, minOverlap, format) => {
  const findAxes = status =>
    ['w', 'h'].filter(
      axis => classifyOverlap(overlap[axis], minOverlap) === status,
    );
  const warnings = [];
  const gaps = findAxes('gap').map(
    axis => `${AXIS_NAMES[axis]}, ${formatGap(overlap[axis], format)} a side`,
  );
  if (gaps.length > 0) {
    warnings.push(`Opening larger than artwork (${gaps.join('; ')})`);
  }
  const shortAxes = findAxes('short').map(axis => AXIS_NAMES[axis]);
  if (shortAxes.length > 0) {
    const threshold = formatLength(minOverlap, format);
    warnings.push(`Overlap under ${threshold} (${joinWithAnd(shortAxes)})`);
  }
  return warnings;
};

const isBorderLostToReveal = ({borders, topMat}) =>
  Object.keys(borders).some(
    edge => borders[edge].ticks > 0 && topMat.borders[edge].ticks === 0,
  );

export const listGeometryWarnings = (geometry, minOverlap, format) => {
  const {frame, artwork, overlap, topMat} = geometry;
  const warnings = overlap
    ? listOverlapWarnings(overlap, minOverlap, format)
    : [];
  if (artwork && !containsSize(frame, artwork)) {
    warnings.push('Artwork larger than frame');
  }
  if (topMat && isBorderLostToReveal(geometry)) {
    warnings.push('Reveal leaves no top mat border');
  }
  return warnings;
};
