import {HEADER, parseCells, parseLines} from './parseHelpers';

const EXPLICIT_ROW = 'Den,Matted,16 x 20 in,12 x 16 in,2 in,2,';

test('a table that needs no assumption has no notes', () => {
  expect(parseLines([HEADER, EXPLICIT_ROW]).notes).toEqual([]);
});

test.each([
  [
    'Skipped rows 1 and 2 above the header (“Gallery order”).',
    ['Gallery order', 'May', '', HEADER, EXPLICIT_ROW],
  ],
  ['Skipped the repeated header in row 3.', [HEADER, EXPLICIT_ROW, HEADER]],
  [
    'Ignored cells with no column name in row 2.',
    [`${HEADER},`, `${EXPLICIT_ROW},paid`],
  ],
  [
    'Mount style is empty in row 3, so Matted is used.',
    [HEADER, EXPLICIT_ROW, EXPLICIT_ROW.replace('Matted', '')],
  ],
  [
    'Quantity is empty in rows 2, 3, 4, 5, 6 and 3 more, so 1 is used.',
    [HEADER, ...Array(8).fill(EXPLICIT_ROW.replace(',2,', ',,'))],
  ],
])('the rows give the note: %s', (expected, lines) => {
  expect(parseLines(lines).notes).toEqual([expected]);
});

test.each([
  ['Sizes with no unit are read as inches.', {}, {}],
  ['Sizes with no unit are read as centimetres.', {}, {unit: 'cm'}],
  [
    'With no Mount style column, Matted is used for every job.',
    {Style: undefined},
    {},
  ],
  ['With no Quantity column, 1 is used for every job.', {Qty: undefined}, {}],
  [
    'With no Project column, the jobs join “Gallery”.',
    {},
    {defaultProject: 'Gallery'},
  ],
  [
    'A Created or Updated date in row 2 is not written like 2026-01-31, so today is used.',
    {Created: '01/02/2026'},
    {},
  ],
])('the columns give the note: %s', (expected, cells, options) => {
  expect(parseCells(cells, options).notes).toContain(expected);
});
