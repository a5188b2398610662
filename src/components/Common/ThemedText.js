/**
 * ThemedText: text in one of the theme's variants.
 *
 * Props:
 *   variant  a key of TEXT_VARIANTS
 *   color    a palette key
 */
import {Text} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {TEXT_VARIANTS} from '~theme/typography';

const ThemedText = ({variant = 'body', color = 'text', style, ...props}) => {
  const palette = usePalette();
  return (
    <Text
      style={[TEXT_VARIANTS[variant], {color: palette[color]}, style]}
      {...props}
    />
  );
};

export default ThemedText;
