import Papa from 'papaparse';
import {JOB_FORM} from '~config/jobForm';
import {formatJobTable} from '~table';
import {createJob, createSettings} from '../../support/worksheet';

/** Returns the exported cells of one job, keyed by header text. */
const exportCells = (inputs, settings = createSettings()) => {
  const text = formatJobTable([createJob(inputs)], settings);
  return Papa.parse(text, {delimiter: '\t', header: true}).data[0];
};

test("the header has the editor's labels, then the metadata", () => {
  const labels = Object.values(JOB_FORM.fields).map(({label}) => label);

  expect(formatJobTable([], createSettings()).split('\t')).toEqual([
    ...labels,
    'Created',
    'Updated',
    'Job ID',
  ]);
});

test.each([
  ['Mount style', 'Double mat', {mountStyle: 'doubleMat'}],
  ['Mat border', '2.375 in', {border: '2 3/8'}],
  ['Mat border', '2 1/3 in', {border: '2 1/3'}],
  ['Frame width', '29.7 cm', {frameW: '297 mm'}],
  ['Reveal', '0.25 in', {mountStyle: 'doubleMat'}],
  ['Reveal', '', {mountStyle: 'matted'}],
  ['Price per frame', '12.50 each', {framePrice: 12.5}],
  ['Price per frame', '', {}],
  ['Done', 'Yes', {isDone: true}],
  ['Created', '2026-01-15T12:00:00.000Z', {}],
])('%s is %j for %j', (column, expected, inputs) => {
  expect(exportCells(inputs)[column]).toBe(expected);
});

test('inches follow the number style', () => {
  const settings = createSettings({inchFormat: 'fraction'});

  expect(exportCells({border: 2.375}, settings)['Mat border']).toBe('2 3/8 in');
});

test.each([
  '=SUM(A1:A9)',
  '+44 call first',
  '- oak\n- walnut',
  '@Sam',
  '007',
  '1/2',
  '1e3',
  '50%',
  '$5',
  '3 pm',
  '5. März',
  'Monday, January 5, 2026',
  'TRUE',
  'falsch',
  '#N/A',
])('the text %j is escaped with an apostrophe', note => {
  expect(exportCells({note})['Shop note']).toBe(`'${note}`);
});

test.each(['Bedroom 2', '2nd floor', '8x10', 'May', "Mum's", 'a = b'])(
  'the text %j is not escaped',
  note => {
    expect(exportCells({note})['Shop note']).toBe(note);
  },
);
