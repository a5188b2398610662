/** ProjectBar: chips for All and each project, once any job has a project. */
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import {useState} from 'react';
import {FlatList, StyleSheet, View} from 'react-native';
import {Chip, RoundButton} from '~components/Common';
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
  const chosenKey = chosenProject?.key ?? null;
  const chips = [
    {key: null, label: 'All', badge: jobCount},
    ...projects.map(createChip),
  ];

  return (
    <View style={styles.bar}>
      <FlatList
        horizontal
        role="radiogroup"
        aria-label="Jobs shown"
        data={chips}
        keyExtractor={({key}) => key ?? ''}
        renderItem={({item}) => (
          <Chip
            label={item.label}
            badge={item.badge}
            role="radio"
            isSelected={item.key === chosenKey}
            onPress={() => chooseProject(item.key)}
          />
        )}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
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
  chips: {gap: 8},
});

export default ProjectBar;
