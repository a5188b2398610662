/**
 * Generates the typed text of valid worksheets, weighted toward exact
 * boundaries: areas that fill whole sheets, overlaps of 0 or of the threshold,
 * and pieces the size of their sheet. A length is generated as a whole number
 * of steps on a grid.
 */
import {uniformInt} from 'pure-rand/distribution/uniformInt';
import {xoroshiro128plus} from 'pure-rand/generator/xoroshiro128plus';
import {createJob, createMaterials, createSettings} from './worksheet';

const GRIDS = [
  {unit: 'in', stepsPerUnit: 4, isDecimal: true},
  {unit: 'in', stepsPerUnit: 12, isDecimal: false},
  {unit: 'in', stepsPerUnit: 16, isDecimal: false},
  {unit: 'in', stepsPerUnit: 1000, isDecimal: true},
  {unit: 'cm', stepsPerUnit: 10, isDecimal: true},
  {unit: 'cm', stepsPerUnit: 100, isDecimal: true},
];
const MAX_LENGTH = {in: 200, cm: 508};
const MOUNT_STYLES = ['matted', 'matted', 'doubleMat', 'float', 'noMat'];
const COLORS = ['', '', '', 'Off White', 'OFF  white', 'Sage'];
const WASTE_PERCENTAGES = ['0', '0', '10', '10', '12,5', '25', '100', '33.33'];

// 40 sheets plus 0, 10, 12.5, 25 or 100% waste is a whole number of sheets.
const BOUNDARY_SHEET_COUNT = 40;

const getMaxSteps = grid => MAX_LENGTH[grid.unit] * grid.stepsPerUnit;

const clampValue = (value, min, max) => Math.min(Math.max(value, min), max);

/**
 * Returns `generateInputs(jobCount?)`, which returns `{unit, jobs, materials,
 * settings}`: the inputs of the builders in worksheet.js.
 */
export const createWorksheetGenerator = seed => {
  const generator = xoroshiro128plus(seed);
  const pickInteger = (min, max) => uniformInt(generator, min, max);
  const pickItem = items => items[pickInteger(0, items.length - 1)];
  const pickFlag = percent => pickInteger(1, 100) <= percent;
  const pickOffset = () => pickItem([0, 0, 0, 0, 0, 0, 1, -1]);
  const pickPrice = () =>
    pickItem([
      '0',
      '0.1',
      '12',
      '99999',
      (pickInteger(1, 50000) / 100).toFixed(2),
    ]);

  const formatSteps = (steps, grid, worksheetUnit) => {
    const {unit, stepsPerUnit, isDecimal} = grid;
    const suffix = unit === worksheetUnit ? '' : ` ${unit}`;
    if (!isDecimal) {
      const whole = Math.floor(steps / stepsPerUnit);
      return `${whole} ${steps % stepsPerUnit}/${stepsPerUnit}${suffix}`;
    }
    if (unit === 'in' && pickFlag(10)) {
      return `${((steps / stepsPerUnit) * 2.54).toFixed(5)} cm`;
    }
    const decimalMark = pickItem(['.', ',']);
    return String(steps / stepsPerUnit).replace('.', decimalMark) + suffix;
  };

  /** A frame size that tiles the sheets in `columnCount` by `rowCount`. */
  const generateTiling = () => {
    const grid = pickItem(GRIDS);
    const columnCount = pickInteger(1, 3);
    const rowCount = pickInteger(1, 3);
    const pickSide = count => {
      const maxSteps = Math.floor(getMaxSteps(grid) / count);
      return pickFlag(10) ? maxSteps : pickInteger(8, maxSteps);
    };
    return {
      grid,
      columnCount,
      rowCount,
      w: pickSide(columnCount),
      h: pickSide(rowCount),
      overlap: pickInteger(0, grid.stepsPerUnit),
    };
  };

  const generateJob = (index, tiling, unit) => {
    const {grid, columnCount, rowCount, w, h, overlap} = tiling;
    const mountStyle = pickItem(MOUNT_STYLES);
    const border = pickInteger(0, Math.floor((Math.min(w, h) - 1) / 2));
    const pickArtworkSide = frameSide => {
      const coverage = pickItem([0, 2 * overlap, 2 * overlap, 2 * border]);
      const side = frameSide - 2 * border + coverage + pickOffset();
      const maxSteps = mountStyle === 'float' ? frameSide : getMaxSteps(grid);
      return clampValue(side, 1, maxSteps);
    };
    const boundaryQuantity = BOUNDARY_SHEET_COUNT * columnCount * rowCount;
    const otherQuantity = pickItem([1, 999, pickInteger(1, 999)]);
    return {
      room: `Room ${index}`,
      mountStyle,
      frameW: formatSteps(w, grid, unit),
      frameH: formatSteps(h, grid, unit),
      artW: formatSteps(pickArtworkSide(w), grid, unit),
      artH: formatSteps(pickArtworkSide(h), grid, unit),
      border: formatSteps(border, grid, unit),
      reveal: formatSteps(pickItem([0, 1, 1, border]), grid, unit),
      quantity: String(pickFlag(75) ? boundaryQuantity : otherQuantity),
      matColor: pickItem(COLORS),
      innerMatColor: pickItem(COLORS),
      framePrice: pickFlag(20) ? pickPrice() : '',
      needsGlazing: pickFlag(90),
      needsBacking: pickFlag(90),
      needsKit: pickFlag(90),
      isDone: pickFlag(5),
    };
  };

  const generateSheet = (prefix, tiling, unit) => {
    const {grid, columnCount, rowCount, w, h} = tiling;
    const formatSide = steps =>
      formatSteps(
        Math.min(steps + pickOffset(), getMaxSteps(grid)),
        grid,
        unit,
      );
    const sides = [formatSide(w * columnCount), formatSide(h * rowCount)];
    const [sheetW, sheetH] = pickFlag(50) ? sides : sides.reverse();
    return {
      [`${prefix}SheetW`]: sheetW,
      [`${prefix}SheetH`]: sheetH,
      [`${prefix}SheetPrice`]: pickPrice(),
      [`${prefix}Trim`]: formatSteps(pickFlag(10) ? 1 : 0, grid, unit),
    };
  };

  return (jobCount = pickItem([1, 1, 1, 2, 2, 4])) => {
    const tiling = generateTiling();
    const unit = pickFlag(75) ? tiling.grid.unit : pickItem(['in', 'cm']);
    return {
      unit,
      jobs: Array.from({length: jobCount}, (_, index) =>
        generateJob(index, pickFlag(85) ? tiling : generateTiling(), unit),
      ),
      materials: {
        ...generateSheet('mat', tiling, unit),
        ...generateSheet('back', tiling, unit),
        ...generateSheet('glaze', tiling, unit),
        kitsPerPack: String(pickItem([1, 100, pickInteger(1, 100)])),
        kitsPerFrame: String(pickInteger(0, 10)),
        packPrice: pickPrice(),
        wastePct: pickItem(WASTE_PERCENTAGES),
      },
      settings: {overlap: formatSteps(tiling.overlap, tiling.grid, unit)},
    };
  };
};

/** Parses generated inputs into `{jobs, materials, settings}` records. */
export const createRecords = ({unit, jobs, materials, settings}) => ({
  jobs: jobs.map(inputs => createJob(inputs, unit)),
  materials: createMaterials(materials, unit),
  settings: createSettings(settings, unit),
});
