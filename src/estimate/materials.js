/** The three sheet materials, read from the material settings record. */
import {doubleLength, subtractLengths} from '~utils/length';
import {toFixedPoint} from '~utils/numbers';
import {getExactLength} from '~utils/recordLengths';
import {containsSize, toPortrait} from '~utils/size';

export const GLAZING_TYPE_LABELS = {glass: 'Glass', acrylic: 'Acrylic'};

const defineSheetMaterial = (label, prefix) => ({
  label,
  fieldNames: {
    w: `${prefix}SheetW`,
    h: `${prefix}SheetH`,
    price: `${prefix}SheetPrice`,
    kerf: `${prefix}Kerf`,
    trim: `${prefix}Trim`,
  },
});

export const SHEET_MATERIALS = {
  mat: defineSheetMaterial('Mat', 'mat'),
  backing: defineSheetMaterial('Backing', 'back'),
  glazing: defineSheetMaterial('Glazing', 'glaze'),
};

export const MATERIAL_KEYS = Object.keys(SHEET_MATERIALS);

const readSheet = (materials, material) => {
  const {label, fieldNames} = SHEET_MATERIALS[material];
  const [w, h, kerf, trim] = ['w', 'h', 'kerf', 'trim'].map(key =>
    getExactLength(materials, fieldNames[key]),
  );
  const isGlazing = material === 'glazing';
  return {
    material,
    label: isGlazing ? GLAZING_TYPE_LABELS[materials.glazingType] : label,
    noun: isGlazing ? `${materials.glazingType} sheet` : `${material} board`,
    size: {w, h},
    usableSize: {
      w: subtractLengths(w, doubleLength(trim)),
      h: subtractLengths(h, doubleLength(trim)),
    },
    kerf,
    trim,
    price: toFixedPoint(materials[fieldNames.price]),
  };
};

/** Returns `{mat, backing, glazing}`, each a sheet with exact values. */
export const readSheets = materials =>
  Object.fromEntries(
    MATERIAL_KEYS.map(material => [material, readSheet(materials, material)]),
  );

/** True if `size` fits on the trimmed `sheet` in either orientation. */
export const fitsSheet = (size, sheet) =>
  containsSize(toPortrait(sheet.usableSize), toPortrait(size));
