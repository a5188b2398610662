import {DEFAULT_SETTINGS, SETTINGS_FORM} from '~config/settingsForm';
import {parseInputs} from '../../support/worksheet';

const listInvalidFields = inputs =>
  Object.keys(
    parseInputs(SETTINGS_FORM, {}, {unit: 'in', overlap: '1', ...inputs})
      .errors,
  );

test('the defaults are decimal inches, "$" and an overlap of 0.25', () => {
  expect(DEFAULT_SETTINGS).toMatchObject({
    unit: 'in',
    inchFormat: 'decimal',
    currency: '$',
    overlap: 0.25,
  });
});

test.each([
  ['currency', ''],
  ['currency', 'CHF'],
  ['overlap', '0'],
  ['overlap', '1/8'],
  ['unit', 'cm'],
])('%s accepts %j', (name, text) => {
  expect(listInvalidFields({[name]: text})).toEqual([]);
});

test.each([
  ['currency', 'EURO'],
  ['overlap', ''],
  ['overlap', '-0.25'],
  ['unit', 'mm'],
])('%s rejects %j', (name, text) => {
  expect(listInvalidFields({[name]: text})).toEqual([name]);
});
