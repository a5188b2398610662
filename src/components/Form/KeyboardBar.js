/**
 * KeyboardBar: the keys that number pads lack: Next, and fractions for inches.
 *
 * Props:
 *   name  the key of the field being edited
 */
import {StyleSheet, View} from 'react-native';
import useLatestCallback from 'use-latest-callback';
import {Chip, ScrollRow, ThemedText, TouchTarget} from '~components/Common';
import {useFieldFocusContext, useFormContext} from '~context/FormContext';
import {FRACTION_KEYS, applyFraction} from '~utils/fractionKeys';

const KeyboardBar = ({name}) => {
  const {fields, inputs, settings, changeInput} = useFormContext();
  const {focusField, focusNextField} = useFieldFocusContext();
  const hasFractionKeys =
    fields[name].kind === 'length' && settings.unit === 'in';

  const enterFraction = useLatestCallback(fraction => {
    changeInput(name, applyFraction(inputs[name], fraction));
    focusField(name);
  });

  return (
    <View style={styles.bar}>
      {hasFractionKeys && (
        <ScrollRow role="group" aria-label="Fraction keys">
          {FRACTION_KEYS.map(fraction => (
            <Chip
              key={fraction}
              label={fraction}
              onPress={() => enterFraction(fraction)}
            />
          ))}
        </ScrollRow>
      )}
      <TouchTarget onPress={() => focusNextField(name)} style={styles.next}>
        <ThemedText variant="heading">Next</ThemedText>
      </TouchTarget>
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 4, justifyContent: 'flex-end'},
  next: {justifyContent: 'center', paddingHorizontal: 10},
});

export default KeyboardBar;
