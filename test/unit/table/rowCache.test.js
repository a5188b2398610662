import {
  DEN_ROW,
  HEADER,
  createExpectedJob,
  listJobs,
  parseLines,
} from './parseHelpers';

test('an edit does not parse the unchanged rows again', () => {
  const [previousJob] = listJobs(parseLines([HEADER, DEN_ROW]));

  const {rows} = parseLines([HEADER, 'Hall', DEN_ROW]);

  expect(rows[1].job).toBe(previousJob);
});

test('an unchanged row gets its new row number', () => {
  parseLines([HEADER, DEN_ROW]);

  expect(parseLines([HEADER, '', DEN_ROW]).rows[0].rowNumber).toBe(3);
});

test.each([
  ['unit', HEADER, {unit: 'cm'}, createExpectedJob({}, 'cm')],
  [
    'default project',
    HEADER,
    {defaultProject: 'Lee'},
    createExpectedJob({project: 'Lee'}),
  ],
  [
    'header',
    HEADER.replace('Qty', 'Floor'),
    {},
    createExpectedJob({quantity: 1}),
  ],
])('an unchanged row follows a changed %s', (_, header, options, expected) => {
  parseLines([HEADER, DEN_ROW]);

  expect(listJobs(parseLines([header, DEN_ROW], options))).toEqual([expected]);
});
