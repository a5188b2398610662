import {DEFAULT_MATERIALS, MATERIALS_FORM} from '~config/materialsForm';
import {parseInputs} from '../../support/worksheet';

const getError = (name, text) =>
  parseInputs(MATERIALS_FORM, {}, {[name]: text}).errors[name];

const PRICE_RANGE = {valid: ['0', '99999'], invalid: ['', '-0.01', '99999.01']};
const SIDE_RANGE = {valid: ['0.01', '200'], invalid: ['', '0', '200.01']};
const MARGIN_RANGE = {valid: ['', '0', '1/8'], invalid: ['-1', '200.01']};

const RANGES = [
  ...['mat', 'back', 'glaze'].flatMap(prefix => [
    [`${prefix}SheetW`, SIDE_RANGE],
    [`${prefix}SheetH`, SIDE_RANGE],
    [`${prefix}SheetPrice`, PRICE_RANGE],
    [`${prefix}Kerf`, MARGIN_RANGE],
    [`${prefix}Trim`, MARGIN_RANGE],
  ]),
  ['packPrice', PRICE_RANGE],
  ['kitsPerPack', {valid: ['1', '100'], invalid: ['0', '101', '1.5']}],
  ['kitsPerFrame', {valid: ['0', '10'], invalid: ['-1', '11', '0.5']}],
  ['wastePct', {valid: ['0', '12,5', '100'], invalid: ['', '-1', '100.01']}],
  ['glazingType', {valid: ['glass', 'acrylic'], invalid: ['film']}],
];

describe.each(RANGES)('%s', (name, {valid, invalid}) => {
  test.each(valid)('accepts %j', text => {
    expect(getError(name, text)).toBeUndefined();
  });

  test.each(invalid)('rejects %j', text => {
    expect(getError(name, text)).toEqual(expect.any(String));
  });
});

test.each([
  ['mat', 32, 40, 12],
  ['back', 32, 40, 8],
  ['glaze', 24, 36, 20],
])(
  'the default %s sheet is %i×%i at %i, with no kerf or trim',
  (prefix, width, height, price) => {
    expect(DEFAULT_MATERIALS).toMatchObject({
      unit: 'in',
      [`${prefix}SheetW`]: width,
      [`${prefix}SheetH`]: height,
      [`${prefix}SheetPrice`]: price,
      [`${prefix}Kerf`]: 0,
      [`${prefix}Trim`]: 0,
    });
  },
);

test.each([
  ['glazingType', 'glass'],
  ['kitsPerPack', 1],
  ['packPrice', 3],
  ['kitsPerFrame', 1],
  ['wastePct', 10],
])('the default %s is %s', (name, expected) => {
  expect(DEFAULT_MATERIALS[name]).toBe(expected);
});
