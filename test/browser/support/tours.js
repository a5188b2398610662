/**
 * Tours that together visit every screen, sheet and dialog, except the render
 * error fallback and the multipart export sheet, which only Android shows.
 * `launchApp(page)` loads the app. `visitViews(page, inspectView)` then awaits
 * `inspectView(viewName)` in each view.
 */
import {WORKSHEET_KEY} from '~services/storageService';
import {
  openApp,
  openAppWithJobs,
  openScreen,
  returnToJobs,
  seedStorageItem,
} from './app';
import {fillFields, startJob} from './editor';
import {expect} from './fixtures';
import {
  getAlert,
  getButton,
  getCutPlanLink,
  getDialog,
  getField,
  getHeading,
  getJobRows,
  getRadio,
  getTab,
  getText,
} from './locators';
import {disableToastTimeouts} from './toasts';

const LONGEST_ROOM = 'Upstairs landing beside the music window';
const LONGEST_PROJECT = 'Harbour Museum members winter exhibition';
const LONGEST_COLOR = 'Warm antique white with a charcoal bevel';

const LARGEST_JOB = {
  room: LONGEST_ROOM,
  project: LONGEST_PROJECT,
  mountStyle: 'doubleMat',
  frame: '20.0625x24.0625',
  art: '15.1875x19.6875',
  border: '2.3125',
  quantity: '999',
  framePrice: '99999',
  matColor: LONGEST_COLOR,
  note: 'Walnut moulding, wire and bumpers; the signature must stay visible.',
};

// Eleven of the largest job bring the total to ten digits.
const EXTREME_JOBS = [
  LARGEST_JOB,
  {...LARGEST_JOB, isDone: true},
  {room: 'W'.repeat(40), frame: '30x40', art: '25x35', border: '3'},
  ...Array(10).fill(LARGEST_JOB),
];

const PASTED_ROWS = [
  'Room,Frame,Artwork,Border,Qty,Supplier',
  `${LONGEST_ROOM},16x20,11x14,2.5,2,none`,
  'Den,16x20,12x16,9,2.5,none',
].join('\n');

const launchWithExtremeJobs = async page => {
  await disableToastTimeouts(page);
  await openAppWithJobs(page, EXTREME_JOBS);
  await expect(getText(page, /^\$\d(,\d{3}){3}\.\d\d !$/)).toBeVisible();
};

/** Inspects the open sheet or dialog `title`, then closes it with Escape. */
const inspectDialog = async (page, title, inspectView) => {
  const dialog = getDialog(page, title);
  await expect(dialog).toBeVisible();
  await inspectView(title);
  await page.keyboard.press('Escape');
  await expect(dialog).toBeHidden();
};

const visitEmptyViews = async (page, inspectView) => {
  await inspectView('empty list');
  await openScreen(page, 'Receipt');
  await inspectView('empty receipt');
  await returnToJobs(page);
  await startJob(page);
  await expect(getHeading(page, 'New job')).toBeVisible();
  await inspectView('new job');
};

const visitJobList = async (page, inspectView) => {
  await inspectView('all jobs');
  await getRadio(page, new RegExp(LONGEST_PROJECT)).tap();
  await getField(page, 'Search jobs').fill('landing');
  await inspectView('search in a project');
  await getButton(page, 'Project options').tap();
  await inspectDialog(page, LONGEST_PROJECT, inspectView);
  await getJobRows(page).first().tap();
  await getButton(page, 'Delete').tap();
  await expect(getAlert(page, '1 job deleted')).toBeInViewport({ratio: 1});
  await inspectView('Undo toast');
};

const visitEditor = async (page, inspectView) => {
  await getJobRows(page).first().tap();
  await getButton(page, 'Standard sizes').tap();
  await inspectDialog(page, 'Frame size', inspectView);
  await getButton(page, 'Find a frame').tap();
  await inspectDialog(page, 'Frames for this artwork', inspectView);
  await getButton(page, 'Top and bottom borders').tap();
  await getButton(page, /^More options/).tap();
  await fillFields(page, {Quantity: '2.5', 'Bottom weight': '0.5'});
  await inspectView('every field, an error and the fraction keys');
  await getButton(page, 'Cancel').tap();
  await inspectDialog(page, 'Discard changes?', inspectView);
};

