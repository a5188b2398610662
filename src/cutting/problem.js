/**
 * Converts a request to the canonical problem that every method solves.
 *
 * The trim is removed, and one kerf is added to each side length of the sheet
 * and of every piece, after which pieces may touch. Lengths are divided by
 * their greatest common divisor. Equal sizes are merged, stored with w <= h and
 * sorted by decreasing area, so that unit, order and rotation have no effect.
 */

import {computeGcd} from '~utils/computeGcd';
import {shouldYield} from './workMeter';

// Sums of a few lengths up to this one are exact in floating point.
const MAX_SHEET_LENGTH = 1e15;
const WORK_PER_PIECE = 40;

function assertInteger(name, value, min, max = Number.MAX_SAFE_INTEGER) {
  if (!Number.isInteger(value) || value < min || value > max) {
    throw new RangeError(
      `${name} must be an integer from ${min} to ${max}, received ${value}`,
    );
  }
}

/** Returns whether `size` fits a w by h rectangle in either orientation. */
const canFit = (size, w, h) =>
  (size.w <= w && size.h <= h) || (size.h <= w && size.w <= h);

/** Returns the area of a w by h rectangle without its added kerf. */
export const getNetArea = (w, h, kerf) =>
  w > kerf && h > kerf ? (w - kerf) * (h - kerf) : 0;

/**
 * Returns the sheet less a strip of at least `offcutArea`, taken from its width
 * when `isRow` and from its height otherwise.
 */
export function shortenSheet({w, h, kerf}, isRow, offcutArea) {
  return isRow
    ? {w: w - kerf - Math.ceil(offcutArea / (h - kerf)), h}
    : {w, h: h - kerf - Math.ceil(offcutArea / (w - kerf))};
}

function* groupPiecesBySize(pieces, usableWidth, usableHeight, meter) {
  const groupsByKey = new Map();
  const oversize = [];
  for (let pieceIndex = 0; pieceIndex < pieces.length; pieceIndex++) {
    const {w, h, count} = pieces[pieceIndex];
    assertInteger(`pieces[${pieceIndex}].count`, count, 0);
    if (count === 0) {
      continue;
    }
    assertInteger(`pieces[${pieceIndex}].w`, w, 1);
    assertInteger(`pieces[${pieceIndex}].h`, h, 1);
    const size = {w: Math.min(w, h), h: Math.max(w, h), sources: []};
    if (canFit(size, usableWidth, usableHeight)) {
      const key = `${size.w}x${size.h}`;
      const group = groupsByKey.get(key) ?? size;
      group.sources.push({pieceIndex, count});
      groupsByKey.set(key, group);
    } else {
      oversize.push(pieceIndex);
    }
    meter.work += WORK_PER_PIECE;
    if (shouldYield(meter)) {
      yield;
    }
  }
  return {groups: Array.from(groupsByKey.values()), oversize};
}

/**
 * Returns {w, h, kerf, sizes, unit, trim, oversize}. Each size is
 * {w, h, area, count, sources}; `sources` lists the request's pieces of that
 * size. `unit` converts lengths back, and `trim` stays in the request's unit.
 */
export function* createProblem({sheet, pieces, kerf = 0, trim = 0}, meter) {
  assertInteger('sheet.w', sheet.w, 1, MAX_SHEET_LENGTH);
  assertInteger('sheet.h', sheet.h, 1, MAX_SHEET_LENGTH);
  assertInteger('kerf', kerf, 0, MAX_SHEET_LENGTH);
  assertInteger('trim', trim, 0);
  const usableWidth = Math.max(0, sheet.w - 2 * trim);
  const usableHeight = Math.max(0, sheet.h - 2 * trim);
  const {groups, oversize} = yield* groupPiecesBySize(
    pieces,
    usableWidth,
    usableHeight,
    meter,
  );
  const unit = groups
    .flatMap(group => [group.w, group.h])
    .concat(usableWidth, usableHeight, kerf)
    .reduce((divisor, length) => computeGcd(length, divisor));

  const sizes = groups.map(group => {
    const {sources} = group;
    const w = (group.w + kerf) / unit;
    const h = (group.h + kerf) / unit;
    const count = sources.reduce((sum, source) => sum + source.count, 0);
    sources.sort((a, b) => b.count - a.count || a.pieceIndex - b.pieceIndex);
    return {w, h, area: w * h, count, sources};
  });
  sizes.sort((a, b) => b.area - a.area || b.h - a.h || b.w - a.w);
  meter.work += sizes.length * WORK_PER_PIECE;
  if (shouldYield(meter)) {
    yield;
  }

  return {
    w: (usableWidth + kerf) / unit,
    h: (usableHeight + kerf) / unit,
    kerf: kerf / unit,
    sizes,
    unit,
    trim,
    oversize,
  };
}
