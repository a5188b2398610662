/** Plans edge-to-edge cuts of rectangles from identical sheets. */

import {createCutSequence} from './cutSequence';
import {fillSheet} from './greedyFill';
import {buildPlan} from './planBuilder';
import {createProblem} from './problem';
import {createRandom} from './random';
import {
  countRepeats,
  createPattern,
  getDemand,
  subtractPattern,
} from './solution';
import {createWorkMeter} from './workMeter';

/** Yields after each slice of work and returns the plan. */
export function* planCutsIncrementally(request) {
  const meter = createWorkMeter();
  const problem = yield* createProblem(request, meter);
  const context = {problem, meter, getRandom: createRandom()};
  const demand = getDemand(problem);
  const entries = [];
  let area = 0;
  while (demand.some(count => count > 0)) {
    const pattern = createPattern(yield* fillSheet(demand, context), context);
    const count = countRepeats(pattern, demand);
    const sequence = yield* createCutSequence(pattern.layout, context);
    subtractPattern(demand, pattern, count);
    entries.push({pattern, count, sequence});
    area += (pattern.area * count) / (problem.w * problem.h);
  }
  return yield* buildPlan(entries, Math.ceil(area * (1 - 1e-10)), context);
}

export function planCuts(request) {
  const planner = planCutsIncrementally(request);
  let step = planner.next();
  while (!step.done) {
    step = planner.next();
  }
  return step.value;
}
