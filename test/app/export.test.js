import {screen} from '@testing-library/react-native';
import * as exportService from '~services/exportService';
import {launchWithJobs, pressControl} from '../support/appDriver';
import {createJob} from '../support/worksheet';

const openReceipt = async () => {
  const services = await launchWithJobs([createJob()]);
  await pressControl('Receipt');
  return services;
};

const getPreviewText = () =>
  screen.getByTestId('document-block').props.children;

test('Copy writes the previewed text', async () => {
  const {clipboard} = await openReceipt();
  await pressControl('Copy');
  expect(clipboard.text).toBe(getPreviewText());
  expect(screen.getByText('Copied')).toBeOnTheScreen();
});

test('a clipboard that throws shows "Copy failed"', async () => {
  const {clipboard} = await openReceipt();
  clipboard.shouldFail = true;
  await pressControl('Copy');
  expect(screen.getByText('Copy failed')).toBeOnTheScreen();
});

test('Share sends the previewed text', async () => {
  const {share} = await openReceipt();
  await pressControl('Share');
  expect(share.share).toHaveBeenCalledWith({message: getPreviewText()});
});

test('a rejected share is reported', async () => {
  const {share} = await openReceipt();
  share.share.mockRejectedValue(new Error('share failed'));
  await pressControl('Share');
  expect(screen.getByText(/Couldn't share/)).toBeOnTheScreen();
});

test('a table past the share limit is offered in parts with headers', async () => {
  const {createShareTarget} = exportService;
  jest
    .spyOn(exportService, 'createShareTarget')
    .mockImplementationOnce(share => ({
      ...createShareTarget(share),
      maxLength: 1,
    }));
  const {share} = await launchWithJobs([
    createJob(),
    createJob({room: 'Hall'}),
  ]);
  await pressControl('Settings');
  await pressControl('Share all jobs');
  await pressControl('Share part 2');
  expect(share.share.mock.calls).toEqual([
    [{message: expect.stringMatching(/^Room\t.*\r?\nHall\t.*$/)}],
  ]);
});

test('Copy writes a long document whole although its preview is partial', async () => {
  const jobs = Array.from({length: 60}, () =>
    createJob({note: 'n'.repeat(200)}),
  );
  const {clipboard} = await launchWithJobs(jobs);
  await pressControl('Receipt');
  await pressControl('Cut list', 'tab');
  await pressControl('Copy');
  expect(clipboard.text.match(/outer size/g)).toHaveLength(60);
  expect(clipboard.text).toMatch(/shop requirements\.$/);
});
