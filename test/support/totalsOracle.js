/**
 * An independent calculation of the totals from typed text, in rational
 * centimetres. It imports nothing from src/.
 */
import {
  ZERO,
  addRationals,
  computeCeiling,
  divideRationals,
  formatRational,
  isLessThan,
  multiplyRationals,
  parseRational,
  scaleRational,
  subtractRationals,
  sumRationals,
} from './rational';

const CM_PER_UNIT = {cm: parseRational('1'), in: parseRational('2.54')};
const ONE_HUNDRED = parseRational('100');
const FIELD_PREFIXES = {mat: 'mat', backing: 'back', glazing: 'glaze'};
const MAT_LAYER_COUNTS = {matted: 1, doubleMat: 2, float: 0, noMat: 0};
const AXES = ['width', 'height'];

const parseCentimetres = (text, defaultUnit) => {
  const [, number, unit = defaultUnit] = /^(.*?)(?: (in|cm))?$/.exec(text);
  return multiplyRationals(parseRational(number), CM_PER_UNIT[unit]);
};

const parseSize = (widthText, heightText, unit) => ({
  width: parseCentimetres(widthText, unit),
  height: parseCentimetres(heightText, unit),
});

const computeArea = ({width, height}) => multiplyRationals(width, height);

const insetSize = ({width, height}, inset) => ({
  width: subtractRationals(width, scaleRational(inset, 2)),
  height: subtractRationals(height, scaleRational(inset, 2)),
});

const isLarger = (size, other) =>
  AXES.some(axis => isLessThan(other[axis], size[axis]));

const countFrames = jobs => jobs.reduce((sum, job) => sum + job.quantity, 0);

/** `stockNames[material]` has one entry for each piece in one frame. */
const parseJob = (inputs, unit) => ({
  inputs,
  frame: parseSize(inputs.frameW, inputs.frameH, unit),
  artwork: parseSize(inputs.artW, inputs.artH, unit),
  border: parseCentimetres(inputs.border, unit),
  reveal: parseCentimetres(inputs.reveal, unit),
  quantity: Number(inputs.quantity),
  stockNames: {
    mat: [inputs.matColor, inputs.innerMatColor]
      .slice(0, MAT_LAYER_COUNTS[inputs.mountStyle])
      .map(color => color.toLowerCase().replaceAll(' ', '')),
    backing: inputs.needsBacking ? [''] : [],
    glazing: inputs.needsGlazing ? [''] : [],
  },
});

const parseSheets = (materials, unit) =>
  Object.entries(FIELD_PREFIXES).map(([material, prefix]) => ({
    material,
    size: parseSize(
      materials[`${prefix}SheetW`],
      materials[`${prefix}SheetH`],
      unit,
    ),
    trim: parseCentimetres(materials[`${prefix}Trim`], unit),
    price: parseRational(materials[`${prefix}SheetPrice`]),
  }));

const listOverlapWarnings = ({frame, artwork, border}, minOverlap) => {
  const opening = insetSize(frame, border);
  const gapAxes = AXES.filter(axis => isLessThan(artwork[axis], opening[axis]));
  const maxOpening = insetSize(artwork, minOverlap);
  const shortAxes = AXES.filter(
    axis =>
      !gapAxes.includes(axis) && isLessThan(maxOpening[axis], opening[axis]),
  );
  return [
    gapAxes.length > 0 && `Opening larger than artwork (${gapAxes.join('; ')})`,
    shortAxes.length > 0 && `Overlap under (${shortAxes.join(' and ')})`,
  ].filter(Boolean);
};

const exceedsSheet = ({frame, stockNames}, {material, size, trim}) => {
  const usableSize = insetSize(size, trim);
  return (
    stockNames[material].length > 0 &&
    isLarger(frame, usableSize) &&
    isLarger({width: frame.height, height: frame.width}, usableSize)
  );
};

