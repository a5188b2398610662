/** Tables of standard frame, artwork and sheet sizes, in portrait. */
import {createLength} from '~utils/length';
import {computeArea, containsSize, isLandscape, rotateSize} from '~utils/size';

/** Each of `entries` is `[width, height, name?]` in `unit`. */
const createSeries = (title, unit, entries) => ({
  title,
  unit,
  options: entries.map(([w, h, name]) => ({
    name,
    size: {w: createLength(w, unit), h: createLength(h, unit)},
  })),
});

// prettier-ignore
const FRAME_SERIES = [
  createSeries('US inches', 'in', [
    [4, 6], [5, 7], [6, 8], [8, 8], [8, 10], [8, 12], [8.5, 11], [9, 12],
    [10, 10], [11, 14], [11, 17], [12, 12], [12, 16], [12, 18], [13, 19],
    [14, 18], [16, 20], [16, 24], [18, 24], [20, 20], [20, 24], [20, 30],
    [22, 28], [24, 30], [24, 36], [27, 40], [30, 40],
  ]),
  createSeries('European centimetres', 'cm', [
    [10, 15], [13, 18], [15, 20], [18, 24], [20, 20], [20, 25], [20, 30],
    [24, 30], [30, 30], [30, 40], [30, 45], [40, 40], [40, 50], [40, 60],
    [50, 50], [50, 60], [50, 70], [60, 80], [60, 90], [70, 100],
  ]),
  createSeries('ISO A', 'cm', [
    [10.5, 14.8, 'A6'], [14.8, 21, 'A5'], [21, 29.7, 'A4'], [29.7, 42, 'A3'],
    [42, 59.4, 'A2'], [59.4, 84.1, 'A1'], [84.1, 118.9, 'A0'],
  ]),
];

// prettier-ignore
const SHEET_SERIES = [
  createSeries('US inches', 'in', [
    [16, 20], [18, 24], [20, 30], [20, 32], [24, 36], [30, 40], [32, 40],
    [36, 48], [40, 60], [48, 96],
  ]),
  createSeries('European centimetres', 'cm', [
    [50, 70], [60, 80], [70, 100], [80, 100], [80, 120], [81.5, 112],
    [100, 140], [122, 244],
  ]),
];

const sortByUnit = (seriesList, unit) => [
  ...seriesList.filter(series => series.unit === unit),
  ...seriesList.filter(series => series.unit !== unit),
];

/** Lists the frame and artwork series, those in `unit` first. */
export const listFrameSeries = unit => sortByUnit(FRAME_SERIES, unit);

export const listSheetSeries = unit => sortByUnit(SHEET_SERIES, unit);

const NEAREST_FRAME_COUNT = 3;

/** Lists the smallest standard frames in `unit` that hold `size`, turned to match. */
export const findNearestFrames = (size, unit) =>
  FRAME_SERIES.filter(series => series.unit === unit)
    .flatMap(series => series.options)
    .map(option =>
      isLandscape(size) ? {...option, size: rotateSize(option.size)} : option,
    )
    .filter(option => containsSize(option.size, size))
    .sort((a, b) => Number(computeArea(a.size) - computeArea(b.size)))
    .slice(0, NEAREST_FRAME_COUNT);
