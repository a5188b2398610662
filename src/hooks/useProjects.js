import {useDispatch, useSelector} from 'react-redux';
import {deleteJobs, updateJobs} from '~redux/reducers/jobsSlice';
import {chooseProject} from '~redux/reducers/projectsSlice';
import {selectChosenProject, selectProjects} from '~redux/selectors/projects';
import {selectJobCount} from '~redux/selectors/worksheet';
import useCommit from './useCommit';

const listJobIds = project => project.jobs.map(({id}) => id);

const createProjectUpdate = (project, changes) =>
  updateJobs({
    ids: listJobIds(project),
    changes: {...changes, updatedAt: Date.now()},
  });

/** Returns the projects and their actions, which resolve to true once stored. */
const useProjects = () => {
  const dispatch = useDispatch();
  const commitChange = useCommit();

  return {
    projects: useSelector(selectProjects),
    chosenProject: useSelector(selectChosenProject),
    jobCount: useSelector(selectJobCount),
    chooseProject: key => dispatch(chooseProject(key)),
    renameProject: (project, name) =>
      commitChange(createProjectUpdate(project, {project: name})),
    setProjectDone: (project, isDone) =>
      commitChange(createProjectUpdate(project, {isDone})),
    deleteProject: project => commitChange(deleteJobs(listJobIds(project))),
  };
};

export default useProjects;
