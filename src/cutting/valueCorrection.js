/**
 * Sequential value correction. A pass fills one sheet at a time and repeats
 * each pattern as often as the demand allows. Sizes that end on badly filled
 * sheets are worth more in the next pass, which therefore places them earlier.
 */

import {buildLayout, createCandidateSet, fillSheet} from './greedyFill';
import {
  addToDemand,
  chooseBetterSolution,
  countPieces,
  countRepeats,
  countSheets,
  createPattern,
  getPatternValue,
} from './solution';

const CORRECTION_RATE = 0.3;
// Large pieces are harder to place late, so their area counts for more.
const LARGE_PIECE_BONUS = 0.5;
// The candidate set is rebuilt once this share of its sizes has no demand left.
const MAX_EXHAUSTED_SHARE = 0.15;
const WORK_PER_USAGE = 10;

function* findBestFill(candidateSet, demand, attemptCount, context) {
  let bestFill = null;
  for (let attempt = 0; attempt < attemptCount; attempt++) {
    const fill = yield* fillSheet(
      context.problem,
      candidateSet,
      demand,
      context,
    );
    if (bestFill === null || fill.value > bestFill.value) {
      bestFill = fill;
    }
  }
  return bestFill;
}

function* runPass(initialDemand, baseValues, attemptCount, context) {
  const {problem, meter} = context;
  const bonusPerArea = LARGE_PIECE_BONUS / (problem.w * problem.h);
  const values = problem.sizes.map(
    ({area}, sizeIndex) => baseValues[sizeIndex] * (1 + area * bonusPerArea),
  );
  const demand = initialDemand.slice();
  const isExhausted = ({sizeIndex}) => demand[sizeIndex] === 0;
  const solution = [];
  let pieceCount = countPieces(demand);
  while (pieceCount > 0) {
    const candidateSet = createCandidateSet(demand, values, context);
    const maxExhaustedCount =
      candidateSet.candidates.length * MAX_EXHAUSTED_SHARE;
    let exhaustedCount = 0;
    while (exhaustedCount < maxExhaustedCount) {
      const fill = yield* findBestFill(
        candidateSet,
        demand,
        attemptCount,
        context,
      );
      const pattern = createPattern(yield* buildLayout(fill, meter), context);
      const count = countRepeats(pattern, demand);
      solution.push({pattern, count});
      addToDemand(demand, pattern, -count);
      pieceCount -= pattern.pieceCount * count;
      exhaustedCount += pattern.usage.filter(isExhausted).length;
    }
  }
  return solution;
}

/** Moves each value toward the mean share of sheet area that a copy took. */
function correctValues(values, solution, demand, {problem, meter}) {
  const correctedValues = values.map(value => value * (1 - CORRECTION_RATE));
  for (const {pattern, count: sheetCount} of solution) {
    const areaPerValue =
      (sheetCount * problem.w * problem.h) / getPatternValue(pattern, values);
    for (const {sizeIndex, count} of pattern.usage) {
      const area = count * values[sizeIndex] * areaPerValue;
      correctedValues[sizeIndex] +=
        (CORRECTION_RATE * area) / demand[sizeIndex];
    }
    meter.work += pattern.usage.length * WORK_PER_USAGE;
  }
  return correctedValues;
}

/**
 * Returns a solution for `demand`, keeping the best of `attemptCount` fills for
 * each sheet. Runs one pass, and more while they fit in `workBudget` and
 * `targetSheetCount` is not reached.
 */
export function* solveByValueCorrection(
  demand,
  {targetSheetCount, attemptCount, workBudget},
  context,
) {
  const {problem, meter} = context;
  const startWork = meter.work;
  let values = problem.sizes.map(size => size.area);
  let solution = yield* runPass(demand, values, attemptCount, context);
  let bestSolution = solution;
  const workPerPass = meter.work - startWork;
  while (
    countSheets(bestSolution) > Math.max(1, targetSheetCount) &&
    meter.work + workPerPass <= startWork + workBudget
  ) {
    values = correctValues(values, solution, demand, context);
    solution = yield* runPass(demand, values, attemptCount, context);
    bestSolution = chooseBetterSolution(bestSolution, solution);
  }
  return bestSolution;
}
