/* eslint-env jest */
/** Renders the whole app on in-memory services and operates it by role and name. */
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {readWorksheet} from '~services/storageService';
import App from '../../src/App';
import {createMemoryClipboard} from './memoryClipboard';
import {createMemoryStorage} from './memoryStorage';
import {createStoredWorksheet} from './worksheet';

jest.useFakeTimers();

export const advanceTime = milliseconds =>
  act(() => jest.advanceTimersByTimeAsync(milliseconds));

/** Runs pending writes and cut plans. */
export const flushWork = () => advanceTime(50);

export const launchApp = async (storage = createMemoryStorage()) => {
  const services = {
    storage,
    clipboard: createMemoryClipboard(),
    share: {share: jest.fn()},
    splash: {hide: jest.fn()},
  };
  render(<App services={services} />);
  await flushWork();
  await flushWork();
  return services;
};

export const launchWithJobs = async (jobs, otherRecords) =>
  launchApp(await createStoredWorksheet({jobs, ...otherRecords}));

/** The last match is the one in a dialog, if a dialog is open. */
export const getControl = (name, role = 'button') =>
  screen.getAllByRole(role, {name}).at(-1);

export const pressControl = async (name, role) => {
  fireEvent.press(getControl(name, role));
  await flushWork();
};

export const getField = label => screen.getByLabelText(label);

export const fillFields = textsByLabel => {
  for (const [label, text] of Object.entries(textsByLabel)) {
    fireEvent.changeText(getField(label), text);
  }
};

export const blurField = async label => {
  fireEvent(getField(label), 'blur');
  await flushWork();
};

/** Deletes a row the way a screen reader does. */
export const deleteRow = async name => {
  fireEvent(getControl(name), 'accessibilityAction', {
    nativeEvent: {actionName: 'delete'},
  });
  await flushWork();
};

export const readStoredWorksheet = async storage =>
  (await readWorksheet(storage)).worksheet;

/** Also silences the error that redux-persist logs for each failed write. */
export const failWrites = storage => {
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  storage.shouldFailWrites = true;
};

export const DEN_FIELDS = {
  Room: 'Den',
  'Frame width': '16',
  'Frame height': '20',
  'Artwork width': '12',
  'Artwork height': '16',
  'Mat border': '2',
  Quantity: '2',
};
