import {getDocumentLines} from '../../support/state';
import {createMaterials, createSizedJob} from '../../support/worksheet';

const MAT_ONLY = {needsBacking: false, needsGlazing: false};

/** Returns the lines of the first section whose heading starts with `prefix`. */
const getSection = (prefix, job, materialInputs) =>
  getDocumentLines('cutList', {
    jobs: [job],
    materials: createMaterials(materialInputs, job.unit),
  })
    .join('\n')
    .split('\n\n')
    .find(section => section.startsWith(prefix))
    .split('\n')
    .map(line => line.trim());

describe('a job', () => {
  test('lists its quantity, outer size, colour, opening, four borders and note', () => {
    const job = createSizedJob(11, 14, {
      border: '1¾',
      borderTop: '2',
      borderBottom: '2½',
      quantity: 3,
      matColor: 'Ivory',
      note: 'Reverse\nbevel',
    });

    expect(getSection('Den', job)).toEqual([
      'Den · matted · 3 × outer size 11×14',
      'Mat · Ivory · opening 7.5×9.5',
      'Borders: left 1.75, right 1.75, top 2, bottom 2.5',
      'Note: Reverse bevel',
    ]);
  });

  test('lists each layer of a double mat', () => {
    const job = createSizedJob(11, 14, {
      mountStyle: 'doubleMat',
      border: 3,
      matColor: 'Ivory',
      innerMatColor: 'Sage',
    });

    expect(getSection('Den', job)).toEqual([
      'Den · double mat · 1 × outer size 11×14',
      'Top mat · Ivory · opening 5.5×8.5',
      'Borders: left 2.75, right 2.75, top 2.75, bottom 2.75',
      'Inner mat · Sage · opening 5×8',
      'Borders: left 3, right 3, top 3, bottom 3',
    ]);
  });

  test('without a mat lists no borders', () => {
    const job = createSizedJob(11, 14, {mountStyle: 'float'});

    expect(getSection('Den', job)).toEqual([
      'Den · float · 1 × outer size 11×14',
    ]);
  });

  test('names the sheets that it does not need', () => {
    expect(getSection('Den', createSizedJob(11, 14, MAT_ONLY))).toContain(
      'Not needed: backing and glazing',
    );
  });
});

describe('a sheet', () => {
  test('of 32×40 with one 16×20 piece leaves a 32×24 offcut', () => {
    expect(getSection('Sheet', createSizedJob(16, 20))).toEqual([
      'Sheet 1',
      '1 of 16×20 · Den',
      '1. Cut across at 16',
      '2. Cut the 32×16 part down at 20',
      'Offcut 32×24',
      'Offcut 12×16',
    ]);
  });

  test('is listed once for identical sheets', () => {
    expect(getSection('Sheet', createSizedJob(32, 40, {quantity: 3}))).toEqual([
      'Sheets 1–3, each',
      '1 of 32×40 · Den',
    ]);
  });

  test('has one step for a run of equal strips', () => {
    expect(
      getSection('Sheet', createSizedJob(32, 10, {quantity: 4})),
    ).toContain('1. Cut across every 10 (3 cuts)');
  });

  test('is trimmed first', () => {
    expect(
      getSection('Sheet', createSizedJob(16, 20), {matTrim: '¼'}),
    ).toContain('1. Trim 0.25 from each edge');
  });

  test.each([
    ['in', '10.375'],
    ['cm', '10.375'],
  ])('in %s prints a cut at %s in full', (unit, height) => {
    const job = createSizedJob(32, height, MAT_ONLY, unit);

    expect(getSection('Sheet', job, {matSheetW: 32, matSheetH: 20})).toContain(
      `1. Cut across at ${height}`,
    );
  });
});

test('a piece that fits no sheet is listed apart', () => {
  expect(getSection('Glass', createSizedJob(30, 40))).toContain(
    '! Fits no sheet: 1 of 30×40 · Den',
  );
});
