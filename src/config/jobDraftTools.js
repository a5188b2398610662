/** The editor's one-tap operations on a job draft. */
import {sumBorders} from '~estimate/geometry';
import {fitBorders, fitFrame, splitVerticalBorders} from '~estimate/matFitting';
import {hasMat} from '~estimate/mountStyles';
import {halveLength, roundMixedLength} from '~utils/length';
import {getExactLength} from '~utils/recordLengths';
import {containsSize} from '~utils/size';
import {joinWithAnd} from '~utils/text';
import {
  JOB_EDITOR_FORM,
  parseJobDraft,
  readBorders,
  setJobValues,
  setVerticalBorders,
} from './jobDraft';
import {findNearestFrames} from './standardSizes';

export const SIZE_FIELDS = {
  frame: {w: 'frameW', h: 'frameH'},
  artwork: {w: 'artW', h: 'artH'},
};

export const listFieldLabels = names =>
  joinWithAnd(
    names.map(name => JOB_EDITOR_FORM.fields[name].label.toLowerCase()),
  );

/** Sets whichever of `frame`, `artwork` and `borders` is given. */
export const setJobGeometry = (draft, {frame, artwork, borders}, settings) => {
  const values = {
    ...(frame && {frameW: frame.w, frameH: frame.h}),
    ...(artwork && {artW: artwork.w, artH: artwork.h}),
    ...(borders && {border: borders.side}),
  };
  const updated = setJobValues(draft, values, settings);
  return borders ? setVerticalBorders(updated, borders, settings) : updated;
};

/**
 * For artwork typed in the current unit, a converted default overlap is rounded
 * up to 0.01, so that fitting borders and fitting a frame are exact inverses.
 */
const getFittingOverlap = (artworkSide, settings) => {
  const {unit} = settings;
  const overlap = getExactLength(settings, 'overlap');
  return artworkSide.unit === unit && overlap.unit !== unit
    ? roundMixedLength({...overlap, unit: null}, unit, Math.ceil)
    : overlap;
};

/** Returns the input of fitBorders and fitFrame, or `{error}`. */
const readFittingInput = (draft, requiredFields, settings) => {
  const {values} = parseJobDraft(draft, settings);
  const missingFields = requiredFields.filter(name => !(name in values));
  if (missingFields.length > 0) {
    return {error: `Enter the ${listFieldLabels(missingFields)} first`};
  }
  return {
    frame: {w: values.frameW, h: values.frameH},
    artwork: {w: values.artW, h: values.artH},
    borders: readBorders(values),
    bottomWeight: values.bottomWeight,
    overlap: getFittingOverlap(values.artW, settings),
    unit: settings.unit,
  };
};

/** Returns `{borders}` for the draft's frame and artwork, or `{error}`. */
export const suggestBorders = (draft, settings) => {
  const input = readFittingInput(
    draft,
    ['frameW', 'frameH', 'artW', 'artH', 'bottomWeight'],
    settings,
  );
  return input.error ? input : fitBorders(input);
};

/** Sets a standard size, and fits the borders if none has been entered. */
export const applyStandardSize = (draft, target, size, settings) => {
  const updated = setJobGeometry(draft, {[target]: size}, settings);
  const {mountStyle, border, borderTop, borderBottom} = updated.inputs;
  return !hasMat(mountStyle) || border || borderTop || borderBottom
    ? updated
    : setJobGeometry(updated, suggestBorders(updated, settings), settings);
};

/**
 * Returns `{options}` for the draft's artwork and borders, or `{error}`. Each
 * option is `{frame, borders, isExact?, isStandard, name?}`, the exact one first.
 */
export const suggestFrames = (draft, settings) => {
  const input = readFittingInput(
    draft,
    ['artW', 'artH', 'border', 'borderTop', 'borderBottom', 'bottomWeight'],
    settings,
  );
  const exact = input.error ? input : fitFrame(input);
  if (exact.error) {
    return exact;
  }
  const isExactSize = ({size}) => containsSize(exact.frame, size);
  const standardFrames = findNearestFrames(exact.frame, settings.unit);
  const exactOption = {
    frame: exact.frame,
    borders: input.borders,
    isExact: true,
    isStandard: standardFrames.some(isExactSize),
  };
  const largerOptions = standardFrames
    .filter(option => !isExactSize(option))
    .map(({name, size: frame}) => ({
      name,
      frame,
      borders: fitBorders({...input, frame}).borders,
      isStandard: true,
    }))
    .filter(({borders}) => borders);
  return {options: [exactOption, ...largerOptions]};
};

const swapSizeFields = entries => ({
  ...entries,
  frameW: entries.frameH,
  frameH: entries.frameW,
  artW: entries.artH,
  artH: entries.artW,
});

/** Swaps portrait and landscape. The opening turns; the weight stays at the bottom. */
export const rotateJobDraft = (draft, settings) => {
  const rotated = {
    inputs: swapSizeFields(draft.inputs),
    presets: swapSizeFields(draft.presets),
  };
  const {values} = parseJobDraft(draft, settings);
  const borders = readBorders(values);
  if (!borders || !values.bottomWeight) {
    return rotated;
  }
  const total = sumBorders(borders);
  const rotatedBorders = {
    side: halveLength(total.h),
    top: borders.side,
    bottom: borders.side,
    ...splitVerticalBorders(total.w, values.bottomWeight),
  };
  return setJobGeometry(rotated, {borders: rotatedBorders}, settings);
};
