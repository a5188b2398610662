/**
 * ThemedIcon: a decorative Lucide icon, hidden from screen readers.
 *
 * Props:
 *   icon   a Lucide icon component
 *   color  a palette key
 *   size   in points
 */
import {StyleSheet} from 'react-native';
import {usePalette} from '~context/PaletteContext';

const ThemedIcon = ({icon: Icon, color = 'text', size = 18}) => {
  const palette = usePalette();
  return (
    <Icon aria-hidden color={palette[color]} size={size} style={styles.icon} />
  );
};

const styles = StyleSheet.create({
  icon: {flexShrink: 0},
});

export default ThemedIcon;
