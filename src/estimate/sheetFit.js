import {formatSize} from '~utils/formatLength';
import {computeArea} from '~utils/size';
import {formatCount} from '~utils/text';

const findLargestJob = summaries =>
  summaries.reduce((largest, summary) =>
    computeArea(summary.geometry.frame) > computeArea(largest.geometry.frame)
      ? summary
      : largest,
  );

/**
 * Says whether every piece of a material fits its sheet. Returns
 * `{status: 'empty' | 'fits' | 'exceeds', text}`.
 */
export const describeSheetFit = ({sheet, stocks, oversize}, format) => {
  if (stocks.length === 0) {
    return {status: 'empty', text: 'No pieces to cut from this sheet'};
  }
  if (oversize.length === 0) {
    const {frameText} = findLargestJob(stocks.flatMap(item => item.summaries));
    return {
      status: 'fits',
      text: `Every piece fits. The largest is ${frameText}.`,
    };
  }
  const {frameText, room} = findLargestJob(oversize);
  const otherJobCount = new Set(oversize).size - 1;
  const target =
    sheet.trim.ticks > 0
      ? 'this sheet after its edge trim'
      : formatSize(sheet.size, format);
  const others =
    otherJobCount > 0
      ? ` The same goes for ${formatCount(otherJobCount, 'other job')}.`
      : '';
  return {
    status: 'exceeds',
    text: `${frameText} (${room}) doesn't fit ${target}.${others}`,
  };
};
