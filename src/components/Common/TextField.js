/**
 * TextField: a labelled input with its hint or error below it.
 *
 * Props:
 *   label           its visible and accessible name
 *   hidesLabel      for a field that its placeholder explains
 *   error, hint     the error replaces the hint
 *   prefix, suffix  a currency symbol or a unit
 *   accessory       controls shown beside the input
 * Other props go to TextInput.
 */
import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {RADII} from '~theme/metrics';
import {TEXT_VARIANTS} from '~theme/typography';
import StatusLine from './StatusLine';
import ThemedText from './ThemedText';

const TextField = ({
  label,
  hidesLabel,
  error,
  hint,
  prefix,
  suffix,
  accessory,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? palette.text : palette.outline;
  const borderColor = error ? palette.error : validColor;

  const handleFocus = () => {
    setIsFocused(true);
    onFocus?.();
  };

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <View style={styles.field}>
      {!hidesLabel && (
        <ThemedText aria-hidden variant="detail" color="secondaryText">
          {label}
        </ThemedText>
      )}
      <View style={styles.row}>
        <View
          style={[
            styles.box,
            isFocused && styles.focusedBox,
            {backgroundColor: palette.panel, borderColor},
          ]}>
          {prefix ? (
            <ThemedText color="secondaryText" style={styles.prefix}>
              {prefix}
            </ThemedText>
          ) : null}
          <TextInput
            aria-label={label}
            accessibilityHint={error ?? hint}
            autoComplete="off"
            cursorColor={palette.text}
            keyboardAppearance={palette.scheme}
            disableFullscreenUI
            placeholderTextColor={palette.secondaryText}
            onFocus={handleFocus}
            onBlur={handleBlur}
            style={[
              styles.input,
              inputProps.multiline && styles.multilineInput,
              {color: palette.text},
              style,
            ]}
            {...inputProps}
          />
          {suffix ? (
            <ThemedText color="secondaryText" style={styles.suffix}>
              {suffix}
            </ThemedText>
          ) : null}
        </View>
        {accessory}
      </View>
      {error ? <StatusLine text={error} tone="error" /> : null}
      {hint && !error ? (
        <ThemedText variant="detail" color="secondaryText">
          {hint}
        </ThemedText>
      ) : null}
    </View>
  );
};

const styles = StyleSheet.create({
  field: {gap: 4},
  row: {alignItems: 'center', flexDirection: 'row', gap: 8},
  box: {
    alignItems: 'center',
    borderRadius: RADII.control,
    borderWidth: 1,
    flex: 1,
    flexDirection: 'row',
    padding: 1,
  },
  focusedBox: {borderWidth: 2, padding: 0},
  // A lineHeight would misalign single-line input on iOS.
  input: {
    flex: 1,
    fontFamily: TEXT_VARIANTS.input.fontFamily,
    fontSize: TEXT_VARIANTS.input.fontSize,
    minHeight: 44,
    minWidth: 44,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 10,
    paddingVertical: 8,
  },
  multilineInput: {minHeight: 88, textAlignVertical: 'top'},
  prefix: {paddingLeft: 10},
  suffix: {paddingRight: 10},
});

export default TextField;
