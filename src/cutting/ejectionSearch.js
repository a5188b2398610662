/**
 * Guided ejection search: fits a pool of unplaced pieces onto given sheets.
 *
 * The heaviest piece of the pool goes to the slot of lowest cost, and the pieces
 * that it ejects join the pool. The cost is the ejected weight plus penalties
 * for a loose fit and for a full sheet. A size gains weight whenever it has to
 * eject, so pieces that are hard to place stay and the others move around them.
 * A sheet that has just changed is tabu for ejections, which prevents cycles.
 */

import {collectSizeIndices} from './layout';
import {insertPiece, listSlots} from './slots';
import {shouldYield} from './workMeter';

// Each step draws its own waste penalty, mostly far below this maximum.
const MAX_WASTE_PENALTY = 40;
const EJECTED_WASTE_CREDIT = 0.5;
const USED_AREA_PENALTY = 1;
// A weight grows by a random share of these fractions of two areas.
const WEIGHT_STEP_PER_PIECE_AREA = 0.4;
const WEIGHT_STEP_PER_SHEET_AREA = 0.04;
const SKIP_PROBABILITY = 0.04;
const TABU_STEP_COUNT = 2;
const WORK_PER_STEP = 120;
const WORK_PER_VISITED_SLOT = 2;
const WORK_PER_EVALUATION = 5;

/** The innermost loop of the search, so it calls no helpers. */
function findCheapestSlot(sizeIndex, search, {problem, meter, getRandom}) {
  const {sheets, weights, stepCount} = search;
  const {w, h, area} = problem.sizes[sizeIndex];
  const wastePenalty = MAX_WASTE_PENALTY * getRandom() * getRandom();
  const wastePrice = (wastePenalty * weights[sizeIndex]) / area;
  const usedAreaPrice = (USED_AREA_PENALTY * weights[sizeIndex]) / area;
  let bestSheet = null;
  let bestSlot = null;
  let bestCost = Infinity;
  let visitCount = 0;
  let evaluationCount = sheets.length;
  for (let sheetIndex = 0; sheetIndex < sheets.length; sheetIndex++) {
    const sheet = sheets[sheetIndex];
    const {slots} = sheet;
    const slotCount = slots.length;
    const isTabu = stepCount < sheet.tabuEnd;
    const sheetCost = slots[0].ejectedArea * usedAreaPrice;
    let costLimit = bestCost - sheetCost;
    let index = costLimit > 0 ? 0 : slotCount;
    while (index < slotCount) {
      const slot = slots[index++];
      visitCount++;
      if (w > slot.shortSide || h > slot.longSide) {
        index = slot.skipIndex;
        continue;
      }
      const {ejectedWeight} = slot;
      if (ejectedWeight >= costLimit || (isTabu && ejectedWeight > 0)) {
        continue;
      }
      evaluationCount++;
      // The waste is that of the smallest strip of the slot that holds the piece.
      const crosswiseArea = slot.shortSide * (h <= slot.shortSide ? w : h);
      const lengthwiseArea = slot.longSide * w;
      const stripArea =
        crosswiseArea < lengthwiseArea ? crosswiseArea : lengthwiseArea;
      const waste = stripArea - area - EJECTED_WASTE_CREDIT * slot.ejectedWaste;
      const cost =
        waste > 0 ? ejectedWeight + waste * wastePrice : ejectedWeight;
      if (
        cost < costLimit &&
        slot.node?.sizeIndex !== sizeIndex &&
        getRandom() > SKIP_PROBABILITY
      ) {
        costLimit = cost;
        bestCost = cost + sheetCost;
        bestSheet = sheet;
        bestSlot = slot;
      }
    }
  }
  meter.work +=
    visitCount * WORK_PER_VISITED_SLOT + evaluationCount * WORK_PER_EVALUATION;
  return {sheet: bestSheet, slot: bestSlot};
}

function findHeaviestIndex({pool, weights}) {
  let heaviestIndex = 0;
  for (let index = 1; index < pool.length; index++) {
    if (weights[pool[index]] > weights[pool[heaviestIndex]]) {
      heaviestIndex = index;
    }
  }
  return heaviestIndex;
}

function runStep(search, context) {
  const {problem, meter, getRandom} = context;
  const {pool, weights} = search;
  const poolIndex = findHeaviestIndex(search);
  const sizeIndex = pool[poolIndex];
  const {sheet, slot} = findCheapestSlot(sizeIndex, search, context);
  search.stepCount++;
  if (slot === null) {
    return;
  }
  if (slot.ejectedWeight > 0) {
    weights[sizeIndex] +=
      getRandom() *
      (WEIGHT_STEP_PER_PIECE_AREA * problem.sizes[sizeIndex].area +
        WEIGHT_STEP_PER_SHEET_AREA * problem.w * problem.h);
  }
  pool.splice(poolIndex, 1);
  sheet.layout = insertPiece(sizeIndex, slot, pool, context);
  sheet.slots = listSlots(sheet.layout, sheet, search, meter);
  sheet.tabuEnd = search.stepCount + TABU_STEP_COUNT;
  meter.work += WORK_PER_STEP + pool.length;
}

/**
 * Moves the pieces of the first of `patterns` onto the sheets of the others and
 * onto `emptySheets`, each {w, h}. Returns the layouts of those sheets, or null
 * when `workBudget` is spent first.
 */
export function* distributePieces(patterns, emptySheets, workBudget, context) {
  const {problem, meter} = context;
  const workLimit = meter.work + workBudget;
  const search = {
    sheets: [],
    pool: [],
    weights: problem.sizes.map(size => size.area),
    minLength: problem.sizes.reduce((min, {w}) => Math.min(min, w), Infinity),
    stepCount: 0,
  };
  const addSheet = (layout, {w, h}) => {
    const slots = listSlots(layout, {w, h}, search, meter);
    search.sheets.push({layout, w, h, slots, tabuEnd: 0});
  };
  collectSizeIndices(patterns[0].layout, search.pool);
  patterns.slice(1).forEach(pattern => addSheet(pattern.layout, problem));
  emptySheets.forEach(sheet => addSheet(null, sheet));
  meter.work += problem.sizes.length * WORK_PER_EVALUATION;

  while (search.pool.length > 0) {
    if (meter.work >= workLimit) {
      return null;
    }
    runStep(search, context);
    if (shouldYield(meter)) {
      yield;
    }
  }
  return search.sheets.map(sheet => sheet.layout);
}
