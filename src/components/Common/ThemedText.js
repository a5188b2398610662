/**
 * ThemedText: text in one of the theme's variants.
 *
 * Props:
 *   variant  a key of TEXT_VARIANTS
 *   color    a palette key
 */
import {StyleSheet, Text} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {TEXT_VARIANTS} from '~theme/typography';

const ThemedText = ({variant = 'body', color = 'text', style, ...props}) => {
  const palette = usePalette();
  return (
    <Text
      style={[
        styles.text,
        TEXT_VARIANTS[variant],
        {color: palette[color]},
        style,
      ]}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  // A word longer than the line wraps instead of widening its container.
  text: {maxWidth: '100%', minWidth: 0},
});

export default ThemedText;
