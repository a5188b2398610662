import {DOCUMENT_LABELS} from '~estimate/documents';
import {saveJob} from '~redux/reducers/jobsSlice';
import {
  selectUnreadableTexts,
  selectWorksheet,
} from '~redux/selectors/worksheet';
import {getDocumentText, listRooms} from '../../support/state';
import {launchWithText, loadStateAfterRestart} from '../../support/store';
import {
  decodeStoredText,
  editStoredText,
  getBackupKey,
  readSampleText,
} from '../../support/storedText';
import {createJob} from '../../support/worksheet';

const SAMPLE_TEXT = readSampleText('version1.json');
const SAMPLE_STATE = decodeStoredText(SAMPLE_TEXT);
const NEW_JOB = createJob({room: 'Porch'});

const JSON_VALUES = [null, true, 7, '7', [7], {value: 7}];
const NULLABLE_NUMBER_FIELDS = ['borderTop', 'borderBottom', 'framePrice'];

const getJsonType = value => {
  if (value === null) {
    return 'null';
  }
  return Array.isArray(value) ? 'array' : typeof value;
};

/** Lists `{keyPath, value}` for each property of `parent`, at any depth. */
const listProperties = (parent, parentPath = []) =>
  Object.entries(parent).flatMap(([key, value]) => {
    const keyPath = [...parentPath, key];
    const isContainer = typeof value === 'object' && value !== null;
    return [
      {keyPath, value},
      ...(isContainer ? listProperties(value, keyPath) : []),
    ];
  });

/** Lists the sample's text with each wrong JSON type at `keyPath`. */
const listCorruptTexts = ({keyPath, value}) => {
  const key = keyPath.at(-1);
  const validTypes = NULLABLE_NUMBER_FIELDS.includes(key)
    ? ['number', 'null']
    : [getJsonType(value)];
  return JSON_VALUES.filter(
    item => !validTypes.includes(getJsonType(item)),
  ).map(wrongValue =>
    editStoredText(SAMPLE_TEXT, state => {
      const parent = keyPath
        .slice(0, -1)
        .reduce((node, name) => node[name], state);
      parent[key] = wrongValue;
    }),
  );
};

const listExpectedRooms = ([sliceName, jobIndex]) => {
  const rooms = SAMPLE_STATE.jobs.map(job => job.room);
  if (sliceName === 'materials' || sliceName === 'settings') {
    return rooms;
  }
  const isInOneJob = sliceName === 'jobs' && jobIndex !== undefined;
  return isInOneJob
    ? rooms.filter((_, index) => index !== Number(jobIndex))
    : [];
};

test('a worksheet truncated at any position survives the next save', async () => {
  for (let length = 1; length < SAMPLE_TEXT.length; length++) {
    const text = SAMPLE_TEXT.slice(0, length);
    const {storage, store, commitChange} = await launchWithText(text);

    await commitChange(saveJob(NEW_JOB));

    expect(listRooms(store.getState())).toEqual(['Porch']);
    expect(storage.entries.get(getBackupKey(0))).toBe(text);
  }
});

describe.each(
  listProperties(SAMPLE_STATE).map(item => [item.keyPath.join('.'), item]),
)('%s of the wrong type', (_, property) => {
  test('loses no other job and breaks no document', async () => {
    for (const text of listCorruptTexts(property)) {
      const state = (await launchWithText(text)).store.getState();

      expect(listRooms(state)).toEqual(listExpectedRooms(property.keyPath));
      for (const documentType of Object.keys(DOCUMENT_LABELS)) {
        expect(getDocumentText(documentType, state)).not.toMatch(
          /NaN|undefined|null|\[object/,
        );
      }
    }
  });

  test('leaves the original text in a backup after the next save', async () => {
    for (const text of listCorruptTexts(property)) {
      const {storage, store, commitChange} = await launchWithText(text);

      await commitChange(saveJob(NEW_JOB));

      const restartedState = await loadStateAfterRestart(storage);
      expect(selectUnreadableTexts(restartedState)).toEqual([text]);
      expect(selectWorksheet(restartedState)).toEqual(
        selectWorksheet(store.getState()),
      );
    }
  });
});
