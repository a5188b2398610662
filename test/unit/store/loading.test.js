import {
  selectJobs,
  selectUnreadableTexts,
  selectWorksheet,
} from '~redux/selectors/worksheet';
import {loadStore} from '~redux/store';
import {createMemoryStorage} from '../../support/memoryStorage';
import {listRooms} from '../../support/state';
import {launchStore, launchWithText} from '../../support/store';
import {
  decodeStoredText,
  editStoredText,
  readSampleText,
} from '../../support/storedText';
import {
  createJob,
  createMaterials,
  createSettings,
  createStoredWorksheet,
  createWorksheet,
} from '../../support/worksheet';

const SAMPLE_TEXT = readSampleText('version1.json');
const {jobs, materials, settings} = decodeStoredText(SAMPLE_TEXT);

const replaceSlices = slices =>
  editStoredText(SAMPLE_TEXT, state => Object.assign(state, slices));

const NEWER_TEXT = replaceSlices({_persist: {version: 999}});

const loadState = async text => (await launchWithText(text)).store.getState();

afterEach(() => jest.useRealTimers());

test('a fresh install has the defaults and reports no problem', async () => {
  const state = (await loadStore(createMemoryStorage())).getState();

  expect(selectWorksheet(state)).toEqual(createWorksheet());
  expect(state.recovery.problem).toBeNull();
  expect(selectUnreadableTexts(state)).toEqual([]);
});

test.each([
  ['no', null],
  ['valid', SAMPLE_TEXT],
  ['minimal', readSampleText('version1Minimal.json')],
  ['truncated', SAMPLE_TEXT.slice(0, 100)],
  ['partly invalid', replaceSlices({settings: 7})],
  ['newer', NEWER_TEXT],
])('a launch with %s data writes nothing', async (_, text) => {
  jest.useFakeTimers();

  const {storage} = await launchWithText(text);
  await jest.runAllTimersAsync();

  expect(storage.writeCount).toBe(0);
});

test('a read that takes a minute is awaited', async () => {
  const storage = await createStoredWorksheet({jobs: [createJob()]});
  jest.useFakeTimers();
  const getItem = async key => {
    await new Promise(resolve => setTimeout(resolve, 60_000));
    return storage.getItem(key);
  };

  const pendingStore = loadStore({...storage, getItem});
  await jest.runAllTimersAsync();

  expect(listRooms((await pendingStore).getState())).toEqual(['Den']);
});

describe('a rejected read', () => {
  test('yields no store, and a retry finds the jobs', async () => {
    const storage = await createStoredWorksheet({jobs: [createJob()]});
    storage.shouldFailReads = true;
    await expect(loadStore(storage)).rejects.toThrow('shouldFailReads');

    storage.shouldFailReads = false;
    const {store} = await launchStore(storage);

    expect(listRooms(store.getState())).toEqual(['Den']);
    expect(storage.writeCount).toBe(0);
  });

  test('of a backup key also yields no store', async () => {
    const getItem = async key => {
      if (key.includes('unreadable')) {
        throw new Error('Backup read failed');
      }
      return SAMPLE_TEXT;
    };

    await expect(loadStore({getItem})).rejects.toThrow('Backup read failed');
  });
});

test.each([
  ['truncated JSON', 'unreadable', SAMPLE_TEXT.slice(0, -1)],
  ['an empty text', 'unreadable', ''],
  ['JSON null', 'unreadable', 'null'],
  ['a JSON array', 'unreadable', '[1]'],
  ['a missing version', 'unreadable', replaceSlices({_persist: {}})],
  ['version 0', 'unreadable', replaceSlices({_persist: {version: 0}})],
  ['a newer version', 'newerVersion', NEWER_TEXT],
])(
  '%s starts with the defaults and the problem "%s"',
  async (_, problem, text) => {
    const state = await loadState(text);

    expect(selectWorksheet(state)).toEqual(createWorksheet());
    expect(state.recovery.problem).toBe(problem);
  },
);

describe('one bad record costs only that record', () => {
  test.each([
    [
      'an invalid job',
      {jobs: [jobs[0], {...jobs[1], quantity: 0}, jobs[2]]},
      {jobs: [jobs[0], jobs[2]]},
    ],
    ['a repeated id', {jobs: [...jobs, {...jobs[0], room: 'Copy'}]}, {jobs}],
    [
      'invalid settings',
      {settings: {...settings, currency: 'EURO'}},
      {settings: createSettings({}, 'cm')},
    ],
    [
      'invalid materials',
      {materials: {...materials, wastePct: 101}},
      {materials: createMaterials({}, 'cm')},
    ],
  ])('%s', async (_, storedSlices, expectedSlices) => {
    const state = await loadState(replaceSlices(storedSlices));

    expect(selectWorksheet(state)).toEqual({
      jobs,
      materials,
      settings,
      ...expectedSlices,
    });
    expect(state.recovery.problem).toBe('partial');
  });

  test('a slice that is not JSON', async () => {
    const state = await loadState(
      JSON.stringify({...JSON.parse(SAMPLE_TEXT), settings: '{"unit":'}),
    );

    expect(selectWorksheet(state)).toMatchObject({jobs, materials});
  });

  test('a 501st job', async () => {
    const storedJobs = Array.from({length: 501}, () => createJob());

    const state = await loadState(replaceSlices({jobs: storedJobs}));

    expect(selectJobs(state)).toEqual(storedJobs.slice(0, 500));
    expect(state.recovery.problem).toBe('partial');
  });
});
