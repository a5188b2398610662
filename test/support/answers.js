import {selectTotals} from '~redux/selectors/estimate';
import {TICKS_PER_UNIT} from '~utils/length';
import {FIXED_POINT_SCALE} from '~utils/numbers';
import {createRational, formatRational} from './rational';

const TICKS_PER_SQUARE_CM =
  BigInt(TICKS_PER_UNIT.cm) * BigInt(TICKS_PER_UNIT.cm);

const formatCost = cost =>
  formatRational(createRational(cost, FIXED_POINT_SCALE));

const removeLengths = warning =>
  warning
    .replace(/, [\d./< ]+ a side/g, '')
    .replace(/Overlap under [\d./< ]+/, 'Overlap under ');

/**
 * Returns the exact counts, costs and warnings of `state`, in a form that is
 * serializable and does not depend on the unit.
 */
export const getAnswers = state => {
  const totals = selectTotals(state);
  const {materialTotals, kits, pricedFrames} = totals;
  return {
    frameCount: totals.frameCount,
    mountMix: totals.mountMix,
    matArea: formatRational(
      createRational(totals.matArea, TICKS_PER_SQUARE_CM),
    ),
    sheetCounts: materialTotals.map(({areaCount}) => String(areaCount)),
    kitCount: kits.count,
    packCount: String(kits.packCount),
    costs: [...materialTotals, kits, pricedFrames].map(({cost}) =>
      formatCost(cost),
    ),
    totalCost: formatCost(totals.cost),
    warnings: totals.warnings.map(removeLengths),
  };
};
