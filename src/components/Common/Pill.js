/**
 * Pill: a small badge.
 *
 * Props:
 *   label
 *   tone   a key of TONES
 */
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {TONES} from '~theme/colors';
import {RADII} from '~theme/metrics';
import ThemedText from './ThemedText';

const Pill = ({label, tone = 'neutral'}) => {
  const palette = usePalette();
  const {color, fill} = TONES[tone];
  return (
    <View style={[styles.pill, {backgroundColor: palette[fill]}]}>
      <ThemedText variant="pill" color={color}>
        {label}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  pill: {
    borderRadius: RADII.panel,
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
});

export default Pill;
