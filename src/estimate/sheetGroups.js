/** Splits a planned stock into groups of identical sheets and sums it up. */
import {
  formatLength,
  formatSize,
  formatSizeWithUnit,
} from '~utils/formatLength';
import {sumBigInts} from '~utils/numbers';
import {computeArea} from '~utils/size';
import {formatCount, joinParts} from '~utils/text';
import {appendUnreliableMark} from './costLines';
import {groupByFrameSize, listPlannedSizes} from './planRequest';

/**
 * Lists `{stock, pattern, title, sizes, firstCopyIndexes}` for each pattern.
 * Copies of a size are assigned to jobs in order; `firstCopyIndexes` maps a
 * `pieceIndex` to the first copy that this pattern cuts.
 */
export const listSheetGroups = stock => {
  const sizes = listPlannedSizes(stock);
  const cutCounts = sizes.map(() => 0);
  let sheetCount = 0;
  return stock.plan.patterns.map(pattern => {
    const firstCopyIndexes = new Map();
    for (const {pieceIndex} of pattern.placements) {
      if (!firstCopyIndexes.has(pieceIndex)) {
        firstCopyIndexes.set(pieceIndex, cutCounts[pieceIndex]);
      }
      cutCounts[pieceIndex] += pattern.count;
    }
    const firstSheet = sheetCount + 1;
    sheetCount += pattern.count;
    const title =
      pattern.count === 1
        ? `Sheet ${firstSheet}`
        : `Sheets ${firstSheet}–${sheetCount}`;
    return {stock, pattern, title, sizes, firstCopyIndexes};
  });
};

export const describeStockName = ({sheet, colorLabel}) =>
  joinParts([sheet.label, colorLabel]);

export const describeSheet = ({size, kerf, trim}, format) =>
  joinParts([
    `${formatSizeWithUnit(size, format)} sheets`,
    kerf.ticks > 0 && `cut width ${formatLength(kerf, format)}`,
    trim.ticks > 0 && `edge trim ${formatLength(trim, format)}`,
  ]);

/** Rounds to a whole percent, but never to 0% or 100% from between them. */
const formatShare = (part, whole) => {
  const percent = Math.round(Number((part * 1000n) / whole) / 10);
  if (percent === 0) {
    return 'under 1%';
  }
  return `${part < whole ? Math.min(percent, 99) : percent}%`;
};

/** Describes a planned stock: its size, yield, spares and oversize pieces. */
export const describeStockPlan = stock => {
  const {plan, planCount, buyCount, areaCount, spareCount, oversize} = stock;
  const pieceCount = plan.patterns.reduce(
    (sum, {count, placements}) => sum + count * placements.length,
    0,
  );
  const usedArea = stock.area - sumBigInts(oversize, item => item.layerArea);
  const sheetArea = computeArea(stock.sheet.size) * planCount;
  return {
    title: formatCount(planCount, 'sheet'),
    usage: joinParts([
      formatCount(pieceCount, 'piece'),
      pieceCount > 0 && `${formatShare(usedArea, sheetArea)} used`,
    ]),
    purchase: joinParts([
      appendUnreliableMark(`To buy: ${buyCount}`, oversize.length > 0),
      spareCount > 0n && `${spareCount} spare`,
      buyCount > areaCount && `${areaCount} by area`,
    ]),
    isOptimal: pieceCount > 0 && plan.sheetCount === plan.lowerBound,
    oversizeGroups: groupByFrameSize(oversize),
  };
};

/** `group` is one of the `oversizeGroups` of describeStockPlan. */
export const describeOversizeGroup = ({size, count, summaries}, format) => {
  const rooms = new Set(summaries.map(({room}) => room));
  return `${count} of ${formatSize(size, format)} · ${[...rooms].join(', ')}`;
};
