import {JOB_FORM} from '~config/jobForm';
import {DEN_INPUTS, createJob, parseInputs} from '../../support/worksheet';

const getErrors = (inputs, unit) =>
  parseInputs(JOB_FORM, {}, {...DEN_INPUTS, ...inputs}, unit).errors;

const listInvalidFields = (inputs, unit) =>
  Object.keys(getErrors(inputs, unit));

describe.each(['frameW', 'frameH', 'artW', 'artH'])('%s', name => {
  test.each([
    ['0.01', 'in'],
    ['200', 'in'],
    ['508', 'cm'],
    ['508 cm', 'in'],
  ])('accepts %j in a worksheet in %s', (text, unit) => {
    expect(getErrors({[name]: text, border: '0'}, unit)).toEqual({});
  });

  test.each([
    ['', 'in', /required/],
    ['0', 'in', /more than 0/],
    ['200.000001', 'in', /200 in/],
    ['508.01', 'cm', /508 cm/],
    ['201 in', 'cm', /200 in/],
  ])('rejects %j in a worksheet in %s', (text, unit, cause) => {
    expect(getErrors({[name]: text}, unit)).toEqual({
      [name]: expect.stringMatching(cause),
    });
  });
});

test.each([
  ['quantity', '1'],
  ['quantity', '999'],
  ['border', '0'],
  ['border', '7.999999'],
  ['framePrice', ''],
  ['framePrice', '0'],
  ['framePrice', '99999'],
  ['room', 'A'],
])('%s accepts %j on a 16×20 frame', (name, text) => {
  expect(getErrors({[name]: text})).toEqual({});
});

test.each([
  ['quantity', ''],
  ['quantity', '0'],
  ['quantity', '2.5'],
  ['quantity', '1000'],
  ['border', ''],
  ['border', '-1'],
  ['border', '8'],
  ['border', '9'],
  ['framePrice', '99999.01'],
  ['room', '   '],
  ['mountStyle', 'shadowBox'],
])('%s rejects %j on a 16×20 frame', (name, text) => {
  expect(listInvalidFields({[name]: text})).toEqual([name]);
});

describe.each([
  ['room', 40],
  ['note', 200],
])('%s, limited to %i characters,', (name, maxLength) => {
  test('is trimmed before it is measured', () => {
    const text = 'a'.repeat(maxLength);

    expect(createJob({[name]: `  ${text}  `})[name]).toBe(text);
  });

  test('counts a surrogate pair as one character', () => {
    expect(getErrors({[name]: '😀'.repeat(maxLength)})).toEqual({});
  });

  test('rejects one character more', () => {
    expect(listInvalidFields({[name]: 'a'.repeat(maxLength + 1)})).toEqual([
      name,
    ]);
  });
});

describe('borders', () => {
  test('are limited by the height of a landscape frame', () => {
    expect(getErrors({frameW: '20', frameH: '16', border: '8'})).toEqual({
      border: 'Must be less than 8, half the smaller frame side',
    });
  });

  test.each([
    {borderTop: '2', borderBottom: '17.99'},
    {borderTop: '0', borderBottom: '0'},
    {
      frameW: '30',
      frameH: '10',
      border: '8',
      borderTop: '2',
      borderBottom: '2',
    },
  ])('that leave an opening are valid: %j', inputs => {
    expect(getErrors(inputs)).toEqual({});
  });

  test.each([
    [{borderTop: '2', borderBottom: '18'}, 'borderBottom'],
    [{borderTop: '18'}, 'borderTop'],
    [{borderBottom: '18'}, 'borderBottom'],
    [{border: '8', borderTop: '2', borderBottom: '2'}, 'border'],
  ])('that leave no opening are invalid: %j', (inputs, name) => {
    expect(listInvalidFields(inputs)).toEqual([name]);
  });

  test.each(['0', '0.125'])(
    'of %s, under the reveal, are valid on a double mat',
    border => {
      expect(getErrors({mountStyle: 'doubleMat', border})).toEqual({});
    },
  );
});

describe.each(['float', 'noMat'])('the style %s', mountStyle => {
  test.each(['', '9', 'abc'])('is not blocked by the border %j', border => {
    expect(getErrors({mountStyle, border})).toEqual({});
  });

  test('keeps the typed border for a switch back', () => {
    expect(createJob({mountStyle, border: '2.5'}).border).toBe(2.5);
  });
});

describe('artwork larger than the frame', () => {
  test.each([
    ['artW', '16.01'],
    ['artH', '20.01'],
  ])('is an error on %s when floated', (name, text) => {
    expect(listInvalidFields({mountStyle: 'float', [name]: text})).toEqual([
      name,
    ]);
  });

  test.each(['matted', 'doubleMat', 'noMat'])(
    'is valid when %s',
    mountStyle => {
      expect(getErrors({mountStyle, artW: '17', artH: '21'})).toEqual({});
    },
  );
});

test('floated artwork may equal its frame, typed in either unit', () => {
  expect(
    getErrors({mountStyle: 'float', artW: '40.64 cm', artH: '20'}),
  ).toEqual({});
});