const visitMaterials = async (page, inspectView) => {
  await openScreen(page, 'Materials');
  await getButton(page, /^Cut width and edge trim/)
    .first()
    .tap();
  await fillFields(page, {'Pack price': '99999', Waste: '101'});
  await inspectView('materials');
  await getButton(page, /Standard .*sizes/)
    .first()
    .tap();
  await inspectDialog(page, 'Mat board size', inspectView);
  await getButton(page, 'Reset').tap();
  await inspectDialog(page, 'Reset materials?', inspectView);
};

const visitReceipt = async (page, inspectView) => {
  await openScreen(page, 'Receipt');
  await getButton(page, 'Totals at a glance').tap();
  await inspectView('receipt and totals');
  await getTab(page, 'Cut list').tap();
  await inspectView('cut list');
};

const visitCutPlan = async (page, inspectView) => {
  await getCutPlanLink(page).tap();
  await getTab(page, /^Mat/).tap();
  await inspectView('mat colours');
  await getTab(page, /^Glass/).tap();
  await inspectView('an oversize piece');
};

const visitSettings = async (page, inspectView) => {
  await openScreen(page, 'Settings');
  await inspectView('settings');
  await getButton(page, 'Delete all jobs').tap();
  await inspectDialog(page, 'Delete all jobs?', inspectView);
  await openScreen(page, 'Licences');
  await page.getByRole('button', {expanded: false}).first().tap();
  await inspectView('licences');
};

const visitPasteJobs = async (page, inspectView) => {
  await openScreen(page, 'Paste jobs');
  await inspectView('no pasted rows');
  await getField(page, 'Pasted rows').fill(PASTED_ROWS);
  await expect(getHeading(page, 'Row 3 · Den')).toBeVisible();
  await inspectView('valid and invalid rows');
  await getButton(page, 'Add jobs').tap();
  await inspectDialog(page, 'Leave out 1 row?', inspectView);
};

const launchWithCorruptStorage = async page => {
  await seedStorageItem(page, WORKSHEET_KEY, '{"jobs":');
  await openApp(page);
};

const visitRecovery = async (page, inspectView) => {
  await expect(getAlert(page, "couldn't be read")).toBeVisible();
  await inspectView('recovery notice');
  await openScreen(page, 'Settings');
  await inspectView('unreadable data in Settings');
  await getButton(page, 'Discard data').tap();
  await inspectDialog(page, 'Discard unreadable data?', inspectView);
};

const launchWithFailingStorage = async page => {
  await page.addInitScript(() => {
    Storage.prototype.getItem = key => {
      throw new Error(`Injected failure of getItem("${key}")`);
    };
  });
  await page.goto('/');
  await expect(getHeading(page, "Couldn't open your jobs")).toBeVisible();
};

const visitLoadError = async (page, inspectView) => {
  await getButton(page, 'Retry').tap();
  await expect(getAlert(page, 'Tried 2 times')).toBeVisible();
  await inspectView('load error');
};

export const TOURS = [
  ['the empty app', openApp, visitEmptyViews],
  ['Jobs', launchWithExtremeJobs, visitJobList],
  ['the job editor', launchWithExtremeJobs, visitEditor],
  ['Materials', launchWithExtremeJobs, visitMaterials],
  ['Receipt', launchWithExtremeJobs, visitReceipt],
  ['Cut plan', launchWithExtremeJobs, visitCutPlan],
  ['Settings', launchWithExtremeJobs, visitSettings],
  ['Paste jobs', openApp, visitPasteJobs],
  ['data recovery', launchWithCorruptStorage, visitRecovery],
  ['the load error', launchWithFailingStorage, visitLoadError],
].map(([name, launchApp, visitViews]) => ({name, launchApp, visitViews}));
