import {JOB_FORM} from '~config/jobForm';
import {decodeRecord, encodeRecord} from '~config/records';
import {parseJobTable} from '~table';
import {createJob, createSettings} from '../../support/worksheet';

export const HEADER = 'Room,Style,Frame,Artwork,Border,Qty,Note';
export const DEN_ROW = 'Den,Matted,16 x 20,12 x 16,2,2,';

/** Parses `text` as an empty app in `unit` does, unless `options` differ. */
export const parseText = (text, {unit = 'in', ...options} = {}) =>
  parseJobTable(text, {
    settings: createSettings({unit}),
    existingJobs: [],
    capacity: 500,
    defaultProject: '',
    ...options,
  });

export const parseLines = (lines, options) =>
  parseText(lines.join('\n'), options);

/**
 * Parses the Den job as a tab-separated table. `cells` maps header text to cell
 * text; undefined removes the column.
 */
export const parseCells = (cells, options) => {
  const entries = Object.entries({
    Room: 'Den',
    Style: 'Matted',
    Frame: '16 x 20',
    Artwork: '12 x 16',
    Border: '2',
    Qty: '2',
    ...cells,
  }).filter(([, cell]) => cell !== undefined);
  const header = entries.map(([headerText]) => headerText).join('\t');
  const row = entries.map(([, cell]) => cell).join('\t');
  return parseLines([header, row], options);
};

export const listJobs = ({rows}) => rows.map(({job}) => job);

/** Returns the record that the editor makes of `inputs`, without metadata. */
export const createExpectedJob = (inputs, unit = 'in') =>
  encodeRecord(JOB_FORM, decodeRecord(JOB_FORM, createJob(inputs, unit)), unit);
