/**
 * A pattern is the content of one sheet: {layout, usage, area, pieceCount, key}. `usage`
 * lists {sizeIndex, count} by increasing index, and `key` identifies that list.
 * A solution is a list of entries {pattern, count}. A demand is an array that
 * holds a number of copies for each size.
 */

const WORK_PER_NODE = 6;
const WORK_PER_SIZE = 25;
const WORK_PER_MERGED_ENTRY = 8;
const WORK_PER_SORTED_ENTRY = 25;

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
  let pieceCount = 0;
  let key = '';
  for (const {sizeIndex, count} of usage) {
    area += problem.sizes[sizeIndex].area * count;
    pieceCount += count;
    key += `${sizeIndex}x${count},`;
  }
  meter.work += usage.length * WORK_PER_SIZE;
  return {layout, usage, area, pieceCount, key};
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

/** Adds the pieces of `sheetCount` sheets to `demand`, in place. */
export function addToDemand(demand, pattern, sheetCount) {
  for (const {sizeIndex, count} of pattern.usage) {
    demand[sizeIndex] += count * sheetCount;
  }
}

/** Returns the demand that one sheet of each of `patterns` satisfies. */
export function sumDemand(patterns, problem) {
  const demand = new Array(problem.sizes.length).fill(0);
  patterns.forEach(pattern => addToDemand(demand, pattern, 1));
  return demand;
}

export const countPieces = demand =>
  demand.reduce((sum, count) => sum + count, 0);

/** Returns the value of `pattern`, given that of one piece of each size. */
export function getPatternValue({usage}, values) {
  let sum = 0;
  for (let index = 0; index < usage.length; index++) {
    sum += usage[index].count * values[usage[index].sizeIndex];
  }
  return sum;
}

/** Merges the entries whose patterns hold the same pieces. */
export function mergeEntries(solution, meter) {
  const entriesByKey = new Map();
  for (const {pattern, count} of solution) {
    const previousCount = entriesByKey.get(pattern.key)?.count ?? 0;
    entriesByKey.set(pattern.key, {pattern, count: previousCount + count});
  }
  meter.work += solution.length * WORK_PER_MERGED_ENTRY;
  return Array.from(entriesByKey.values());
}

/** Returns `solution` with one more sheet for each non-empty layout. */
export function addLayouts(solution, layouts, context) {
  const entries = [];
  layouts.forEach((layout, index) => {
    if (layout === null) {
      return;
    }
    if (layout === layouts[index - 1]) {
      entries[entries.length - 1].count++;
    } else {
      entries.push({pattern: createPattern(layout, context), count: 1});
    }
  });
  return mergeEntries(entries.concat(solution), context.meter);
}

/** Returns a copy of `solution` sorted by increasing used area. */
export function sortByArea(solution, meter) {
  meter.work += solution.length * WORK_PER_SORTED_ENTRY;
  return solution.slice().sort((a, b) => a.pattern.area - b.pattern.area);
}

const getSmallestArea = solution =>
  solution.reduce(
    (minimum, entry) => Math.min(minimum, entry.pattern.area),
    Infinity,
  );

/** Prefers fewer sheets, then the emptier last sheet, then `first`. */
export function chooseBetterSolution(first, second) {
  const difference =
    countSheets(first) - countSheets(second) ||
    getSmallestArea(first) - getSmallestArea(second);
  return difference <= 0 ? first : second;
}
