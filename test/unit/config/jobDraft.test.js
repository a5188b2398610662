import {changeJobInput, createJobDraft, parseJobDraft} from '~config/jobDraft';
import {
  applyStandardSize,
  rotateJobDraft,
  setJobGeometry,
  suggestBorders,
  suggestFrames,
} from '~config/jobDraftTools';
import {NEW_JOB_VALUES} from '~config/jobForm';
import {formatSize} from '~utils/formatLength';
import {createLength} from '~utils/length';
import {createSettings} from '../../support/worksheet';

const INCHES = createSettings();
const PRINT_INPUTS = {frameW: '11', frameH: '14', artW: '8', artH: '10'};

const typeInputs = (
  inputs,
  settings = INCHES,
  draft = createJobDraft(NEW_JOB_VALUES, settings),
) =>
  Object.entries(inputs).reduce(
    (current, [name, input]) => changeJobInput(current, name, input, settings),
    draft,
  );

const fitToArtwork = (draft, settings = INCHES) =>
  setJobGeometry(draft, suggestBorders(draft, settings), settings);

const getBorderInputs = ({inputs}) => [
  inputs.border,
  inputs.borderTop,
  inputs.borderBottom,
];

describe('Fit to artwork', () => {
  test('sets separate side and vertical borders', () => {
    const draft = fitToArtwork(typeInputs(PRINT_INPUTS));
    expect(getBorderInputs(draft)).toEqual(['1.75', '2.25', '2.25']);
  });

  test('leaves top and bottom empty when all borders are equal', () => {
    const draft = typeInputs({frameW: '8', frameH: '10', artW: '5', artH: '7'});
    expect(getBorderInputs(fitToArtwork(draft))).toEqual(['1.75', '', '']);
  });

  test('keeps a bottom weight typed before it', () => {
    const draft = typeInputs({...PRINT_INPUTS, bottomWeight: '1/2'});
    expect(getBorderInputs(fitToArtwork(draft))).toEqual(['1.75', '2', '2.5']);
  });

  test('rounds up in centimetres when the overlap was typed in inches', () => {
    const settings = createSettings({unit: 'cm'});
    const draft = typeInputs(
      {frameW: '30', frameH: '40', artW: '20', artH: '30'},
      settings,
    );
    expect(fitToArtwork(draft, settings).inputs.border).toBe('5.64');
  });

  test('names the missing sizes', () => {
    const draft = typeInputs({frameW: '11', frameH: '14', artW: '8'});
    expect(suggestBorders(draft, INCHES).error).toBe(
      'Enter the artwork height first',
    );
  });
});

describe('the bottom weight', () => {
  test('keeps the sum of the top and bottom borders', () => {
    const fitted = fitToArtwork(typeInputs(PRINT_INPUTS));
    const draft = typeInputs({bottomWeight: '0.5'}, INCHES, fitted);
    expect(getBorderInputs(draft)).toEqual(['1.75', '2', '2.5']);
  });

  test('follows a border that is cleared and retyped', () => {
    const weighted = typeInputs({border: '2', bottomWeight: '1'});
    const cleared = typeInputs({border: ''}, INCHES, weighted);
    const draft = typeInputs({border: '3'}, INCHES, cleared);
    expect(getBorderInputs(draft)).toEqual(['3', '2.5', '3.5']);
  });

  test('is derived from a typed bottom border', () => {
    const draft = typeInputs({border: '5', borderBottom: '6.5'});
    expect(draft.inputs.bottomWeight).toBe('1.5');
  });

  test('is an error when it exceeds both borders together', () => {
    const draft = typeInputs({border: '1', bottomWeight: '3'});
    expect(parseJobDraft(draft, INCHES).errors.bottomWeight).toMatch(
      /more than the top and bottom/,
    );
  });
});

test('a new side border does not replace typed top and bottom borders', () => {
  const typed = typeInputs({border: '2', borderTop: '1', borderBottom: '3'});
  const draft = typeInputs({border: '4'}, INCHES, typed);
  expect(getBorderInputs(draft)).toEqual(['4', '1', '3']);
});

test('rotation swaps the sizes and keeps the weight at the bottom', () => {
  const draft = fitToArtwork(
    typeInputs({...PRINT_INPUTS, bottomWeight: '0.5'}),
  );
  expect(rotateJobDraft(draft, INCHES).inputs).toMatchObject({
    frameW: '14',
    frameH: '11',
    artW: '10',
    artH: '8',
    border: '2.25',
    borderTop: '1.5',
    borderBottom: '2',
  });
});

describe('a standard artwork size', () => {
  const chooseArtwork = inputs =>
    applyStandardSize(
      typeInputs({frameW: '11', frameH: '14', ...inputs}),
      'artwork',
      {w: createLength(8, 'in'), h: createLength(10, 'in')},
      INCHES,
    );

  test('fits empty borders', () => {
    expect(getBorderInputs(chooseArtwork({}))).toEqual([
      '1.75',
      '2.25',
      '2.25',
    ]);
  });

  test('keeps a typed border', () => {
    expect(getBorderInputs(chooseArtwork({border: '2'}))).toEqual([
      '2',
      '',
      '',
    ]);
  });
});

describe('Find a frame', () => {
  const listFrames = (inputs, settings = INCHES) =>
    suggestFrames(typeInputs(inputs, settings), settings).options.map(
      ({frame}) => formatSize(frame, settings),
    );

  test('offers the exact size, then the smallest standard frames', () => {
    const settings = createSettings({unit: 'cm', overlap: 0.5});
    const inputs = {artW: '21', artH: '29.7', border: '5', borderBottom: '6.5'};
    expect(listFrames(inputs, settings)).toEqual([
      '30×40.2',
      '30×45',
      '40×50',
      '40×60',
    ]);
  });

  test('returns the frame that the borders were fitted to, with a converted overlap', () => {
    const inputs = {artW: '20', artH: '30', border: '5.64'};
    expect(listFrames(inputs, createSettings({unit: 'cm'}))[0]).toBe('30×40');
  });

  test('offers a standard exact size once, in the same orientation', () => {
    expect(listFrames({artW: '7', artH: '5', border: '1.75'})).toEqual([
      '10×8',
      '11×8.5',
      '12×8',
    ]);
  });
});
