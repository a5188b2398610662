/**
 * Turns a fractional solution into whole sheets. Each pattern is cut as often as
 * its amount rounds down to, and the heuristics place the remaining pieces.
 * Further attempts first round up the largest fractions, one more each time.
 */

import {removeSurplusPieces} from './layout';
import {reduceSheetCount} from './sheetReduction';
import {TOLERANCE} from './simplex';
import {
  addToDemand,
  chooseBetterSolution,
  countRepeats,
  countSheets,
  createPattern,
  getDemand,
} from './solution';
import {solveByValueCorrection} from './valueCorrection';

const MAX_ROUNDED_UP_COUNT = 4;
// Removing surplus pieces visits every piece of a pattern in one slice.
const MAX_ROUNDED_UP_PIECE_COUNT = 1000;
const RESIDUAL_CORRECTION = {attemptCount: 2, workBudget: 5000};
const SEARCH_WORK_PER_SHEET = 5000;
const MAX_SEARCH_WORK = 200000;

function* completeSolution(partialSolution, demand, lowerBound, context) {
  const targetSheetCount = lowerBound - countSheets(partialSolution);
  const residual = yield* solveByValueCorrection(
    demand,
    {...RESIDUAL_CORRECTION, targetSheetCount},
    context,
  );
  const workBudget = Math.min(
    MAX_SEARCH_WORK,
    countSheets(residual) * SEARCH_WORK_PER_SHEET,
  );
  return partialSolution.concat(
    yield* reduceSheetCount(residual, targetSheetCount, workBudget, context),
  );
}

/** `rows` are {column, amount}, where each column is a pattern. */
export function* roundSolution(rows, lowerBound, context) {
  const demand = getDemand(context.problem);
  const partialSolution = [];
  const remainders = [];
  for (const {column: pattern, amount} of rows) {
    const count = Math.min(
      Math.floor(amount + TOLERANCE),
      countRepeats(pattern, demand),
    );
    if (count > 0) {
      addToDemand(demand, pattern, -count);
      partialSolution.push({pattern, count});
    }
    if (pattern.pieceCount <= MAX_ROUNDED_UP_PIECE_COUNT) {
      remainders.push({pattern, fraction: amount - count});
    }
  }
  remainders.sort((a, b) => b.fraction - a.fraction);

  let best = yield* completeSolution(
    partialSolution,
    demand,
    lowerBound,
    context,
  );
  for (const {pattern} of remainders.slice(0, MAX_ROUNDED_UP_COUNT)) {
    if (countSheets(best) === lowerBound) {
      break;
    }
    const layout = removeSurplusPieces(pattern.layout, demand);
    if (layout !== null) {
      partialSolution.push({pattern: createPattern(layout, context), count: 1});
      best = chooseBetterSolution(
        best,
        yield* completeSolution(partialSolution, demand, lowerBound, context),
      );
    }
  }
  return best;
}
