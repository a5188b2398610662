import fc from 'fast-check';
import Papa from 'papaparse';
import {JOB_LENGTH_FIELDS} from '~estimate/geometry';
import {formatJobTable} from '~table';
import {convertRecord} from '~utils/recordLengths';
import {createJob, createSettings} from '../../support/worksheet';
import {anyJob, anyUnit} from './jobArbitrary';
import {listJobs, parseText} from './parseHelpers';

const SETTINGS = createSettings();

const splitCells = text =>
  Papa.parse(text, {delimiter: '\t', newline: '\n'}).data;

const removeApostrophes = rows =>
  rows.map(cells => cells.map(cell => cell.replace(/^'/, '')));

// Excel and Google Sheets quote a copied cell only if it has a tab or line break.
const formatClipboardCell = cell =>
  /[\t\n]/.test(cell) ? `"${cell.replace(/"/g, '""')}"` : cell;

const formatClipboardText = rows =>
  rows
    .map(cells => `${cells.map(formatClipboardCell).join('\t')}\r\n`)
    .join('');

test.each([
  ['unchanged', text => text],
  [
    'copied from a spreadsheet that keeps leading apostrophes',
    text => formatClipboardText(splitCells(text)),
  ],
  [
    'copied from a spreadsheet that removes leading apostrophes',
    text => formatClipboardText(removeApostrophes(splitCells(text))),
  ],
  [
    'saved with commas',
    text => Papa.unparse(removeApostrophes(splitCells(text))),
  ],
  [
    'saved with semicolons',
    text => Papa.unparse(splitCells(text), {delimiter: ';'}),
  ],
])('an export, %s, restores every job in either unit', (_, transformText) => {
  fc.assert(
    fc.property(
      fc.array(anyJob, {minLength: 1, maxLength: 4}),
      fc.constantFrom('decimal', 'fraction'),
      anyUnit,
      (jobs, inchFormat, unit) => {
        const text = formatJobTable(jobs, createSettings({inchFormat}));

        expect(listJobs(parseText(transformText(text), {unit}))).toEqual(
          jobs.map(job => convertRecord(job, JOB_LENGTH_FIELDS, unit)),
        );
      },
    ),
    {seed: 20_260_115, numRuns: 150},
  );
});

test.each([
  ['a remembered border too wide for a mat', {mountStyle: 'float', border: 9}],
  ['the default reveal typed in centimetres', {reveal: '0.635 cm'}],
  [
    'a note that holds a table row',
    {note: 'Was:\nHall\tMatted\t16\t20\t12\t16\t2\t\t\t\t1'},
  ],
  [
    'text equal to column names',
    {room: 'Room', note: 'Frame', project: 'Artwork'},
  ],
])('an export restores %s', (_, inputs) => {
  const jobs = [createJob(inputs)];

  expect(listJobs(parseText(formatJobTable(jobs, SETTINGS)))).toEqual(jobs);
});

test('an export of 500 maximal jobs is within the paste limit', () => {
  const name = '🖼'.repeat(40);
  const fraction = '2288285999999/2288286000000';
  const maximalJob = createJob({
    room: name,
    mountStyle: 'doubleMat',
    frameW: `199 ${fraction}`,
    frameH: `199 ${fraction}`,
    artW: `199 ${fraction}`,
    artH: `199 ${fraction}`,
    border: `98 ${fraction}`,
    borderTop: `98 ${fraction}`,
    borderBottom: `98 ${fraction}`,
    reveal: `199 ${fraction}`,
    quantity: 999,
    note: '🖼'.repeat(200),
    project: name,
    matColor: name,
    innerMatColor: name,
    framePrice: '99998.9999',
  });
  const jobs = fc
    .sample(fc.uuid(), {seed: 1, numRuns: 500})
    .map(id => ({...maximalJob, id}));

  expect(listJobs(parseText(formatJobTable(jobs, SETTINGS)))).toEqual(jobs);
});
