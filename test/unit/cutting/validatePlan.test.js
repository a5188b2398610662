import {validatePlan} from '../../support/validatePlan';

const REQUEST = {
  sheet: {w: 12, h: 7},
  pieces: [{w: 5, h: 3, count: 2}],
  kerf: 1,
  trim: 1,
};
const FIRST_PIECE = {x: 1, y: 1, w: 3, h: 5, pieceIndex: 0};
const SECOND_PIECE = {...FIRST_PIECE, x: 5};
const CUTS = [
  {part: {x: 1, y: 1, w: 10, h: 5}, direction: 'vertical', offset: 3},
  {part: {x: 5, y: 1, w: 6, h: 5}, direction: 'vertical', offset: 3},
];

const createPlan = (patternFields, planFields) => ({
  sheetCount: 1,
  lowerBound: 1,
  oversize: [],
  patterns: [
    {
      count: 1,
      placements: [FIRST_PIECE, SECOND_PIECE],
      cuts: CUTS,
      offcuts: [{x: 9, y: 1, w: 2, h: 5}],
      ...patternFields,
    },
  ],
  ...planFields,
});

test('accepts a correct plan', () => {
  expect(() => validatePlan(REQUEST, createPlan())).not.toThrow();
});

test.each([
  [
    'overlapping pieces',
    {placements: [FIRST_PIECE, FIRST_PIECE]},
    'placement 3x5 at (1, 1)',
  ],
  [
    'a piece inside the kerf',
    {placements: [FIRST_PIECE, {...SECOND_PIECE, x: 4}]},
    'placement 3x5 at (4, 1)',
  ],
  [
    'a piece inside the trim',
    {placements: [{...FIRST_PIECE, x: 0}, SECOND_PIECE]},
    'placement 3x5 at (0, 1)',
  ],
  [
    'a wrong pieceIndex',
    {placements: [FIRST_PIECE, {...SECOND_PIECE, pieceIndex: 1}]},
    'does not match pieces[1]',
  ],
  ['cuts out of order', {cuts: [CUTS[1], CUTS[0]]}, 'cut part 6x5 at (5, 1)'],
  ['a missing cut', {cuts: [CUTS[0]]}, 'placement 3x5 at (5, 1)'],
  ['a missing offcut', {offcuts: []}, 'unlisted parts: 2x5 at (9, 1)'],
  ['surplus pieces', {count: 2}, 'placed 4 times, expected 2'],
])('rejects a pattern with %s', (_, patternFields, expectedMessage) => {
  expect(() => validatePlan(REQUEST, createPlan(patternFields))).toThrow(
    expectedMessage,
  );
});

test.each([
  ['sheetCount', 2],
  ['lowerBound', 2],
  ['oversize', [0]],
])('rejects a wrong %s', (field, value) => {
  expect(() => validatePlan(REQUEST, createPlan({}, {[field]: value}))).toThrow(
    field,
  );
});
