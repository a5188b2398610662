/**
 * Chooses the grid of equal pieces for one free rectangle of a greedy fill.
 *
 * The gain of a grid is the value of its pieces less a price for the area that
 * it consumes, which includes any margin too narrow to be of use. Noise on the
 * gain makes repeated fills differ.
 */

const MAX_GRID_COUNT = 16;
const GAIN_NOISE = 0.3;
const WORK_PER_GRID = 12;

/**
 * Compares the grids of the most valuable candidates that fit `space`. Returns
 * {candidate, w, h, columnCount, rowCount}, or null when none fits. This is the
 * innermost loop of the fill, so it calls no helpers.
 */
export function chooseGrid(space, state, {meter, getRandom}) {
  const {candidates, demand, areaPrice, minUsefulMargin} = state;
  const shortSide = Math.min(space.w, space.h);
  const longSide = Math.max(space.w, space.h);
  let bestGrid = null;
  let bestGain = -Infinity;
  let gridCount = 0;
  let index = 0;
  while (index < candidates.length && gridCount < MAX_GRID_COUNT) {
    const candidate = candidates[index++];
    if (candidate.w > shortSide || candidate.h > longSide) {
      continue;
    }
    const count = demand[candidate.sizeIndex];
    // Odd variants rotate the piece. When copies run short, variants 0 and 1
    // keep whole rows and variants 2 and 3 keep whole columns.
    const variantCount = count > 1 ? 4 : 2 * count;
    for (let variant = 0; variant < variantCount; variant++) {
      const w = variant % 2 === 0 ? candidate.w : candidate.h;
      const h = variant % 2 === 0 ? candidate.h : candidate.w;
      if (w > space.w || h > space.h) {
        continue;
      }
      let columnCount = (space.w - (space.w % w)) / w;
      let rowCount = (space.h - (space.h % h)) / h;
      const hasEnoughCopies = columnCount * rowCount <= count;
      if (variant >= 2) {
        if (hasEnoughCopies) {
          continue;
        }
        rowCount = rowCount < count ? rowCount : count;
        columnCount = (count - (count % rowCount)) / rowCount;
      } else if (!hasEnoughCopies) {
        columnCount = columnCount < count ? columnCount : count;
        rowCount = (count - (count % columnCount)) / columnCount;
      }
      const gridWidth = columnCount * w;
      const gridHeight = rowCount * h;
      const consumedArea =
        (space.w - gridWidth < minUsefulMargin ? space.w : gridWidth) *
        (space.h - gridHeight < minUsefulMargin ? space.h : gridHeight);
      const gain =
        (columnCount * rowCount * candidate.value - consumedArea * areaPrice) *
        (1 + GAIN_NOISE * getRandom());
      gridCount++;
      if (gain > bestGain) {
        bestGain = gain;
        bestGrid = {candidate, w, h, columnCount, rowCount};
      }
    }
  }
  meter.work += index + (1 + gridCount) * WORK_PER_GRID;
  return bestGrid;
}
