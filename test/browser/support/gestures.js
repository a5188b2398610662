/** Swipes to the left, from near the right edge of an element. */
const LONG_SWIPE_DISTANCE = 260;
export const SHORT_SWIPE_DISTANCE = 70;

const STEP_COUNT = 10;
const EDGE_INSET = 20;
const TOUCH_REST_SECONDS = 0.2;

const listSwipePoints = async (locator, distance) => {
  const box = await locator.boundingBox();
  return Array.from({length: STEP_COUNT + 1}, (_, index) => ({
    x: box.x + box.width - EDGE_INSET - (distance * index) / STEP_COUNT,
    y: box.y + box.height / 2,
  }));
};

export const swipeByTouch = async (locator, distance = LONG_SWIPE_DISTANCE) => {
  const page = locator.page();
  const [startPoint, ...movePoints] = await listSwipePoints(locator, distance);
  const client = await page.context().newCDPSession(page);
  const dispatchTouch = (type, touchPoints, timestamp) =>
    client.send('Input.dispatchTouchEvent', {type, touchPoints, timestamp});

  // The timestamps make the touch rest before it ends. Otherwise Chromium starts
  // a fling and uses the next tap only to cancel it.
  const endTimestamp = Date.now() / 1000;
  const moveTimestamp = endTimestamp - TOUCH_REST_SECONDS;
  await dispatchTouch('touchStart', [startPoint], moveTimestamp);
  for (const point of movePoints) {
    await dispatchTouch('touchMove', [point], moveTimestamp);
  }
  await dispatchTouch('touchEnd', [], endTimestamp);
};

export const swipeByMouse = async (locator, distance = LONG_SWIPE_DISTANCE) => {
  const {mouse} = locator.page();
  const [startPoint, ...movePoints] = await listSwipePoints(locator, distance);

  await mouse.move(startPoint.x, startPoint.y);
  await mouse.down();
  for (const point of movePoints) {
    await mouse.move(point.x, point.y);
  }
  await mouse.up();
};
