/**
 * Decides how one part of a sheet is sliced into parallel strips.
 *
 * The unused material of a row or column can be gathered at its end, beside its
 * narrower children, or inside one child. The choice with the largest offcut
 * wins. Children of equal breadth stay together until their shared margin is
 * removed, which takes one cut instead of one for each child.
 */

import {getBreadth, getLength, joinLayouts} from './layout';
import {getNetArea} from './problem';

export const OFFCUT_SEARCH_DEPTH = 4;
const WORK_PER_CHILD = 15;

/**
 * Returns the largest offcut of `layout` in a w by h part, looking `depth`
 * levels into its children. Of `children`, those from `start` up to
 * `end` share the last strip with the offcut.
 */
function findLargestOffcut(layout, w, h, depth, context) {
  const {kerf} = context.problem;
  const {isRow} = layout;
  const children = layout.children ?? [layout];
  const breadth = isRow ? h : w;
  let remainingLength = isRow ? w : h;
  const slack = remainingLength - getLength(layout, isRow);
  let area = slack > 0 ? getNetArea(slack, breadth, kerf) : -1;
  let start = children.length;
  let end = children.length;

  for (let index = 0; index < children.length; index++) {
    const margin = breadth - getBreadth(children[index], isRow);
    if (margin > 0 && getNetArea(remainingLength, margin, kerf) > area) {
      area = getNetArea(remainingLength, margin, kerf);
      start = index;
    }
    remainingLength -= getLength(children[index], isRow);
  }

  for (let index = 0; depth > 0 && index < children.length; index++) {
    const child = children[index];
    if (child.children !== null && child !== children[index + 1]) {
      const innerArea = findLargestOffcut(
        child,
        isRow ? child.w + slack : w,
        isRow ? h : child.h + slack,
        depth - 1,
        context,
      ).area;
      if (innerArea > Math.max(area, 0)) {
        area = innerArea;
        start = index;
        end = index + 1;
      }
    }
  }
  context.meter.work += children.length * WORK_PER_CHILD;
  return {area, children, start, end};
}

function groupByBreadth(children, isRow, partBreadth) {
  const groups = [];
  let start = 0;
  while (start < children.length) {
    const breadth = getBreadth(children[start], isRow);
    let end = start + 1;
    while (
      breadth < partBreadth &&
      end < children.length &&
      getBreadth(children[end], isRow) === breadth
    ) {
      end++;
    }
    groups.push(
      end - start === 1
        ? children[start]
        : joinLayouts(isRow, children.slice(start, end)),
    );
    start = end;
  }
  return groups;
}

/**
 * Returns {isRow, strips}, the layouts of the strips of `part` in cutting
 * order. The last strip takes the remaining material and is null when it is an
 * offcut.
 */
export function chooseStrips(layout, part, depth, context) {
  const {isRow} = layout;
  const {children, start, end} = findLargestOffcut(
    layout,
    part.w,
    part.h,
    depth,
    context,
  );
  if (end - start === children.length) {
    return {isRow: !isRow, strips: [layout, null]};
  }
  const lastStrip = joinLayouts(isRow, children.slice(start, end));
  const others = children.slice(0, start).concat(children.slice(end));
  const strips = groupByBreadth(others, isRow, getBreadth(part, isRow));
  if (lastStrip !== null || getLength(layout, isRow) < getLength(part, isRow)) {
    strips.push(lastStrip);
  }
  return {isRow, strips};
}

/** Returns the net area of the largest offcut that `layout` leaves of a sheet. */
export function getOffcutArea(layout, context) {
  const {w, h} = context.problem;
  const {area} = findLargestOffcut(layout, w, h, OFFCUT_SEARCH_DEPTH, context);
  return Math.max(0, area);
}
