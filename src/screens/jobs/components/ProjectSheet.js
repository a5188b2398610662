/**
 * ProjectSheet: renames a project, marks it done or deletes it.
 *
 * Props:
 *   project  from useProjects
 *   onClose  also called once a change is stored
 */
import {useState} from 'react';
import {ActionButton, TextField} from '~components/Common';
import Overlay from '~components/Feedback/Overlay';
import JobActionRow from '~components/Job/JobActionRow';
import {parseDraft} from '~config/draft';
import {PROJECT_FORM} from '~config/jobForm';
import useProjects from '~hooks/useProjects';
import {getNameKey, toSingleLine} from '~utils/text';

const ProjectSheet = ({project, onClose}) => {
  const {projects, renameProject, setProjectDone, deleteProject} =
    useProjects();
  const [name, setName] = useState(project.name);
  const {values, errors, isValid} = parseDraft(PROJECT_FORM, {inputs: {name}});
  const nameKey = getNameKey(name);
  const mergeTarget = projects.find(
    ({key}) => key === nameKey && key !== project.key,
  );

  const closeIfSaved = isSaved => isSaved && onClose();

  return (
    <Overlay title={toSingleLine(project.name)} onClose={onClose}>
      <TextField
        label={PROJECT_FORM.fields.name.label}
        value={name}
        error={errors.name}
        hint={mergeTarget && `Its jobs will join those of ${mergeTarget.name}.`}
        onChangeText={setName}
      />
      <ActionButton
        label={mergeTarget ? 'Rename and merge' : 'Rename'}
        variant="primary"
        disabled={!isValid || values.name === project.name}
        onPress={() => renameProject(project, values.name).then(closeIfSaved)}
      />
      <JobActionRow
        isDone={project.isDone}
        deleteLabel="Delete project"
        onToggleDone={() =>
          setProjectDone(project, !project.isDone).then(closeIfSaved)
        }
        onDelete={() => deleteProject(project).then(closeIfSaved)}
      />
    </Overlay>
  );
};

export default ProjectSheet;
