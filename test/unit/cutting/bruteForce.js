/** Exhaustive reference answers for requests of a few small pieces. */

/** Lists every division of `pieces` into two non-empty lists. */
function listDivisions(pieces) {
  const [head, ...tail] = pieces;
  return tail
    .reduce(
      (divisions, piece) =>
        divisions.flatMap(({part, rest}) => [
          {part: [...part, piece], rest},
          {part, rest: [...rest, piece]},
        ]),
      [{part: [head], rest: []}],
    )
    .filter(({rest}) => rest.length > 0);
}

function memoizeByPieces(computeResult) {
  const results = new Map();
  return pieces => {
    const key = pieces.map(({w, h}) => `${w}x${h}`).join();
    if (!results.has(key)) {
      results.set(key, computeResult(pieces));
    }
    return results.get(key);
  };
}

/** The function returns the least height of `pieces` at every integer width. */
function createHeightFunction({sheet, kerf}) {
  const widths = Array.from({length: sheet.w + 1}, (_, width) => width);
  const listMinHeights = memoizeByPieces(pieces => {
    if (pieces.length === 1) {
      const [{w, h}] = pieces;
      return widths.map(width =>
        Math.min(w <= width ? h : Infinity, h <= width ? w : Infinity),
      );
    }
    const heights = widths.map(() => Infinity);
    for (const {part, rest} of listDivisions(pieces)) {
      const first = listMinHeights(part);
      const second = listMinHeights(rest);
      for (const width of widths) {
        let height = first[width] + kerf + second[width];
        for (let offset = 1; offset + kerf < width; offset++) {
          const rowHeight = Math.max(
            first[offset],
            second[width - offset - kerf],
          );
          height = Math.min(height, rowHeight);
        }
        heights[width] = Math.min(heights[width], height);
      }
    }
    return heights;
  });
  return listMinHeights;
}

const expandCopies = pieces =>
  pieces.flatMap(piece => new Array(piece.count).fill(piece));

/** Every piece of `request` must fit its sheet. */
export function findMinSheetCount(request) {
  const {sheet} = request;
  const listMinHeights = createHeightFunction(request);
  const countSheets = memoizeByPieces(pieces =>
    listMinHeights(pieces)[sheet.w] <= sheet.h
      ? 1
      : Math.min(
          ...listDivisions(pieces).map(
            ({part, rest}) => countSheets(part) + countSheets(rest),
          ),
        ),
  );
  return countSheets(expandCopies(request.pieces));
}

/** Returns the area of the largest extra piece that fits the same one sheet. */
export function findMaxOffcutArea(request) {
  const {sheet} = request;
  const listMinHeights = createHeightFunction(request);
  const pieces = expandCopies(request.pieces);
  let area = 0;
  let h = sheet.h;
  for (let w = 1; w <= sheet.w; w++) {
    while (h > 0 && listMinHeights([...pieces, {w, h}])[sheet.w] > sheet.h) {
      h--;
    }
    area = Math.max(area, w * h);
  }
  return area;
}
