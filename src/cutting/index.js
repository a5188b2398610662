/**
 * Plans edge-to-edge cuts of rectangles from identical sheets: fewest sheets,
 * then the largest offcut, then fewer cuts. See docs/cut-planner.md.
 *
 * request: {sheet: {w, h}, pieces: [{w, h, count}], kerf = 0, trim = 0}
 * plan: {sheetCount, lowerBound, oversize, patterns}
 * pattern: {count, placements, cuts, offcuts}
 */

import {arrangePatterns} from './arrangement';
import {createContext} from './context';
import {buildPlan} from './planBuilder';
import {solveProblem} from './solver';
import {drainGenerator} from './workMeter';

/** Yields after each bounded slice of work and returns the plan. */
export function* planCutsIncrementally(request) {
  const context = yield* createContext(request);
  const {solution, lowerBound} = yield* solveProblem(context);
  const entries = yield* arrangePatterns(solution, context);
  return yield* buildPlan(entries, lowerBound, context);
}

export const planCuts = request =>
  drainGenerator(planCutsIncrementally(request));
