import {planCuts} from '~cutting';
import {solveByColumnGeneration} from '~cutting/columnGeneration';
import {createContext} from '~cutting/context';
import {createLeaf} from '~cutting/layout';
import {findDualFeasibleBound, getAreaBound} from '~cutting/lowerBound';
import {reduceSheetCount} from '~cutting/sheetReduction';
import {countSheets, createPattern} from '~cutting/solution';
import {drainGenerator} from '~cutting/workMeter';
import {findMaxOffcutArea, findMinSheetCount} from './bruteForce';
import {sampleRequests, SHOP_ORDER} from './requestSamples';

const WORK_BUDGET = 1e6;
const FEW_PIECES = {
  sheetLength: [9, 13],
  pieceLength: [2, 9],
  sizeCount: [1, 3],
  copyCount: [1, 3],
  kerf: [0, 1],
  trim: [0, 0],
};

const requests = sampleRequests(120, FEW_PIECES);
const optima = requests.map(findMinSheetCount);

const createContexts = () =>
  requests.map(request => drainGenerator(createContext(request)));

/** Returns the worst solution: one sheet for each piece. */
const createTrivialSolution = context =>
  context.problem.sizes.map(({w, h, count}, sizeIndex) => ({
    pattern: createPattern(createLeaf(sizeIndex, w, h), context),
    count,
  }));

const countOptimal = values =>
  values.filter((value, index) => value === optima[index]).length;

test('small requests get the brute-force optimum, proved', () => {
  const plans = requests.map(planCuts);
  expect(plans.map(plan => plan.sheetCount)).toEqual(optima);
  expect(plans.map(plan => plan.lowerBound)).toEqual(optima);
});

test('a single sheet gets the brute-force largest offcut', () => {
  const ranges = {
    ...FEW_PIECES,
    sheetLength: [14, 16],
    pieceLength: [1, 4],
    copyCount: [1, 2],
  };
  for (const request of sampleRequests(15, ranges)) {
    const {w, h} = planCuts(request).patterns[0].offcuts[0];
    expect(w * h).toBe(findMaxOffcutArea(request));
  }
});

// `planCuts` solves requests this small exactly, so these call each method.
describe.each([
  [
    'the dual feasible bound',
    context => drainGenerator(findDualFeasibleBound(Infinity, context)),
  ],
  [
    'the relaxation bound',
    context => {
      const initial = {solution: createTrivialSolution(context), lowerBound: 0};
      return drainGenerator(
        solveByColumnGeneration(initial, WORK_BUDGET, context),
      ).lowerBound;
    },
  ],
])('%s', (_, findBound) => {
  test('never exceeds the optimum', () => {
    createContexts().forEach((context, index) => {
      expect(findBound(context)).toBeLessThanOrEqual(optima[index]);
    });
  });

  test('equals the optimum more often than the area bound', () => {
    const contexts = createContexts();
    const areaBounds = contexts.map(({problem}) => getAreaBound(problem));
    expect(countOptimal(contexts.map(findBound))).toBeGreaterThan(
      countOptimal(areaBounds),
    );
  });
});

test('the ejection search alone reaches at least 19 in 20 optima', () => {
  const sheetCounts = createContexts().map((context, index) => {
    const solution = createTrivialSolution(context);
    return countSheets(
      drainGenerator(
        reduceSheetCount(solution, optima[index], WORK_BUDGET, context),
      ),
    );
  });
  expect(countOptimal(sheetCounts)).toBeGreaterThanOrEqual(
    0.95 * optima.length,
  );
});

test('rounded areas above 2^53 do not raise the bound of an exact tiling', () => {
  for (let increment = 0; increment < 20; increment++) {
    const w = 123456789012345 + increment;
    const h = 65432109876543 - increment;
    const plan = planCuts({
      sheet: {w: 3 * w, h: 7 * h},
      pieces: [{w, h, count: 21 * 50}],
    });
    expect(plan).toMatchObject({sheetCount: 50, lowerBound: 50});
  }
});

test('at least 9 in 10 shop orders are proved optimal', () => {
  const plans = sampleRequests(30, SHOP_ORDER).map(planCuts);
  const provedPlans = plans.filter(plan => plan.sheetCount === plan.lowerBound);
  expect(provedPlans.length).toBeGreaterThanOrEqual(27);
});
