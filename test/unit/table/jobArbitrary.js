/** A fast-check generator of valid stored jobs. */
import fc from 'fast-check';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH} from '~config/limits';
import {MOUNT_STYLE_LABELS} from '~estimate/mountStyles';
import {createJob} from '../../support/worksheet';

const TEXT_FRAGMENTS = [
  ...['Den', 'Küche', 'café', 'e\u0301', '部屋', '🖼️', '👩‍👩‍👧'],
  ...[
    '"',
    "'",
    '“',
    '\t',
    '\n',
    '\r\n',
    '\u2028',
    '\ufeff',
    ' ',
    ',',
    ';',
    '\\',
  ],
  ...['=', '+', '-', '@', '=A1', '007', '1/2', '2.5', 'May 5', 'TRUE', '#N/A'],
  ...['Room', 'Frame', '16 x 20', 'sep=;'],
];

export const anyUnit = fc.constantFrom('in', 'cm');

const createTextArbitrary = maxLength =>
  fc
    .array(
      fc.oneof(
        {arbitrary: fc.constantFrom(...TEXT_FRAGMENTS), weight: 5},
        fc.string({unit: 'grapheme', maxLength: 3}),
      ),
    )
    .map(fragments =>
      Array.from(fragments.join('')).slice(0, maxLength).join(''),
    );

/** Generates the text of a length from `min` to `max` + 1 of either unit. */
const createLengthArbitrary = (min, max) =>
  fc
    .tuple(
      fc.integer({min, max}),
      fc.oneof(
        fc.constantFrom('', '.5', '.375', ' 1/3', ' 5/7', ' 127/128'),
        fc.nat(999_999).map(decimals => `.${decimals}`),
      ),
      anyUnit,
    )
    .map(([whole, fraction, unit]) => `${whole}${fraction} ${unit}`);

const anyName = createTextArbitrary(MAX_NAME_LENGTH);
// These ranges give a valid job in any mix of units.
const anyFrameSide = createLengthArbitrary(55, 199);
const anyArtworkSide = createLengthArbitrary(1, 20);
const anyBorder = createLengthArbitrary(0, 9);
const anyOptionalBorder = fc.option(anyBorder, {nil: '', freq: 2});
const anyPrice = fc
  .nat(999_990_000)
  .map(amount => (amount / 10_000).toFixed(4));
const anyTimestamp = fc.integer({min: 0, max: 8.64e15});

const anyInputs = fc.record({
  room: anyName.filter(text => text.trim() !== ''),
  mountStyle: fc.constantFrom(...Object.keys(MOUNT_STYLE_LABELS)),
  frameW: anyFrameSide,
  frameH: anyFrameSide,
  artW: anyArtworkSide,
  artH: anyArtworkSide,
  border: anyBorder,
  borderTop: anyOptionalBorder,
  borderBottom: anyOptionalBorder,
  reveal: anyOptionalBorder,
  quantity: fc.integer({min: 1, max: 999}),
  note: createTextArbitrary(MAX_NOTE_LENGTH),
  project: anyName,
  matColor: anyName,
  innerMatColor: anyName,
  framePrice: fc.option(anyPrice, {nil: ''}),
  needsGlazing: fc.boolean(),
  needsBacking: fc.boolean(),
  needsKit: fc.boolean(),
  isDone: fc.boolean(),
});

const anyMetadata = fc.record({
  id: fc.uuid(),
  createdAt: anyTimestamp,
  updatedAt: anyTimestamp,
});

export const anyJob = fc
  .tuple(anyInputs, anyUnit, anyMetadata)
  .map(([inputs, unit, metadata]) => ({
    ...createJob(inputs, unit),
    ...metadata,
  }));
