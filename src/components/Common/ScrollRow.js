/** ScrollRow: a row of chips that scrolls sideways. Takes View's props. */
import {ScrollView, StyleSheet, View} from 'react-native';

const ScrollRow = props => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="always"
    showsHorizontalScrollIndicator={false}>
    <View style={styles.row} {...props} />
  </ScrollView>
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 8},
});

export default ScrollRow;
