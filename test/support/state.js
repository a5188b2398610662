/** Redux states and their totals, without a store or a storage. */
import {planCuts} from '~cutting';
import {buildDocument} from '~estimate/documents';
import {rootReducer} from '~redux/reducers';
import {createJobsState} from '~redux/reducers/jobsSlice';
import {cachePlans} from '~redux/reducers/plansSlice';
import {selectPlanRequests, selectTotals} from '~redux/selectors/estimate';
import {selectJobs} from '~redux/selectors/worksheet';
import {FIXED_POINT_SCALE} from '~utils/numbers';
import {createWorksheet} from './worksheet';

const INITIAL_STATE = rootReducer(undefined, {type: 'test/initialize'});
const DOCUMENT_DATE = new Date(2026, 2, 9);

/** `records` is `{jobs, materials, settings}`, each optional. */
export const createState = records => {
  const {jobs, materials, settings} = createWorksheet(records);
  return {...INITIAL_STATE, jobs: createJobsState(jobs), materials, settings};
};

export const applyActions = (state, ...actions) =>
  actions.reduce((current, action) => rootReducer(current, action), state);

export const listRooms = state => selectJobs(state).map(job => job.room);

export const getAreaTotals = records => selectTotals(createState(records));

/** Returns `state` with every cut plan that it requests in its cache. */
const addPlans = state => {
  const plans = Object.fromEntries(
    selectPlanRequests(state).map(({key, request}) => [key, planCuts(request)]),
  );
  return rootReducer(
    state,
    cachePlans({plans, activeKeys: Object.keys(plans)}),
  );
};

export const getPlannedTotals = records =>
  selectTotals(addPlans(createState(records)));

/** `material` is 'mat', 'backing' or 'glazing'. */
export const getMaterialTotal = (totals, material) =>
  totals.materialTotals.find(({sheet}) => sheet.material === material);

/** Returns `{mat, backing, glazing}`: each material's `countName` as a number. */
export const getSheetCounts = (totals, countName = 'areaCount') =>
  Object.fromEntries(
    totals.materialTotals.map(total => [
      total.sheet.material,
      Number(total[countName]),
    ]),
  );

/** Converts a fixed-point amount, since Jest cannot serialize a BigInt. */
export const toAmount = amount => Number(amount) / Number(FIXED_POINT_SCALE);

/** Returns the document of `state`, dated 9 March 2026. */
export const getDocumentText = (documentType, state, projectName) =>
  buildDocument(documentType, selectTotals(state), {
    format: state.settings,
    date: DOCUMENT_DATE,
    projectName,
  });

/** Returns the lines of the document of `records`, with its cuts planned. */
export const getDocumentLines = (documentType, records, projectName) =>
  getDocumentText(
    documentType,
    addPlans(createState(records)),
    projectName,
  ).split('\n');
