/**
 * The most valuable layout of one sheet when copies are unlimited, by dynamic
 * programming over part sizes (Gilmore and Gomory). A part holds one piece, or
 * the layout of a smaller part, or is divided in two by a cut.
 */

import {createAxis} from './cutPositions';
import {createLeaf, joinLayouts} from './layout';
import {shouldYield} from './workMeter';

const WORK_PER_CELL = 10;

function getBestSplitValue(line, {firsts, seconds}, initialValue) {
  let bestValue = initialValue;
  for (let index = firsts.length - 1; index >= 0; index--) {
    const value = line[firsts[index]] + line[seconds[index]];
    if (value > bestValue) {
      bestValue = value;
    }
  }
  return bestValue;
}

/**
 * `values[x][y]` and `transposed[y][x]` hold the value of a part. Each piece
 * starts in the smallest part that it fits.
 */
function createTable(xAxis, yAxis, candidates) {
  const values = xAxis.lengths.map(() =>
    new Array(yAxis.lengths.length).fill(0),
  );
  const leaves = xAxis.lengths.map(() => new Map());
  const addLeaf = ({sizeIndex, value}, w, h) => {
    const x = xAxis.lengths.findIndex(length => length >= w);
    const y = yAxis.lengths.findIndex(length => length >= h);
    if (x > 0 && y > 0 && value > values[x][y]) {
      values[x][y] = value;
      leaves[x].set(y, {value, leaf: createLeaf(sizeIndex, w, h)});
    }
  };
  for (const candidate of candidates) {
    addLeaf(candidate, candidate.w, candidate.h);
    addLeaf(candidate, candidate.h, candidate.w);
  }
  const transposed = yAxis.lengths.map(() =>
    new Array(xAxis.lengths.length).fill(0),
  );
  return {xAxis, yAxis, values, transposed, leaves};
}

function fillColumn({xAxis, yAxis, values, transposed}, x) {
  const column = values[x];
  const xSplits = xAxis.splits[x];
  for (let y = 1; y < column.length; y++) {
    const row = transposed[y];
    let value = Math.max(column[y], column[y - 1], row[x - 1]);
    value = getBestSplitValue(row, xSplits, value);
    value = getBestSplitValue(column, yAxis.splits[y], value);
    column[y] = value;
    row[x] = value;
  }
}

const findSplitIndex = (line, {firsts, seconds}, value) =>
  firsts.findIndex(
    (first, index) => line[first] + line[seconds[index]] === value,
  );

/** Returns a part's layout. The depth is bounded by the lengths of the axes. */
function traceLayout(table, xLimit, yLimit) {
  const {xAxis, yAxis, values, transposed, leaves} = table;
  const value = values[xLimit][yLimit];
  if (value === 0) {
    return null;
  }
  // The smallest part of the same value is one piece or has an exact split.
  const x = transposed[yLimit].indexOf(value);
  const y = values[x].indexOf(value);
  if (leaves[x].get(y)?.value === value) {
    return leaves[x].get(y).leaf;
  }
  const xSplits = xAxis.splits[x];
  const xIndex = findSplitIndex(transposed[y], xSplits, value);
  if (xIndex >= 0) {
    return joinLayouts(true, [
      traceLayout(table, xSplits.firsts[xIndex], y),
      traceLayout(table, xSplits.seconds[xIndex], y),
    ]);
  }
  const ySplits = yAxis.splits[y];
  const yIndex = findSplitIndex(values[x], ySplits, value);
  return joinLayouts(false, [
    traceLayout(table, x, ySplits.firsts[yIndex]),
    traceLayout(table, x, ySplits.seconds[yIndex]),
  ]);
}

/**
 * Returns {value, layout}, or null when that would exceed `workLimit`. The
 * values of `candidates` must be integers, so that sums compare exactly.
 */
export function* solveKnapsack(sheet, candidates, workLimit, meter) {
  const pieceLengths = new Set(candidates.flatMap(({w, h}) => [w, h]));
  const xAxis = yield* createAxis(sheet.w, pieceLengths, meter);
  const yAxis = yield* createAxis(sheet.h, pieceLengths, meter);
  if (xAxis === null || yAxis === null) {
    return null;
  }
  const xCount = xAxis.lengths.length;
  const yCount = yAxis.lengths.length;
  const workPerColumn =
    yAxis.splitCount +
    yCount * (WORK_PER_CELL + Math.ceil(xAxis.splitCount / xCount));
  if (meter.work + xCount * workPerColumn > workLimit) {
    return null;
  }
  const table = createTable(xAxis, yAxis, candidates);
  for (let x = 1; x < xCount; x++) {
    fillColumn(table, x);
    meter.work += workPerColumn;
    if (shouldYield(meter)) {
      yield;
    }
  }
  return {
    value: table.values[xCount - 1][yCount - 1],
    layout: traceLayout(table, xCount - 1, yCount - 1),
  };
}
