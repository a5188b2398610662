/** ContentColumn: centres its children inside the page margins and the safe area. */
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {MAX_CONTENT_WIDTH, PAGE_MARGIN, SECTION_GAP} from '~theme/metrics';

const ContentColumn = ({style, children}) => {
  const {left, right} = useSafeAreaInsets();
  const paddingHorizontal = PAGE_MARGIN + Math.max(left, right);
  const maxWidth = MAX_CONTENT_WIDTH + 2 * paddingHorizontal;
  return (
    <View style={[styles.column, {paddingHorizontal, maxWidth}, style]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  column: {alignSelf: 'center', gap: SECTION_GAP, width: '100%'},
});

export default ContentColumn;
