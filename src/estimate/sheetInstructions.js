/** Describes one group of identical sheets: its pieces, cuts and offcuts. */
import {formatLength, formatSize} from '~utils/formatLength';
import {groupBy} from '~utils/groupBy';
import {createLength, isFiniteDecimal} from '~utils/length';
import {rotateSize} from '~utils/size';

// An offcut with a shorter side than this is scrap and is not listed.
const MIN_OFFCUT_SIDE = createLength(4, 'in');

const DIRECTION_WORDS = {horizontal: 'across', vertical: 'down'};

export const CUT_LEGEND =
  'Parts are width×height. Cuts across are measured from the top, cuts down from the left.';

/** Returns A to Z, then AA, AB and so on. */
const getKeyLetters = index =>
  (index < 26 ? '' : getKeyLetters(Math.floor(index / 26) - 1)) +
  String.fromCharCode(65 + (index % 26));

/** Lists `{room, count}` for `copyCount` copies from `firstCopyIndex`. */
const listRooms = (summaries, firstCopyIndex, copyCount) => {
  const counts = new Map();
  let start = 0;
  for (const {room, job} of summaries) {
    const end = start + job.quantity;
    const count =
      Math.min(end, firstCopyIndex + copyCount) -
      Math.max(start, firstCopyIndex);
    if (count > 0) {
      counts.set(room, (counts.get(room) ?? 0) + count);
    }
    start = end;
  }
  return Array.from(counts, ([room, count]) => ({room, count}));
};

const listPieces = ({pattern, sizes, firstCopyIndexes}, format) =>
  Array.from(
    groupBy(pattern.placements, ({pieceIndex}) => pieceIndex),
    ([pieceIndex, placements], index) => {
      const {size, summaries} = sizes[pieceIndex];
      const rooms = listRooms(
        summaries,
        firstCopyIndexes.get(pieceIndex),
        placements.length * pattern.count,
      );
      const sizeText = formatSize(size, format);
      const roomsText =
        rooms.length === 1
          ? rooms[0].room
          : rooms.map(({room, count}) => `${room} (${count})`).join(', ');
      return {
        placements,
        keyLetters: getKeyLetters(index),
        portraitText: sizeText,
        landscapeText: formatSize(rotateSize(size), format),
        roomLabel:
          rooms[0].room + (rooms.length > 1 ? ` +${rooms.length - 1}` : ''),
        text: `${placements.length} of ${sizeText} · ${roomsText}`,
      };
    },
  );

/** True if `cut` repeats `previous` on the part that `previous` left. */
const isRepeatedCut = (previous, cut, kerf) => {
  const shift = previous.offset + kerf;
  const {x, y, w, h} = previous.part;
  const remainder =
    previous.direction === 'horizontal'
      ? {x, y: y + shift, w, h: h - shift}
      : {x: x + shift, y, w: w - shift, h};
  return (
    cut.direction === previous.direction &&
    cut.offset === previous.offset &&
    Object.keys(remainder).every(key => cut.part[key] === remainder[key])
  );
};

/** Folds consecutive identical strip cuts into arrays of cuts. */
const groupRepeatedCuts = (cuts, kerf) => {
  const runs = [];
  cuts.forEach((cut, index) => {
    if (index > 0 && isRepeatedCut(cuts[index - 1], cut, kerf)) {
      runs[runs.length - 1].push(cut);
    } else {
      runs.push([cut]);
    }
  });
  return runs;
};

/**
 * Returns a function from plan ticks to a length. The plan carries no unit, so
 * the unit, which decides the printed precision, is inferred from its inputs.
 */
const createLengthReader = ({stock, sizes, firstCopyIndexes}) => {
  const {size, kerf, trim} = stock.sheet;
  const unitsByTicks = new Map();
  const pieceSizes = Array.from(firstCopyIndexes.keys(), i => sizes[i].size);
  for (const {w, h} of [{w: kerf, h: trim}, size, ...pieceSizes]) {
    unitsByTicks.set(w.ticks, w.unit).set(h.ticks, h.unit);
  }
  unitsByTicks.delete(0);
  const [firstUnit, secondUnit] = new Set(unitsByTicks.values());
  const inferUnit = ticks => {
    if (!secondUnit) {
      return firstUnit;
    }
    return isFiniteDecimal(ticks, 'in') ? 'in' : null;
  };
  return ticks => ({ticks, unit: unitsByTicks.get(ticks) ?? inferUnit(ticks)});
};

/**
 * `group` comes from listSheetGroups. Returns `{pieces, steps, offcuts}`; a
 * step is `{text, cuts}` and an offcut is its rectangle with a `sizeText`.
 */
export const describeSheetGroup = (group, format) => {
  const {pattern, stock} = group;
  const {kerf, trim} = stock.sheet;
  const readLength = createLengthReader(group);
  const formatRectangle = ({w, h}) =>
    formatSize({w: readLength(w), h: readLength(h)}, format);

  const steps = groupRepeatedCuts(pattern.cuts, kerf.ticks).map(
    (cuts, index) => {
      const [{part, direction, offset}] = cuts;
      const target = index === 0 ? '' : ` the ${formatRectangle(part)} part`;
      const position = formatLength(readLength(offset), format);
      const spacing =
        cuts.length === 1
          ? `at ${position}`
          : `every ${position} (${cuts.length} cuts)`;
      return {
        cuts,
        text: `Cut${target} ${DIRECTION_WORDS[direction]} ${spacing}`,
      };
    },
  );
  if (trim.ticks > 0) {
    const text = `Trim ${formatLength(trim, format)} from each edge`;
    steps.unshift({cuts: [], text});
  }

  return {
    pieces: listPieces(group, format),
    steps,
    offcuts: pattern.offcuts
      .filter(({w, h}) => Math.min(w, h) >= MIN_OFFCUT_SIDE.ticks)
      .map(offcut => ({...offcut, sizeText: formatRectangle(offcut)})),
  };
};
