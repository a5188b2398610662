import {fitBorders, fitFrame} from '~estimate/matFitting';
import {readLength, readSize} from '../../support/lengths';

const readBorders = texts => {
  const [side, top, bottom] = texts.map(readLength);
  return {side, top, bottom};
};

describe('fitBorders', () => {
  const fitTexts = ({
    frame,
    artwork,
    overlap = '¼',
    bottomWeight = '0',
    unit = 'in',
  }) =>
    fitBorders({
      frame: readSize(frame),
      artwork: readSize(artwork),
      overlap: readLength(overlap),
      bottomWeight: readLength(bottomWeight),
      unit,
    });

  test.each([
    [{artwork: '8×10', frame: '11×14'}, ['1¾', '2¼', '2¼']],
    [{artwork: '8×10', frame: '11×14', bottomWeight: '½'}, ['1¾', '2', '2½']],
    [{artwork: '11×14', frame: '16×20'}, ['2¾', '3¼', '3¼']],
    [{artwork: '12×18', frame: '18×24', overlap: '⅛'}, ['3⅛', '3⅛', '3⅛']],
    [{artwork: '11×14', frame: '11×14'}, ['¼', '¼', '¼']],
  ])('%j gives side, top and bottom %j', (texts, expected) => {
    expect(fitTexts(texts)).toEqual({borders: readBorders(expected)});
  });

  test('rounds a border from both units up, so the overlap is not short', () => {
    // The exact borders are 4.5 + 0.15875 and 5.15 + 0.15875 cm.
    const result = fitTexts({
      artwork: '21cm×29.7cm',
      frame: '30cm×40cm',
      overlap: '1/16',
      unit: 'cm',
    });

    expect(result).toEqual({
      borders: readBorders(['4.66cm', '5.31cm', '5.31cm']),
    });
  });

  test.each([
    [{artwork: '12×15', frame: '11×14'}, /larger than the frame$/],
    [{artwork: '12×8', frame: '11×14'}, /Swap/],
    [{artwork: '½×10', frame: '11×14'}, /overlap/],
    [{artwork: '8×10', frame: '11×14', bottomWeight: '4.51'}, /bottom weight/],
  ])('%j gives a reason matching %p', (texts, reason) => {
    expect(fitTexts(texts)).toEqual({error: expect.stringMatching(reason)});
  });
});

describe('fitFrame', () => {
  const fitArtwork = sizeText =>
    fitFrame({
      artwork: readSize(sizeText),
      borders: readBorders(['5cm', '5cm', '6.5cm']),
      overlap: readLength('0.5cm'),
      unit: 'cm',
    });

  test('A4 with borders of 5 cm and a bottom of 6.5 cm needs 30×40.2', () => {
    expect(fitArtwork('21cm×29.7cm')).toEqual({frame: readSize('30cm×40.2cm')});
  });

  test('gives a reason if the overlap covers the artwork', () => {
    expect(fitArtwork('1cm×5cm')).toEqual({
      error: expect.stringMatching(/overlap/),
    });
  });
});
