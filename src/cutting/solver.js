/**
 * Decides which pieces share a sheet. The methods run from the cheapest to the
 * most expensive, and stop once the solution meets the lower bound. Budgets are
 * in work units.
 */

import {solveByColumnGeneration} from './columnGeneration';
import {solveExactly} from './exactSolver';
import {findDualFeasibleBound, getAreaBound} from './lowerBound';
import {enlargeOffcut} from './offcutSearch';
import {reduceSheetCount} from './sheetReduction';
import {addLayouts, countPieces, countSheets, getDemand} from './solution';
import {solveByValueCorrection} from './valueCorrection';
import {MAX_WORKING_PIECE_COUNT} from './workingSet';

const EXACT_WORK_BUDGET = 60000;

// Value correction is brief where a stronger method follows it.
const BRIEF_CORRECTION = {attemptCount: 1, workBudget: 15000};
const FULL_CORRECTION_ATTEMPT_COUNT = 8;
const FULL_CORRECTION_WORK_PER_SIZE = 24000;
const MAX_CORRECTION_WORK = 12e6;

const RELAXATION_ALWAYS_SIZE_COUNT = 12;
const RELAXATION_MAX_SIZE_COUNT = 80;
const RELAXATION_MIN_MEAN_COUNT = 2.5;
const RELAXATION_WORK_PER_PIECE = 20000;
const MAX_RELAXATION_WORK = 8e6;

// A search among few sheets comes first, because it keeps repeated patterns.
const NARROW_SEARCH = {maxSheetCount: 10, workBudget: 200000};
const WIDE_SEARCH_WORK_PER_PIECE = 25000;
const MAX_WIDE_SEARCH_WORK = 2.5e6;

/** The relaxation is close to the optimum when sizes are few or repeat often. */
const isRelaxationUseful = (sizeCount, pieceCount) =>
  sizeCount <= RELAXATION_ALWAYS_SIZE_COUNT ||
  (sizeCount <= RELAXATION_MAX_SIZE_COUNT &&
    pieceCount >= RELAXATION_MIN_MEAN_COUNT * sizeCount);

function* findInitialResult(demand, isBrief, context) {
  const effort = isBrief
    ? BRIEF_CORRECTION
    : {
        attemptCount: FULL_CORRECTION_ATTEMPT_COUNT,
        workBudget: Math.min(
          MAX_CORRECTION_WORK,
          demand.length * FULL_CORRECTION_WORK_PER_SIZE,
        ),
      };
  const solution = yield* solveByValueCorrection(
    demand,
    {...effort, targetSheetCount: getAreaBound(context.problem)},
    context,
  );
  const lowerBound = yield* findDualFeasibleBound(
    countSheets(solution),
    context,
  );
  return {solution, lowerBound};
}

function* improveByRelaxation(initial, pieceCount, context) {
  const {solution, lowerBound} = yield* solveByColumnGeneration(
    initial,
    Math.min(MAX_RELAXATION_WORK, pieceCount * RELAXATION_WORK_PER_PIECE),
    context,
  );
  const options = {...NARROW_SEARCH, targetSheetCount: lowerBound};
  return {
    solution: yield* reduceSheetCount(solution, options, context),
    lowerBound,
  };
}

function* solveHeuristically(demand, context) {
  const pieceCount = countPieces(demand);
  const usesRelaxation = isRelaxationUseful(demand.length, pieceCount);
  const isBrief = usesRelaxation || pieceCount <= MAX_WORKING_PIECE_COUNT;
  let result = yield* findInitialResult(demand, isBrief, context);
  if (usesRelaxation && countSheets(result.solution) > result.lowerBound) {
    result = yield* improveByRelaxation(result, pieceCount, context);
  }
  const {lowerBound} = result;
  const options = {
    targetSheetCount: lowerBound,
    maxSheetCount: Infinity,
    workBudget: Math.min(
      MAX_WIDE_SEARCH_WORK,
      pieceCount * WIDE_SEARCH_WORK_PER_PIECE,
    ),
  };
  const solution = yield* reduceSheetCount(result.solution, options, context);
  return {solution: yield* enlargeOffcut(solution, context), lowerBound};
}

/** Returns {solution, lowerBound}. No two patterns hold the same pieces. */
export function* solveProblem(context) {
  const demand = getDemand(context.problem);
  const layouts = yield* solveExactly(demand, EXACT_WORK_BUDGET, context);
  if (layouts === null) {
    return yield* solveHeuristically(demand, context);
  }
  return {
    solution: addLayouts([], layouts, context),
    lowerBound: layouts.length,
  };
}
