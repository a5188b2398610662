/**
 * TextField: a labelled input with its hint or error below it.
 *
 * Props:
 *   label        its visible and accessible name
 *   hidesLabel   for a field that its placeholder explains
 *   error, hint  the error replaces the hint
 *   accessory    controls shown beside the input
 * Other props go to InputBox.
 */
import {StyleSheet, View} from 'react-native';
import Caption from './Caption';
import InputBox from './InputBox';
import StatusLine from './StatusLine';

const TextField = ({
  label,
  hidesLabel,
  error,
  hint,
  accessory,
  ...inputProps
}) => (
  <View style={styles.field}>
    {!hidesLabel && <Caption aria-hidden>{label}</Caption>}
    <View style={styles.row}>
      <InputBox
        aria-label={label}
        accessibilityHint={error}
        isInvalid={Boolean(error)}
        {...inputProps}
      />
      {accessory}
    </View>
    {error ? <StatusLine text={error} tone="error" /> : null}
    {hint && !error ? <Caption>{hint}</Caption> : null}
  </View>
);

const styles = StyleSheet.create({
  field: {gap: 4},
  row: {alignItems: 'center', flexDirection: 'row', gap: 8},
});

export default TextField;
