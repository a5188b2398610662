import {openApp, waitForJobsScreen} from './support/app';
import {createSizeFields, expectFields, startJob} from './support/editor';
import {expect, test} from './support/fixtures';
import {
  getAlert,
  getButton,
  getDialog,
  getField,
  getJobRow,
  getLabeledValue,
  getRadio,
  getText,
} from './support/locators';

const MAX_TAP_COUNT = 8;

/** Returns a handle to an object whose `count` is the number of taps since this call. */
const startTapCounter = page =>
  page.evaluateHandle(() => {
    const counter = {count: 0};
    window.addEventListener('pointerdown', () => counter.count++, {
      capture: true,
    });
    return counter;
  });

const openFrameSuggestions = async page => {
  await startJob(page, {
    'Artwork width': '8',
    'Artwork height': '10',
    'Mat border': '1.5',
  });
  await getButton(page, 'Find a frame').tap();
  return getDialog(page, 'Frames for this artwork');
};

test.beforeEach(({page}) => openApp(page));

test('Fit to artwork sets the borders of an 8×10 in an 11×14 frame', async ({
  page,
}) => {
  await startJob(page, createSizeFields('11x14', '8x10'));

  await getButton(page, 'Fit to artwork').tap();

  await expectFields(page, {
    'Mat border': '1.75',
    'Top border': '2.25',
    'Bottom border': '2.25',
  });
  await expect(getLabeledValue(page, 'Opening')).toHaveText('7.5×9.5 in');
  await expect(getText(page, '0.25 left and right')).toBeVisible();
  await expect(getText(page, '0.25 top and bottom')).toBeVisible();
});

test('an 8×10 in an 11×14 frame is saved in at most 8 taps, typing only the room', async ({
  page,
}) => {
  const tapCounter = await startTapCounter(page);

  await getButton(page, 'Add job').tap();
  await getField(page, 'Room').tap();
  await page.keyboard.type('Hall');
  await getButton(page, 'Standard sizes').tap();
  await getButton(getDialog(page, 'Frame size'), '11×14').tap();
  await getButton(getDialog(page, 'Artwork size'), '8×10').tap();
  await getButton(page, 'Fit to artwork').tap();
  await getButton(page, 'Save').tap();
  await waitForJobsScreen(page);

  const {count: tapCount} = await tapCounter.jsonValue();
  expect(tapCount).toBeGreaterThan(0);
  expect(tapCount).toBeLessThanOrEqual(MAX_TAP_COUNT);
  await expect(getJobRow(page, 'Hall')).toHaveAccessibleName(
    'Hall Matted Frame 11×14 Opening 7.5×9.5 × 1',
  );
});

test('Fit to artwork says why it cannot fit artwork larger than the frame', async ({
  page,
}) => {
  await startJob(page, createSizeFields('8x10', '11x14'));

  await getButton(page, 'Fit to artwork').tap();

  await expect(getAlert(page, 'larger than the frame')).toBeVisible();
  await expect(getField(page, 'Mat border')).toBeEmpty();
});

test('a bottom weight moves the opening up and keeps its size', async ({
  page,
}) => {
  await startJob(page, createSizeFields('11x14', '8x10'));
  await getButton(page, 'Fit to artwork').tap();

  await getField(page, 'Bottom weight').pressSequentially('0.5');

  await expectFields(page, {
    'Mat border': '1.75',
    'Top border': '2',
    'Bottom border': '2.5',
  });
  await expect(getLabeledValue(page, 'Opening')).toHaveText('7.5×9.5 in');
});

test('Find a frame offers the exact size and the nearest standard frames', async ({
  page,
}) => {
  const dialog = await openFrameSuggestions(page);

  await expect(getButton(dialog, /Borders/)).toHaveText([
    /^10.5×12.5 in · exact size/,
    /^11×14 in/,
    /^11×17 in/,
    /^12×16 in/,
  ]);
});

test('choosing a suggested frame widens the borders around the same opening', async ({
  page,
}) => {
  const dialog = await openFrameSuggestions(page);

  await getButton(dialog, /^11×14 in/).tap();

  await expectFields(page, {
    ...createSizeFields('11x14', '8x10'),
    'Mat border': '1.75',
    'Top border': '2.25',
  });
  await expect(getLabeledValue(page, 'Opening')).toHaveText('7.5×9.5 in');
});

test('a double mat shows both openings', async ({page}) => {
  await startJob(page, {
    ...createSizeFields('11x14', '5.5x8.5'),
    'Mat border': '3',
  });

  await getRadio(page, 'Double mat').tap();

  await expect(getLabeledValue(page, 'Inner opening')).toHaveText('5×8 in');
  await expect(getLabeledValue(page, 'Top mat opening 5.5×8.5 in')).toHaveText(
    'Borders 2.75',
  );
});
