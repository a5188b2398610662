/** The rules and defaults of the app settings. */
import {UNIT_LABELS} from '~utils/length';
import {defineChoiceField, defineLengthField, defineTextField} from './fields';
import {createRecordParser} from './records';

export const SETTINGS_FORM = {
  fields: {
    unit: defineChoiceField('Unit', {options: UNIT_LABELS}),
    inchFormat: defineChoiceField('Number style', {
      options: {decimal: 'Decimals', fraction: 'Fractions'},
      defaultValue: 'decimal',
    }),
    currency: defineTextField('Currency symbol', {
      maxLength: 3,
      defaultValue: '',
    }),
    overlap: defineLengthField('Default overlap', {allowsZero: true}),
    theme: defineChoiceField('Theme', {
      options: {system: 'System', light: 'Light', dark: 'Dark'},
      defaultValue: 'system',
    }),
  },
};

export const parseStoredSettings = createRecordParser(SETTINGS_FORM, {});

export const DEFAULT_SETTINGS = parseStoredSettings({
  unit: 'in',
  currency: '$',
  overlap: 0.25,
});
