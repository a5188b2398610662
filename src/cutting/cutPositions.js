/**
 * Lists the only part lengths that an optimal layout needs along one side of
 * the sheet (the reduced raster points). A part can shrink to the largest sum
 * of piece lengths within it, and every part is the side less such a sum.
 */

import {shouldYield} from './workMeter';

const MAX_SUM_COUNT = 1000;
const MAX_LENGTH_COUNT = 200;
const WORK_PER_SUM = 3;
const WORK_PER_LENGTH = 10;

/** Returns all sums of `pieceLengths` up to `side`, or null if too many. */
function* listSums(side, pieceLengths, meter) {
  let sums = [0];
  for (const pieceLength of pieceLengths) {
    // Merges `sums` with the output itself, shifted by `pieceLength`.
    const merged = [0];
    let sumIndex = 1;
    let shiftIndex = 0;
    for (;;) {
      const previous = sumIndex < sums.length ? sums[sumIndex] : Infinity;
      const shifted = merged[shiftIndex] + pieceLength;
      const sum = previous < shifted ? previous : shifted;
      if (sum > side) {
        break;
      }
      if (merged.push(sum) > MAX_SUM_COUNT) {
        return null;
      }
      sumIndex += sum === previous ? 1 : 0;
      shiftIndex += sum === shifted ? 1 : 0;
    }
    sums = merged;
    meter.work += sums.length * WORK_PER_SUM;
    if (shouldYield(meter)) {
      yield;
    }
  }
  return sums;
}

/** Lists the index pairs of the maximal ways to divide `lengths[index]`. */
function listSplits(lengths, index) {
  const firsts = [];
  const seconds = [];
  let second = index;
  for (let first = 1; 2 * lengths[first] <= lengths[index]; first++) {
    while (lengths[first] + lengths[second] > lengths[index]) {
      second--;
    }
    if (
      first === second ||
      lengths[first + 1] + lengths[second] > lengths[index]
    ) {
      firsts.push(first);
      seconds.push(second);
    }
  }
  return {firsts, seconds};
}

/**
 * Returns {lengths, splits, splitCount}, with `lengths` increasing from 0, or
 * null when there are too many lengths.
 */
export function* createAxis(side, pieceLengths, meter) {
  const sums = yield* listSums(side, pieceLengths, meter);
  if (sums === null) {
    return null;
  }
  const lengths = [0];
  let sumIndex = 0;
  for (let index = sums.length - 1; index >= 0; index--) {
    while (sums[sumIndex + 1] <= side - sums[index]) {
      sumIndex++;
    }
    if (sums[sumIndex] > lengths[lengths.length - 1]) {
      lengths.push(sums[sumIndex]);
    }
  }
  if (lengths.length > MAX_LENGTH_COUNT) {
    return null;
  }
  const splits = lengths.map((_, index) => listSplits(lengths, index));
  const splitCount = splits.reduce((sum, {firsts}) => sum + firsts.length, 0);
  meter.work += lengths.length * (WORK_PER_LENGTH + lengths.length);
  if (shouldYield(meter)) {
    yield;
  }
  return {lengths, splits, splitCount};
}
