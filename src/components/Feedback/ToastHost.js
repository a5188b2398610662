/**
 * ToastHost: shows the current message and the pending Undo together, so that
 * one never replaces the other. Only one host is mounted at a time.
 *
 * Props:
 *   position  'top' | 'bottom' of its parent
 *   offset    distance from that edge
 */
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import {useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from 'react-native-reanimated';
import Toast from 'react-native-toast-message';
import {ThemedIcon, ThemedText, TouchTarget} from '~components/Common';
import {usePalette} from '~context/PaletteContext';
import {useUndo} from '~hooks/useUndo';
import {useToastState} from '~providers/ToastProvider';
import {PAGE_MARGIN, RADII} from '~theme/metrics';

const ToastRow = ({icon, text, action}) => {
  const palette = usePalette();
  return (
    <View
      role="alert"
      style={[
        styles.row,
        !action && styles.passive,
        {backgroundColor: palette.toast},
      ]}>
      {icon && <ThemedIcon icon={icon} color="onHeader" />}
      <ThemedText variant="label" color="onHeader" style={styles.text}>
        {text}
      </ThemedText>
      {action}
    </View>
  );
};

const ToastRows = () => {
  const {message} = useToastState();
  const {description, undoChange} = useUndo();
  return (
    <View style={styles.rows}>
      {message && (
        <ToastRow
          icon={message.isError ? CircleAlert : CircleCheck}
          text={message.text}
        />
      )}
      {description && (
        <ToastRow
          text={description}
          action={
            <TouchTarget onPress={undoChange} style={styles.undo}>
              <ThemedText variant="strong" color="onHeaderAccent">
                Undo
              </ThemedText>
            </TouchTarget>
          }
        />
      )}
    </View>
  );
};

const TOAST_CONFIG = {rows: () => <ToastRows />};

const ToastHost = ({position, offset}) => {
  const {message} = useToastState();
  const {description} = useUndo();
  const duration = useReducedMotion() ? 0 : 150;
  const isVisible = Boolean(message || description);

  useEffect(() => {
    if (isVisible) {
      Toast.show({
        type: 'rows',
        position,
        topOffset: offset,
        bottomOffset: offset,
        autoHide: false,
        avoidKeyboard: false,
        swipeable: false,
        animationConfig: {type: 'timing', duration},
      });
    }
  }, [isVisible, position, offset, duration]);

  return (
    isVisible && <Toast config={TOAST_CONFIG} type="rows" position={position} />
  );
};

const styles = StyleSheet.create({
  rows: {
    gap: 8,
    pointerEvents: 'box-none',
    maxWidth: 520,
    paddingHorizontal: PAGE_MARGIN,
    width: '100%',
  },
  row: {
    alignItems: 'center',
    borderRadius: RADII.chip,
    flexDirection: 'row',
    gap: 8,
    minHeight: 48,
    paddingHorizontal: 14,
  },
  passive: {pointerEvents: 'none'},
  text: {flex: 1, paddingVertical: 10},
  undo: {justifyContent: 'center', paddingHorizontal: 8},
});

export default ToastHost;
