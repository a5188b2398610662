import {saveJob} from '~redux/reducers/jobsSlice';
import {selectUnreadableTexts} from '~redux/selectors/worksheet';
import {discardUnreadableData} from '~redux/store/persistence';
import {createMemoryStorage} from '../../support/memoryStorage';
import {listRooms} from '../../support/state';
import {
  launchStore,
  launchWithText,
  loadStateAfterRestart,
  suppressWriteErrorLogs,
} from '../../support/store';
import {
  WORKSHEET_KEY,
  editStoredText,
  getBackupKey,
  readSampleText,
} from '../../support/storedText';
import {createJob} from '../../support/worksheet';

const SAMPLE_TEXT = readSampleText('version1Minimal.json');
const TRUNCATED_TEXT = SAMPLE_TEXT.slice(0, 200);
const PARTIAL_TEXT = editStoredText(SAMPLE_TEXT, state =>
  state.jobs.push({room: 'Hall'}),
);
const NEWER_TEXT = editStoredText(SAMPLE_TEXT, state => {
  state._persist.version = 999;
});

suppressWriteErrorLogs();

const listTextsAfterRestart = async storage =>
  selectUnreadableTexts(await loadStateAfterRestart(storage));

/** Makes `storage[methodName]` reject for `failingKey`. */
const rejectKey = (storage, methodName, failingKey) => {
  const callOriginal = storage[methodName];
  jest
    .spyOn(storage, methodName)
    .mockImplementation((key, text) =>
      key === failingKey
        ? Promise.reject(new Error(`${methodName} failed for ${key}`))
        : callOriginal(key, text),
    );
};

describe.each([
  ['truncated', TRUNCATED_TEXT],
  ['partly invalid', PARTIAL_TEXT],
  ['newer', NEWER_TEXT],
])('a %s worksheet', (_, text) => {
  test('is available to share before any save', async () => {
    const {store} = await launchWithText(text);

    expect(selectUnreadableTexts(store.getState())).toEqual([text]);
  });

  test('is backed up once, however many saves follow', async () => {
    const {storage, commitChange} = await launchWithText(text);

    await Promise.all([
      commitChange(saveJob(createJob())),
      commitChange(saveJob(createJob())),
    ]);

    expect(await listTextsAfterRestart(storage)).toEqual([text]);
  });

  test('is not overwritten if its backup fails', async () => {
    const {storage, commitChange} = await launchWithText(text);
    rejectKey(storage, 'setItem', getBackupKey(0));

    await expect(commitChange(saveJob(createJob()))).rejects.toThrow();

    expect(storage.entries.get(WORKSHEET_KEY)).toBe(text);
  });
});

test('a backup survives a second corruption', async () => {
  const {storage, commitChange} = await launchWithText(TRUNCATED_TEXT);
  await commitChange(saveJob(createJob()));
  storage.entries.set(WORKSHEET_KEY, PARTIAL_TEXT);

  const secondLaunch = await launchStore(storage);
  await secondLaunch.commitChange(saveJob(createJob()));

  expect(await listTextsAfterRestart(storage)).toEqual([
    TRUNCATED_TEXT,
    PARTIAL_TEXT,
  ]);
});

test('a restart between the backup and the save makes no second backup', async () => {
  const {storage, commitChange} = await launchStore(
    createMemoryStorage({
      [WORKSHEET_KEY]: TRUNCATED_TEXT,
      [getBackupKey(0)]: TRUNCATED_TEXT,
    }),
  );

  await commitChange(saveJob(createJob()));

  expect(await listTextsAfterRestart(storage)).toEqual([TRUNCATED_TEXT]);
});

describe('discarding unreadable data', () => {
  const launchWithBackups = () =>
    launchStore(
      createMemoryStorage({
        [getBackupKey(0)]: TRUNCATED_TEXT,
        [getBackupKey(1)]: NEWER_TEXT,
        [WORKSHEET_KEY]: PARTIAL_TEXT,
      }),
    );

  test('clears every text and the problem, also after a restart', async () => {
    const {storage, store} = await launchWithBackups();

    await store.dispatch(discardUnreadableData());

    const expected = {problem: null, pendingText: null, backups: []};
    expect(store.getState().recovery).toMatchObject(expected);
    expect((await loadStateAfterRestart(storage)).recovery).toMatchObject(
      expected,
    );
    expect([...storage.entries.keys()]).toEqual([WORKSHEET_KEY]);
  });

  test('keeps the jobs that were readable', async () => {
    const {storage, store} = await launchWithBackups();

    await store.dispatch(discardUnreadableData());

    expect(listRooms(await loadStateAfterRestart(storage))).toEqual(['Den']);
  });

  test('keeps every text if writes fail', async () => {
    const {storage, store} = await launchWithBackups();
    storage.shouldFailWrites = true;

    await expect(store.dispatch(discardUnreadableData())).rejects.toThrow();

    expect(selectUnreadableTexts(store.getState())).toEqual([
      TRUNCATED_TEXT,
      NEWER_TEXT,
      PARTIAL_TEXT,
    ]);
  });

  test.each([
    [0, [TRUNCATED_TEXT]],
    [1, [TRUNCATED_TEXT, NEWER_TEXT]],
  ])(
    'still lists the remaining backups if removing index %i fails',
    async (index, expected) => {
      const {storage, store} = await launchWithBackups();
      rejectKey(storage, 'removeItem', getBackupKey(index));

      await expect(store.dispatch(discardUnreadableData())).rejects.toThrow();

      expect(selectUnreadableTexts(store.getState())).toEqual(expected);
      expect(await listTextsAfterRestart(storage)).toEqual(expected);
    },
  );
});
