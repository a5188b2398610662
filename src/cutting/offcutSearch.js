/**
 * Enlarges the largest offcut by moving pieces between the emptiest sheets.
 *
 * Those sheets are solved exactly when that is cheap. Otherwise the emptiest one
 * is shortened, in width or in height, until the strip beyond it would beat the
 * current offcut, and its pieces are distributed again. A direction is given up
 * at its first failure.
 */

import {distributePieces} from './ejectionSearch';
import {solveExactly} from './exactSolver';
import {shortenSheet} from './problem';
import {getOffcutArea} from './slicing';
import {addLayouts, mergeEntries, sumDemand} from './solution';
import {selectWorkingSet} from './workingSet';

const MAX_SHEET_COUNT = 8;
const SHEETS_PER_SIZE = 3;
// The smallest improvement worth a search, as a share of the sheet's area.
const MIN_GAIN = 0.005;
const EXACT_WORK_BUDGET = 30000;
const ATTEMPT_WORK_BUDGET = 30000;
const TOTAL_WORK_BUDGET = 100000;

/** Returns layouts for the sheets of `solution` with a larger offcut, or null. */
function* findLargerOffcut(solution, isRow, context) {
  const {problem, meter} = context;
  const sheetArea = problem.w * problem.h;
  const {patterns, area} = selectWorkingSet(solution, MAX_SHEET_COUNT, meter);
  const offcutArea = Math.max(
    ...solution.map(({pattern}) => getOffcutArea(pattern.layout, context)),
  );
  const sheet = shortenSheet(problem, isRow, offcutArea + MIN_GAIN * sheetArea);
  const capacity = sheet.w * sheet.h + (patterns.length - 1) * sheetArea;
  if (sheet.w <= 0 || sheet.h <= 0 || area > capacity) {
    return null;
  }
  return yield* distributePieces(
    patterns,
    [sheet],
    ATTEMPT_WORK_BUDGET,
    context,
  );
}

export function* enlargeOffcut(solution, context) {
  const {problem, meter} = context;
  const sheetCount = Math.min(
    MAX_SHEET_COUNT,
    SHEETS_PER_SIZE * problem.sizes.length,
  );
  const {patterns, rest} = selectWorkingSet(solution, sheetCount, meter);
  const demand = sumDemand(patterns, problem);
  const exactLayouts = yield* solveExactly(demand, EXACT_WORK_BUDGET, context);
  if (exactLayouts !== null) {
    return addLayouts(rest, exactLayouts, context);
  }

  const workLimit = meter.work + TOTAL_WORK_BUDGET;
  const directions = [false, true];
  let workingSolution = patterns.map(pattern => ({pattern, count: 1}));
  while (directions.length > 0 && meter.work < workLimit) {
    const isRow = directions.shift();
    const layouts = yield* findLargerOffcut(workingSolution, isRow, context);
    if (layouts !== null) {
      workingSolution = addLayouts([], layouts, context);
      directions.push(isRow);
    }
  }
  return mergeEntries(workingSolution.concat(rest), meter);
}
