/**
 * Column generation (Gilmore and Gomory), for few sizes with many copies.
 *
 * The linear relaxation puts a value on each size, and any pattern worth more
 * than one sheet improves it. When no such pattern is left, the relaxation gives
 * a lower bound, and rounding it gives a solution that usually meets the bound.
 */

import {buildLayout, createCandidateSet, fillSheet} from './greedyFill';
import {roundBoundUp} from './lowerBound';
import {
  findGreedyPatterns,
  findNeighbourPatterns,
  findOptimalPatterns,
} from './pricing';
import {roundSolution} from './rounding';
import {
  createBasis,
  createSurplusColumn,
  enterColumn,
  getDualValues,
  TOLERANCE,
} from './simplex';
import {
  chooseBetterSolution,
  countSheets,
  createPattern,
  getDemand,
  getPatternValue,
} from './solution';
import {shouldYield} from './workMeter';

const WORK_PER_PATTERN = 8;

function* createSingleSizePatterns(demand, context) {
  const {problem, meter} = context;
  const patterns = [];
  for (let sizeIndex = 0; sizeIndex < demand.length; sizeIndex++) {
    const values = new Array(demand.length).fill(0);
    values[sizeIndex] = 1;
    const candidateSet = createCandidateSet(demand, values, context);
    const fill = yield* fillSheet(problem, candidateSet, demand, context);
    patterns.push(createPattern(yield* buildLayout(fill, meter), context));
  }
  return patterns;
}

/** Returns the known column that improves the relaxation most, or null. */
function findEnteringColumn(patterns, values, meter) {
  const surplusIndex = values.findIndex(value => value < -TOLERANCE);
  if (surplusIndex >= 0) {
    return createSurplusColumn(surplusIndex);
  }
  let bestPattern = null;
  let bestValue = 1 + TOLERANCE;
  for (const pattern of patterns) {
    const value = getPatternValue(pattern, values);
    if (value > bestValue) {
      bestValue = value;
      bestPattern = pattern;
    }
  }
  meter.work += patterns.length * WORK_PER_PATTERN;
  return bestPattern;
}

const listPatternRows = basis =>
  basis.filter(row => row.column.layout !== null);

/** Returns {patterns, lowerBound} from the first method that finds a pattern. */
function* generatePatterns(basis, prices, lowerBound, workLimit, context) {
  const rows = listPatternRows(basis);
  const columns = rows.map(row => row.column);
  let patterns = yield* findNeighbourPatterns(columns, prices, context);
  if (patterns.length === 0) {
    patterns = yield* findGreedyPatterns(prices, context);
  }
  const sheetCount = rows.reduce((sum, row) => sum + row.amount, 0);
  if (patterns.length === 0 && roundBoundUp(sheetCount) > lowerBound) {
    return yield* findOptimalPatterns(prices, workLimit, context);
  }
  return {patterns, lowerBound};
}

/** Returns a {solution, lowerBound} at least as good as `initial`. */
export function* solveByColumnGeneration(initial, workBudget, context) {
  const {problem, meter} = context;
  const workLimit = meter.work + workBudget;
  const demand = getDemand(problem);
  const patterns = yield* createSingleSizePatterns(demand, context);
  const basis = createBasis(patterns, demand);
  patterns.push(...initial.solution.map(entry => entry.pattern));

  let {lowerBound} = initial;
  let isImproving = true;
  while (isImproving && meter.work < workLimit) {
    const values = getDualValues(basis, meter);
    const column = findEnteringColumn(patterns, values, meter);
    if (column === null) {
      const result = yield* generatePatterns(
        basis,
        {values, demand},
        lowerBound,
        workLimit,
        context,
      );
      lowerBound = Math.max(lowerBound, result.lowerBound);
      if (lowerBound === countSheets(initial.solution)) {
        return {solution: initial.solution, lowerBound};
      }
      patterns.push(...result.patterns);
      isImproving = result.patterns.length > 0;
    } else {
      isImproving = enterColumn(basis, column, meter);
    }
    if (shouldYield(meter)) {
      yield;
    }
  }
  const solution = yield* roundSolution(
    listPatternRows(basis),
    lowerBound,
    context,
  );
  return {
    solution: chooseBetterSolution(solution, initial.solution),
    lowerBound,
  };
}
