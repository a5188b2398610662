import {DEFAULT_SETTINGS} from '~config/settingsForm';
import {describeSheetFit} from '~estimate/sheetFit';
import {getAreaTotals, getMaterialTotal} from '../../support/state';
import {createSizedJob} from '../../support/worksheet';

const describeFit = (material, jobs) =>
  describeSheetFit(
    getMaterialTotal(getAreaTotals({jobs}), material),
    DEFAULT_SETTINGS,
  );

test('10×38 fails a 24×36 sheet although the larger 20×30 fits', () => {
  const jobs = [createSizedJob(20, 30), createSizedJob(10, 38, {room: 'Hall'})];

  expect(describeFit('glazing', jobs)).toEqual({
    status: 'exceeds',
    text: "10×38 (Hall) doesn't fit 24×36.",
  });
});

test('the largest piece is named when all fit', () => {
  const jobs = [createSizedJob(10, 38), createSizedJob(20, 30)];

  expect(describeFit('mat', jobs)).toEqual({
    status: 'fits',
    text: expect.stringContaining('20×30'),
  });
});

test('the two layers of an oversize double mat count as one job', () => {
  const jobs = [
    createSizedJob(50, 50),
    createSizedJob(41, 41, {mountStyle: 'doubleMat'}),
  ];

  expect(describeFit('mat', jobs).text).toContain('1 other job.');
});

test('a material that no job needs has nothing to fit', () => {
  const jobs = [createSizedJob(50, 50, {mountStyle: 'noMat'})];

  expect(describeFit('mat', jobs).status).toBe('empty');
});
