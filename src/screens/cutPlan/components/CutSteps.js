/**
 * CutSteps: the numbered cuts of one sheet.
 *
 * Props:
 *   steps  from describeSheetGroup
 */
import {StyleSheet, View} from 'react-native';
import {Caption, ThemedText} from '~components/Common';

const CutSteps = ({steps}) => (
  <View style={styles.list}>
    {steps.length === 0 && (
      <ThemedText variant="detail">No cuts: use the whole sheet</ThemedText>
    )}
    {steps.map(({text}, index) => (
      <View key={index} accessible style={styles.step}>
        <Caption style={styles.number}>{index + 1}.</Caption>
        <ThemedText variant="detail" style={styles.text}>
          {text}
        </ThemedText>
      </View>
    ))}
  </View>
);

const styles = StyleSheet.create({
  list: {gap: 3},
  step: {flexDirection: 'row', gap: 6},
  number: {minWidth: 20, textAlign: 'center'},
  text: {flex: 1},
});

export default CutSteps;
