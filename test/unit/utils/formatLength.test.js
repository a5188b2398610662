import {formatArea, formatLength, formatSize} from '~utils/formatLength';
import {addLengths} from '~utils/length';
import {computeArea} from '~utils/size';
import {readLength, readSize} from '../../support/lengths';

const INCHES = {unit: 'in', inchFormat: 'decimal'};
const FRACTIONS = {unit: 'in', inchFormat: 'fraction'};
const CENTIMETRES = {unit: 'cm', inchFormat: 'fraction'};

test.each(['16', '100', '0', '2.375', '0.000001', '10 1/3'])(
  'the typed length %s prints in full',
  text => {
    expect(formatLength(readLength(text), INCHES)).toBe(text);
  },
);

test('a derived length has no floating-point tail', () => {
  const sum = addLengths(readLength('0.1'), readLength('0.2'));

  expect(formatLength(sum, INCHES)).toBe('0.3');
});

test.each([
  ['16 in', '40.64', CENTIMETRES],
  ['20 in', '50.8', CENTIMETRES],
  ['0.25 in', '0.64', CENTIMETRES],
  ['2.375 in', '6.03', CENTIMETRES],
  ['21 cm', '8.27', INCHES],
  ['0.01 cm', '<0.01', INCHES],
])('%s prints as %s in the other unit', (text, expected, format) => {
  expect(formatLength(readLength(text), format)).toBe(expected);
});

describe('with fractions chosen', () => {
  test.each([
    ['2.375', '2 3/8'],
    ['0.0625', '1/16'],
    ['16', '16'],
    ['2.3', '2.3'],
    ['21 cm', '8.27'],
    ['6.35 cm', '2 1/2'],
  ])('%s prints as %s', (text, expected) => {
    expect(formatLength(readLength(text), FRACTIONS)).toBe(expected);
  });

  test('centimetres stay decimal', () => {
    expect(formatLength(readLength('2.5 cm'), CENTIMETRES)).toBe('2.5');
  });
});

test.each([
  ['7.5×9.5', INCHES],
  ['7 1/2 × 9 1/2', FRACTIONS],
])('a size prints as %s', (expected, format) => {
  expect(formatSize(readSize('7.5×9.5'), format)).toBe(expected);
});

test.each([
  ['10×10', '100', 'in'],
  ['0×0', '0', 'in'],
  ['0.5×0.25', '0.13', 'in'],
  ['32×20', '4129.02', 'cm'],
])('the area of %s in prints as %s square %s', (sizeText, expected, unit) => {
  expect(formatArea(computeArea(readSize(sizeText)), unit)).toBe(expected);
});
