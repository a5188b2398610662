/** Removes the emptiest sheet of a solution for as long as that succeeds. */

import {distributePieces} from './ejectionSearch';
import {addLayouts, countSheets} from './solution';
import {selectWorkingSet} from './workingSet';

export function* reduceSheetCount(
  initialSolution,
  targetSheetCount,
  workBudget,
  context,
) {
  const {problem, meter} = context;
  const workLimit = meter.work + workBudget;
  let solution = initialSolution;
  while (countSheets(solution) > targetSheetCount) {
    const {patterns, area, rest} = selectWorkingSet(solution, Infinity, meter);
    if (area > (patterns.length - 1) * problem.w * problem.h) {
      break;
    }
    const layouts = yield* distributePieces(
      patterns,
      [],
      workLimit - meter.work,
      context,
    );
    if (layouts === null) {
      break;
    }
    solution = addLayouts(rest, layouts, context);
  }
  return solution;
}
