import {formatMoney} from '~utils/money';
import {joinParts} from '~utils/text';
import {
  PLANNING_TEXT,
  appendUnreliableMark,
  describeBuyCost,
  describeMatArea,
  describeMountMix,
  listCostLines,
} from '../costLines';
import {MOUNT_STYLE_LABELS} from '../mountStyles';
import {composeDocument} from './layout';

/** Returns a job's receipt line after its room. */
export const describeJob = ({job, frameText, openingText, note}) =>
  joinParts([
    MOUNT_STYLE_LABELS[job.mountStyle].toLowerCase(),
    `${job.quantity} × frame ${frameText}`,
    `opening ${openingText}`,
    note,
  ]);

const formatCostLine = line => {
  const indent = line.isColorLine ? '  ' : '';
  const details = joinParts([line.count, line.cost, line.planNote]);
  return appendUnreliableMark(
    `${indent}${line.label}: ${details}`,
    line.isUnreliable,
  );
};

const formatBuyLine = (totals, format) => {
  if (!totals.isPlanned) {
    return PLANNING_TEXT;
  }
  return (
    totals.extraSheetsText &&
    `To buy, with ${totals.extraSheetsText}: ${describeBuyCost(totals, format)}`
  );
};

/** `totals` comes from computePurchase, or from computeTotals while planning. */
export const buildReceipt = (totals, options) => {
  const {format} = options;
  return composeDocument('Fourply materials estimate', options, [
    totals.summaries.map(item => `${item.room} · ${describeJob(item)}`),
    [
      `Mount mix: ${describeMountMix(totals)}`,
      `Mat area: ${describeMatArea(totals, format)}`,
      ...listCostLines(totals, format).map(formatCostLine),
      `Total: ${formatMoney(totals.cost, format.currency)}`,
      formatBuyLine(totals, format),
    ],
    [
      `Waste: ${totals.wastePct}%`,
      ...totals.warnings,
      totals.hasOversize &&
        '! marks an unreliable count: a piece is larger than its sheet.',
    ],
  ]);
};
