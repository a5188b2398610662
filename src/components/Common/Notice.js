/**
 * Notice: a tinted banner.
 *
 * Props:
 *   title
 *   lines     optional lines of detail
 *   tone      a key of TONES
 *   children  optional controls
 */
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {TONES} from '~theme/colors';
import {RADII} from '~theme/metrics';
import StatusLine from './StatusLine';
import ThemedText from './ThemedText';

const Notice = ({title, lines, tone = 'neutral', children}) => {
  const palette = usePalette();
  const {color, fill} = TONES[tone];
  return (
    <View style={[styles.notice, {backgroundColor: palette[fill]}]}>
      <StatusLine text={title} tone={tone} variant="strong" />
      {lines?.map((line, index) => (
        <ThemedText
          key={index}
          variant="detail"
          color={color}
          style={styles.line}>
          {line}
        </ThemedText>
      ))}
      {children && <View style={styles.controls}>{children}</View>}
    </View>
  );
};

const styles = StyleSheet.create({
  notice: {borderRadius: RADII.panel, gap: 4, padding: 12},
  controls: {marginTop: 6},
  line: {marginLeft: 21},
});

export default Notice;
