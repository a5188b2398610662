/**
 * Converts a solution to the public plan: lengths return to the request's unit,
 * the added kerf is removed, and each placement is assigned to one of the
 * request's pieces of its size.
 */

import {countSheets, sortByArea} from './solution';
import {shouldYield} from './workMeter';

const WORK_PER_RECTANGLE = 12;
const WORK_PER_PATTERN = 100;

function convertRectangle({x, y, w, h}, {unit, trim, kerf}) {
  return {
    x: trim + x * unit,
    y: trim + y * unit,
    w: (w - kerf) * unit,
    h: (h - kerf) * unit,
  };
}

function convertCut({part, isVertical, offset}, problem) {
  return {
    part: convertRectangle(part, problem),
    direction: isVertical ? 'vertical' : 'horizontal',
    offset: (offset - problem.kerf) * problem.unit,
  };
}

function* mapIncrementally(items, convertItem, meter) {
  const results = [];
  for (let index = 0; index < items.length; index++) {
    results.push(convertItem(items[index]));
    meter.work += WORK_PER_RECTANGLE;
    if (shouldYield(meter)) {
      yield;
    }
  }
  return results;
}

/** Sorts by decreasing used area, then moves the largest offcut to the end. */
function sortEntries(entries, meter) {
  const sorted = sortByArea(entries, meter).reverse();
  const areas = sorted.map(entry => entry.sequence.offcutArea);
  const largestArea = areas.reduce((a, b) => Math.max(a, b), 0);
  const lastEntries = sorted.splice(areas.lastIndexOf(largestArea), 1);
  return sorted.concat(lastEntries);
}

/** A queue hands out the copies of one size, request piece by request piece. */
const createQueue = ({sources}) => ({
  sources,
  sourceIndex: 0,
  remainingCount: sources[0].count,
});

function removeCopies(queue, copyCount) {
  queue.remainingCount -= copyCount;
  if (queue.remainingCount === 0) {
    queue.sourceIndex++;
    queue.remainingCount = queue.sources[queue.sourceIndex]?.count ?? 0;
  }
}

/** Returns how many of the next sheets get the same request pieces. */
function countIdenticalSheets(pattern, maxCount, queues) {
  const sheetCount = pattern.usage.reduce(
    (minimum, {sizeIndex, count}) =>
      Math.min(minimum, Math.floor(queues[sizeIndex].remainingCount / count)),
    maxCount,
  );
  return Math.max(1, sheetCount);
}

/** Returns one public pattern for each distinct assignment of pieces. */
function* convertEntry(entry, queues, {problem, meter}) {
  const {pattern, sequence} = entry;
  const cuts = yield* mapIncrementally(
    sequence.cuts,
    cut => convertCut(cut, problem),
    meter,
  );
  const offcuts = yield* mapIncrementally(
    sequence.offcuts.slice().sort((a, b) => b.area - a.area),
    offcut => convertRectangle(offcut.part, problem),
    meter,
  );
  const assignPlacement = ({part, sizeIndex}) => {
    const queue = queues[sizeIndex];
    const {pieceIndex} = queue.sources[queue.sourceIndex];
    const {x, y, w, h} = convertRectangle(part, problem);
    removeCopies(queue, 1);
    return {x, y, w, h, pieceIndex};
  };

  const patterns = [];
  let remainingCount = entry.count;
  while (remainingCount > 0) {
    const count = countIdenticalSheets(pattern, remainingCount, queues);
    const placements = yield* mapIncrementally(
      sequence.placements,
      assignPlacement,
      meter,
    );
    for (const item of pattern.usage) {
      removeCopies(queues[item.sizeIndex], item.count * (count - 1));
    }
    patterns.push({count, placements, cuts, offcuts});
    remainingCount -= count;
    meter.work += WORK_PER_PATTERN;
  }
  return patterns;
}

/** `entries` are {pattern, count, sequence}, one for each distinct pattern. */
export function* buildPlan(entries, lowerBound, context) {
  const {problem, meter} = context;
  const queues = problem.sizes.map(createQueue);
  const patterns = [];
  for (const entry of sortEntries(entries, meter)) {
    patterns.push(...(yield* convertEntry(entry, queues, context)));
  }
  return {
    sheetCount: countSheets(patterns),
    lowerBound,
    oversize: problem.oversize,
    patterns,
  };
}
