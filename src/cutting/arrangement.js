/**
 * Chooses the final layout of each pattern, whose pieces no longer change.
 *
 * The layout from the search competes with the exact solver's and with greedy
 * fills, which keep equal pieces in grids. A layout wins by enlarging the plan's
 * largest offcut, then by fewer cuts, then by a larger offcut of its own, then
 * by making more of its cuts in parallel runs.
 */

import {createCutSequence} from './cutSequence';
import {solveExactly} from './exactSolver';
import {buildLayout, createCandidateSet, fillSheet} from './greedyFill';
import {shortenSheet} from './problem';
import {sortByArea, sumDemand} from './solution';

const EXACT_WORK_BUDGET = 6000;
const MAX_FILL_ATTEMPT_COUNT = 40;
// Some attempts fill the whole sheet, which can leave an offcut in a corner.
const WHOLE_SHEET_INTERVAL = 4;
// All patterns share one budget. A pattern of many pieces may exceed it.
const WORK_BUDGET = 60000;
const EXTRA_WORK_BUDGET_PER_PIECE = 1500;
const MAX_EXTRA_WORK_BUDGET = 2e6;

function chooseBetterSequence(first, second, planOffcutArea) {
  const difference =
    Math.max(second.offcutArea, planOffcutArea) -
      Math.max(first.offcutArea, planOffcutArea) ||
    first.cuts.length - second.cuts.length ||
    second.offcutArea - first.offcutArea ||
    first.slicedPartCount - second.slicedPartCount;
  return difference <= 0 ? first : second;
}

/** Returns a sheet that leaves at least the offcut of `sequence` unused. */
function chooseShorterSheet(pattern, {offcutArea}, {problem, getRandom}) {
  const maxGain = problem.w * problem.h - pattern.area - offcutArea;
  const gain = maxGain * Math.max(0, getRandom() - getRandom());
  return shortenSheet(problem, getRandom() < 0.5, offcutArea + gain);
}

function* arrangePattern(pattern, planOffcutArea, workLimit, context) {
  const {problem, meter} = context;
  const {pieceCount} = pattern;
  let best = yield* createCutSequence(pattern.layout, context);
  // With at most one cut for each piece, all unused material is one offcut.
  const canImprove = () =>
    best.cuts.length > pieceCount && meter.work < workLimit;
  if (!canImprove()) {
    return best;
  }

  const demand = sumDemand([pattern], problem);
  const layouts = yield* solveExactly(demand, EXACT_WORK_BUDGET, context);
  if (layouts !== null) {
    const sequence = yield* createCutSequence(layouts[0], context);
    best = chooseBetterSequence(best, sequence, planOffcutArea);
  }

  const values = problem.sizes.map(size => size.area);
  const candidateSet = createCandidateSet(demand, values, context);
  // The exact solver settles two pieces. Each further piece adds one attempt.
  const attemptCount = Math.min(MAX_FILL_ATTEMPT_COUNT, pieceCount - 2);
  for (let attempt = 0; attempt < attemptCount && canImprove(); attempt++) {
    const sheet =
      best.offcutArea > planOffcutArea && attempt % WHOLE_SHEET_INTERVAL > 0
        ? chooseShorterSheet(pattern, best, context)
        : problem;
    const fill = yield* fillSheet(sheet, candidateSet, demand, context);
    if (fill.pieceCount === pieceCount) {
      const layout = yield* buildLayout(fill, meter);
      const sequence = yield* createCutSequence(layout, context);
      best = chooseBetterSequence(best, sequence, planOffcutArea);
    }
  }
  return best;
}

/** Returns the entries of `solution`, each with its cut `sequence`. */
export function* arrangePatterns(solution, context) {
  const {meter} = context;
  const workLimit = meter.work + WORK_BUDGET;
  const entries = [];
  let planOffcutArea = 0;
  for (const {pattern, count} of sortByArea(solution, meter)) {
    const extraWork = Math.min(
      MAX_EXTRA_WORK_BUDGET,
      pattern.pieceCount * EXTRA_WORK_BUDGET_PER_PIECE,
    );
    const sequence = yield* arrangePattern(
      pattern,
      planOffcutArea,
      workLimit + extraWork,
      context,
    );
    planOffcutArea = Math.max(planOffcutArea, sequence.offcutArea);
    entries.push({pattern, count, sequence});
  }
  return entries;
}
