/**
 * Fills one sheet greedily. Each free rectangle takes a grid of the first size
 * that fits, and one cut divides the rest into two free rectangles.
 */

import {createGrid, createLeaf, joinLayouts} from './layout';
import {canFit} from './problem';
import {shouldYield} from './workMeter';

export function* fillSheet(demand, {problem, meter, getRandom}) {
  const remaining = demand.slice();
  const spaces = [{w: problem.w, h: problem.h, layout: null}];
  for (const space of spaces) {
    const sizeIndex = problem.sizes.findIndex(
      (size, index) => remaining[index] > 0 && canFit(size, space.w, space.h),
    );
    meter.work += demand.length;
    if (sizeIndex >= 0) {
      const {w, h} = problem.sizes[sizeIndex];
      const isRotated =
        w > space.w ||
        h > space.h ||
        (h <= space.w && w <= space.h && getRandom() < 0.5);
      const leaf = createLeaf(sizeIndex, isRotated ? h : w, isRotated ? w : h);
      const count = remaining[sizeIndex];
      const columnCount = Math.min(count, Math.floor(space.w / leaf.w));
      const rowCount = Math.floor(
        Math.min(count / columnCount, space.h / leaf.h),
      );
      remaining[sizeIndex] -= columnCount * rowCount;
      const grid = createGrid(leaf, columnCount, rowCount);
      const isRow = space.w - grid.w > space.h - grid.h;
      const right = {w: space.w - grid.w, h: isRow ? space.h : grid.h};
      const below = {w: isRow ? grid.w : space.w, h: space.h - grid.h};
      space.layout = grid;
      space.isRow = isRow;
      space.inner = {...(isRow ? below : right), layout: null};
      space.outer = {...(isRow ? right : below), layout: null};
      spaces.push(space.inner, space.outer);
    }
    if (shouldYield(meter)) {
      yield;
    }
  }
  for (const space of spaces.filter(({layout}) => layout).reverse()) {
    space.layout = joinLayouts(space.isRow, [
      joinLayouts(!space.isRow, [space.layout, space.inner.layout]),
      space.outer.layout,
    ]);
  }
  return spaces[0].layout;
}
