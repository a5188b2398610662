import {
  addJobs,
  deleteJobs,
  saveJob,
  undoDelete,
  updateJobs,
} from '~redux/reducers/jobsSlice';
import {chooseProject} from '~redux/reducers/projectsSlice';
import {selectTotals} from '~redux/selectors/estimate';
import {
  selectChosenProject,
  selectProjects,
  selectScopedJobs,
} from '~redux/selectors/projects';
import {getNameKey} from '~utils/text';
import {applyActions, createState} from '../../support/state';
import {createJob} from '../../support/worksheet';

// Each subset of these jobs has a different frame count.
const GALLERY_JOBS = [
  createJob({project: 'Gallery', quantity: 1}),
  createJob({project: 'GALLERY', quantity: 2}),
];
const OTHER_JOBS = [
  createJob({project: 'Library', quantity: 4}),
  createJob({quantity: 8}),
];
const GALLERY_IDS = GALLERY_JOBS.map(({id}) => id);

const CHOOSE_GALLERY = chooseProject(getNameKey('Gallery'));

const updateGalleryJobs = changes => updateJobs({ids: GALLERY_IDS, changes});

const getStateAfter = (...actions) =>
  applyActions(
    createState({jobs: [...GALLERY_JOBS, ...OTHER_JOBS]}),
    ...actions,
  );

const listProjectNames = state => selectProjects(state).map(({name}) => name);

test('jobs are grouped by project name, whatever its letter case', () => {
  expect(selectProjects(getStateAfter())).toMatchObject([
    {name: 'Gallery', jobs: GALLERY_JOBS},
    {name: 'Library', jobs: [OTHER_JOBS[0]]},
  ]);
});

test('the totals cover every job until a project is chosen', () => {
  expect(selectTotals(getStateAfter()).frameCount).toBe(15);
});

test('the totals follow the chosen project', () => {
  expect(selectTotals(getStateAfter(CHOOSE_GALLERY)).frameCount).toBe(3);
});

describe('a project marked done', () => {
  const MARK_DONE = updateGalleryJobs({isDone: true});

  test('is left out of the totals', () => {
    expect(selectTotals(getStateAfter(MARK_DONE)).frameCount).toBe(12);
  });

  test('keeps its jobs in the list', () => {
    expect(
      selectScopedJobs(getStateAfter(MARK_DONE, CHOOSE_GALLERY)),
    ).toHaveLength(2);
  });

  test('is listed after the open projects', () => {
    expect(listProjectNames(getStateAfter(MARK_DONE))).toEqual([
      'Library',
      'Gallery',
    ]);
  });

  test('is open again once one job is reopened', () => {
    const reopenJob = updateJobs({
      ids: [GALLERY_IDS[0]],
      changes: {isDone: false},
    });

    const state = getStateAfter(CHOOSE_GALLERY, MARK_DONE, reopenJob);

    expect(selectChosenProject(state).isDone).toBe(false);
    expect(selectTotals(state).frameCount).toBe(1);
  });
});

describe('the chosen project', () => {
  test('stays chosen when it is renamed', () => {
    const state = getStateAfter(
      CHOOSE_GALLERY,
      updateGalleryJobs({project: 'Stairs'}),
    );

    expect(selectChosenProject(state).name).toBe('Stairs');
  });

  test('merges with a project whose name it is given', () => {
    const state = getStateAfter(
      CHOOSE_GALLERY,
      updateGalleryJobs({project: 'Library'}),
    );

    expect(selectTotals(state).frameCount).toBe(7);
  });

  test('stays chosen when a job is saved into it', () => {
    const state = getStateAfter(
      CHOOSE_GALLERY,
      saveJob(createJob({project: 'gallery'})),
    );

    expect(selectChosenProject(state).jobs).toHaveLength(3);
  });

  test.each([
    ['a job is saved into another', saveJob(createJob({project: 'Stairs'}))],
    [
      'pasted jobs belong to another',
      addJobs([createJob({project: 'Gallery'}), createJob()]),
    ],
    ['it is deleted', deleteJobs(GALLERY_IDS)],
  ])('changes to All when %s', (_, action) => {
    expect(
      selectChosenProject(getStateAfter(CHOOSE_GALLERY, action)),
    ).toBeNull();
  });
});

test('Undo restores a deleted project', () => {
  const state = getStateAfter(deleteJobs(GALLERY_IDS), undoDelete());

  expect(selectProjects(state)[0].jobs).toEqual(GALLERY_JOBS);
});
