/**
 * Drags to the left from near the right edge of an element. Each drag function
 * leaves the pointer down and returns a function that releases it.
 */
export const LONG_SWIPE_DISTANCE = 260;
export const SHORT_SWIPE_DISTANCE = 70;

const STEP_COUNT = 10;
const EDGE_INSET = 20;
const TOUCH_REST_SECONDS = 0.2;

const listDragPoints = async (locator, distance) => {
  const box = await locator.boundingBox();
  return Array.from({length: STEP_COUNT + 1}, (_, index) => ({
    x: box.x + box.width - EDGE_INSET - (distance * index) / STEP_COUNT,
    y: box.y + box.height / 2,
  }));
};

export const dragByTouch = async (locator, distance) => {
  const page = locator.page();
  const [startPoint, ...movePoints] = await listDragPoints(locator, distance);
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
  return () => dispatchTouch('touchEnd', [], endTimestamp);
};

export const dragByMouse = async (locator, distance) => {
  const {mouse} = locator.page();
  const [startPoint, ...movePoints] = await listDragPoints(locator, distance);

  await mouse.move(startPoint.x, startPoint.y);
  await mouse.down();
  for (const point of movePoints) {
    await mouse.move(point.x, point.y);
  }
  return () => mouse.up();
};

export const swipeByTouch = async locator => {
  const releasePointer = await dragByTouch(locator, LONG_SWIPE_DISTANCE);
  await releasePointer();
};
