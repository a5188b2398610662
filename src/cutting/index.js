/** Plans edge-to-edge cuts of rectangles from identical sheets. */

import {arrangePatterns} from './arrangement';
import {buildPlan} from './planBuilder';
import {createProblem} from './problem';
import {createRandom} from './random';
import {solveProblem} from './solver';
import {createWorkMeter} from './workMeter';

/** Yields after each slice of work and returns the plan. */
export function* planCutsIncrementally(request) {
  const meter = createWorkMeter();
  const problem = yield* createProblem(request, meter);
  const context = {problem, meter, getRandom: createRandom()};
  const {solution, lowerBound} = yield* solveProblem(context);
  const entries = yield* arrangePatterns(solution, context);
  return yield* buildPlan(entries, lowerBound, context);
}

export function planCuts(request) {
  const planner = planCutsIncrementally(request);
  let step = planner.next();
  while (!step.done) {
    step = planner.next();
  }
  return step.value;
}