const listWarnings = (job, sheets, minOverlap) => {
  const {inputs, frame, artwork, border, reveal, stockNames} = job;
  const matCount = stockNames.mat.length;
  const warnings = matCount > 0 ? listOverlapWarnings(job, minOverlap) : [];
  if (isLarger(artwork, frame)) {
    warnings.push('Artwork larger than frame');
  }
  if (
    matCount === 2 &&
    isLessThan(ZERO, border) &&
    !isLessThan(reveal, border)
  ) {
    warnings.push('Reveal leaves no top mat border');
  }
  return [
    ...warnings.map(warning => `${inputs.room}: ${warning}`),
    ...sheets
      .filter(sheet => exceedsSheet(job, sheet))
      .map(({material}) => `Job ${inputs.room} exceeds ${material} sheet`),
  ];
};

const computeSheetUsage = ({material, size, price}, jobs, wastePct) => {
  const areasByStock = new Map();
  for (const {frame, quantity, stockNames} of jobs) {
    const area = scaleRational(computeArea(frame), quantity);
    for (const name of stockNames[material]) {
      areasByStock.set(
        name,
        addRationals(areasByStock.get(name) ?? ZERO, area),
      );
    }
  }
  const areas = [...areasByStock.values()];
  const wasteFactor = divideRationals(
    addRationals(ONE_HUNDRED, wastePct),
    ONE_HUNDRED,
  );
  const ratios = areas.map(area =>
    divideRationals(multiplyRationals(area, wasteFactor), computeArea(size)),
  );
  const count = ratios.reduce((sum, ratio) => sum + computeCeiling(ratio), 0n);
  return {
    area: sumRationals(areas),
    count,
    cost: scaleRational(price, count),
    fillsWholeSheets: ratios.some(({denominator}) => denominator === 1n),
  };
};

/**
 * Returns `{answers, fillsWholeSheets}`. `answers` has the shape of getAnswers
 * in answers.js. `fillsWholeSheets` is true if a stock's area with waste is an
 * exact multiple of its sheet.
 */
export const computeExpectedAnswers = worksheetInputs => {
  const {unit, materials, settings} = worksheetInputs;
  const jobs = worksheetInputs.jobs
    .filter(inputs => !inputs.isDone)
    .map(inputs => parseJob(inputs, unit));
  const sheets = parseSheets(materials, unit);
  const usages = sheets.map(sheet =>
    computeSheetUsage(sheet, jobs, parseRational(materials.wastePct)),
  );
  const kitCount =
    countFrames(jobs.filter(({inputs}) => inputs.needsKit)) *
    Number(materials.kitsPerFrame);
  const packCount = computeCeiling(
    divideRationals(
      parseRational(String(kitCount)),
      parseRational(materials.kitsPerPack),
    ),
  );
  const frameCosts = jobs
    .filter(({inputs}) => inputs.framePrice !== '')
    .map(job =>
      scaleRational(parseRational(job.inputs.framePrice), job.quantity),
    );
  const costs = [
    ...usages.map(({cost}) => cost),
    scaleRational(parseRational(materials.packPrice), packCount),
    sumRationals(frameCosts),
  ];
  const minOverlap = parseCentimetres(settings.overlap, unit);
  return {
    answers: {
      frameCount: countFrames(jobs),
      mountMix: Object.fromEntries(
        Object.keys(MAT_LAYER_COUNTS).map(style => [
          style,
          countFrames(jobs.filter(({inputs}) => inputs.mountStyle === style)),
        ]),
      ),
      matArea: formatRational(usages[0].area),
      sheetCounts: usages.map(({count}) => String(count)),
      kitCount,
      packCount: String(packCount),
      costs: costs.map(formatRational),
      totalCost: formatRational(sumRationals(costs)),
      warnings: jobs.flatMap(job => listWarnings(job, sheets, minOverlap)),
    },
    fillsWholeSheets: usages.some(usage => usage.fillsWholeSheets),
  };
};
