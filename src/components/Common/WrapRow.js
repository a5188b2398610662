/** WrapRow: lays out buttons, chips or fields in a row that wraps. Takes View's props. */
import {StyleSheet, View} from 'react-native';

const WrapRow = ({style, ...props}) => (
  <View style={[styles.row, style]} {...props} />
);

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});

export default WrapRow;
