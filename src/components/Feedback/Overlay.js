/**
 * Overlay: a modal panel above a backdrop, open while it is mounted. A native
 * modal covers the screen's toasts, so it hosts them itself.
 *
 * Props:
 *   title     its heading and accessible name
 *   variant   'sheet' at the bottom, with a Close button, or 'dialog' in the centre
 *   onClose   called by Close, the backdrop and hardware Back
 */
import X from 'lucide-react-native/icons/x';
import {useEffect} from 'react';
import {
  Keyboard,
  Modal,
  Pressable,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import {KeyboardAvoidingView} from 'react-native-keyboard-controller';
import {useReducedMotion} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {RoundButton, ThemedText} from '~components/Common';
import {usePalette} from '~context/PaletteContext';
import {useToastState, useToasts} from '~providers/ToastProvider';
import {PAGE_MARGIN, RADII, SECTION_GAP} from '~theme/metrics';
import ToastHost from './ToastHost';

const Overlay = ({title, variant = 'sheet', onClose, children}) => {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isMotionReduced = useReducedMotion();
  const {registerOverlay} = useToasts();
  const {hasOverlay} = useToastState();
  const isSheet = variant === 'sheet';
  const topMargin = insets.top + PAGE_MARGIN;
  const bottomMargin = insets.bottom + PAGE_MARGIN;

  useEffect(() => {
    Keyboard.dismiss();
    return registerOverlay();
  }, [registerOverlay]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.container, isSheet && styles.sheetContainer]}>
        <Pressable
          accessible={false}
          focusable={false}
          tabIndex={-1}
          onPress={onClose}
          style={[StyleSheet.absoluteFill, {backgroundColor: palette.backdrop}]}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[
            styles.panel,
            {backgroundColor: palette.panel, marginTop: topMargin},
            isSheet
              ? [styles.sheet, {paddingBottom: bottomMargin}]
              : [styles.dialog, {marginBottom: bottomMargin}],
          ]}>
          <View style={styles.titleRow}>
            <ThemedText role="heading" variant="title" style={styles.title}>
              {title}
            </ThemedText>
            {isSheet && (
              <RoundButton label="Close" icon={X} onPress={onClose} />
            )}
          </View>
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      {hasOverlay && <ToastHost position="top" offset={topMargin} />}
    </Modal>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    flex: 1,
    justifyContent: 'center',
  },
  sheetContainer: {justifyContent: 'flex-end'},
  panel: {flexShrink: 1, gap: SECTION_GAP, padding: PAGE_MARGIN},
  sheet: {
    borderTopLeftRadius: RADII.header,
    borderTopRightRadius: RADII.header,
    maxWidth: 520,
    width: '100%',
  },
  dialog: {borderRadius: RADII.header, maxWidth: 380, width: '90%'},
  titleRow: {alignItems: 'center', flexDirection: 'row', gap: 8},
  title: {flex: 1},
  content: {gap: SECTION_GAP},
});

export default Overlay;
