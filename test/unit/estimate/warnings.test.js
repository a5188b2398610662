import {getAreaTotals} from '../../support/state';
import {
  createJob,
  createMaterials,
  createSettings,
  createSizedJob,
} from '../../support/worksheet';

const listWarnings = (job, records) =>
  getAreaTotals({jobs: [job], ...records}).warnings;

const createSquareJobInCm = (frameSide, artworkSide, border) =>
  createSizedJob(
    frameSide,
    frameSide,
    {artW: artworkSide, artH: artworkSide, border},
    'cm',
  );

describe('overlap', () => {
  test('11×14 artwork behind an 11×15 opening gets one warning for each axis', () => {
    const job = createJob({room: 'Hall', artW: 11, artH: 14, border: 2.5});

    expect(listWarnings(job)).toEqual([
      'Hall: Opening larger than artwork (height, 0.5 a side)',
      'Hall: Overlap under 0.25 (width)',
    ]);
  });

  test.each([
    [
      '11.999998',
      ['Den: Opening larger than artwork (width, 0.000001 a side)'],
    ],
    ['12', ['Den: Overlap under 0.25 (width)']],
    ['12.499999', ['Den: Overlap under 0.25 (width)']],
    ['12.5', []],
  ])('artwork %s wide behind an opening of 12 gets %j', (artW, expected) => {
    expect(listWarnings(createJob({artW, artH: 17}))).toEqual(expected);
  });

  test('exactly 0.3 cm meets a threshold of 0.3 cm', () => {
    const settings = createSettings({overlap: 0.3}, 'cm');

    expect(
      listWarnings(createSquareJobInCm(21, 17.4, 2.1), {settings}),
    ).toEqual([]);
  });

  test('exactly 0 cm is under the threshold, and is not a gap', () => {
    expect(listWarnings(createSquareJobInCm(27.94, 15.24, 6.35))).toEqual([
      'Den: Overlap under 0.64 (width and height)',
    ]);
  });

  test('0 meets a threshold of 0', () => {
    expect(
      listWarnings(createJob(), {settings: createSettings({overlap: 0})}),
    ).toEqual([]);
  });
});

describe.each(['float', 'noMat'])('the style %s', mountStyle => {
  test('gets no overlap warning', () => {
    expect(listWarnings(createJob({mountStyle, artW: 5, artH: 7}))).toEqual([]);
  });

  test('is not checked against the mat sheet', () => {
    const materials = createMaterials({matSheetW: 8, matSheetH: 10});

    expect(listWarnings(createJob({mountStyle}), {materials})).toEqual([]);
  });
});

test.each(['matted', 'doubleMat', 'noMat'])(
  'artwork larger than a %s frame gets a warning',
  mountStyle => {
    expect(listWarnings(createJob({mountStyle, artW: 17, artH: 20}))).toEqual([
      'Den: Artwork larger than frame',
    ]);
  },
);

test('a reveal as wide as the border gets a warning', () => {
  const job = createSizedJob(16, 20, {mountStyle: 'doubleMat', border: 0.25});

  expect(listWarnings(job)).toEqual(['Den: Reveal leaves no top mat border']);
});

describe('oversize pieces', () => {
  test.each([
    [24, 36, []],
    [36, 24, []],
    [24.000001, 36, ['glazing']],
    [30, 40, ['glazing']],
    [33, 33, ['mat', 'backing', 'glazing']],
  ])('a %d×%d frame exceeds the sheets %j', (width, height, materials) => {
    expect(listWarnings(createSizedJob(width, height))).toEqual(
      materials.map(material => `Job Den exceeds ${material} sheet`),
    );
  });

  test('a material that the job does not need is not checked', () => {
    expect(listWarnings(createSizedJob(30, 40, {needsGlazing: false}))).toEqual(
      [],
    );
  });

  test('the edge trim reduces the sheet', () => {
    const materials = createMaterials({glazeTrim: '1/4'});

    expect(listWarnings(createSizedJob(23.75, 30), {materials})).toEqual([
      'Job Den exceeds glazing sheet',
    ]);
  });
});

test('jobs with the same room can be told apart', () => {
  const jobs = [
    createSizedJob(30, 40),
    createSizedJob(30, 38),
    createSizedJob(30, 40),
  ];

  expect(getAreaTotals({jobs}).warnings).toEqual([
    'Job Den (30×40, 1 of 2) exceeds glazing sheet',
    'Job Den (30×38) exceeds glazing sheet',
    'Job Den (30×40, 2 of 2) exceeds glazing sheet',
  ]);
});
