import {createJob} from '../../support/worksheet';
import {
  DEN_ROW,
  HEADER,
  parseCells,
  parseLines,
  parseText,
} from './parseHelpers';

const createRefusal = text => ({
  error: expect.stringContaining(text),
  rows: [],
});

describe('size limit', () => {
  test('1 MB is accepted', () => {
    expect(
      parseText(`${HEADER}\n${DEN_ROW}`.padEnd(1_000_000)).rows,
    ).toHaveLength(1);
  });

  test.each([
    ['one-byte', `${HEADER}\n${DEN_ROW}`.padEnd(1_000_001)],
    ['three-byte', '部'.repeat(333_334)],
  ])('more than 1 MB of %s characters is refused', (_, text) => {
    expect(parseText(text)).toMatchObject(createRefusal('more than 1 MB'));
  });
});

describe('capacity', () => {
  const lines = [HEADER, DEN_ROW, DEN_ROW];

  test.each([
    [1, '2 new jobs, but there is room for only 1'],
    [0, '2 new jobs, but the list is at its limit of 500'],
  ])('two new jobs are refused with capacity %i', (capacity, expected) => {
    expect(parseLines(lines, {capacity})).toMatchObject(
      createRefusal(expected),
    );
  });

  test('duplicates use no capacity', () => {
    const options = {capacity: 1, existingJobs: [createJob()]};

    expect(parseLines(lines, options).rows).toHaveLength(2);
  });

  test('invalid rows use no capacity', () => {
    expect(parseLines([...lines, 'Total'], {capacity: 2}).rows).toHaveLength(3);
  });

  test('a huge table is refused by its row count alone', () => {
    expect(
      parseLines([HEADER, ...Array(20_000).fill('invalid')]),
    ).toMatchObject(createRefusal('20,000 rows'));
  });
});

describe('header', () => {
  test.each([DEN_ROW, 'Hello, here are the jobs', 'Room Frame Artwork'])(
    '%j has no header row',
    text => {
      expect(parseText(text)).toMatchObject(createRefusal('No header row'));
    },
  );

  test.each([
    [
      'The Room column is missing. Add it, or give a column that name in row 1.',
      {Room: undefined},
    ],
    [
      'The Frame and Artwork columns are missing',
      {Frame: undefined, Artwork: undefined},
    ],
    ['The Frame height column is missing', {Frame: undefined, 'Frame W': '16'}],
    ['The Frame column is missing', {Frame: undefined, 'Frame (ft)': '2 x 3'}],
    ['The Mat border column is missing', {Border: undefined}],
    ['“Qty” and “Quantity” both give Quantity', {Quantity: '3'}],
    ['“Frame” and “Frame W” both give Frame width', {'Frame W': '16'}],
  ])('is refused with: %s', (expected, cells) => {
    expect(parseCells(cells)).toMatchObject(createRefusal(expected));
  });

  test.each([
    ['order', HEADER.replace('Frame,Artwork', 'Artwork,Frame')],
    ['unit', HEADER.replace('Frame', 'Frame (cm)')],
  ])('a second header with another %s is refused', (_, secondHeader) => {
    expect(parseLines([HEADER, DEN_ROW, secondHeader, DEN_ROW])).toMatchObject(
      createRefusal('Row 3 is a second header'),
    );
  });

  test('a row of units under the header is refused', () => {
    expect(
      parseLines([HEADER, ',,(cm),(cm),(cm),pcs,', DEN_ROW]),
    ).toMatchObject(createRefusal('Row 2 lists units'));
  });
});

test.each([
  ['is never closed', [HEADER, `${DEN_ROW}"Oak`, DEN_ROW]],
  ['runs into a quoted cell', [HEADER, `${DEN_ROW}"Oak`, `${DEN_ROW}"Ash"`]],
  [
    'ends at an inch mark in a later note',
    [HEADER, `${DEN_ROW}"Oak`, `${DEN_ROW}Depth 2"`],
  ],
  [
    'ends at an inch mark in a later size',
    [HEADER, `${DEN_ROW}"Oak`, 'Hall,Float,16 x 20",8 x 10",0,1,'],
  ],
  ['is in a title', ['', '"Gallery order', HEADER, DEN_ROW]],
])('an opening quote that %s is refused with its row', (_, lines) => {
  expect(parseLines(lines)).toMatchObject(
    createRefusal('row 2 opens with a quote'),
  );
});
