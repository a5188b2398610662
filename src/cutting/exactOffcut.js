/**
 * Finds the layout with the largest offcut, given the fronts of all subsets.
 *
 * Any offcut is what remains after strips of pieces are cut from the sheet, in
 * alternating directions. A branch and bound search tries each subset as the
 * next strip, in its thinnest shape.
 */

import {joinLayouts} from './layout';
import {getNetArea} from './problem';
import {convertShapeToLayout, GAP_COST} from './shapeFronts';
import {listParts} from './subsets';

// Beyond this budget, only layouts of a single strip are tried.
const WORK_BUDGET = 15000;
// Added to `cutCost`, so that fewer strips win when the gaps are equal.
const STRIP_COST = 10;
const WORK_PER_STRIP = 10;

function findThinnestShape(front, {w, h}, isRow) {
  for (let index = 0; index < front.length; index++) {
    const shape = front[isRow ? index : front.length - 1 - index];
    if (shape.w <= w && shape.h <= h) {
      return shape;
    }
  }
  return null;
}

/** A remainder is what is left of the sheet, linked to the strips cut so far. */
function cutStrip(remainder, shape, isRow) {
  const w = isRow ? remainder.w - shape.w : remainder.w;
  const h = isRow ? remainder.h : remainder.h - shape.h;
  const hasGap = isRow ? shape.h < h : shape.w < w;
  const cutCost =
    remainder.cutCost + shape.cutCost + STRIP_COST + (hasGap ? GAP_COST : 0);
  return {w, h, cutCost, shape, isRow, previous: remainder};
}

function searchStrips(subset, remainder, isRow, search) {
  const {table, context, best} = search;
  const {problem, meter} = context;
  const area = getNetArea(remainder.w, remainder.h, problem.kerf);
  if (subset === 0) {
    if ((area - best.area || best.remainder.cutCost - remainder.cutCost) > 0) {
      search.best = {area, remainder, subset: search.sheetSubset};
    }
    return;
  }
  const freeArea = remainder.w * remainder.h - table.areas[subset];
  if (best.remainder !== null && Math.min(area, freeArea) < best.area) {
    return;
  }
  const parts =
    meter.work < search.workLimit
      ? listParts(subset, table.digits, meter)
      : [0, subset];
  for (let index = parts.length - 1; index > 0; index--) {
    const shape = findThinnestShape(
      table.fronts[parts[index]],
      remainder,
      isRow,
    );
    meter.work += WORK_PER_STRIP;
    if (shape !== null) {
      searchStrips(
        subset - parts[index],
        cutStrip(remainder, shape, isRow),
        !isRow,
        search,
      );
    }
  }
}

/**
 * Returns {subset, layout} for the one of `subsets` that leaves the largest
 * offcut. Each of them must fit one sheet.
 */
export function findLargestOffcutLayout(subsets, table, context) {
  const {problem, meter} = context;
  const sheet = {w: problem.w, h: problem.h, cutCost: 0, previous: null};
  const search = {
    table,
    context,
    workLimit: meter.work + WORK_BUDGET,
    sheetSubset: 0,
    best: {area: -1, remainder: null, subset: 0},
  };
  for (const subset of subsets) {
    search.sheetSubset = subset;
    searchStrips(subset, sheet, false, search);
    searchStrips(subset, sheet, true, search);
  }
  let layout = null;
  let {remainder} = search.best;
  while (remainder !== sheet) {
    const strip = convertShapeToLayout(remainder.shape);
    layout = joinLayouts(remainder.isRow, [strip, layout]);
    remainder = remainder.previous;
  }
  return {subset: search.best.subset, layout};
}
