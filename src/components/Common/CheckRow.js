/**
 * CheckRow: a checkbox and its label.
 *
 * Props:
 *   label      its text and accessible name
 *   isChecked
 *   onChange   (isChecked) => void
 */
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import {StyleSheet} from 'react-native';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';
import TouchTarget from './TouchTarget';

const CheckRow = ({label, isChecked, onChange}) => (
  <TouchTarget
    role="checkbox"
    aria-checked={isChecked}
    onPress={() => onChange(!isChecked)}
    style={styles.row}>
    <ThemedIcon icon={isChecked ? SquareCheck : Square} size={24} />
    <ThemedText style={styles.label}>{label}</ThemedText>
  </TouchTarget>
);

const styles = StyleSheet.create({
  row: {alignItems: 'center', flexDirection: 'row', gap: 10},
  label: {flex: 1},
});

export default CheckRow;
