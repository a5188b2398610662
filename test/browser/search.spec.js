import {openAppWithJobs} from './support/app';
import {expect, test} from './support/fixtures';
import {DEN_JOB, HALL_JOB} from './support/jobs';
import {
  getButton,
  getField,
  getJobRow,
  getJobRows,
  getLabeledValue,
  getText,
} from './support/locators';

const TEN_JOBS = [
  ...Array.from({length: 9}, (_, index) => ({
    ...HALL_JOB,
    room: `Hall ${index + 1}`,
  })),
  {...DEN_JOB, note: 'walnut, wire', project: 'Mill House'},
];

const QUERIES = {room: 'den', note: 'walnut', project: 'mill', size: '16x20'};

const searchJobs = async (page, query) => {
  await openAppWithJobs(page, TEN_JOBS);
  await getField(page, 'Search jobs').pressSequentially(query);
};

test('a short list has no search field', async ({page}) => {
  await openAppWithJobs(page, [DEN_JOB, HALL_JOB]);

  await expect(getJobRows(page)).toHaveCount(2);
  await expect(getField(page, 'Search jobs')).toBeHidden();
});

for (const [fieldName, query] of Object.entries(QUERIES)) {
  test(`search finds a job by its ${fieldName}`, async ({page}) => {
    await searchJobs(page, query);

    await expect(getJobRows(page)).toHaveText([/^Den/]);
  });
}

test('search leaves the totals unchanged', async ({page}) => {
  await searchJobs(page, 'den');

  await expect(getText(page, /^1 job found/)).toBeVisible();
  await expect(getLabeledValue(page, 'Frames')).toHaveText('11');
  await expect(getLabeledValue(page, 'Estimated cost')).toHaveText('$113.00');
});

test('Clear brings the other rows back', async ({page}) => {
  await searchJobs(page, 'den');
  await expect(getJobRow(page, 'Hall 1')).toBeHidden();

  await getButton(page, 'Clear').tap();

  await expect(getJobRow(page, 'Hall 1')).toBeVisible();
});

test('the field keeps focus when the list scrolls without a drag', async ({
  page,
}) => {
  await searchJobs(page, 'hall');

  await getJobRow(page, 'Hall 5').evaluate(
    row =>
      new Promise(resolve => {
        document.addEventListener('scrollend', resolve, {capture: true});
        row.scrollIntoView();
      }),
  );

  await expect(getField(page, 'Search jobs')).toBeFocused();
});
