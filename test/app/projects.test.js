import {screen} from '@testing-library/react-native';
import {
  DEN_FIELDS,
  fillFields,
  getControl,
  launchWithJobs,
  pressControl,
  readStoredWorksheet,
} from '../support/appDriver';
import {createJob} from '../support/worksheet';

const chooseShowProject = async () => {
  const services = await launchWithJobs([
    createJob({room: 'Hall', project: 'Home'}),
    createJob({room: 'Foyer', project: 'Show'}),
  ]);
  await pressControl(/Show/, 'radio');
  return services;
};

const readProjectNames = async storage =>
  (await readStoredWorksheet(storage)).jobs.map(job => job.project);

test('choosing a project narrows the rows and the totals', async () => {
  await chooseShowProject();
  expect(screen.queryByText('Hall')).toBeNull();
  expect(screen.getByText('$46.00')).toBeVisible();
});

test('a new job joins the chosen project', async () => {
  const {storage} = await chooseShowProject();
  await pressControl('Add job');
  fillFields(DEN_FIELDS);
  await pressControl('Save');
  expect(await readProjectNames(storage)).toEqual(['Home', 'Show', 'Show']);
});

test('a renamed project stays chosen', async () => {
  const {storage} = await chooseShowProject();
  await pressControl('Project options');
  fillFields({'Project name': 'Spring'});
  await pressControl('Rename');
  expect(getControl(/Spring/, 'radio')).toBeChecked();
  expect(await readProjectNames(storage)).toEqual(['Home', 'Spring']);
});

test('renaming to an existing name says that the projects will merge', async () => {
  await chooseShowProject();
  await pressControl('Project options');
  fillFields({'Project name': 'home'});
  expect(getControl('Rename and merge')).toBeEnabled();
});

test('Undo restores a deleted project', async () => {
  const {storage} = await chooseShowProject();
  await pressControl('Project options');
  await pressControl('Delete project');
  expect(await readProjectNames(storage)).toEqual(['Home']);
  await pressControl('Undo');
  expect(await readProjectNames(storage)).toEqual(['Home', 'Show']);
});
