/** Short descriptions of a mat's borders and overlap. */
import {formatLength} from '~utils/formatLength';
import {classifyOverlap, formatGap} from './warnings';

const AXIS_SIDES = {w: 'left and right', h: 'top and bottom'};

export const formatBorders = ({side, top, bottom}, format) => ({
  side: formatLength(side, format),
  top: formatLength(top, format),
  bottom: formatLength(bottom, format),
});

export const describeBorders = (borders, format) => {
  const {side, top, bottom} = formatBorders(borders, format);
  if (top !== bottom) {
    return `Borders ${side} at the sides, ${top} top, ${bottom} bottom`;
  }
  return side === top
    ? `Borders ${side}`
    : `Borders ${side} at the sides, ${top} top and bottom`;
};

/** Lists `{text, isSufficient}` for the width and then the height. */
export const describeOverlap = (overlap, minOverlap, format) =>
  Object.entries(AXIS_SIDES).map(([axis, sides]) => {
    const status = classifyOverlap(overlap[axis], minOverlap);
    const amount =
      status === 'gap'
        ? `Gap of ${formatGap(overlap[axis], format)}`
        : formatLength(overlap[axis], format);
    return {text: `${amount} ${sides}`, isSufficient: status === 'ok'};
  });
