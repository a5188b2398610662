import {deleteAllJobs} from '~redux/reducers/jobsSlice';
import {resetMaterials} from '~redux/reducers/materialsSlice';
import {selectWorksheet} from '~redux/selectors/worksheet';
import {applyActions, createState} from '../../support/state';
import {
  createJob,
  createMaterials,
  createSettings,
} from '../../support/worksheet';

const WORKSHEET = {
  jobs: [createJob({}, 'cm')],
  materials: createMaterials(
    {matSheetW: 70, glazeSheetH: 100, glazeKerf: 0.3, wastePct: 5},
    'cm',
  ),
  settings: createSettings({currency: '€', overlap: 0.5}, 'cm'),
};

const getWorksheetAfter = action =>
  selectWorksheet(applyActions(createState(WORKSHEET), action));

test('Reset in centimetres gives sheets of 81.28×101.6 and 60.96×91.44', () => {
  expect(
    getWorksheetAfter(resetMaterials({updatedAt: 1})).materials,
  ).toMatchObject({
    unit: 'cm',
    matSheetW: 81.28,
    matSheetH: 101.6,
    glazeSheetW: 60.96,
    glazeSheetH: 91.44,
  });
});

test('Reset restores every material default and changes nothing else', () => {
  expect(getWorksheetAfter(resetMaterials({updatedAt: 1}))).toEqual({
    ...WORKSHEET,
    materials: {...createMaterials({}, 'cm'), updatedAt: 1},
  });
});

test('Delete all jobs keeps the materials and settings', () => {
  expect(getWorksheetAfter(deleteAllJobs())).toEqual({...WORKSHEET, jobs: []});
});
