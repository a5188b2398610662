/** Turns a stock into the input of the cut planner. */
import {groupBy} from '~utils/groupBy';
import {compareSizes, toPortrait} from '~utils/size';
import {countFrames} from './totals';

/** Returns `{size, count, summaries}` for each portrait frame size, sorted. */
export const groupByFrameSize = summaries =>
  Array.from(groupBy(summaries, item => item.sizeKey).values(), group => ({
    size: toPortrait(group[0].geometry.frame),
    count: countFrames(group),
    summaries: group,
  })).sort((a, b) => compareSizes(a.size, b.size));

/** Lists the sizes that fit the sheet, in the plan's `pieceIndex` order. */
export const listPlannedSizes = ({material, summaries}) =>
  groupByFrameSize(
    summaries.filter(item => !item.exceededMaterials.includes(material)),
  );

/**
 * Returns `{key, request}`. Both are in ticks, so neither depends on the unit,
 * the prices, the job order or any text.
 */
export const createPlanRequest = stock => {
  const {size, kerf, trim} = stock.sheet;
  const sizes = listPlannedSizes(stock);
  const sheetKey = [size.w, size.h, kerf, trim].map(({ticks}) => ticks);
  const pieceKeys = sizes.map(
    ({count, summaries}) => `${count}*${summaries[0].sizeKey}`,
  );
  return {
    key: `${sheetKey}|${pieceKeys}`,
    request: {
      sheet: {w: size.w.ticks, h: size.h.ticks},
      kerf: kerf.ticks,
      trim: trim.ticks,
      pieces: sizes.map(({size: {w, h}, count}) => ({
        w: w.ticks,
        h: h.ticks,
        count,
      })),
    },
  };
};
