import {
  areValuesEqual,
  createDraft,
  listMissingFields,
  parseDraft,
  setDraftInput,
} from '~config/draft';
import {JOB_FORM, NEW_JOB_VALUES} from '~config/jobForm';
import {decodeRecord, encodeRecord, updateRecord} from '~config/records';
import {DEFAULT_SETTINGS} from '~config/settingsForm';
import {readLength} from '../../support/lengths';
import {createSizedJob} from '../../support/worksheet';

test('a new job lists the required fields that are empty', () => {
  const newDraft = createDraft(JOB_FORM, NEW_JOB_VALUES, DEFAULT_SETTINGS);
  const draft = setDraftInput(newDraft, 'frameW', 'abc');

  const {errors} = parseDraft(JOB_FORM, draft, DEFAULT_SETTINGS);

  expect(listMissingFields(draft, errors)).toEqual([
    'room',
    'frameH',
    'artW',
    'artH',
    'border',
  ]);
});

test.each([
  ['5', '5.0', true],
  ['0', '0.0', true],
  ['5', '12.7 cm', true],
  ['5', '5.000001', false],
])('equality of the lengths %j and %j is %s', (text, otherText, expected) => {
  expect(areValuesEqual(readLength(text), readLength(otherText))).toBe(
    expected,
  );
});

test('an empty length does not equal a length of 0', () => {
  expect(areValuesEqual(null, readLength('0'))).toBe(false);
});

describe('a 21×29.7 cm job opened in inches', () => {
  const job = updateRecord(
    JOB_FORM,
    createSizedJob(21, 29.7, {}, 'cm'),
    {},
    'in',
  );
  const draft = createDraft(
    JOB_FORM,
    decodeRecord(JOB_FORM, job),
    DEFAULT_SETTINGS,
  );

  const saveEditAndSwitchBack = (name, input) => {
    const {values} = parseDraft(
      JOB_FORM,
      setDraftInput(draft, name, input),
      DEFAULT_SETTINGS,
    );
    return updateRecord(
      JOB_FORM,
      encodeRecord(JOB_FORM, values, 'in'),
      {},
      'cm',
    );
  };

  test('shows its lengths to 0.01', () => {
    expect(draft.inputs).toMatchObject({frameW: '8.27', frameH: '11.69'});
  });

  test('is 21×29.7 cm again after an edit of the note', () => {
    expect(saveEditAndSwitchBack('note', 'Oak')).toMatchObject({
      note: 'Oak',
      frameW: 21,
      frameH: 29.7,
    });
  });

  test('loses the typed length only of the field that is edited', () => {
    expect(saveEditAndSwitchBack('frameW', '8.5')).toMatchObject({
      frameW: 21.59,
      frameH: 29.7,
    });
  });
});
