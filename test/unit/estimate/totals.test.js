import {formatArea} from '~utils/formatLength';
import {
  getAreaTotals,
  getMaterialTotal,
  getSheetCounts,
  toAmount,
} from '../../support/state';
import {
  createJob,
  createMaterials,
  createSizedJob,
} from '../../support/worksheet';

const getJobTotals = (...jobInputs) =>
  getAreaTotals({jobs: jobInputs.map(inputs => createJob(inputs))});

const getFigures = totals => ({
  matArea: formatArea(totals.matArea, 'in'),
  ...getSheetCounts(totals),
  kits: totals.kits.count,
  cost: toAmount(totals.cost),
});

const DEN_FIGURES = {
  matArea: '640',
  mat: 1,
  backing: 1,
  glazing: 1,
  kits: 2,
  cost: 46,
};

test('an empty worksheet needs nothing', () => {
  const totals = getJobTotals();

  expect(getSheetCounts(totals)).toEqual({mat: 0, backing: 0, glazing: 0});
  expect(toAmount(totals.cost)).toBe(0);
});

describe('two 16×20 frames', () => {
  test('cost 46.00 when matted', () => {
    expect(getFigures(getJobTotals({}))).toEqual(DEN_FIGURES);
  });

  test.each([
    [{mountStyle: 'doubleMat'}, {matArea: '1280', mat: 2, cost: 58}],
    [{mountStyle: 'noMat'}, {matArea: '0', mat: 0, cost: 34}],
    [{mountStyle: 'float'}, {matArea: '0', mat: 0, cost: 34}],
    [{needsGlazing: false}, {glazing: 0, cost: 26}],
    [{needsBacking: false}, {backing: 0, cost: 38}],
    [{needsKit: false}, {kits: 0, cost: 40}],
    [{framePrice: '19.99'}, {cost: 85.98}],
  ])('with %j differ only by %j', (inputs, differences) => {
    expect(getFigures(getJobTotals(inputs))).toEqual({
      ...DEN_FIGURES,
      ...differences,
    });
  });
});

test('ten matted 32×40 frames need exactly 11 mat boards', () => {
  const totals = getAreaTotals({
    jobs: [createSizedJob(32, 40, {quantity: 10})],
  });

  expect(getSheetCounts(totals).mat).toBe(11);
});

test('the smallest piece needs one sheet of each material', () => {
  const totals = getAreaTotals({
    jobs: [createSizedJob('0.01', '0.01', {border: 0})],
  });

  expect(getSheetCounts(totals)).toEqual({mat: 1, backing: 1, glazing: 1});
});

test('areas are summed over jobs before the count is rounded up', () => {
  const totals = getJobTotals({quantity: 1}, {quantity: 1}, {quantity: 1});

  expect(getSheetCounts(totals)).toEqual({mat: 1, backing: 1, glazing: 2});
});

test('an oversize piece is still counted by area', () => {
  const totals = getAreaTotals({jobs: [createSizedJob(30, 40)]});

  expect(getSheetCounts(totals).glazing).toBe(2);
});

test('the mount mix counts frames, not jobs', () => {
  const totals = getJobTotals(
    {quantity: 2},
    {quantity: 3},
    {mountStyle: 'float', quantity: 4},
  );

  expect(totals.mountMix).toEqual({
    matted: 5,
    doubleMat: 0,
    float: 4,
    noMat: 0,
  });
});

test.each([
  {kitsPerFrame: 2, kitsPerPack: 4, packCount: 3},
  {kitsPerFrame: 2, kitsPerPack: 5, packCount: 2},
  {kitsPerFrame: 0, kitsPerPack: 4, packCount: 0},
])(
  'five frames with $kitsPerFrame kits each need $packCount packs of $kitsPerPack',
  ({packCount, ...inputs}) => {
    const {kits} = getAreaTotals({
      jobs: [createJob({quantity: 5})],
      materials: createMaterials(inputs),
    });

    expect(Number(kits.packCount)).toBe(packCount);
  },
);

test('costs are summed unrounded', () => {
  const totals = getAreaTotals({
    jobs: [createJob()],
    materials: createMaterials({
      matSheetPrice: '0.004',
      backSheetPrice: '0.004',
    }),
  });

  expect(toAmount(totals.cost)).toBe(26.008);
});

test('a done job is left out of every total and warning', () => {
  const totals = getJobTotals(
    {},
    {room: 'Hall', frameW: 50, framePrice: 30, isDone: true},
  );

  expect(getFigures(totals)).toEqual(DEN_FIGURES);
  expect(totals.frameCount).toBe(2);
  expect(totals.warnings).toEqual([expect.stringMatching(/^Den:/)]);
});

describe('mat colours', () => {
  const listMatStocks = (...jobInputs) => {
    const jobs = jobInputs.map(inputs => createSizedJob(11, 14, inputs));
    const {stocks} = getMaterialTotal(getAreaTotals({jobs}), 'mat');
    return stocks.map(({color, areaCount}) => [color, Number(areaCount)]);
  };

  test('one 11×14 double mat in two colours needs a board of each', () => {
    expect(
      listMatStocks({
        mountStyle: 'doubleMat',
        matColor: 'Ivory',
        innerMatColor: 'Sage',
      }),
    ).toEqual([
      ['Ivory', 1],
      ['Sage', 1],
    ]);
  });

  test('are one stock whatever their letter case or spacing', () => {
    expect(
      listMatStocks({matColor: 'Off White'}, {matColor: ' off  WHITE'}),
    ).toEqual([['Off White', 1]]);
  });

  test('unnamed mats are one stock, apart from named ones', () => {
    expect(
      listMatStocks({}, {mountStyle: 'doubleMat', matColor: 'Ivory'}),
    ).toEqual([
      ['', 1],
      ['Ivory', 1],
    ]);
  });

  test('of layers that the style does not have are ignored', () => {
    expect(
      listMatStocks(
        {innerMatColor: 'Sage'},
        {mountStyle: 'float', matColor: 'Ivory'},
      ),
    ).toEqual([['', 1]]);
  });
});
