import {openApp, openScreen} from './support/app';
import {copyText} from './support/clipboard';
import {expect, test} from './support/fixtures';
import {
  getButton,
  getCutPlanLink,
  getDocumentBlocks,
  getJobRows,
  getSheetDiagrams,
  getTab,
  getText,
} from './support/locators';

// Distances in viewport heights.
const MAX_RENDER_DISTANCE = 5;
const SCROLL_DISTANCE = 12;
// A FlatList never unmounts its initial items.
const MAX_INITIAL_ITEM_COUNT = 6;

const countDistantItems = items =>
  items.evaluateAll(
    (elements, maxDistance) =>
      elements
        .map(element => element.getBoundingClientRect())
        .filter(
          ({top, bottom}) =>
            Math.max(top - innerHeight, -bottom) > maxDistance * innerHeight,
        ).length,
    MAX_RENDER_DISTANCE,
  );

/** Scrolls to the last rendered item until the first is SCROLL_DISTANCE away. */
const scrollThroughItems = items =>
  expect
    .poll(
      () =>
        items.evaluateAll(elements => {
          elements.at(-1).scrollIntoView();
          return -elements[0].getBoundingClientRect().top / innerHeight;
        }),
      {intervals: [100]},
    )
    .toBeGreaterThan(SCROLL_DISTANCE);

const expectVirtualizedList = async items => {
  await expect(items.first()).toBeVisible();
  expect(await countDistantItems(items)).toBe(0);

  await scrollThroughItems(items);

  await expect
    .poll(() => countDistantItems(items))
    .toBeLessThanOrEqual(MAX_INITIAL_ITEM_COUNT);
};

test.beforeEach(({page}) => openApp(page, '/?sample=full'));

test('the list of 500 jobs renders only rows near the screen', async ({
  page,
}) => {
  await expectVirtualizedList(getJobRows(page));
});

test('the receipt renders only text near the screen', async ({page}) => {
  await openScreen(page, 'Receipt');

  await expectVirtualizedList(getDocumentBlocks(page));
});

test('the cut plan renders only sheets near the screen', async ({page}) => {
  await getCutPlanLink(page).tap();
  await getTab(page, /^Glass/).tap();

  await expectVirtualizedList(getSheetDiagrams(page));
});

test('Copy includes the jobs that the receipt has not rendered', async ({
  page,
}) => {
  await openScreen(page, 'Receipt');

  const receipt = await copyText(page);

  expect(receipt.match(/ × frame /g)).toHaveLength(500);
});

test('hundreds of warnings leave the receipt on the first screen', async ({
  page,
}) => {
  await openScreen(page, 'Receipt');

  await expect(getText(page, /^\d{3} warnings$/)).toBeInViewport();
  await expect(getDocumentBlocks(page).first()).toBeInViewport();
});

test('Add job is disabled with a note at 500 jobs', async ({page}) => {
  await expect(getButton(page, 'Add job')).toBeDisabled();
  await expect(getText(page, /^The limit is 500 jobs/)).toBeVisible();
});
