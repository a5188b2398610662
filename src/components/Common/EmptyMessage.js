/**
 * EmptyMessage: what a screen shows in place of its content.
 *
 * Props:
 *   icon      a Lucide icon component
 *   title, message
 *   children  optional buttons
 */
import {StyleSheet, View} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import useIsShortWindow from '~hooks/useIsShortWindow';
import {RADII} from '~theme/metrics';
import ThemedIcon from './ThemedIcon';
import ThemedText from './ThemedText';

const EmptyMessage = ({icon, title, message, children}) => {
  const palette = usePalette();
  const isShortWindow = useIsShortWindow();
  return (
    <View style={styles.container}>
      {!isShortWindow && (
        <View style={[styles.icon, {backgroundColor: palette.neutralFill}]}>
          <ThemedIcon icon={icon} size={36} />
        </View>
      )}
      <ThemedText role="heading" variant="title" style={styles.text}>
        {title}
      </ThemedText>
      <ThemedText color="secondaryText" style={styles.text}>
        {message}
      </ThemedText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    alignSelf: 'center',
    gap: 8,
    maxWidth: 320,
    width: '100%',
  },
  icon: {
    alignSelf: 'center',
    borderRadius: RADII.pill,
    marginBottom: 8,
    marginTop: 40,
    padding: 24,
  },
  text: {textAlign: 'center'},
  actions: {gap: 8, marginTop: 12},
});

export default EmptyMessage;
