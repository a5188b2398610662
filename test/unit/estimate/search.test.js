import {DEFAULT_MATERIALS} from '~config/materialsForm';
import {DEFAULT_SETTINGS} from '~config/settingsForm';
import {createEstimateContext, summarizeJob} from '~estimate/jobSummary';
import {createSearchText, parseSearchQuery} from '~estimate/search';
import {createJob} from '../../support/worksheet';

const JOB = createJob({
  room: 'Café wall',
  note: 'Oak\nrush',
  project: 'Spring show',
  frameW: 18,
  frameH: 24,
  artW: 8.5,
  artH: 11,
});

const matchesQuery = query => {
  const context = createEstimateContext(DEFAULT_MATERIALS, DEFAULT_SETTINGS);
  const text = createSearchText(summarizeJob(JOB, context), DEFAULT_SETTINGS);
  return parseSearchQuery(query).every(term => text.includes(term));
};

test.each([
  'CAFE',
  'rush',
  'spring oak',
  '18x24',
  '24 × 18',
  '18"x24"',
  '8,5 x 11',
])('%j matches', query => {
  expect(matchesQuery(query)).toBe(true);
});

test.each(['walnut', 'spring den', '8x24'])('%j does not match', query => {
  expect(matchesQuery(query)).toBe(false);
});
