/**
 * The front of a set of pieces lists its minimal bounding boxes within the
 * sheet, by increasing width and decreasing height. A shape is one such box with
 * its leaf or the two shapes that it joins. Two fronts combine in linear time.
 */

import {createLeaf, joinLayouts} from './layout';

// `cutCost` ranks shapes of one size. A gap takes an extra cut. Each row or
// column costs 1, so that a grid is cut in parallel strips.
export const GAP_COST = 1000;
const WORK_PER_SHAPE = 6;

export function createPieceFront(sizeIndex, problem) {
  const {w, h} = problem.sizes[sizeIndex];
  const leaves = [createLeaf(sizeIndex, w, h)];
  if (w !== h) {
    leaves.push(createLeaf(sizeIndex, h, w));
  }
  return leaves
    .filter(leaf => leaf.w <= problem.w && leaf.h <= problem.h)
    .map(leaf => ({
      w: leaf.w,
      h: leaf.h,
      cutCost: 0,
      isRow: false,
      first: null,
      second: null,
      leaf,
    }));
}

function getCutCost(isRow, first, second) {
  const hasGap = isRow ? first.h !== second.h : first.w !== second.w;
  const mergedCount =
    (first.leaf === null && first.isRow === isRow ? 1 : 0) +
    (second.leaf === null && second.isRow === isRow ? 1 : 0);
  return (
    first.cutCost + second.cutCost + (hasGap ? GAP_COST : 0) + 1 - mergedCount
  );
}

/** Adds the join of two shapes to `front`, unless a shape there is as good. */
function addShape(front, w, h, isRow, first, second) {
  let start = 0;
  while (start < front.length && front[start].w < w) {
    start++;
  }
  if (start > 0 && front[start - 1].h <= h) {
    return;
  }
  const cutCost = getCutCost(isRow, first, second);
  if (start < front.length) {
    const rival = front[start];
    if (rival.w === w && (rival.h - h || rival.cutCost - cutCost) <= 0) {
      return;
    }
  }
  let end = start;
  while (end < front.length && front[end].h >= h) {
    end++;
  }
  front.splice(start, end - start, {
    w,
    h,
    cutCost,
    isRow,
    first,
    second,
    leaf: null,
  });
}

/** Adds to `front` every minimal row and column of two other fronts. */
export function combineFronts(
  front,
  firstFront,
  secondFront,
  {problem, meter},
) {
  // A row gets lower only when its taller shape is replaced by the next one.
  let firstIndex = 0;
  let secondIndex = 0;
  while (firstIndex < firstFront.length && secondIndex < secondFront.length) {
    const first = firstFront[firstIndex];
    const second = secondFront[secondIndex];
    if (first.w + second.w > problem.w) {
      break;
    }
    const h = first.h > second.h ? first.h : second.h;
    addShape(front, first.w + second.w, h, true, first, second);
    firstIndex += first.h === h ? 1 : 0;
    secondIndex += second.h === h ? 1 : 0;
  }
  // Likewise for the wider shape of a column, from the other end.
  firstIndex = firstFront.length - 1;
  secondIndex = secondFront.length - 1;
  while (firstIndex >= 0 && secondIndex >= 0) {
    const first = firstFront[firstIndex];
    const second = secondFront[secondIndex];
    if (first.h + second.h > problem.h) {
      break;
    }
    const w = first.w > second.w ? first.w : second.w;
    addShape(front, w, first.h + second.h, false, first, second);
    firstIndex -= first.w === w ? 1 : 0;
    secondIndex -= second.w === w ? 1 : 0;
  }
  meter.work +=
    (firstFront.length + secondFront.length) * (WORK_PER_SHAPE + front.length);
}

export const convertShapeToLayout = ({leaf, isRow, first, second}) =>
  leaf ??
  joinLayouts(isRow, [
    convertShapeToLayout(first),
    convertShapeToLayout(second),
  ]);
