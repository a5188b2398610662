/**
 * The job editor's draft. It adds one field to JOB_FORM: the bottom weight,
 * which is not stored because it equals the bottom border minus the top.
 */
import {computeGeometry, resolveBorders, sumBorders} from '~estimate/geometry';
import {BOTTOM_WEIGHT_ERROR, splitVerticalBorders} from '~estimate/matFitting';
import {hasMat} from '~estimate/mountStyles';
import {ZERO_LENGTH, subtractLengths} from '~utils/length';
import {
  areValuesEqual,
  createDraft,
  parseDraft,
  setDraftInput,
  setDraftValues,
} from './draft';
import {defineLengthField} from './fields';
import {JOB_FORM} from './jobForm';

const BORDER_FIELDS = ['border', 'borderTop', 'borderBottom'];

/** Returns the borders of parsed `values`, or null if one is invalid. */
export const readBorders = values =>
  BORDER_FIELDS.every(name => name in values) ? resolveBorders(values) : null;

const validateBottomWeight = values => {
  const borders = hasMat(values.mountStyle) && readBorders(values);
  return borders && values.bottomWeight?.ticks > sumBorders(borders).h.ticks
    ? {bottomWeight: BOTTOM_WEIGHT_ERROR}
    : {};
};

export const JOB_EDITOR_FORM = {
  fields: {
    ...JOB_FORM.fields,
    bottomWeight: defineLengthField('Bottom weight', {
      allowsZero: true,
      defaultValue: ZERO_LENGTH,
    }),
  },
  getInactiveValues: values => ({
    ...JOB_FORM.getInactiveValues(values),
    ...(hasMat(values.mountStyle) ? {} : {bottomWeight: ZERO_LENGTH}),
  }),
  validateValues: (values, settings) => ({
    ...JOB_FORM.validateValues(values, settings),
    ...validateBottomWeight(values),
  }),
};

export const parseJobDraft = (draft, settings) =>
  parseDraft(JOB_EDITOR_FORM, draft, settings);

export const setJobValues = (draft, values, settings) =>
  setDraftValues(JOB_EDITOR_FORM, draft, values, settings);

/** Top and bottom stay empty while both equal the side border. */
export const setVerticalBorders = (draft, {side, top, bottom}, settings) => {
  const isUniform = areValuesEqual(top, side) && areValuesEqual(bottom, side);
  const values = isUniform
    ? {borderTop: null, borderBottom: null}
    : {borderTop: top, borderBottom: bottom};
  return setJobValues(draft, values, settings);
};

/** Updates the bottom weight from the top and bottom borders. */
const deriveBottomWeight = (draft, settings) => {
  const borders = readBorders(parseJobDraft(draft, settings).values);
  if (!borders) {
    return draft;
  }
  const weight = subtractLengths(borders.bottom, borders.top);
  const bottomWeight = weight.ticks > 0 ? weight : null;
  return setJobValues(draft, {bottomWeight}, settings);
};

/** Updates the top and bottom borders from the weight, keeping their sum. */
const applyBottomWeight = (draft, settings) => {
  const {values} = parseJobDraft(draft, settings);
  const borders = readBorders(values);
  const vertical =
    borders &&
    values.bottomWeight &&
    splitVerticalBorders(sumBorders(borders).h, values.bottomWeight);
  return vertical
    ? setVerticalBorders(draft, {...borders, ...vertical}, settings)
    : draft;
};

/** True if top and bottom are empty, or were computed from the side border. */
const areVerticalBordersDerived = (draft, settings) => {
  const {inputs, presets} = draft;
  if (inputs.borderTop === '' && inputs.borderBottom === '') {
    return true;
  }
  const borders = readBorders(parseJobDraft(draft, settings).values);
  if (!borders || !presets.borderTop || !presets.borderBottom) {
    return false;
  }
  const total = sumBorders(borders);
  return areValuesEqual(total.w, total.h);
};

export const createJobDraft = (values, settings) =>
  deriveBottomWeight(createDraft(JOB_EDITOR_FORM, values, settings), settings);

/** Records an edit and keeps the borders and the bottom weight consistent. */
export const changeJobInput = (draft, name, input, settings) => {
  const edited = setDraftInput(draft, name, input);
  if (name === 'bottomWeight') {
    return applyBottomWeight(edited, settings);
  }
  if (name === 'border' && areVerticalBordersDerived(draft, settings)) {
    const emptied = {borderTop: null, borderBottom: null};
    return applyBottomWeight(setJobValues(edited, emptied, settings), settings);
  }
  return BORDER_FIELDS.includes(name)
    ? deriveBottomWeight(edited, settings)
    : edited;
};

/**
 * Compares two `{inputs, values}` by meaning, so retyping 5 as 5.0 is not an
 * edit.
 */
export const isJobDraftEdited = ({inputs, values}, initial) =>
  Object.keys(inputs).some(
    name =>
      inputs[name] !== initial.inputs[name] &&
      !(name in values && areValuesEqual(values[name], initial.values[name])),
  );

/** Returns the geometry of a parsed draft, or null if it cannot be drawn yet. */
export const computeDraftGeometry = ({values, errors}) =>
  ['frameW', 'frameH', 'reveal', ...BORDER_FIELDS].some(name => errors[name])
    ? null
    : computeGeometry(values.mountStyle, values);
