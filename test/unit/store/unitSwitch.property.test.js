import fc from 'fast-check';
import {JOB_FORM, parseStoredJob} from '~config/jobForm';
import {decodeRecord} from '~config/records';
import {switchUnit} from '~redux/reducers/settingsSlice';
import {selectPlanRequests} from '~redux/selectors/estimate';
import {selectJobs, selectWorksheet} from '~redux/selectors/worksheet';
import {getAnswers} from '../../support/answers';
import {applyActions, createState} from '../../support/state';
import {parseInputs} from '../../support/worksheet';
import {
  createRecords,
  createWorksheetGenerator,
} from '../../support/worksheetGenerator';

const generateInputs = createWorksheetGenerator(6);

const UNIT_SEQUENCES = fc.sample(
  fc.array(fc.constantFrom('in', 'cm'), {minLength: 1, maxLength: 7}),
  {seed: 7, numRuns: 400},
);

const CASES = UNIT_SEQUENCES.map(units => {
  const initialState = createState(createRecords(generateInputs()));
  const actions = units.map(unit => switchUnit(unit));
  return {initialState, finalState: applyActions(initialState, ...actions)};
});

describe('any sequence of unit switches', () => {
  test('changes no count, cost or warning', () => {
    for (const {initialState, finalState} of CASES) {
      expect(getAnswers(finalState)).toEqual(getAnswers(initialState));
    }
  });

  test('changes no cut plan request', () => {
    for (const {initialState, finalState} of CASES) {
      expect(selectPlanRequests(finalState)).toEqual(
        selectPlanRequests(initialState),
      );
    }
  });

  test('restores every record on the switch back', () => {
    for (const {initialState, finalState} of CASES) {
      const state = applyActions(
        finalState,
        switchUnit(initialState.settings.unit),
      );

      expect(selectWorksheet(state)).toEqual(selectWorksheet(initialState));
    }
  });

  const finalJobs = CASES.flatMap(({finalState}) => selectJobs(finalState));

  test('keeps every job valid in the editor', () => {
    for (const job of finalJobs) {
      const values = decodeRecord(JOB_FORM, job);

      expect(parseInputs(JOB_FORM, values, {}, job.unit).errors).toEqual({});
    }
  });

  test('keeps every job readable from JSON', () => {
    for (const job of finalJobs) {
      expect(parseStoredJob(JSON.parse(JSON.stringify(job)))).toEqual(job);
    }
  });
});
