/** Everything that totals, documents and rows need from one job record. */
import {formatSize} from '~utils/formatLength';
import {toFixedPoint} from '~utils/numbers';
import {getExactLength} from '~utils/recordLengths';
import {computeArea, getSizeKey} from '~utils/size';
import {getNameKey, toSingleLine} from '~utils/text';
import {JOB_LENGTH_FIELDS, computeGeometry} from './geometry';
import {MATERIAL_KEYS, fitsSheet, readSheets} from './materials';
import {listGeometryWarnings} from './warnings';

/** Reads the settings records once, for any number of summarizeJob calls. */
export const createEstimateContext = (materials, settings) => ({
  materials,
  sheets: readSheets(materials),
  minOverlap: getExactLength(settings, 'overlap'),
  format: settings,
});

const createLayer = (material, color = '') => ({
  material,
  color: toSingleLine(color),
  // "Off white" and "offwhite" are one stock.
  stockKey: `${material}:${getNameKey(color).replaceAll(' ', '')}`,
});

const BACKING_LAYER = createLayer('backing');
const GLAZING_LAYER = createLayer('glazing');

/** Lists the frame-size pieces in one frame, top mat first. */
const listLayers = (job, geometry) =>
  [
    geometry.isMatted && createLayer('mat', job.matColor),
    geometry.topMat && createLayer('mat', job.innerMatColor),
    job.needsBacking && BACKING_LAYER,
    job.needsGlazing && GLAZING_LAYER,
  ].filter(Boolean);

export const summarizeJob = (job, {sheets, minOverlap, format}) => {
  const lengths = {};
  for (const field of JOB_LENGTH_FIELDS) {
    lengths[field] = getExactLength(job, field);
  }
  const geometry = computeGeometry(job.mountStyle, lengths);
  const {frame, opening} = geometry;
  const layers = listLayers(job, geometry);
  const quantity = BigInt(job.quantity);
  return {
    job,
    geometry,
    layers,
    room: toSingleLine(job.room),
    roomKey: getNameKey(job.room),
    note: toSingleLine(job.note),
    sizeKey: getSizeKey(frame),
    frameText: formatSize(frame, format),
    openingText: formatSize(opening, format),
    layerArea: computeArea(frame) * quantity,
    frameCost:
      job.framePrice === null ? null : toFixedPoint(job.framePrice) * quantity,
    warnings: listGeometryWarnings(geometry, minOverlap, format),
    exceededMaterials: MATERIAL_KEYS.filter(
      material =>
        !fitsSheet(frame, sheets[material]) &&
        layers.some(layer => layer.material === material),
    ),
  };
};
