/**
 * Fills one sheet with a randomised greedy method.
 *
 * Each free rectangle takes one grid of equal pieces, and one cut divides the
 * rest into two free rectangles. Placing whole grids keeps layouts regular and
 * the cost independent of the number of copies.
 */

import {chooseGrid} from './gridChoice';
import {createGrid, createLeaf, joinLayouts} from './layout';
import {shouldYield} from './workMeter';

// The price of area is drawn from this range, relative to the mean value of area.
const MIN_PRICE_FACTOR = 0.6;
const PRICE_FACTOR_RANGE = 0.4;
const RANDOM_SPLIT_PROBABILITY = 0.25;
const WORK_PER_CANDIDATE = 15;
const WORK_PER_SPLIT = 45;
const WORK_PER_BUILT_GRID = 90;
const WORK_PER_CHILD = 4;

/**
 * Returns the sizes that have both demand and value as `candidates`, sorted by
 * decreasing value, with the statistics that a fill needs.
 */
export function createCandidateSet(demand, values, {problem, meter}) {
  const candidates = [];
  let minWidth = Infinity;
  let totalWidth = 0;
  let totalValue = 0;
  let totalArea = 0;
  for (let sizeIndex = 0; sizeIndex < demand.length; sizeIndex++) {
    if (demand[sizeIndex] > 0 && values[sizeIndex] > 0) {
      const {w, h, area} = problem.sizes[sizeIndex];
      candidates.push({sizeIndex, w, h, value: values[sizeIndex]});
      minWidth = Math.min(minWidth, w);
      totalWidth += w;
      totalValue += values[sizeIndex];
      totalArea += area;
    }
  }
  candidates.sort((a, b) => b.value - a.value || a.sizeIndex - b.sizeIndex);
  meter.work += demand.length + candidates.length * WORK_PER_CANDIDATE;
  return {
    candidates,
    minWidth,
    meanWidth: totalWidth / candidates.length,
    valuePerArea: totalValue / totalArea,
  };
}

const createSpace = (w, h) => ({w, h, layout: null});

/**
 * Divides what `grid` leaves of `space`. The first cut separates `outer`, and
 * `inner` shares a strip with the grid.
 */
function splitSpace(space, grid, minUsefulMargin, getRandom) {
  const gridWidth = grid.w * grid.columnCount;
  const gridHeight = grid.h * grid.rowCount;
  const rightWidth = space.w - gridWidth;
  const bottomHeight = space.h - gridHeight;
  let isRow = rightWidth * space.h > bottomHeight * space.w;
  if (Math.min(rightWidth, bottomHeight) < minUsefulMargin) {
    isRow = rightWidth > bottomHeight;
  } else if (getRandom() < RANDOM_SPLIT_PROBABILITY) {
    isRow = !isRow;
  }
  const right = createSpace(rightWidth, isRow ? space.h : gridHeight);
  const bottom = createSpace(isRow ? gridWidth : space.w, bottomHeight);
  return isRow
    ? {space, grid, isRow, inner: bottom, outer: right}
    : {space, grid, isRow, inner: right, outer: bottom};
}

/** Returns a fill: {value, pieceCount, splits}. `demand` is left unchanged. */
export function* fillSheet(sheet, candidateSet, demand, context) {
  const {meter, getRandom} = context;
  const {candidates, minWidth, meanWidth, valuePerArea} = candidateSet;
  const priceFactor = MIN_PRICE_FACTOR + PRICE_FACTOR_RANGE * getRandom();
  const minUsefulMargin =
    minWidth + Math.floor((meanWidth - minWidth) * getRandom());
  const state = {
    candidates,
    demand: demand.slice(),
    areaPrice: priceFactor * valuePerArea,
    minUsefulMargin,
  };

  const fill = {value: 0, pieceCount: 0, splits: []};
  const spaces = [createSpace(sheet.w, sheet.h)];
  while (spaces.length > 0) {
    const space = spaces.pop();
    if (space.w < minWidth || space.h < minWidth) {
      continue;
    }
    const grid = chooseGrid(space, state, context);
    if (grid !== null) {
      const split = splitSpace(space, grid, minUsefulMargin, getRandom);
      const pieceCount = grid.columnCount * grid.rowCount;
      state.demand[grid.candidate.sizeIndex] -= pieceCount;
      fill.value += grid.candidate.value * pieceCount;
      fill.pieceCount += pieceCount;
      fill.splits.push(split);
      spaces.push(split.outer, split.inner);
      meter.work += WORK_PER_SPLIT;
    }
    if (shouldYield(meter)) {
      yield;
    }
  }
  return fill;
}

/** Returns the layout of a fill that holds at least one piece. */
export function* buildLayout({splits}, meter) {
  for (let index = splits.length - 1; index >= 0; index--) {
    const {space, grid, isRow, inner, outer} = splits[index];
    const block = createGrid(
      createLeaf(grid.candidate.sizeIndex, grid.w, grid.h),
      !isRow,
      isRow ? grid.rowCount : grid.columnCount,
      isRow ? grid.columnCount : grid.rowCount,
    );
    const strip = joinLayouts(!isRow, [block, inner.layout]);
    space.layout = joinLayouts(isRow, [strip, outer.layout]);
    const childCount =
      grid.rowCount +
      grid.columnCount +
      (space.layout.children?.length ?? 0) +
      (strip.children?.length ?? 0);
    meter.work += WORK_PER_BUILT_GRID + childCount * WORK_PER_CHILD;
    if (shouldYield(meter)) {
      yield;
    }
  }
  return splits[0].space.layout;
}
