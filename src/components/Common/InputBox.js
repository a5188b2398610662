/**
 * InputBox: the outlined input of a TextField.
 *
 * Props:
 *   isInvalid
 *   prefix, suffix  a currency symbol or a unit
 * Other props go to TextInput.
 */
import {memo, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {RADII, TOUCH_TARGET} from '~theme/metrics';
import {TEXT_VARIANTS} from '~theme/typography';
import ThemedText from './ThemedText';

const InputBox = ({
  isInvalid,
  prefix,
  suffix,
  style,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const validColor = isFocused ? palette.text : palette.outline;
  const borderColor = isInvalid ? palette.error : validColor;

  const handleFocus = () => {
    setIsFocused(true);
    onFocus?.();
  };

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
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
  );
};

const styles = StyleSheet.create({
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
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    outlineStyle: 'solid',
    outlineWidth: 0,
    paddingHorizontal: 10,
    paddingVertical: 8,
  },
  multilineInput: {minHeight: 88, textAlignVertical: 'top'},
  prefix: {paddingLeft: 10},
  suffix: {paddingRight: 10},
});

export default memo(InputBox);
