/** ProjectBar: chips for All and each project, once any job has a project. */
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {FilterChips, RoundButton} from '~components/Common';
import useProjects from '~hooks/useProjects';
import {toSingleLine} from '~utils/text';
import ProjectSheet from './ProjectSheet';

const createChip = ({key, name, jobs, isDone}) => ({
  key,
  label: toSingleLine(name),
  badge: isDone ? 'Done' : jobs.length,
});

const ProjectBar = () => {
  const {projects, chosenProject, jobCount, chooseProject} = useProjects();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <View style={styles.bar}>
      <FilterChips
        label="Jobs shown"
        chips={projects.map(createChip)}
        allBadge={jobCount}
        chosenKey={chosenProject?.key ?? null}
        onChange={chooseProject}
      />
      {chosenProject && (
        <RoundButton
          label="Project options"
          icon={Ellipsis}
          onPress={() => setIsSheetOpen(true)}
        />
      )}
      {chosenProject && isSheetOpen && (
        <ProjectSheet
          project={chosenProject}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {alignItems: 'center', flexDirection: 'row', gap: 8},
});

export default ProjectBar;
