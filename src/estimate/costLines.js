/** The cost lines shared by the receipt text and the totals panel. */
import {formatArea} from '~utils/formatLength';
import {formatMoney} from '~utils/money';
import {formatCount, joinParts} from '~utils/text';
import {MOUNT_STYLE_LABELS} from './mountStyles';

export const appendUnreliableMark = (text, isUnreliable) =>
  isUnreliable ? `${text} !` : text;

export const describeMountMix = ({mountMix}) =>
  Object.entries(MOUNT_STYLE_LABELS)
    .filter(([style]) => mountMix[style] > 0)
    .map(([style, label]) => `${mountMix[style]} ${label.toLowerCase()}`)
    .join(', ');

export const describeMatArea = ({matArea, matAreaWithWaste}, {unit}) =>
  `${formatArea(matArea, unit)} sq ${unit} ` +
  `(${formatArea(matAreaWithWaste, unit)} with waste)`;

/** `item` is a material total or one of its stocks. */
const createSheetLine = (label, item) => ({
  label,
  count: String(item.areaCount),
  amount: item.areaCount * item.sheet.price,
  planNote: joinParts([
    item.extraCount > 0n && `buy ${item.buyCount}`,
    item.spareCount > 0n && `${item.spareCount} spare`,
  ]),
  isUnreliable: item.oversize.length > 0,
});

const listMaterialLines = materialTotal => {
  const {sheet, stocks} = materialTotal;
  const label =
    sheet.material === 'glazing'
      ? `Glazing (${sheet.label.toLowerCase()})`
      : `${sheet.label} boards`;
  const colorStocks = stocks.filter(({colorLabel}) => colorLabel);
  return [
    createSheetLine(label, materialTotal),
    ...colorStocks.map(stock => ({
      ...createSheetLine(stock.colorLabel, stock),
      isColorLine: true,
    })),
  ];
};

/** Lists `{label, count, cost, planNote?, isUnreliable?, isColorLine?}`. */
export const listCostLines = (totals, {currency}) => {
  const {materialTotals, kits, pricedFrames} = totals;
  const lines = materialTotals.flatMap(listMaterialLines);
  lines.push({
    label: 'Kits',
    count: `${kits.count} in ${formatCount(kits.packCount, 'pack')}`,
    amount: kits.cost,
  });
  if (pricedFrames.count > 0) {
    lines.push({
      label: 'Frames',
      count: `${pricedFrames.count} priced`,
      amount: pricedFrames.cost,
    });
  }
  return lines.map(({amount, ...line}) => ({
    ...line,
    cost: formatMoney(amount, currency),
  }));
};

export const describeBuyCost = ({buyCost, hasOversize}, {currency}) =>
  appendUnreliableMark(formatMoney(buyCost, currency), hasOversize);

export const PLANNING_TEXT = 'Planning the cuts…';

/** Says in a few words how the cut plan compares with the area estimate. */
export const describePlanOutcome = totals => {
  if (!totals.isPlanned) {
    return PLANNING_TEXT;
  }
  if (totals.extraSheetsText) {
    const subject = totals.hasOversize ? 'the pieces that fit' : 'every piece';
    return `Cutting ${subject} takes ${totals.extraSheetsText}`;
  }
  return totals.hasOversize
    ? 'Some pieces are larger than their sheet'
    : 'Every piece cuts from the estimated sheets';
};
