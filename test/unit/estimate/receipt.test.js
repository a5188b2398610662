import {getDocumentLines} from '../../support/state';
import {
  createJob,
  createMaterials,
  createSettings,
  createSizedJob,
} from '../../support/worksheet';

const getLines = (job, records) =>
  getDocumentLines('receipt', {jobs: [job], ...records});

test('lists title, date, jobs, counts, waste, warnings and disclaimer in order', () => {
  expect(getLines(createJob({note: 'Oak'})).filter(Boolean)).toEqual([
    'Fourply materials estimate',
    '9 Mar 2026 · sizes in inches',
    'Den · matted · 2 × frame 16×20 · opening 12×16 · Oak',
    'Mount mix: 2 matted',
    'Mat area: 640 sq in (704 with waste)',
    'Mat boards: 1 · $12.00',
    'Backing boards: 1 · $8.00',
    'Glazing (glass): 1 · $20.00',
    'Kits: 2 in 2 packs · $6.00',
    'Total: $46.00',
    'Waste: 10%',
    'Den: Overlap under 0.25 (width and height)',
    expect.stringMatching(/^Estimate only/),
  ]);
});

describe('a job line', () => {
  test('has no separator after an empty note', () => {
    expect(getLines(createJob())).toContain(
      'Den · matted · 2 × frame 16×20 · opening 12×16',
    );
  });

  test('turns the line breaks of a note into spaces', () => {
    expect(getLines(createJob({note: 'Oak\r\nby\nFriday'}))).toContain(
      'Den · matted · 2 × frame 16×20 · opening 12×16 · Oak by Friday',
    );
  });

  test('prints typed and derived lengths in full', () => {
    expect(getLines(createJob({frameW: '16.375', border: '2 1/16'}))).toContain(
      'Den · matted · 2 × frame 16.375×20 · opening 12.25×15.875',
    );
  });

  test('follows the fraction setting', () => {
    const settings = createSettings({inchFormat: 'fraction'});

    expect(getLines(createJob({border: 2.25}), {settings})).toContain(
      'Den · matted · 2 × frame 16×20 · opening 11 1/2 × 15 1/2',
    );
  });
});

test('in centimetres it states the unit and converts lengths and areas', () => {
  expect(getLines(createJob(), {settings: createSettings({}, 'cm')})).toEqual(
    expect.arrayContaining([
      '9 Mar 2026 · sizes in centimetres',
      'Den · matted · 2 × frame 40.64×50.8 · opening 30.48×40.64',
      'Mat area: 4129.02 sq cm (4541.93 with waste)',
    ]),
  );
});

test('acrylic is named on the glazing line', () => {
  const materials = createMaterials({glazingType: 'acrylic'});

  expect(getLines(createJob(), {materials})).toContain(
    'Glazing (acrylic): 1 · $20.00',
  );
});

test('costs carry the currency symbol of the settings', () => {
  const settings = createSettings({currency: '€'});

  expect(getLines(createJob(), {settings})).toContain('Total: €46.00');
});

test('only the count of an exceeded sheet is marked "!"', () => {
  const markedLines = getLines(createSizedJob(30, 40)).filter(line =>
    line.endsWith('!'),
  );

  expect(markedLines).toEqual(['Glazing (glass): 2 · $40.00 !']);
});

test('a higher count to buy stands beside the estimate, with its total', () => {
  expect(getLines(createSizedJob(20, 24, {quantity: 6}))).toEqual(
    expect.arrayContaining([
      'Glazing (glass): 4 · $80.00 · buy 6',
      'Total: $158.00',
      'To buy, with 2 more glass sheets: $198.00',
    ]),
  );
});

test('the total to buy is marked "!" if a piece fits no sheet', () => {
  const jobs = [createSizedJob(20, 24, {quantity: 6}), createSizedJob(5, 38)];

  expect(getDocumentLines('receipt', {jobs})).toContainEqual(
    expect.stringMatching(/^To buy.* !$/),
  );
});

test('sheets that the plan does not need show as spare', () => {
  expect(getLines(createJob({quantity: 4}))).toContain(
    'Mat boards: 2 · $24.00 · 1 spare',
  );
});

test('each mat colour has its own count and cost', () => {
  const job = createJob({
    mountStyle: 'doubleMat',
    matColor: 'Ivory',
    innerMatColor: 'Sage',
  });

  expect(getLines(job)).toEqual(
    expect.arrayContaining([
      'Mat boards: 2 · $24.00',
      '  Ivory: 1 · $12.00',
      '  Sage: 1 · $12.00',
    ]),
  );
});

test.each([
  ['', []],
  ['0', ['Frames: 2 priced · $0.00']],
  ['19.99', ['Frames: 2 priced · $39.98']],
])('the frame price %j gives the lines %j', (framePrice, expected) => {
  const lines = getLines(createJob({framePrice}));

  expect(lines.filter(line => line.startsWith('Frames'))).toEqual(expected);
});
