/** The rules of a frame job, for the editor, pasted rows and stored data. */
import * as v from 'valibot';
import {resolveBorders, sumBorders} from '~estimate/geometry';
import {MOUNT_STYLE_LABELS, hasMat} from '~estimate/mountStyles';
import {formatLength} from '~utils/formatLength';
import {ZERO_LENGTH, createLength, halveLength} from '~utils/length';
import {truncateText} from '~utils/text';
import {
  defineChoiceField,
  defineCountField,
  defineFlagField,
  defineLengthField,
  definePriceField,
  defineTextField,
} from './fields';
import {MAX_NAME_LENGTH, MAX_NOTE_LENGTH, MAX_QUANTITY} from './limits';
import {TIMESTAMP_SCHEMA, createRecordParser} from './records';

const DEFAULT_REVEAL = createLength(0.25, 'in');
const OPTIONAL_NAME = {maxLength: MAX_NAME_LENGTH, defaultValue: ''};
const OPTIONAL_BORDER = {allowsZero: true, defaultValue: null};

const fields = {
  room: defineTextField('Room', {maxLength: MAX_NAME_LENGTH}),
  mountStyle: defineChoiceField('Mount style', {options: MOUNT_STYLE_LABELS}),
  frameW: defineLengthField('Frame width'),
  frameH: defineLengthField('Frame height'),
  artW: defineLengthField('Artwork width'),
  artH: defineLengthField('Artwork height'),
  border: defineLengthField('Mat border', {allowsZero: true}),
  borderTop: defineLengthField('Top border', OPTIONAL_BORDER),
  borderBottom: defineLengthField('Bottom border', OPTIONAL_BORDER),
  reveal: defineLengthField('Reveal', {
    allowsZero: true,
    defaultValue: DEFAULT_REVEAL,
  }),
  quantity: defineCountField('Quantity', {min: 1, max: MAX_QUANTITY}),
  note: defineTextField('Shop note', {
    maxLength: MAX_NOTE_LENGTH,
    defaultValue: '',
  }),
  project: defineTextField('Project', OPTIONAL_NAME),
  matColor: defineTextField('Mat colour', OPTIONAL_NAME),
  innerMatColor: defineTextField('Inner mat colour', OPTIONAL_NAME),
  framePrice: definePriceField('Price per frame', {defaultValue: null}),
  needsGlazing: defineFlagField('Needs glazing', {defaultValue: true}),
  needsBacking: defineFlagField('Needs backing', {defaultValue: true}),
  needsKit: defineFlagField('Needs hanging kit', {defaultValue: true}),
  isDone: defineFlagField('Done', {defaultValue: false}),
};

const NO_INNER_MAT = {reveal: DEFAULT_REVEAL, innerMatColor: ''};
const NO_MAT = {
  ...NO_INNER_MAT,
  border: ZERO_LENGTH,
  borderTop: null,
  borderBottom: null,
  matColor: '',
};

const getInactiveValues = ({mountStyle}) => {
  if (mountStyle === 'doubleMat') {
    return {};
  }
  return hasMat(mountStyle) ? NO_INNER_MAT : NO_MAT;
};

const validateBorders = (values, settings) => {
  const {frameW, frameH, border, borderTop, borderBottom} = values;
  const errors = {};
  if (!frameW || !frameH || !border) {
    return errors;
  }
  const total = sumBorders(resolveBorders(values));
  const isUniform = !borderTop && !borderBottom;
  const side = isUniform && frameH.ticks < frameW.ticks ? frameH : frameW;
  if (total.w.ticks >= side.ticks) {
    const limit = formatLength(halveLength(side), settings);
    const sideName = isUniform ? 'smaller frame side' : 'frame width';
    errors.border = `Must be less than ${limit}, half the ${sideName}`;
  }
  if (!isUniform && total.h.ticks >= frameH.ticks) {
    const limit = formatLength(frameH, settings);
    errors[borderBottom ? 'borderBottom' : 'borderTop'] =
      `Top and bottom together must be less than ${limit}, the frame height`;
  }
  return errors;
};

const validateFloat = ({frameW, frameH, artW, artH}) => {
  const message = "Floated artwork can't be larger than the frame";
  const errors = {};
  if (artW && frameW && artW.ticks > frameW.ticks) {
    errors.artW = message;
  }
  if (artH && frameH && artH.ticks > frameH.ticks) {
    errors.artH = message;
  }
  return errors;
};

const validateValues = (values, settings) => {
  if (hasMat(values.mountStyle)) {
    return validateBorders(values, settings);
  }
  return values.mountStyle === 'float' ? validateFloat(values) : {};
};

export const JOB_FORM = {fields, getInactiveValues, validateValues};

/** Renaming a project. Unlike a job's project, the new name is required. */
export const PROJECT_FORM = {
  fields: {name: defineTextField('Project name', {maxLength: MAX_NAME_LENGTH})},
};

/** The values that a new job starts with; its other fields start empty. */
export const NEW_JOB_VALUES = {
  ...Object.fromEntries(
    Object.entries(fields)
      .filter(([, field]) => field.defaultValue !== undefined)
      .map(([name, field]) => [name, field.defaultValue]),
  ),
  mountStyle: 'matted',
  quantity: 1,
};

const COPY_SUFFIX = ' (copy)';

/** Appends " (copy)", shortening `room` so that the result is a valid name. */
export const createCopyName = room =>
  (
    truncateText(room, MAX_NAME_LENGTH - COPY_SUFFIX.length).trimEnd() +
    COPY_SUFFIX
  ).trimStart();

export const parseStoredJob = createRecordParser(JOB_FORM, {
  id: v.pipe(v.string(), v.nonEmpty()),
  createdAt: TIMESTAMP_SCHEMA,
  updatedAt: TIMESTAMP_SCHEMA,
});
