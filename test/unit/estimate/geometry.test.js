import {readLength, readSize} from '../../support/lengths';
import {getAreaTotals} from '../../support/state';
import {createJob} from '../../support/worksheet';

const getGeometry = (frameText, inputs) => {
  const [frameW, frameH] = frameText.split('×');
  const jobs = [createJob({frameW, frameH, ...inputs})];
  return getAreaTotals({jobs}).summaries[0].geometry;
};

test.each([
  ['16×20', {border: '2.5'}, '11×15'],
  ['16×20', {border: '2'}, '12×16'],
  ['16×20', {border: '2', mountStyle: 'float'}, '16×20'],
  ['16×20', {border: '2', mountStyle: 'noMat'}, '16×20'],
  ['16×20', {border: '2', borderTop: '0'}, '12×18'],
  ['11×14', {border: '1¾', borderTop: '2¼', borderBottom: '2¼'}, '7½×9½'],
  ['11×14', {border: '1¾', borderTop: '2', borderBottom: '2½'}, '7½×9½'],
  ['16×20', {border: '2¾', borderTop: '3¼', borderBottom: '3¼'}, '10½×13½'],
  ['18×24', {border: '3⅛'}, '11¾×17¾'],
  ['11×14', {border: '3', mountStyle: 'doubleMat'}, '5×8'],
  ['30cm×40.2cm', {border: '5cm', borderBottom: '6.5cm'}, '20cm×28.7cm'],
])('a %s frame with %j has the opening %s', (frameText, inputs, expected) => {
  expect(getGeometry(frameText, inputs).opening).toEqual(readSize(expected));
});

test('the overlap is half of the artwork minus the opening', () => {
  const {overlap} = getGeometry('16×20', {
    artW: 11.5,
    artH: 15.25,
    border: 2.5,
  });

  expect(overlap).toEqual(readSize('¼×⅛'));
});

describe('the top mat of a double mat', () => {
  test('is cut back by the default reveal of ¼ on every side', () => {
    const border = readLength('2¾');

    expect(
      getGeometry('11×14', {mountStyle: 'doubleMat', border: 3}).topMat,
    ).toEqual({
      opening: readSize('5½×8½'),
      borders: {side: border, top: border, bottom: border},
    });
  });

  test('never has an opening larger than the frame', () => {
    const {topMat} = getGeometry('11×14', {
      mountStyle: 'doubleMat',
      border: '⅛',
    });

    expect(topMat.opening).toEqual(readSize('11×14'));
  });
});
