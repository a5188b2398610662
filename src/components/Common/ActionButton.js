/**
 * ActionButton: a labelled button. In a WrapRow it grows to fill the row.
 *
 * Props:
 *   label     its text and accessible name
 *   variant   'outline' | 'primary' | 'accent' | 'danger'
 *   icon      an optional Lucide icon component
 *   disabled, onPress
 */
import {StyleSheet} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {RADII} from '~theme/metrics';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';
import TouchTarget from './TouchTarget';

const VARIANTS = {
  outline: {fill: 'panel', border: 'separator', color: 'text'},
  primary: {fill: 'action', border: 'action', color: 'onAction'},
  accent: {fill: 'accent', border: 'accent', color: 'onAccent'},
  danger: {fill: 'panel', border: 'error', color: 'error'},
};

const ActionButton = ({
  label,
  variant = 'outline',
  icon,
  disabled,
  onPress,
}) => {
  const palette = usePalette();
  const {fill, border, color} = VARIANTS[variant];
  return (
    <TouchTarget
      disabled={disabled}
      onPress={onPress}
      style={[
        styles.button,
        {backgroundColor: palette[fill], borderColor: palette[border]},
      ]}>
      {icon && <ThemedIcon icon={icon} color={color} />}
      <ThemedText variant="strong" color={color} style={styles.label}>
        {label}
      </ThemedText>
    </TouchTarget>
  );
};

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    flexDirection: 'row',
    flexGrow: 1,
    gap: 6,
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: 48,
    paddingHorizontal: 9,
    paddingVertical: 6,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});

export default ActionButton;
