/**
 * Chip: a compact button, or one option of a ChoiceGroup.
 *
 * Props:
 *   label       its text and accessible name
 *   badge       a count shown after the label
 *   role        'button' | 'radio' | 'tab'
 *   isSelected  for the radio and tab roles
 *   fillsRow    grows to fill its row
 *   onPress
 */
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {RADII} from '~theme/metrics';
import ThemedText from './ThemedText';
import TouchTarget from './TouchTarget';

const Chip = ({label, badge, role, isSelected, fillsRow, onPress}) => {
  const palette = usePalette();
  const backgroundColor = isSelected ? palette.action : palette.neutralFill;
  return (
    <TouchTarget
      role={role}
      aria-checked={role === 'radio' ? isSelected : undefined}
      aria-selected={role === 'tab' ? isSelected : undefined}
      onPress={onPress}
      style={[styles.chip, fillsRow && styles.filling, {backgroundColor}]}>
      <ThemedText
        variant={isSelected ? 'strong' : 'label'}
        color={isSelected ? 'onAction' : 'text'}
        style={styles.label}>
        {label}
      </ThemedText>
      {badge !== undefined && (
        <View style={[styles.badge, {backgroundColor: palette.panel}]}>
          <ThemedText variant="pill">{badge}</ThemedText>
        </View>
      )}
    </TouchTarget>
  );
};

const styles = StyleSheet.create({
  chip: {
    alignItems: 'center',
    borderRadius: RADII.chip,
    flexDirection: 'row',
    gap: 8,
    flexShrink: 1,
    justifyContent: 'center',
    paddingHorizontal: 12,
    paddingVertical: 4,
  },
  filling: {flexGrow: 1, paddingHorizontal: 5},
  label: {flexShrink: 1, textAlign: 'center'},
  badge: {borderRadius: RADII.pill, paddingHorizontal: 7, paddingVertical: 1},
});

export default Chip;
