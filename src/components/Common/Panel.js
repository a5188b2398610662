/**
 * Panel: a card with an optional heading.
 *
 * Props:
 *   title      its heading
 *   accessory  elements shown beside the heading
 */
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {RADII, SECTION_GAP} from '~theme/metrics';
import ThemedText from './ThemedText';
import WrapRow from './WrapRow';

const Panel = ({title, accessory, style, children}) => {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.panel,
        {backgroundColor: palette.panel, boxShadow: palette.panelShadow},
        style,
      ]}>
      {title && (
        <WrapRow style={styles.titleRow}>
          <ThemedText role="heading" variant="heading" style={styles.title}>
            {title}
          </ThemedText>
          {accessory}
        </WrapRow>
      )}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {borderRadius: RADII.panel, gap: SECTION_GAP, padding: 14},
  titleRow: {alignItems: 'center'},
  title: {flexGrow: 1, flexShrink: 1},
});

export default Panel;
