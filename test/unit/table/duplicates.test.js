import {createJob} from '../../support/worksheet';
import {DEN_ROW, HEADER, parseLines} from './parseHelpers';

const listDuplicateFlags = (rows, existingJobs) =>
  parseLines([HEADER, ...rows], {existingJobs}).rows.map(
    ({isDuplicate}) => isDuplicate,
  );

test('a row is a duplicate only if every field equals an existing job', () => {
  expect(listDuplicateFlags([`${DEN_ROW}Oak`, DEN_ROW], [createJob()])).toEqual(
    [false, true],
  );
});

test('equal lengths match across units', () => {
  expect(
    listDuplicateFlags([DEN_ROW], [createJob({frameW: '40.64 cm'})]),
  ).toEqual([true]);
});

test('each existing job matches one row', () => {
  expect(
    listDuplicateFlags([DEN_ROW, DEN_ROW, DEN_ROW], [createJob(), createJob()]),
  ).toEqual([true, true, false]);
});

test('equal rows are not duplicates of each other', () => {
  expect(listDuplicateFlags([DEN_ROW, DEN_ROW], [])).toEqual([false, false]);
});
