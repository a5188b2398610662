import {getPlannedTotals, getSheetCounts, toAmount} from '../../support/state';
import {createMaterials, createSizedJob} from '../../support/worksheet';

const getCounts = (material, jobs, materialInputs) => {
  const totals = getPlannedTotals({
    jobs,
    materials: createMaterials(materialInputs),
  });
  return {
    byArea: getSheetCounts(totals, 'areaCount')[material],
    planned: getSheetCounts(totals, 'planCount')[material],
    toBuy: getSheetCounts(totals, 'buyCount')[material],
    spare: getSheetCounts(totals, 'spareCount')[material],
  };
};

test.each([
  [6, 20, 24, 'glazing', {byArea: 4, planned: 6, toBuy: 6, spare: 0}],
  [5, 11, 14, 'glazing', {byArea: 1, planned: 2, toBuy: 2, spare: 0}],
  [4, 16, 20, 'mat', {byArea: 2, planned: 1, toBuy: 2, spare: 1}],
])(
  '%i of %i×%i on the default %s sheet need %j',
  (quantity, width, height, material, expected) => {
    expect(
      getCounts(material, [createSizedJob(width, height, {quantity})]),
    ).toEqual(expected);
  },
);

test.each([
  [3, {matSheetW: 37, matSheetH: 39}, 1],
  [4, {matSheetW: 37, matSheetH: 39}, 2],
  [4, {matKerf: '1/16'}, 2],
  [4, {matTrim: '1/16'}, 2],
  [4, {backKerf: '1/16', backTrim: '1/16'}, 1],
])(
  '%i mats of 16×20 with %j are cut from %i boards',
  (quantity, materialInputs, expected) => {
    const jobs = [createSizedJob(16, 20, {quantity})];

    expect(getCounts('mat', jobs, materialInputs).planned).toBe(expected);
  },
);

test.each(['0', '1/8', '200'])(
  'a piece the size of its sheet fits with a kerf of %s',
  glazeKerf => {
    const totals = getPlannedTotals({
      jobs: [createSizedJob(24, 36)],
      materials: createMaterials({glazeKerf}),
    });

    expect(getSheetCounts(totals, 'planCount').glazing).toBe(1);
    expect(totals.warnings).toEqual([]);
  },
);

test('the cost to buy adds the extra sheets to an unchanged estimate', () => {
  const totals = getPlannedTotals({
    jobs: [createSizedJob(20, 24, {quantity: 6})],
  });

  // 3 × 12 + 3 × 8 + 4 × 20 + 6 × 3, then two more glass sheets at 20.
  expect([totals.cost, totals.buyCost].map(toAmount)).toEqual([158, 198]);
});

test('a spare board of one colour does not cover a shortage of another', () => {
  const jobs = [
    createSizedJob(16, 20, {quantity: 4, matColor: 'Ivory'}),
    createSizedJob(21, 21, {quantity: 2, matColor: 'Sage'}),
  ];

  expect(getCounts('mat', jobs)).toEqual({
    byArea: 3,
    planned: 3,
    toBuy: 4,
    spare: 1,
  });
});

test('both layers of a double mat in one colour are planned', () => {
  const jobs = [createSizedJob(21, 21, {mountStyle: 'doubleMat'})];

  expect(getCounts('mat', jobs).toBuy).toBe(2);
});

test('sheets counted for an oversize piece are not called spare', () => {
  const jobs = [createSizedJob(30, 40), createSizedJob(8, 10)];

  expect(getCounts('glazing', jobs)).toEqual({
    byArea: 2,
    planned: 1,
    toBuy: 2,
    spare: 0,
  });
});
