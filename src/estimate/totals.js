/**
 * The area-based estimate. Areas (square ticks), sheet counts and costs (fixed
 * point) are BigInts.
 */
import {
  FIXED_POINT_SCALE,
  divideCeiling,
  sumBigInts,
  toFixedPoint,
} from '~utils/numbers';
import {computeArea} from '~utils/size';
import {createJobNames} from './jobNames';
import {MATERIAL_KEYS} from './materials';

const HUNDRED_PERCENT = 100n * FIXED_POINT_SCALE;

const UNNAMED_COLOR_LABEL = 'No colour named';

export const countFrames = summaries =>
  summaries.reduce((count, {job}) => count + job.quantity, 0);

/** Rounding up to a square tick cannot change a count of whole sheets. */
const addWaste = (area, wastePct) =>
  divideCeiling(
    area * (HUNDRED_PERCENT + toFixedPoint(wastePct)),
    HUNDRED_PERCENT,
  );

/**
 * Groups pieces by stock: backing, glazing, and one for each mat colour.
 * `summaries` lists a job once for each of its layers in that stock.
 */
const listStocks = (summaries, {sheets, materials}) => {
  const groups = new Map();
  for (const summary of summaries) {
    for (const {stockKey: key, material, color} of summary.layers) {
      if (!groups.has(key)) {
        groups.set(key, {key, material, color, summaries: []});
      }
      groups.get(key).summaries.push(summary);
    }
  }
  const hasColors = [...groups.values()].some(({color}) => color);
  return Array.from(groups.values(), group => {
    const sheet = sheets[group.material];
    const area = sumBigInts(group.summaries, item => item.layerArea);
    return {
      ...group,
      sheet,
      colorLabel:
        hasColors && group.material === 'mat'
          ? group.color || UNNAMED_COLOR_LABEL
          : '',
      area,
      areaCount: divideCeiling(
        addWaste(area, materials.wastePct),
        computeArea(sheet.size),
      ),
      oversize: group.summaries.filter(item =>
        item.exceededMaterials.includes(group.material),
      ),
    };
  });
};

const computeMaterialTotal = (sheet, allStocks) => {
  const stocks = allStocks.filter(stock => stock.sheet === sheet);
  const areaCount = sumBigInts(stocks, stock => stock.areaCount);
  return {
    sheet,
    stocks,
    area: sumBigInts(stocks, stock => stock.area),
    areaCount,
    cost: areaCount * sheet.price,
    oversize: stocks.flatMap(stock => stock.oversize),
  };
};

const computeKits = (summaries, {kitsPerFrame, kitsPerPack, packPrice}) => {
  const count =
    countFrames(summaries.filter(({job}) => job.needsKit)) * kitsPerFrame;
  const packCount = divideCeiling(BigInt(count), BigInt(kitsPerPack));
  return {
    count,
    kitsPerPack,
    packCount,
    cost: packCount * toFixedPoint(packPrice),
  };
};

const computePricedFrames = summaries => {
  const priced = summaries.filter(({frameCost}) => frameCost !== null);
  return {
    count: countFrames(priced),
    cost: sumBigInts(priced, ({frameCost}) => frameCost),
  };
};

const computeMountMix = summaries => {
  const mountMix = {matted: 0, doubleMat: 0, float: 0, noMat: 0};
  for (const {job} of summaries) {
    mountMix[job.mountStyle] += job.quantity;
  }
  return mountMix;
};

const listNamedWarnings = summaries => {
  const names = createJobNames(summaries);
  const warnings = [];
  for (const summary of summaries) {
    const name = names.get(summary);
    for (const warning of summary.warnings) {
      warnings.push(`${name}: ${warning}`);
    }
    for (const material of summary.exceededMaterials) {
      warnings.push(`Job ${name} exceeds ${material} sheet`);
    }
  }
  return warnings;
};

/** `context` comes from createEstimateContext, `summaries` from summarizeJob. */
export const computeTotals = (summaries, context) => {
  const stocks = listStocks(summaries, context);
  const materialTotals = MATERIAL_KEYS.map(material =>
    computeMaterialTotal(context.sheets[material], stocks),
  );
  const [{area: matArea}] = materialTotals;
  const kits = computeKits(summaries, context.materials);
  const pricedFrames = computePricedFrames(summaries);
  const sheetCost = sumBigInts(materialTotals, ({cost}) => cost);
  return {
    summaries,
    frameCount: countFrames(summaries),
    mountMix: computeMountMix(summaries),
    matArea,
    matAreaWithWaste: addWaste(matArea, context.materials.wastePct),
    wastePct: context.materials.wastePct,
    stocks,
    materialTotals,
    kits,
    pricedFrames,
    cost: sheetCost + kits.cost + pricedFrames.cost,
    hasOversize: stocks.some(stock => stock.oversize.length > 0),
    warnings: listNamedWarnings(summaries),
  };
};
