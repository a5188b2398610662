import {planCuts} from '~cutting';
import {validatePlan} from '../../support/validatePlan';

const MAT_BOARD = {w: 32, h: 40};
const GLASS = {w: 24, h: 36};

function createValidPlan(sheet, pieces, options) {
  const request = {sheet, pieces, ...options};
  const plan = planCuts(request);
  validatePlan(request, plan);
  return plan;
}

describe('sheet counts', () => {
  test.each([
    ['six 20x24 from 24x36', GLASS, {w: 20, h: 24, count: 6}, 6],
    ['five 11x14 from 24x36', GLASS, {w: 11, h: 14, count: 5}, 2],
    ['four 16x20 from 32x40', MAT_BOARD, {w: 16, h: 20, count: 4}, 1],
  ])('%s meets its lower bound', (_, sheet, piece, expectedCount) => {
    expect(createValidPlan(sheet, [piece])).toMatchObject({
      sheetCount: expectedCount,
      lowerBound: expectedCount,
    });
  });

  test.each([
    ['16x20 from 37x39', 3, {w: 37, h: 39}, {w: 16, h: 20}],
    ['8.5x11 from 32x40', 11, {w: 64, h: 80}, {w: 17, h: 22}],
    ['5x7 from 32x40', 36, MAT_BOARD, {w: 5, h: 7}],
    ['4x6 from 32x40', 53, MAT_BOARD, {w: 4, h: 6}],
  ])('%s yields %i a sheet', (_, maxCount, sheet, size) => {
    const counts = [maxCount, maxCount + 1, 30 * maxCount, 30 * maxCount + 1];
    const plans = counts.map(count =>
      createValidPlan(sheet, [{...size, count}]),
    );
    expect(plans.map(plan => plan.sheetCount)).toEqual([1, 2, 30, 31]);
    expect(plans.map(plan => plan.lowerBound)).toEqual([1, 2, 30, 31]);
  });
});

describe('kerf and trim', () => {
  test('a piece the size of its sheet needs no cut, whatever the kerf', () => {
    const plan = createValidPlan(MAT_BOARD, [{w: 40, h: 32, count: 1}], {
      kerf: 50,
    });
    expect(plan.patterns).toEqual([
      {
        count: 1,
        placements: [{x: 0, y: 0, w: 32, h: 40, pieceIndex: 0}],
        cuts: [],
        offcuts: [],
      },
    ]);
  });

  test('a margin narrower than the kerf takes a cut and leaves no offcut', () => {
    const plan = createValidPlan(MAT_BOARD, [{w: 31, h: 40, count: 1}], {
      kerf: 2,
    });
    expect(plan.patterns[0]).toMatchObject({
      cuts: [{direction: 'vertical', offset: 31}],
      offcuts: [],
    });
  });

  test('the kerf is lost between pieces', () => {
    const pieces = [{w: 16, h: 20, count: 4}];
    expect(createValidPlan(MAT_BOARD, pieces, {kerf: 1}).sheetCount).toBe(2);
  });

  test('the kerf is not lost at the edges of the sheet', () => {
    const pieces = [{w: 16, h: 20, count: 4}];
    expect(createValidPlan({w: 33, h: 41}, pieces, {kerf: 1}).sheetCount).toBe(
      1,
    );
  });

  test('coordinates include the trim', () => {
    const plan = createValidPlan(MAT_BOARD, [{w: 30, h: 38, count: 1}], {
      trim: 1,
    });
    expect(plan.patterns[0].placements[0]).toMatchObject({x: 1, y: 1});
  });

  test('a trim that consumes the sheet makes every piece oversize', () => {
    const plan = createValidPlan(MAT_BOARD, [{w: 1, h: 1, count: 1}], {
      trim: 20,
    });
    expect(plan).toEqual({
      sheetCount: 0,
      lowerBound: 0,
      oversize: [0],
      patterns: [],
    });
  });
});

