import {getAnswers} from '../../support/answers';
import {createState} from '../../support/state';
import {computeExpectedAnswers} from '../../support/totalsOracle';
import {
  createRecords,
  createWorksheetGenerator,
} from '../../support/worksheetGenerator';

const computeAnswers = inputs => getAnswers(createState(createRecords(inputs)));

describe('10,000 generated worksheets', () => {
  const generateInputs = createWorksheetGenerator(1);
  const cases = Array.from({length: 10_000}, () => {
    const inputs = generateInputs();
    return {inputs, ...computeExpectedAnswers(inputs)};
  });

  test('have the totals of the rational oracle', () => {
    cases.forEach(({inputs, answers}, caseIndex) => {
      expect([caseIndex, computeAnswers(inputs)]).toEqual([caseIndex, answers]);
    });
  });

  test('fill a whole number of sheets exactly in over a quarter of cases', () => {
    const boundaryCases = cases.filter(item => item.fillsWholeSheets);

    expect(boundaryCases.length).toBeGreaterThan(2500);
  });

  test.each([
    'Opening larger than artwork',
    'Overlap under',
    'Artwork larger than frame',
    'Reveal leaves no top mat border',
    'exceeds mat sheet',
    'exceeds backing sheet',
    'exceeds glazing sheet',
  ])('cover the warning "%s"', text => {
    const matchingCases = cases.filter(({answers}) =>
      answers.warnings.some(warning => warning.includes(text)),
    );

    expect(matchingCases.length).toBeGreaterThan(200);
  });
});

test.each([2, 3, 4])(
  '500 generated jobs have the totals of the oracle (seed %i)',
  seed => {
    const inputs = createWorksheetGenerator(seed)(500);

    expect(computeAnswers(inputs)).toEqual(
      computeExpectedAnswers(inputs).answers,
    );
  },
);

test.each(['200 in', '199.999999 in', '0.01 cm'])(
  '500 jobs of 999 frames of 200 in on %s mat boards have the totals of the oracle',
  sheetSide => {
    const generated = createWorksheetGenerator(5)(500);
    const inputs = {
      ...generated,
      jobs: generated.jobs.map(job => ({
        ...job,
        mountStyle: 'doubleMat',
        frameW: '200 in',
        frameH: '508 cm',
        quantity: '999',
        framePrice: '99999',
        isDone: false,
      })),
      materials: {
        ...generated.materials,
        matSheetW: sheetSide,
        matSheetH: sheetSide,
        matSheetPrice: '99999',
        wastePct: '100',
      },
    };

    expect(computeAnswers(inputs)).toEqual(
      computeExpectedAnswers(inputs).answers,
    );
  },
);
