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

const FIRST_EXACT_WORK_BUDGET = 60000;
const SECOND_EXACT_WORK_BUDGET = 1e6;

// Value correction is brief where a stronger method follows it.
const BRIEF_CORRECTION = {attemptCount: 1, workPerSize: 2500, maxWork: 20000};
const FULL_CORRECTION = {attemptCount: 8, workPerSize: 24000, maxWork: 9e6};

const RELAXATION_ALWAYS_SIZE_COUNT = 12;
const RELAXATION_MAX_SIZE_COUNT = 80;
const RELAXATION_MIN_MEAN_COUNT = 2;
const RELAXATION_WORK_PER_PIECE = 30000;
const RELAXATION_MAX_WORK = 8e6;

const SEARCH_WORK_PER_PIECE = 35000;
const SEARCH_MAX_WORK = 2.2e6;

/** The relaxation is close to the optimum when sizes are few or repeat often. */
const isRelaxationUseful = demand =>
  demand.length <= RELAXATION_ALWAYS_SIZE_COUNT ||
  (demand.length <= RELAXATION_MAX_SIZE_COUNT &&
    countPieces(demand) >= RELAXATION_MIN_MEAN_COUNT * demand.length);

const isOptimal = ({solution, lowerBound}) =>
  countSheets(solution) === lowerBound;

function* findExactResult(demand, workBudget, context) {
  const layouts = yield* solveExactly(demand, workBudget, context);
  return layouts === null
    ? null
    : {solution: addLayouts([], layouts, context), lowerBound: layouts.length};
}

function* findGreedyResult(demand, context) {
  const {attemptCount, workPerSize, maxWork} =
    isRelaxationUseful(demand) || countPieces(demand) <= MAX_WORKING_PIECE_COUNT
      ? BRIEF_CORRECTION
      : FULL_CORRECTION;
  const options = {
    targetSheetCount: getAreaBound(context.problem),
    attemptCount,
    workBudget: Math.min(maxWork, demand.length * workPerSize),
  };
  const solution = yield* solveByValueCorrection(demand, options, context);
  const upperBound = countSheets(solution);
  const lowerBound = yield* findDualFeasibleBound(upperBound, context);
  return {solution, lowerBound};
}

function* improveByRelaxation(result, demand, context) {
  const workBudget = Math.min(
    RELAXATION_MAX_WORK,
    countPieces(demand) * RELAXATION_WORK_PER_PIECE,
  );
  return yield* solveByColumnGeneration(result, workBudget, context);
}

function* improveBySearch({solution, lowerBound}, demand, context) {
  const workBudget = Math.min(
    SEARCH_MAX_WORK,
    countPieces(demand) * SEARCH_WORK_PER_PIECE,
  );
  return {
    solution: yield* reduceSheetCount(
      solution,
      lowerBound,
      workBudget,
      context,
    ),
    lowerBound,
  };
}

function* findHeuristicResult(demand, context) {
  let result = yield* findGreedyResult(demand, context);
  if (!isOptimal(result) && isRelaxationUseful(demand)) {
    result = yield* improveByRelaxation(result, demand, context);
  }
  if (!isOptimal(result)) {
    result =
      (yield* findExactResult(demand, SECOND_EXACT_WORK_BUDGET, context)) ??
      (yield* improveBySearch(result, demand, context));
  }
  const solution = yield* enlargeOffcut(result.solution, context);
  return {solution, lowerBound: result.lowerBound};
}

/** Returns {solution, lowerBound}. No two patterns hold the same pieces. */
export function* solveProblem(context) {
  const demand = getDemand(context.problem);
  return (
    (yield* findExactResult(demand, FIRST_EXACT_WORK_BUDGET, context)) ??
    (yield* findHeuristicResult(demand, context))
  );
}
