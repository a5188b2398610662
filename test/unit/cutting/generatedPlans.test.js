import {planCuts, planCutsIncrementally} from '~cutting';
import {validatePlan} from '../../support/validatePlan';
import {DISTINCT_PIECES, sampleRequests, SHOP_ORDER} from './requestSamples';

const TICKS_PER_EIGHTH = 286035750000;
const LENGTH_KEYS = ['x', 'y', 'w', 'h', 'offset', 'kerf', 'trim'];

const mapValues = (object, replaceValue) =>
  JSON.parse(JSON.stringify(object, replaceValue));

const scaleLengths = object =>
  mapValues(object, (key, value) =>
    LENGTH_KEYS.includes(key) ? value * TICKS_PER_EIGHTH : value,
  );

const removePieceIndices = plan =>
  mapValues(plan, (key, value) => (key === 'pieceIndex' ? undefined : value));

describe('validity', () => {
  test.each([
    [
      'repeated, absent and oversize pieces',
      100,
      {
        sheetLength: [4, 12],
        pieceLength: [1, 9],
        sizeCount: [0, 5],
        copyCount: [0, 4],
      },
    ],
    ['shop orders', 25, SHOP_ORDER],
    ['distinct pieces', 8, DISTINCT_PIECES],
    ['many sizes', 1, {...SHOP_ORDER, sizeCount: [100, 100]}],
    [
      'hundreds of pieces a sheet',
      4,
      {...SHOP_ORDER, pieceLength: [3, 20], copyCount: [100, 999]},
    ],
    [
      'areas above 2^53',
      15,
      {
        ...SHOP_ORDER,
        sheetLength: [3e14, 4.6e14],
        pieceLength: [5e13, 3e14],
        kerf: [0, 1e12],
      },
    ],
  ])('plans for %s are valid', (_, requestCount, ranges) => {
    for (const request of sampleRequests(requestCount, ranges)) {
      expect(() => validatePlan(request, planCuts(request))).not.toThrow();
    }
  });
});

describe('properties', () => {
  const requests = [
    ...sampleRequests(8, SHOP_ORDER),
    ...sampleRequests(2, DISTINCT_PIECES),
  ];
  let plans;

  beforeAll(() => {
    plans = requests.map(planCuts);
  });

  test('scaling every length scales the plan', () => {
    expect(requests.map(scaleLengths).map(planCuts)).toEqual(
      scaleLengths(plans),
    );
  });

  test.each([
    ['order', pieces => pieces.slice().reverse()],
    [
      'rotation',
      pieces => pieces.map(({w, h, count}) => ({w: h, h: w, count})),
    ],
  ])('the %s of the pieces has no effect', (_, transformPieces) => {
    const transformedPlans = requests.map(request =>
      planCuts({...request, pieces: transformPieces(request.pieces)}),
    );
    expect(removePieceIndices(transformedPlans)).toEqual(
      removePieceIndices(plans),
    );
  });

  test('interleaved generators return the same plans', () => {
    const planners = requests.map(request => planCutsIncrementally(request));
    let steps = planners.map(planner => planner.next());
    expect(steps.filter(step => !step.done).length).toBeGreaterThan(1);
    while (steps.some(step => !step.done)) {
      steps = steps.map((step, index) =>
        step.done ? step : planners[index].next(),
      );
    }
    expect(steps.map(step => step.value)).toEqual(plans);
  });

  test('the last pattern has the largest offcut', () => {
    for (const {patterns} of plans) {
      const areas = patterns.map(({offcuts: [offcut]}) =>
        offcut ? offcut.w * offcut.h : 0,
      );
      expect(areas.at(-1)).toBe(Math.max(...areas));
    }
  });

  test('no two patterns hold the same pieces', () => {
    for (const {patterns} of plans) {
      const keys = patterns.map(({placements}) =>
        placements
          .map(placement => placement.pieceIndex)
          .sort()
          .join(),
      );
      expect(new Set(keys).size).toBe(keys.length);
    }
  });
});
