/**
 * PieceKey: the letter, colour, count, size and rooms of each piece on a sheet.
 *
 * Props:
 *   pieces  from describeSheetGroup
 */
import {StyleSheet, View} from 'react-native';
import {ThemedText} from '~components/Common';
import {getPieceColor} from '~theme/colors';

const PieceKey = ({pieces}) => (
  <View style={styles.list}>
    {pieces.map(({keyLetters, text}, index) => (
      <View key={keyLetters} accessible style={styles.entry}>
        <View style={[styles.swatch, {backgroundColor: getPieceColor(index)}]}>
          <ThemedText variant="pill" color="drawingText">
            {keyLetters}
          </ThemedText>
        </View>
        <ThemedText variant="detail" style={styles.text}>
          {text}
        </ThemedText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: {gap: 4},
  entry: {alignItems: 'flex-start', flexDirection: 'row', gap: 6},
  swatch: {alignItems: 'center', borderRadius: 4, minWidth: 20, padding: 1},
  text: {flex: 1},
});

export default PieceKey;
