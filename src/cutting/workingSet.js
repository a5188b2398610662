/**
 * A working set is the few sheets of a solution that a search may rearrange.
 * It bounds the cost of the search, and the other sheets keep their repeated
 * patterns.
 */

import {sortByArea} from './solution';

export const MAX_WORKING_PIECE_COUNT = 200;

/**
 * Takes one sheet of each pattern in turn, emptiest first. Returns {patterns,
 * area, rest}: a pattern for each sheet taken, their total used area, and the
 * solution without them.
 */
export function selectWorkingSet(solution, maxSheetCount, meter) {
  const queue = sortByArea(solution, meter);
  const patterns = [];
  let area = 0;
  let pieceCount = 0;
  while (patterns.length < Math.min(queue.length, maxSheetCount)) {
    const {pattern, count} = queue[patterns.length];
    pieceCount += pattern.pieceCount;
    if (pieceCount > MAX_WORKING_PIECE_COUNT) {
      break;
    }
    patterns.push(pattern);
    area += pattern.area;
    if (count > 1) {
      queue.push({pattern, count: count - 1});
    }
  }
  return {patterns, area, rest: queue.slice(patterns.length)};
}
