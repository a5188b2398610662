/**
 * RoundButton: an icon in an outlined circle.
 *
 * Props:
 *   label    its accessible name
 *   icon     a Lucide icon component
 *   variant  'header' | 'headerPlain' | 'panel'
 *   disabled, onPress
 */
import {StyleSheet} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {RADII} from '~theme/metrics';
import ThemedIcon from './ThemedIcon';
import TouchTarget from './TouchTarget';

const VARIANTS = {
  header: {color: 'onHeader', border: 'headerOutline'},
  headerPlain: {color: 'onHeader', border: 'header'},
  panel: {color: 'text', border: 'outline'},
};

const RoundButton = ({label, icon, variant = 'panel', disabled, onPress}) => {
  const palette = usePalette();
  const {color, border} = VARIANTS[variant];
  return (
    <TouchTarget
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={[styles.button, {borderColor: palette[border]}]}>
      <ThemedIcon icon={icon} color={color} size={20} />
    </TouchTarget>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.pill,
    borderWidth: 1,
    justifyContent: 'center',
  },
});

export default RoundButton;
