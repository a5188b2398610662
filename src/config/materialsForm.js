/** The rules and defaults of the material settings. */
import {GLAZING_TYPE_LABELS, SHEET_MATERIALS} from '~estimate/materials';
import {ZERO_LENGTH} from '~utils/length';
import {
  defineChoiceField,
  defineCountField,
  defineLengthField,
  definePercentageField,
  definePriceField,
} from './fields';
import {TIMESTAMP_SCHEMA, createRecordParser} from './records';

const ZERO_BY_DEFAULT = {allowsZero: true, defaultValue: ZERO_LENGTH};

const defineSheetFields = ({label, fieldNames}) => ({
  [fieldNames.w]: defineLengthField(`${label} sheet width`),
  [fieldNames.h]: defineLengthField(`${label} sheet height`),
  [fieldNames.price]: definePriceField(`${label} sheet price`),
  [fieldNames.kerf]: defineLengthField(`${label} cut width`, ZERO_BY_DEFAULT),
  [fieldNames.trim]: defineLengthField(`${label} edge trim`, ZERO_BY_DEFAULT),
});

export const MATERIALS_FORM = {
  fields: {
    ...defineSheetFields(SHEET_MATERIALS.mat),
    ...defineSheetFields(SHEET_MATERIALS.backing),
    ...defineSheetFields(SHEET_MATERIALS.glazing),
    glazingType: defineChoiceField('Glazing type', {
      options: GLAZING_TYPE_LABELS,
    }),
    kitsPerPack: defineCountField('Kits per pack', {min: 1, max: 100}),
    packPrice: definePriceField('Pack price'),
    kitsPerFrame: defineCountField('Kits per frame', {min: 0, max: 10}),
    wastePct: definePercentageField('Waste'),
  },
};

export const parseStoredMaterials = createRecordParser(MATERIALS_FORM, {
  updatedAt: TIMESTAMP_SCHEMA,
});

export const DEFAULT_MATERIALS = parseStoredMaterials({
  unit: 'in',
  matSheetW: 32,
  matSheetH: 40,
  matSheetPrice: 12,
  backSheetW: 32,
  backSheetH: 40,
  backSheetPrice: 8,
  glazingType: 'glass',
  glazeSheetW: 24,
  glazeSheetH: 36,
  glazeSheetPrice: 20,
  kitsPerPack: 1,
  packPrice: 3,
  kitsPerFrame: 1,
  wastePct: 10,
  updatedAt: 0,
});
