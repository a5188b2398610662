/** The context holds all the state of one run, so that runs can interleave. */

import {createProblem} from './problem';
import {createRandom} from './random';
import {createWorkMeter} from './workMeter';

export function* createContext(request) {
  const meter = createWorkMeter();
  const problem = yield* createProblem(request, meter);
  return {problem, meter, getRandom: createRandom()};
}
