import {describeStockPlan} from '~estimate/sheetGroups';
import {getMaterialTotal, getPlannedTotals} from '../../support/state';
import {createSizedJob} from '../../support/worksheet';

const planMatStock = (...jobs) =>
  getMaterialTotal(getPlannedTotals({jobs}), 'mat').stocks[0];

test.each([
  [16, 20, '25%'],
  [32, 40, '100%'],
  [32, 39.99, '99%'],
  [1, 1, 'under 1%'],
])('one %d×%d piece uses %s of a 32×40 board', (width, height, share) => {
  const stock = planMatStock(createSizedJob(width, height, {border: 0}));

  expect(describeStockPlan(stock).usage).toBe(`1 piece · ${share} used`);
});

test('a spare board stands beside the count to buy', () => {
  const stock = planMatStock(createSizedJob(16, 20, {quantity: 4}));

  expect(describeStockPlan(stock).purchase).toBe('To buy: 2 · 1 spare');
});

test.each([
  [2, true],
  [1, false],
])(
  'a two-sheet plan with a lower bound of %i has isOptimal %s',
  (lowerBound, expected) => {
    const stock = planMatStock(createSizedJob(21, 21, {quantity: 2}));
    const plan = {...stock.plan, lowerBound};

    expect(describeStockPlan({...stock, plan}).isOptimal).toBe(expected);
  },
);

describe('an oversize piece', () => {
  test('is left out of the share used', () => {
    const stock = planMatStock(createSizedJob(16, 20), createSizedJob(50, 50));

    expect(describeStockPlan(stock).usage).toBe('1 piece · 25% used');
  });

  test('marks the count to buy', () => {
    expect(
      describeStockPlan(planMatStock(createSizedJob(50, 50))).purchase,
    ).toBe('To buy: 3 !');
  });

  test('alone does not make an optimal plan', () => {
    expect(
      describeStockPlan(planMatStock(createSizedJob(50, 50))).isOptimal,
    ).toBe(false);
  });
});
