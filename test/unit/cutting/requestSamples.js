/** Seeded requests for the planner's tests. */

import fc from 'fast-check';

const createRange = ([min, max]) => fc.integer({min, max});

/** Each option is an inclusive [min, max] range. */
export function sampleRequests(
  requestCount,
  {
    sheetLength,
    pieceLength,
    sizeCount,
    copyCount,
    kerf = [0, 2],
    trim = [0, 2],
  },
) {
  const piece = fc.record({
    w: createRange(pieceLength),
    h: createRange(pieceLength),
    count: createRange(copyCount),
  });
  const request = fc.record({
    sheet: fc.record({
      w: createRange(sheetLength),
      h: createRange(sheetLength),
    }),
    pieces: fc.array(piece, {
      minLength: sizeCount[0],
      maxLength: sizeCount[1],
      size: 'max',
    }),
    kerf: createRange(kerf),
    trim: createRange(trim),
  });
  return fc.sample(request, {numRuns: requestCount, seed: 1, unbiased: true});
}

export const SHOP_ORDER = {
  sheetLength: [190, 320],
  pieceLength: [30, 180],
  sizeCount: [2, 8],
  copyCount: [1, 30],
};

export const DISTINCT_PIECES = {
  sheetLength: [90, 110],
  pieceLength: [5, 80],
  sizeCount: [15, 30],
  copyCount: [1, 1],
};
