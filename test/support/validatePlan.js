/**
 * Checks a cut plan against its request, sharing no code with the planner.
 *
 * Each pattern's cuts are replayed on the trimmed sheet. The parts that remain
 * must be exactly the placements and the offcuts, which proves that pieces lie
 * on the sheet, do not overlap, are cut edge to edge and keep the kerf.
 */

const formatRectangle = ({x, y, w, h}) => `${w}x${h} at (${x}, ${y})`;

function assertTrue(condition, message) {
  if (!condition) {
    throw new Error(`Invalid plan: ${message}`);
  }
}

function applyCut({part, direction, offset}, kerf) {
  assertTrue(
    direction === 'horizontal' || direction === 'vertical',
    `unknown cut direction ${direction}`,
  );
  const position = direction === 'horizontal' ? 'y' : 'x';
  const extent = direction === 'horizontal' ? 'h' : 'w';
  assertTrue(
    Number.isInteger(offset) && offset > 0 && offset < part[extent],
    `cut offset ${offset} is outside part ${formatRectangle(part)}`,
  );
  const first = {...part, [extent]: offset};
  const second = {
    ...part,
    [position]: part[position] + offset + kerf,
    [extent]: part[extent] - offset - kerf,
  };
  return second[extent] > 0 ? [first, second] : [first];
}

function validateGeometry({placements, cuts, offcuts}, trimmedSheet, kerf) {
  const parts = new Set([formatRectangle(trimmedSheet)]);
  const removePart = (rectangle, role) => {
    const key = formatRectangle(rectangle);
    assertTrue(parts.delete(key), `${role} ${key} is not an available part`);
  };
  for (const cut of cuts) {
    removePart(cut.part, 'cut part');
    applyCut(cut, kerf).forEach(part => parts.add(formatRectangle(part)));
  }
  placements.forEach(placement => removePart(placement, 'placement'));
  offcuts.forEach(offcut => removePart(offcut, 'offcut'));
  assertTrue(parts.size === 0, `unlisted parts: ${[...parts].join(', ')}`);
}

function validateOffcutOrder({offcuts}) {
  // Areas above 2^53 are rounded.
  const tolerance = 1 + 4 * Number.EPSILON;
  const areas = offcuts.map(({w, h}) => w * h);
  assertTrue(
    areas.slice(1).every((area, index) => area <= areas[index] * tolerance),
    'offcuts are not sorted by decreasing area',
  );
}

function countPlacements(patterns, pieces) {
  const counts = pieces.map(() => 0);
  for (const pattern of patterns) {
    for (const {w, h, pieceIndex} of pattern.placements) {
      const piece = pieces[pieceIndex];
      assertTrue(
        (piece?.w === w && piece.h === h) || (piece?.w === h && piece.h === w),
        `placement ${w}x${h} does not match pieces[${pieceIndex}]`,
      );
      counts[pieceIndex] += pattern.count;
    }
  }
  return counts;
}

function validatePieces(plan, pieces, trimmedSheet) {
  const placedCounts = countPlacements(plan.patterns, pieces);
  const expectedOversize = [];
  pieces.forEach(({w, h, count}, pieceIndex) => {
    const isOversize =
      Math.min(w, h) > Math.min(trimmedSheet.w, trimmedSheet.h) ||
      Math.max(w, h) > Math.max(trimmedSheet.w, trimmedSheet.h);
    const expectedCount = isOversize ? 0 : count;
    assertTrue(
      placedCounts[pieceIndex] === expectedCount,
      `pieces[${pieceIndex}] is placed ${placedCounts[pieceIndex]} times, expected ${expectedCount}`,
    );
    if (isOversize && count > 0) {
      expectedOversize.push(pieceIndex);
    }
  });
  assertTrue(
    plan.oversize.join() === expectedOversize.join(),
    `oversize is [${plan.oversize}], expected [${expectedOversize}]`,
  );
}

/** Throws an Error that names the first defect of `plan`. */
export function validatePlan({sheet, pieces, kerf = 0, trim = 0}, plan) {
  const trimmedSheet = {
    x: trim,
    y: trim,
    w: sheet.w - 2 * trim,
    h: sheet.h - 2 * trim,
  };
  let sheetCount = 0;
  for (const pattern of plan.patterns) {
    assertTrue(
      Number.isInteger(pattern.count) && pattern.count > 0,
      `pattern count ${pattern.count} is not a positive integer`,
    );
    assertTrue(pattern.placements.length > 0, 'a pattern has no placements');
    validateGeometry(pattern, trimmedSheet, kerf);
    validateOffcutOrder(pattern);
    sheetCount += pattern.count;
  }
  validatePieces(plan, pieces, trimmedSheet);
  assertTrue(
    plan.sheetCount === sheetCount,
    `sheetCount is ${plan.sheetCount}, expected ${sheetCount}`,
  );
  assertTrue(
    Number.isInteger(plan.lowerBound) && plan.lowerBound <= sheetCount,
    `lowerBound ${plan.lowerBound} is not an integer <= ${sheetCount}`,
  );
}
