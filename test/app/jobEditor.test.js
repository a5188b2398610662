import {fireEvent, screen} from '@testing-library/react-native';
import {
  DEN_FIELDS,
  fillFields,
  flushWork,
  getControl,
  getField,
  launchApp,
  launchWithJobs,
  pressControl,
  readStoredWorksheet,
} from '../support/appDriver';
import {createJob} from '../support/worksheet';

const openNewJob = async () => {
  const services = await launchApp();
  await pressControl('Add job');
  return services;
};

const openDenJob = async inputs => {
  const services = await launchWithJobs([createJob(inputs)]);
  await pressControl(/Den/);
  return services;
};

test('an untouched form shows no error and says what is missing', async () => {
  await openNewJob();
  expect(screen.queryByText(/is required/)).toBeNull();
  expect(screen.getByText(/^To save, enter room, frame width/)).toBeVisible();
  expect(getControl('Save')).toBeDisabled();
});

test('an emptied field shows that it is required', async () => {
  await openDenJob();
  fillFields({Room: ' '});
  expect(screen.getByText('Room is required')).toBeVisible();
});

test('Save stores the job and returns to the list', async () => {
  const {storage} = await openNewJob();
  fillFields(DEN_FIELDS);
  await pressControl('Save');
  expect(screen.getByText('$46.00')).toBeVisible();
  expect((await readStoredWorksheet(storage)).jobs).toMatchObject([
    {room: 'Den', frameW: 16, frameH: 20, border: 2, quantity: 2},
  ]);
});

test('a double tap on Save stores one job', async () => {
  const {storage} = await openNewJob();
  fillFields(DEN_FIELDS);
  fireEvent.press(getControl('Save'));
  fireEvent.press(getControl('Save'));
  await flushWork();
  expect((await readStoredWorksheet(storage)).jobs).toHaveLength(1);
});

test.each(['Cancel', 'Back'])(
  '%s asks before discarding an edit',
  async name => {
    await openDenJob();
    fillFields({Quantity: '3'});
    await pressControl(name);
    await pressControl('Keep editing');
    expect(getField('Quantity')).toHaveDisplayValue('3');
  },
);

test('a confirmed discard stores nothing', async () => {
  const {storage} = await openDenJob();
  fillFields({Quantity: '3'});
  await pressControl('Cancel');
  await pressControl('Discard');
  expect(screen.getByText('× 2')).toBeVisible();
  expect(storage.writeCount).toBe(0);
});

test('retyping 2 as 2.0 is not an edit', async () => {
  await openDenJob();
  fillFields({'Mat border': '2.0'});
  await pressControl('Cancel');
  expect(getControl('Add job')).toBeVisible();
});

test('the typed border returns when the style is switched back', async () => {
  await openDenJob();
  fillFields({'Mat border': '2 1/4'});
  await pressControl('Float', 'radio');
  expect(screen.queryByLabelText('Mat border')).toBeNull();
  await pressControl('Matted', 'radio');
  expect(getField('Mat border')).toHaveDisplayValue('2 1/4');
});

test('Duplicate stores a copy of the values on screen and opens it', async () => {
  const {storage} = await openDenJob();
  fillFields({Quantity: '5'});
  await pressControl('Duplicate');
  expect(getField('Room')).toHaveDisplayValue('Den (copy)');
  expect((await readStoredWorksheet(storage)).jobs).toMatchObject([
    {room: 'Den', quantity: 2},
    {room: 'Den (copy)', quantity: 5},
  ]);
});

test('Delete removes the job and offers Undo', async () => {
  await openDenJob();
  await pressControl('Delete');
  expect(screen.getByText('No frame jobs yet')).toBeVisible();
  await pressControl('Undo');
  expect(screen.getByText('Den')).toBeVisible();
});

test('a job marked done leaves the totals until it is reopened', async () => {
  await openDenJob();
  await pressControl('Mark done');
  expect(screen.getByText('$0.00')).toBeVisible();
  await pressControl(/Den/);
  await pressControl('Reopen');
  expect(screen.getByText('$46.00')).toBeVisible();
});

test('a ready-made frame costs only its mat board', async () => {
  await openDenJob();
  await pressControl(/More options/);
  await pressControl(/Ready-made/, 'checkbox');
  await pressControl('Save');
  expect(screen.getByText('$12.00')).toBeVisible();
});

test('the stepper changes the quantity and stops at 1', async () => {
  await openDenJob();
  await pressControl('One fewer');
  expect(getField('Quantity')).toHaveDisplayValue('1');
  expect(getControl('One fewer')).toBeDisabled();
});

test('a room already used is offered as a suggestion', async () => {
  await launchWithJobs([createJob({room: 'Living room'})]);
  await pressControl('Add job');
  fillFields({Room: 'liv'});
  await pressControl('Living room');
  expect(getField('Room')).toHaveDisplayValue('Living room');
});

test('Fit to artwork says why it cannot fit', async () => {
  await openDenJob({artW: 30});
  await pressControl('Fit to artwork');
  expect(
    screen.getByText('The artwork is larger than the frame'),
  ).toBeVisible();
});

test('editing a note in the other unit keeps the typed lengths', async () => {
  const a4Job = createJob({frameW: 21, frameH: 29.7}, 'cm');
  await launchWithJobs([a4Job]);
  const switchUnit = async name => {
    await pressControl('Settings');
    await pressControl(name, 'radio');
    await pressControl('Back');
  };
  await switchUnit('Inches');
  await pressControl(/Den/);
  fillFields({'Shop note': 'oak'});
  await pressControl('Save');
  await switchUnit('Centimetres');
  expect(screen.getByText('Frame 21×29.7')).toBeVisible();
});
