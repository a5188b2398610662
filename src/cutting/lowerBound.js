/**
 * Lower bounds on the number of sheets.
 *
 * A dual feasible function rescales lengths so that any lengths that fit along
 * a side still fit. After rescaling both sides, the total area is again a lower
 * bound, and often a higher one: a length above half the side can count as the
 * whole side. Each piece counts in the orientation that gives it less area.
 */

import {shouldYield} from './workMeter';

const RELATIVE_TOLERANCE = 1e-10;
const MAX_THRESHOLD_COUNT = 24;
const WORK_PER_SIZE = 14;

/** Rounds up, allowing for floating-point error so that a bound stays valid. */
export const roundBoundUp = value =>
  Math.ceil(value * (1 - RELATIVE_TOLERANCE));

export const getAreaBound = ({w, h, sizes}) =>
  roundBoundUp(
    sizes.reduce((sum, size) => sum + size.area * size.count, 0) / (w * h),
  );

/** Drops lengths below `threshold` and extends those that leave less. */
const createClampingFunction = (side, threshold) => length => {
  if (length > side - threshold) {
    return 1;
  }
  return length < threshold ? 0 : length / side;
};

/** Counts the multiples of `threshold` that a length occupies or excludes. */
const createCountingFunction = (side, threshold) => length => {
  const capacity = Math.floor(side / threshold);
  if (2 * length === side) {
    return 0.5;
  }
  return 2 * length < side
    ? Math.floor(length / threshold) / capacity
    : 1 - Math.floor((side - length) / threshold) / capacity;
};

/** Returns evenly sampled piece lengths of at most half the longer side. */
function listThresholds({w, h, sizes}) {
  const halfSide = Math.max(w, h) / 2;
  const lengths = Array.from(new Set(sizes.flatMap(size => [size.w, size.h])))
    .filter(length => length < halfSide)
    .concat(halfSide)
    .sort((a, b) => b - a);
  const step = Math.ceil(lengths.length / MAX_THRESHOLD_COUNT);
  return lengths.filter((_, index) => index % step === 0);
}

function getScaledBound(createFunction, threshold, {problem, meter}) {
  const {w, h, sizes} = problem;
  const scaleWidth = createFunction(w, Math.min(threshold, w / 2));
  const scaleHeight = createFunction(h, Math.min(threshold, h / 2));
  const minCountedLength = Math.min(threshold, w / 2, h / 2);
  let area = 0;
  for (let index = 0; index < sizes.length; index++) {
    const size = sizes[index];
    if (size.w >= minCountedLength) {
      const uprightArea =
        size.h <= h ? scaleWidth(size.w) * scaleHeight(size.h) : Infinity;
      const rotatedArea =
        size.h <= w ? scaleWidth(size.h) * scaleHeight(size.w) : Infinity;
      area += size.count * Math.min(uprightArea, rotatedArea);
      meter.work += WORK_PER_SIZE;
    }
  }
  meter.work += WORK_PER_SIZE + sizes.length;
  return roundBoundUp(area);
}

/** Returns the best bound found, stopping early at `upperBound`. */
export function* findDualFeasibleBound(upperBound, context) {
  const {problem, meter} = context;
  let bound = getAreaBound(problem);
  const thresholds = bound < upperBound ? listThresholds(problem) : [];
  for (
    let index = 0;
    index < thresholds.length && bound < upperBound;
    index++
  ) {
    bound = Math.max(
      bound,
      getScaledBound(createClampingFunction, thresholds[index], context),
      getScaledBound(createCountingFunction, thresholds[index], context),
    );
    if (shouldYield(meter)) {
      yield;
    }
  }
  return bound;
}
