/**
 * FilterChips: counted radio chips in a virtualized row that scrolls sideways.
 *
 * Props:
 *   label     the group's accessible name
 *   chips     `[{key, label, badge}]`, shown after an All chip whose key is null
 *   allBadge  the badge of the All chip
 *   chosenKey
 *   onChange  (key) => void
 */
import {FlatList, StyleSheet} from 'react-native';
import Chip from './Chip';

const FilterChips = ({label, chips, allBadge, chosenKey, onChange}) => (
  <FlatList
    horizontal
    role="radiogroup"
    aria-label={label}
    data={[{key: null, label: 'All', badge: allBadge}, ...chips]}
    keyExtractor={({key}) => JSON.stringify(key)}
    renderItem={({item}) => (
      <Chip
        label={item.label}
        badge={item.badge}
        role="radio"
        isSelected={item.key === chosenKey}
        onPress={() => onChange(item.key)}
      />
    )}
    windowSize={5}
    keyboardShouldPersistTaps="handled"
    showsHorizontalScrollIndicator={false}
    contentContainerStyle={styles.chips}
  />
);

const styles = StyleSheet.create({
  chips: {gap: 8},
});

export default FilterChips;
