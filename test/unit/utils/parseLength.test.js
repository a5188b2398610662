import {TICKS_PER_UNIT} from '~utils/length';
import {parseLength} from '~utils/parseLength';

const parseToNumber = (text, unit) =>
  parseLength(text, unit).value.ticks / TICKS_PER_UNIT[unit];

describe.each(['in', 'cm'])('in a field whose unit is %s', unit => {
  test.each([
    ['2,5', 2.5],
    ['2.5', 2.5],
    [' 2.50 ', 2.5],
    ['2 1/2', 2.5],
    ['2-1/2', 2.5],
    ['2½', 2.5],
    ['2 ½', 2.5],
    ['2\u00a01⁄2', 2.5],
    ['２．５', 2.5],
    ['٢٫٥', 2.5],
    ['.5', 0.5],
    ['1/2', 0.5],
    ['5.', 5],
    ['2,375', 2.375],
    ['11 15/16', 11.9375],
    ['199.999999', 199.999999],
    ['0', 0],
  ])('%j is %d', (text, expected) => {
    expect(parseToNumber(text, unit)).toBe(expected);
  });
});

test.each([
  ['8"', 8, 'in'],
  ['8"', 20.32, 'cm'],
  ['8”', 20.32, 'cm'],
  ['8 in', 20.32, 'cm'],
  ['2½"', 6.35, 'cm'],
  ['21cm', 21, 'cm'],
  ['210 MM', 21, 'cm'],
  ['21cm', 1050 / 127, 'in'],
  ['210 MM', 1050 / 127, 'in'],
  ['25,4 cm', 10, 'in'],
])('%j is %d %s', (text, expected, unit) => {
  expect(parseToNumber(text, unit)).toBe(expected);
});

test.each([
  ['1/0', /zero/],
  ['1e3', /letters/],
  ['0x10', /letters/],
  ['12abc', /letters/],
  ['8 ft', /letters/],
  ['-2', /negative/],
  ['−2', /negative/],
  ['-½', /negative/],
  ['1.2.3', /one decimal mark/],
  ['21/2', /space/],
  ['1,200 mm', /Ambiguous/],
  ['0.123456789', /decimal places/],
  ['9'.repeat(41), /Too long/],
])('%j is rejected with a message matching %p', (text, cause) => {
  expect(parseLength(text, 'in')).toEqual({
    error: expect.stringMatching(cause),
  });
});

test.each([
  '',
  '.',
  '"',
  'cm',
  '1 2',
  '1-2',
  '1/',
  '/2',
  '1/2/3',
  '1.5/2',
  '2.5 1/2',
  "2'",
  '2²',
  '16x20',
  '8 in cm',
  'Infinity',
])('%j is not a length', text => {
  expect(parseLength(text, 'in')).toEqual({error: expect.any(String)});
});

test.each(['2½5', '½0', '1¼4'])(
  'the last digit of %j does not join the denominator',
  text => {
    expect(parseLength(text, 'in')).toEqual({error: expect.any(String)});
  },
);
