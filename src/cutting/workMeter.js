/**
 * Counts effort in work units instead of time, so that every device computes
 * the same plan. One unit is about one iteration of a simple inner loop.
 */

const WORK_PER_SLICE = 20000;

export const createWorkMeter = () => ({work: 0, sliceEnd: WORK_PER_SLICE});

/** Returns true once per slice of work. The calling generator then yields. */
export function shouldYield(meter) {
  if (meter.work < meter.sliceEnd) {
    return false;
  }
  meter.sliceEnd = meter.work + WORK_PER_SLICE;
  return true;
}

/** Runs all the slices of `generator` and returns its result. */
export function drainGenerator(generator) {
  let step = generator.next();
  while (!step.done) {
    step = generator.next();
  }
  return step.value;
}
