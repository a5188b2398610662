/**
 * Numbers the subsets of a small demand. A subset is an index in a mixed radix
 * with one digit for each size, so removing a part of it is a subtraction.
 */

const WORK_PER_SUBSET = 25;
const WORK_PER_PART = 2;

/**
 * Returns {digits, subsetCount, work}, where `work` is the cost of listing the
 * parts of every subset.
 */
export function createNumbering(demand) {
  const digits = [];
  let subsetCount = 1;
  let partCount = 1;
  demand.forEach((count, sizeIndex) => {
    if (count > 0) {
      digits.push({sizeIndex, stride: subsetCount, radix: count + 1});
      subsetCount *= count + 1;
      partCount *= ((count + 1) * (count + 2)) / 2;
    }
  });
  const work = subsetCount * WORK_PER_SUBSET + partCount * WORK_PER_PART;
  return {digits, subsetCount, work};
}

/** Lists the subsets of `subset` in increasing order, from the empty one. */
export function listParts(subset, digits, meter) {
  const parts = [0];
  for (let digitIndex = 0; digitIndex < digits.length; digitIndex++) {
    const {stride, radix} = digits[digitIndex];
    const addedCount = parts.length * (Math.floor(subset / stride) % radix);
    for (let index = 0; index < addedCount; index++) {
      parts.push(parts[index] + stride);
    }
  }
  meter.work += WORK_PER_SUBSET + parts.length * WORK_PER_PART;
  return parts;
}
