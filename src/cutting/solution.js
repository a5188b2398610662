/**
 * A pattern is the content of one sheet: {layout, usage, area, key}. `usage`
 * lists {sizeIndex, count} by increasing index, and `key` identifies that list.
 * A solution is a list of entries {pattern, count}. A demand is an array that
 * holds a number of copies for each size.
 */

const WORK_PER_NODE = 6;
const WORK_PER_SIZE = 25;

function listUsage(layout, meter) {
  const countsBySize = new Map();
  const stack = [{node: layout, count: 1}];
  while (stack.length > 0) {
    const {node, count} = stack.pop();
    const {children, sizeIndex} = node;
    if (children === null) {
      countsBySize.set(sizeIndex, (countsBySize.get(sizeIndex) ?? 0) + count);
      continue;
    }
    // A grid repeats one child object, which is visited once.
    for (let index = 0; index < children.length; index++) {
      if (index > 0 && children[index] === children[index - 1]) {
        stack[stack.length - 1].count += count;
      } else {
        stack.push({node: children[index], count});
      }
    }
    meter.work += children.length * WORK_PER_NODE;
  }
  const usage = [];
  countsBySize.forEach((count, sizeIndex) => usage.push({sizeIndex, count}));
  return usage.sort((a, b) => a.sizeIndex - b.sizeIndex);
}

export function createPattern(layout, {problem, meter}) {
  const usage = listUsage(layout, meter);
  let area = 0;
  let key = '';
  for (const {sizeIndex, count} of usage) {
    area += problem.sizes[sizeIndex].area * count;
    key += `${sizeIndex}x${count},`;
  }
  meter.work += usage.length * WORK_PER_SIZE;
  return {layout, usage, area, key};
}

export const countSheets = solution =>
  solution.reduce((sum, entry) => sum + entry.count, 0);

export const getDemand = problem => problem.sizes.map(size => size.count);

/** Returns how often `pattern` can be cut without exceeding `demand`. */
export const countRepeats = (pattern, demand) =>
  pattern.usage.reduce(
    (minimum, {sizeIndex, count}) =>
      Math.min(minimum, Math.floor(demand[sizeIndex] / count)),
    Infinity,
  );

/** Subtracts `sheetCount` sheets of `pattern` from `demand`, in place. */
export function subtractPattern(demand, pattern, sheetCount) {
  for (const {sizeIndex, count} of pattern.usage) {
    demand[sizeIndex] -= count * sheetCount;
  }
}

/** Merges the entries whose patterns hold the same pieces. */
export function mergeEntries(solution) {
  const entriesByKey = new Map();
  for (const {pattern, count} of solution) {
    const previousCount = entriesByKey.get(pattern.key)?.count ?? 0;
    entriesByKey.set(pattern.key, {pattern, count: previousCount + count});
  }
  return Array.from(entriesByKey.values());
}