describe('offcuts and cuts', () => {
  test('one 16x20 from 32x40 leaves 24x32', () => {
    const plan = createValidPlan(MAT_BOARD, [{w: 16, h: 20, count: 1}]);
    expect(plan.patterns[0].offcuts[0]).toMatchObject({w: 32, h: 24});
  });

  test('seven 8x10 from 32x40 leave one offcut in a corner', () => {
    const plan = createValidPlan(MAT_BOARD, [{w: 8, h: 10, count: 7}]);
    expect(plan.patterns[0].offcuts).toEqual([{x: 8, y: 10, w: 24, h: 30}]);
  });

  test('full sheets are merged and precede the sheet with the offcut', () => {
    const {patterns} = createValidPlan(MAT_BOARD, [{w: 16, h: 20, count: 13}]);
    expect(patterns.map(pattern => pattern.count)).toEqual([3, 1]);
    expect(patterns.map(pattern => pattern.placements.length)).toEqual([4, 1]);
  });

  test('all parallel strips are cut before any strip is divided', () => {
    const plan = createValidPlan(MAT_BOARD, [{w: 8, h: 10, count: 16}]);
    const {cuts} = plan.patterns[0];
    const isParallel = cuts.map(cut => cut.direction === cuts[0].direction);
    expect(isParallel).toEqual([
      ...Array(3).fill(true),
      ...Array(12).fill(false),
    ]);
  });

  test('a margin that pieces share is removed with one cut', () => {
    const plan = createValidPlan(MAT_BOARD, [{w: 12, h: 12, count: 6}]);
    expect(plan.patterns[0].cuts).toHaveLength(7);
  });
});

describe('requests', () => {
  test('no pieces need no sheets', () => {
    expect(createValidPlan(MAT_BOARD, [])).toEqual({
      sheetCount: 0,
      lowerBound: 0,
      oversize: [],
      patterns: [],
    });
  });

  test('a piece with count 0 is ignored, even when it is too large', () => {
    const plan = createValidPlan(MAT_BOARD, [{w: 50, h: 50, count: 0}]);
    expect(plan).toMatchObject({sheetCount: 0, oversize: []});
  });

  test('an oversize piece is listed and counts in nothing else', () => {
    const plan = createValidPlan(MAT_BOARD, [
      {w: 8, h: 10, count: 1},
      {w: 33, h: 33, count: 9},
    ]);
    expect(plan).toMatchObject({sheetCount: 1, lowerBound: 1, oversize: [1]});
  });

  test('pieces of one size share a sheet and keep their own indices', () => {
    const {patterns} = createValidPlan(MAT_BOARD, [
      {w: 16, h: 20, count: 9},
      {w: 20, h: 16, count: 7},
    ]);
    expect(
      patterns.map(({count, placements}) => ({
        count,
        pieceIndices: placements.map(placement => placement.pieceIndex),
      })),
    ).toEqual([
      {count: 2, pieceIndices: [0, 0, 0, 0]},
      {count: 1, pieceIndices: [0, 1, 1, 1]},
      {count: 1, pieceIndices: [1, 1, 1, 1]},
    ]);
  });

  test('999 tiny pieces leave nearly all of a large sheet in one offcut', () => {
    const plan = createValidPlan({w: 2000, h: 2000}, [
      {w: 5, h: 7, count: 999},
    ]);
    const {w, h} = plan.patterns[0].offcuts[0];
    expect(w * h).toBeGreaterThan(0.985 * 2000 * 2000);
  });

  test.each([
    ['sheet.w', {sheet: {w: 0, h: 40}}],
    ['kerf', {kerf: -1}],
    ['trim', {trim: NaN}],
    ['pieces[0].w', {pieces: [{w: 8.5, h: 11, count: 1}]}],
    ['pieces[0].count', {pieces: [{w: 8, h: 10}]}],
  ])('an invalid %s is named in the error', (name, fields) => {
    expect(() => planCuts({sheet: MAT_BOARD, pieces: [], ...fields})).toThrow(
      `${name} must be an integer`,
    );
  });
});
