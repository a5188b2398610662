/**
 * Solves a small demand exactly, by dynamic programming over its subsets.
 *
 * A subset fits one sheet when its front, built from all of its divisions in
 * two, is not empty. Otherwise it needs the sheets of its best division.
 */

import {findLargestOffcutLayout} from './exactOffcut';
import {combineFronts, createPieceFront} from './shapeFronts';
import {createNumbering, listParts} from './subsets';
import {shouldYield} from './workMeter';

// The share of the budget for listing subsets. Combining fronts takes the rest.
const MAX_LISTING_SHARE = 0.5;

function addSinglePiece(subset, table, problem) {
  const {sizeIndex} = table.digits.find(digit => digit.stride === subset);
  table.fronts.push(createPieceFront(sizeIndex, problem));
  table.areas.push(problem.sizes[sizeIndex].area);
  table.sheetCounts.push(1);
}

function addSubset(subset, table, context) {
  const {digits, fronts, areas, sheetCounts} = table;
  const parts = listParts(subset, digits, context.meter);
  if (parts.length === 2) {
    addSinglePiece(subset, table, context.problem);
    return;
  }
  // The second half of `parts` repeats the divisions of the first.
  let sheetCount = Infinity;
  let canAllPartsFit = true;
  for (let index = 1; 2 * index < parts.length; index++) {
    const part = parts[index];
    const count = sheetCounts[part] + sheetCounts[subset - part];
    sheetCount = count < sheetCount ? count : sheetCount;
    canAllPartsFit = canAllPartsFit && count === 2;
  }
  const front = [];
  for (let index = 1; canAllPartsFit && 2 * index < parts.length; index++) {
    const part = parts[index];
    combineFronts(front, fronts[part], fronts[subset - part], context);
  }
  fronts.push(front);
  areas.push(areas[parts[1]] + areas[subset - parts[1]]);
  sheetCounts.push(front.length > 0 ? 1 : sheetCount);
}

/** Lists what one sheet of an optimal solution can hold, emptiest first. */
function listOptimalSheets(subset, {digits, areas, sheetCounts}, meter) {
  return listParts(subset, digits, meter)
    .filter(
      part =>
        sheetCounts[part] === 1 &&
        sheetCounts[subset - part] === sheetCounts[subset] - 1,
    )
    .sort((a, b) => areas[a] - areas[b] || a - b);
}

/**
 * Returns the layouts of the fewest sheets that hold `demand`, the first with
 * the largest offcut, or null when that takes more than `workBudget`.
 */
export function* solveExactly(demand, workBudget, context) {
  const {meter} = context;
  const workLimit = meter.work + workBudget;
  const {digits, subsetCount, work} = createNumbering(demand);
  if (work > workBudget * MAX_LISTING_SHARE) {
    return null;
  }
  const table = {digits, fronts: [[]], areas: [0], sheetCounts: [0]};
  for (let subset = 1; subset < subsetCount; subset++) {
    addSubset(subset, table, context);
    if (meter.work > workLimit) {
      return null;
    }
    if (shouldYield(meter)) {
      yield;
    }
  }

  const layouts = [];
  let sheet = null;
  for (let subset = subsetCount - 1; subset > 0; subset -= sheet.subset) {
    const subsets = listOptimalSheets(subset, table, meter);
    // Repeating the previous sheet where possible keeps the patterns few.
    if (sheet === null || !subsets.includes(sheet.subset)) {
      sheet = findLargestOffcutLayout(subsets, table, context);
    }
    layouts.push(sheet.layout);
    if (shouldYield(meter)) {
      yield;
    }
  }
  return layouts;
}
