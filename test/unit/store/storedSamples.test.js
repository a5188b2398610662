import {selectTotals} from '~redux/selectors/estimate';
import {selectWorksheet} from '~redux/selectors/worksheet';
import {FORMAT_VERSION} from '~services/storageFormat';
import {getSheetCounts, toAmount} from '../../support/state';
import {launchWithText} from '../../support/store';
import {
  WORKSHEET_KEY,
  decodeStoredText,
  readSampleText,
} from '../../support/storedText';
import {createStoredWorksheet} from '../../support/worksheet';

const openSample = async fileName => {
  const text = readSampleText(fileName);
  const {store} = await launchWithText(text);
  return {state: store.getState(), stored: decodeStoredText(text)};
};

const VERSIONS = Array.from({length: FORMAT_VERSION}, (_, index) => index + 1);

test.each(VERSIONS)(
  'format version %i has a sample that opens in full',
  async version => {
    const {state, stored} = await openSample(`version${version}.json`);

    expect(stored._persist.version).toBe(version);
    expect(state.recovery.problem).toBeNull();
  },
);

test('the sample of the current version is written back unchanged', async () => {
  const {state, stored} = await openSample(`version${FORMAT_VERSION}.json`);

  const storage = await createStoredWorksheet(selectWorksheet(state));

  expect(decodeStoredText(storage.entries.get(WORKSHEET_KEY))).toEqual(stored);
});

describe('version 1 with every field in use', () => {
  test('opens with every record as stored', async () => {
    const {state, stored} = await openSample('version1.json');
    const {jobs, materials, settings} = stored;

    expect(selectWorksheet(state)).toEqual({jobs, materials, settings});
  });

  test('has the totals of its two open jobs', async () => {
    const {state} = await openSample('version1.json');
    const totals = selectTotals(state);

    expect(totals.mountMix).toEqual({
      matted: 0,
      doubleMat: 3,
      float: 2,
      noMat: 0,
    });
    // Each of the four stocks needs 3 × 40 × 50 × 1.125 = 6,750 sq cm.
    expect(getSheetCounts(totals)).toEqual({mat: 2, backing: 1, glazing: 2});
    // 2 × 14.50 + 6.25 + 2 × 31 + 2 packs × 7.99 + 3 frames × 24.50
    expect(toAmount(totals.cost)).toBe(186.73);
    expect(totals.warnings).toEqual([]);
  });
});

describe('version 1 without optional fields', () => {
  test('opens with the default of each absent field', async () => {
    const {state, stored} = await openSample('version1Minimal.json');

    expect(state.recovery.problem).toBeNull();
    expect(selectWorksheet(state)).toEqual({
      jobs: [
        {
          ...stored.jobs[0],
          borderTop: null,
          borderBottom: null,
          reveal: 0.25,
          project: '',
          matColor: '',
          innerMatColor: '',
          framePrice: null,
          needsGlazing: true,
          needsBacking: true,
          needsKit: true,
          isDone: false,
          typed: {},
        },
      ],
      materials: {
        ...stored.materials,
        matKerf: 0,
        matTrim: 0,
        backKerf: 0,
        backTrim: 0,
        glazeKerf: 0,
        glazeTrim: 0,
        typed: {},
      },
      settings: {
        ...stored.settings,
        inchFormat: 'decimal',
        theme: 'system',
        typed: {},
      },
    });
  });

  test('has the totals of the plain area formula', async () => {
    const {state} = await openSample('version1Minimal.json');
    const totals = selectTotals(state);

    expect(getSheetCounts(totals)).toEqual({mat: 2, backing: 1, glazing: 1});
    // 2 × 13 + 8 + 20 + 2 × 3
    expect(toAmount(totals.cost)).toBe(60);
    expect(totals.warnings).toEqual([
      'Den: Overlap under 0.25 (width and height)',
    ]);
  });
});
