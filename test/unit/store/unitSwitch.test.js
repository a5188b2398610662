import {parseStoredJob} from '~config/jobForm';
import {updateMaterials} from '~redux/reducers/materialsSlice';
import {switchUnit, updateSettings} from '~redux/reducers/settingsSlice';
import {selectTotals} from '~redux/selectors/estimate';
import {selectJobs, selectWorksheet} from '~redux/selectors/worksheet';
import {readLength} from '../../support/lengths';
import {applyActions, createState, getSheetCounts} from '../../support/state';
import {
  createJob,
  createMaterials,
  createSizedJob,
} from '../../support/worksheet';

const switchJobUnit = (job, ...units) =>
  applyActions(
    createState({jobs: [job]}),
    ...units.map(unit => switchUnit(unit)),
  );

test('one action rewrites the lengths of every record to 0.01', () => {
  const job = createJob({border: 2.375, borderTop: 2, borderBottom: 3});

  expect(selectWorksheet(switchJobUnit(job, 'cm'))).toMatchObject({
    jobs: [
      {
        unit: 'cm',
        frameW: 40.64,
        frameH: 50.8,
        artW: 30.48,
        artH: 40.64,
        border: 6.03,
        borderTop: 5.08,
        borderBottom: 7.62,
        reveal: 0.64,
        quantity: 2,
      },
    ],
    materials: {unit: 'cm', matSheetW: 81.28, matSheetPrice: 12, wastePct: 10},
    settings: {unit: 'cm', overlap: 0.64},
  });
});

test('an overlap of exactly ¼ in gets no warning in centimetres', () => {
  const job = createJob({artW: 11.5, artH: 15.5, border: 2.5});

  expect(selectTotals(switchJobUnit(job, 'cm')).warnings).toEqual([]);
});

test('two 50×70 cm pieces still fill one 70×100 cm sheet in inches', () => {
  const state = createState({
    jobs: [createSizedJob(50, 70, {quantity: 2}, 'cm')],
    materials: createMaterials(
      {matSheetW: 70, matSheetH: 100, wastePct: 0},
      'cm',
    ),
  });

  const totals = selectTotals(applyActions(state, switchUnit('in')));

  expect(getSheetCounts(totals).mat).toBe(1);
});

test('a border of 2.375 in returns from centimetres as 2.375', () => {
  const [job] = selectJobs(
    switchJobUnit(createJob({border: 2.375}), 'cm', 'in'),
  );

  expect(job.border).toBe(2.375);
});

test('a 13 cm frame with a border of 6.49 stays valid in inches', () => {
  const [job] = selectJobs(
    switchJobUnit(createSizedJob(13, 13, {border: 6.49}, 'cm'), 'in'),
  );

  expect(parseStoredJob(job)).toMatchObject({frameW: 5.12, border: 2.56});
});

test('a length that rounds to 0 in inches stays valid', () => {
  const [job] = selectJobs(switchJobUnit(createJob({artW: 0.01}, 'cm'), 'in'));

  expect(parseStoredJob(job)).toMatchObject({
    artW: 0,
    typed: {artW: {value: 0.01, unit: 'cm'}},
  });
});

test('editing one field in the other unit keeps the typed value of the rest', () => {
  const state = applyActions(
    createState({materials: createMaterials({matKerf: '1/16'})}),
    switchUnit('cm'),
    updateMaterials({matSheetW: readLength('70 cm'), updatedAt: 1}),
    updateSettings({currency: '€'}),
    switchUnit('in'),
  );

  expect(state.materials).toMatchObject({
    matSheetW: 27.56,
    matSheetH: 40,
    matKerf: 0.0625,
  });
  expect(state.settings.overlap).toBe(0.25);
  expect(state.settings.typed).toEqual({});
});
