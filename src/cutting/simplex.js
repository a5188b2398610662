/**
 * The revised simplex method for the linear relaxation of the problem: minimise
 * the number of sheets, where patterns may be cut a fractional number of times
 * and must cover the demand. A basis has one row for each size, holding a
 * column, its amount and one row of the basis inverse. A column is a pattern, or
 * a surplus column, which has no layout and costs nothing.
 */

import {getPatternValue} from './solution';

export const TOLERANCE = 1e-7;
const WORK_PER_ROW = 10;

/** `patterns[i]` must hold size i alone. */
export const createBasis = (patterns, demand) =>
  patterns.map((column, sizeIndex) => {
    const {count} = column.usage[0];
    const inverse = demand.map((_, index) =>
      index === sizeIndex ? 1 / count : 0,
    );
    return {column, amount: demand[sizeIndex] / count, inverse};
  });

export const createSurplusColumn = sizeIndex => ({
  layout: null,
  usage: [{sizeIndex, count: -1}],
});

function addMultiple(target, source, factor) {
  for (let index = 0; index < target.length; index++) {
    target[index] += factor * source[index];
  }
}

/** Returns the dual value of one piece of each size, in sheets. */
export function getDualValues(basis, meter) {
  const values = basis.map(() => 0);
  for (const row of basis) {
    if (row.column.layout !== null) {
      addMultiple(values, row.inverse, 1);
    }
  }
  meter.work += basis.length * (WORK_PER_ROW + basis.length);
  return values;
}

/** Pivots `column` into `basis`. Returns false when no row can leave. */
export function enterColumn(basis, column, meter) {
  const rates = basis.map(row => getPatternValue(column, row.inverse));
  let pivotIndex = -1;
  let amount = Infinity;
  rates.forEach((rate, index) => {
    if (rate > TOLERANCE && basis[index].amount / rate < amount) {
      amount = basis[index].amount / rate;
      pivotIndex = index;
    }
  });
  meter.work += basis.length * (WORK_PER_ROW + basis.length);
  if (pivotIndex === -1) {
    return false;
  }
  const inverse = basis[pivotIndex].inverse.map(
    value => value / rates[pivotIndex],
  );
  basis.forEach((row, index) => {
    if (rates[index] !== 0) {
      row.amount = Math.max(0, row.amount - rates[index] * amount);
      addMultiple(row.inverse, inverse, -rates[index]);
    }
  });
  basis[pivotIndex] = {column, amount, inverse};
  return true;
}
