/**
 * Finds patterns that are worth more than one sheet at given values of the
 * sizes. The methods are listed from the cheapest to the exact one.
 */

import {buildLayout, createCandidateSet, fillSheet} from './greedyFill';
import {solveKnapsack} from './guillotineKnapsack';
import {roundBoundUp} from './lowerBound';
import {TOLERANCE} from './simplex';
import {insertPiece, listSlots} from './slots';
import {addToDemand, createPattern} from './solution';
import {MAX_WORKING_PIECE_COUNT} from './workingSet';
import {shouldYield} from './workMeter';

// Smaller gains from the heuristics would only slow the convergence.
const MIN_HEURISTIC_GAIN = 0.002;
const GREEDY_ATTEMPT_COUNT = 4;
// The knapsack needs integers, so one sheet is worth this many value units.
const VALUE_SCALE = 1e8;
// A size of which more copies cover a sheet is left out of the knapsack.
const MAX_KNAPSACK_PIECE_COUNT = 500;
const WORK_PER_CANDIDATE = 2;

/** Returns the best pattern that one insertion makes of `pattern`, or null. */
function improvePattern(pattern, candidates, {values, demand}, context) {
  const {problem, meter} = context;
  const spareCounts = demand.slice();
  addToDemand(spareCounts, pattern, -1);
  const options = {weights: values, minLength: 1};
  let best = {gain: MIN_HEURISTIC_GAIN, slot: null, sizeIndex: -1};
  for (const slot of listSlots(pattern.layout, problem, options, meter)) {
    const minValue = slot.ejectedWeight + best.gain;
    let index = 0;
    while (index < candidates.length && candidates[index].value > minValue) {
      const {w, h, sizeIndex} = candidates[index++];
      if (
        w <= slot.shortSide &&
        h <= slot.longSide &&
        spareCounts[sizeIndex] > 0
      ) {
        best = {gain: values[sizeIndex] - slot.ejectedWeight, slot, sizeIndex};
        break;
      }
    }
    meter.work += (1 + index) * WORK_PER_CANDIDATE;
  }
  return best.slot === null
    ? null
    : createPattern(
        insertPiece(best.sizeIndex, best.slot, [], context),
        context,
      );
}

/** Tries one insertion into each of `patterns`, which are worth one sheet. */
export function* findNeighbourPatterns(patterns, prices, context) {
  const {candidates} = createCandidateSet(
    prices.demand,
    prices.values,
    context,
  );
  const neighbours = [];
  for (const pattern of patterns) {
    if (pattern.pieceCount <= MAX_WORKING_PIECE_COUNT) {
      neighbours.push(improvePattern(pattern, candidates, prices, context));
    }
    if (shouldYield(context.meter)) {
      yield;
    }
  }
  return neighbours.filter(pattern => pattern !== null);
}

export function* findGreedyPatterns({values, demand}, context) {
  const {problem, meter} = context;
  const candidateSet = createCandidateSet(demand, values, context);
  const patterns = [];
  for (let attempt = 0; attempt < GREEDY_ATTEMPT_COUNT; attempt++) {
    const fill = yield* fillSheet(problem, candidateSet, demand, context);
    if (fill.value > 1 + MIN_HEURISTIC_GAIN) {
      patterns.push(createPattern(yield* buildLayout(fill, meter), context));
    }
  }
  return patterns;
}

/**
 * Solves the knapsack within `workLimit` and returns {patterns, lowerBound}.
 * The bound (Farley's) is the value of all pieces divided by the most that one
 * sheet can hold. It is valid for any values, so rounding them does no harm.
 */
export function* findOptimalPatterns({values, demand}, workLimit, context) {
  const {problem, meter} = context;
  const minArea = (problem.w * problem.h) / MAX_KNAPSACK_PIECE_COUNT;
  const integerValues = problem.sizes.map(({area}, sizeIndex) =>
    area < minArea ? 0 : Math.floor(values[sizeIndex] * VALUE_SCALE),
  );
  const {candidates} = createCandidateSet(demand, integerValues, context);
  const best =
    candidates.length === 0
      ? null
      : yield* solveKnapsack(problem, candidates, workLimit, meter);
  if (best === null) {
    return {patterns: [], lowerBound: 0};
  }
  const totalValue = candidates.reduce(
    (sum, {sizeIndex, value}) => sum + value * demand[sizeIndex],
    0,
  );
  const isImproving = best.value > VALUE_SCALE * (1 + TOLERANCE);
  return {
    patterns: isImproving ? [createPattern(best.layout, context)] : [],
    lowerBound: roundBoundUp(totalValue / best.value),
  };
}
