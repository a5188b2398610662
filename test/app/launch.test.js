import {screen} from '@testing-library/react-native';
import * as documents from '~estimate/documents';
import {WORKSHEET_KEY} from '~services/storageService';
import {
  advanceTime,
  launchApp,
  launchWithJobs,
  pressControl,
} from '../support/appDriver';
import {createMemoryStorage} from '../support/memoryStorage';
import {createJob, createStoredWorksheet} from '../support/worksheet';

const TRUNCATED_TEXT = '{"jobs":"[{\\"room\\":\\"De';

const launchWithTruncatedData = () =>
  launchApp(createMemoryStorage({[WORKSHEET_KEY]: TRUNCATED_TEXT}));

test('the launch screen stays up until a slow read completes', async () => {
  const storage = await createStoredWorksheet({jobs: [createJob()]});
  const getItem = async key => {
    await new Promise(resolve => setTimeout(resolve, 20_000));
    return storage.getItem(key);
  };
  const {splash} = await launchApp({...storage, getItem});
  await advanceTime(10_000);
  expect(splash.hide).not.toHaveBeenCalled();
  await advanceTime(10_000);
  expect(splash.hide).toHaveBeenCalledTimes(1);
  expect(screen.getByText('Den')).toBeVisible();
});

test('Retry opens the jobs after a rejected read', async () => {
  const storage = await createStoredWorksheet({jobs: [createJob()]});
  storage.shouldFailReads = true;
  await launchApp(storage);
  await pressControl('Retry');
  storage.shouldFailReads = false;
  await pressControl('Retry');
  expect(screen.getByText('Den')).toBeVisible();
  expect(storage.writeCount).toBe(0);
});

test('unreadable data gives an empty list and a notice', async () => {
  await launchWithTruncatedData();
  expect(screen.getByText("Your saved data couldn't be read")).toBeVisible();
  expect(screen.getByText('No frame jobs yet')).toBeVisible();
});

test('Settings shares the unreadable text', async () => {
  const {share} = await launchWithTruncatedData();
  await pressControl('Settings');
  await pressControl('Share data');
  expect(share.share).toHaveBeenCalledWith({message: TRUNCATED_TEXT});
});

test('Settings discards the unreadable text after a confirmation', async () => {
  const {storage} = await launchWithTruncatedData();
  await pressControl('Settings');
  await pressControl('Discard data');
  await pressControl('Discard');
  expect([...storage.entries.values()]).not.toContain(TRUNCATED_TEXT);
  expect(screen.queryByText('Unreadable data')).toBeNull();
});

test('a screen that throws offers a way back', async () => {
  await launchWithJobs([createJob()]);
  const spies = [
    jest.spyOn(console, 'error').mockImplementation(() => {}),
    jest.spyOn(documents, 'buildDocument').mockImplementation(() => {
      throw new Error('buildDocument failed');
    }),
  ];
  await pressControl('Receipt');
  spies.forEach(spy => spy.mockRestore());
  expect(screen.getByText("This screen couldn't be shown")).toBeVisible();
  await pressControl('Back');
  expect(screen.getByText('Den')).toBeVisible();
});
