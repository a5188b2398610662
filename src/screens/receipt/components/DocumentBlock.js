/**
 * DocumentBlock: a run of preview lines. Consecutive blocks form one card.
 *
 * Props:
 *   block  from useDocument
 */
import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import {usePalette} from '~context/PaletteContext';
import {RADII, SECTION_GAP} from '~theme/metrics';

const DocumentBlock = ({block}) => {
  const palette = usePalette();
  return (
    <View
      style={[
        styles.block,
        block.isFirst && styles.first,
        block.isLast && styles.last,
        {backgroundColor: palette.panel},
      ]}>
      <ThemedText testID="document-block" variant="document">
        {block.text}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  block: {paddingHorizontal: 14},
  first: {
    borderTopLeftRadius: RADII.panel,
    borderTopRightRadius: RADII.panel,
    marginTop: SECTION_GAP,
    paddingTop: 14,
  },
  last: {
    borderBottomLeftRadius: RADII.panel,
    borderBottomRightRadius: RADII.panel,
    paddingBottom: 14,
  },
});

export default DocumentBlock;
