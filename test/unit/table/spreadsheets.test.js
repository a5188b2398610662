/** test/fixtures/tables/README.md describes the origin of each table. */
import fs from 'node:fs';
import path from 'node:path';
import {createExpectedJob, listJobs, parseText} from './parseHelpers';

const FIXTURE_DIRECTORY = path.join(__dirname, '../../fixtures/tables');

const FILE_NAMES = ['excel', 'numbers', 'sheets'].flatMap(program =>
  ['en.tsv', 'en.csv', 'de.tsv', 'de.csv'].map(
    suffix => `${program}-${suffix}`,
  ),
);

const EXPECTED_JOBS = [
  {
    room: 'Hall',
    artW: 11,
    artH: 14,
    border: 2.5,
    framePrice: 1250.5,
    note: 'Oak, waxed; 1" deep',
  },
  {
    room: 'Küche',
    mountStyle: 'doubleMat',
    frameW: 18.5,
    frameH: 24,
    border: 2.375,
    quantity: 1,
    framePrice: 12.5,
    isDone: true,
    note: 'Mat "Ivory"\nHang low 🖼',
  },
  {
    room: 'Stairs',
    mountStyle: 'float',
    artW: 8.5,
    artH: 11,
    border: 0,
    quantity: 12,
    note: '"Irises" print',
  },
].map(inputs => createExpectedJob(inputs));

test.each(FILE_NAMES)('%s gives the expected jobs', fileName => {
  const text = fs.readFileSync(path.join(FIXTURE_DIRECTORY, fileName), 'utf8');

  expect(listJobs(parseText(text))).toEqual(EXPECTED_JOBS);
});
