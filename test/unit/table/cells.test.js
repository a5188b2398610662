import {createExpectedJob, listJobs, parseCells} from './parseHelpers';

const parseJob = (cells, options) => listJobs(parseCells(cells, options))[0];

test.each([
  ['16x20', '16', '20'],
  ['16×20', '16', '20'],
  ['16 X 20', '16', '20'],
  ['16 by 20', '16', '20'],
  ['16,5 x 20 1/2', '16.5', '20.5'],
  ['16½×20-1/4', '16.5', '20.25'],
  ['40 x 50 cm', '40 cm', '50 cm'],
  ['400x500mm', '40 cm', '50 cm'],
  ['16 in x 50 cm', '16 in', '50 cm'],
])('the size %s is %s by %s', (Frame, frameW, frameH) => {
  expect(parseJob({Frame})).toEqual(createExpectedJob({frameW, frameH}));
});

test.each([
  '16"x20"',
  '"16""x20"""',
  '16 x 20"',
  '16" x 20',
  '16” × 20”',
  "16'' x 20''",
  '16 x 20 in.',
])('the size %s is in inches when the app is in centimetres', Frame => {
  expect(parseJob({Frame}, {unit: 'cm'})).toEqual(
    createExpectedJob({frameW: '16 in', frameH: '20 in'}, 'cm'),
  );
});

test.each(['2,5', '2 1/2', '2½', '2.5"', '"2.5"""', ' 2.50 ', "'2.5"])(
  'the border %j is 2.5',
  Border => {
    expect(parseJob({Border}).border).toBe(2.5);
  },
);

test.each([
  ['MATTED', 'matted'],
  ['single mat', 'matted'],
  ['double mat', 'doubleMat'],
  ['doubleMat', 'doubleMat'],
  ['Double', 'doubleMat'],
  ['floated', 'float'],
  ['Float.', 'float'],
  ['Ｆｌｏａｔ', 'float'],
  ['no-mat', 'noMat'],
  ['noMat', 'noMat'],
  ['none', 'noMat'],
])('the style %s is %s', (Style, expected) => {
  expect(parseJob({Style}).mountStyle).toBe(expected);
});

test.each(['yes', 'Y', 'TRUE', 'WAHR', 'ja', '1', 'x', '✓'])(
  'Done is true for %s',
  Done => {
    expect(parseJob({Done}).isDone).toBe(true);
  },
);

test.each(['no', 'N', 'FALSE', 'FALSCH', 'nein', '0'])(
  'Glazing is false for %s',
  Glazing => {
    expect(parseJob({Glazing}).needsGlazing).toBe(false);
  },
);

test.each(['$1,250.50', '1.250,50 €', '1250.50\u00a0each'])(
  'the price %s is 1250.5',
  Price => {
    expect(parseJob({Price}).framePrice).toBe(1250.5);
  },
);

test.each(["'90s poster", "'Irises'", '"Irises" print', '8" print'])(
  'the note %s keeps its quotes',
  Note => {
    expect(parseJob({Note}).note).toBe(Note);
  },
);

test.each(['', '-', 'n/a', undefined])(
  'a float job accepts the border %j',
  Border => {
    expect(parseJob({Style: 'Float', Border})).toEqual(
      createExpectedJob({mountStyle: 'float', border: 0}),
    );
  },
);

test.each([
  ['Room', '', 'Room is required'],
  ['Room', 'a'.repeat(41), 'Use at most 40 characters'],
  ['Style', 'canvas', 'The choices are Matted, Double mat, Float and No mat'],
  [
    'Style',
    'constructor',
    'The choices are Matted, Double mat, Float and No mat',
  ],
  ['Frame', '16', 'Write both sides, like 16 x 20'],
  ['Frame', '16 x', 'Write both sides, like 16 x 20'],
  ['Frame', '16 x 20 x 2', 'Write both sides, like 16 x 20'],
  ['Frame', '400 x 500', 'Must be at most 200 in (508 cm)'],
  ['Border', '9', 'Must be less than 8, half the smaller frame side'],
  ['Border', '02. Mai', 'Use a number without letters, like 2.5 or 2 1/2'],
  ['Border', '', 'Mat border is required'],
  ['Qty', '2.5', 'Enter a whole number'],
  ['Price', '1,234', 'Ambiguous: write 1234 or 1,23'],
  ['Done', 'maybe', 'Write yes or no'],
  ['Glazing', 'x', 'Write yes or no'],
  ['Unit', 'ft', 'Write in, cm or mm'],
])('%s %j is rejected with its column and cause', (column, cell, message) => {
  expect(parseCells({[column]: cell}).rows).toMatchObject([
    {rowNumber: 2, job: null, errors: [{column, message}]},
  ]);
});

test('a row reports each of its invalid columns', () => {
  const [{errors}] = parseCells({Artwork: 'A4', Qty: '0'}).rows;

  expect(errors.map(({column}) => column)).toEqual(['Artwork', 'Qty']);
});

test('a row without a room is labelled with its first text', () => {
  expect(parseCells({Room: ''}).rows[0].label).toBe('Matted');
});
