/**
 * StatusLine: a line of text after the icon of its tone.
 *
 * Props:
 *   text
 *   tone      a key of TONES
 *   variant   a key of TEXT_VARIANTS
 *   isSilent  keeps an error from being announced when it appears
 */
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {StyleSheet, View} from 'react-native';
import useAnnouncement from '~hooks/useAnnouncement';
import {TONES} from '~theme/colors';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

const ICONS = {
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

const StatusLine = ({text, tone, variant = 'detail', isSilent}) => {
  const {color} = TONES[tone];
  const isAnnounced = tone === 'error' && !isSilent;
  useAnnouncement(isAnnounced ? text : null);
  return (
    <View role={isAnnounced ? 'alert' : undefined} style={styles.line}>
      <View style={styles.icon}>
        <ThemedIcon icon={ICONS[tone]} color={color} size={15} />
      </View>
      <ThemedText variant={variant} color={color} style={styles.text}>
        {text}
      </ThemedText>
    </View>
  );
};

const styles = StyleSheet.create({
  line: {flexDirection: 'row', gap: 6},
  icon: {paddingTop: 2},
  text: {flex: 1},
});

export default StatusLine;
