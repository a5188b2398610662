/**
 * ScreenLayout: the page, the status bar's background and the toasts, which
 * sit above the footer and the keyboard.
 *
 * Props:
 *   header    fixed above the children
 *   footer    a ScreenFooter, fixed below them
 *   children  the scrolling content
 */
import {useIsFocused} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useKeyboardState} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import ToastHost from '~components/Feedback/ToastHost';
import {usePalette} from '~context/PaletteContext';
import {useToastState} from '~providers/ToastProvider';
import {SECTION_GAP} from '~theme/metrics';

const ScreenToasts = ({hasFooter}) => {
  const isFocused = useIsFocused();
  const {hasOverlay} = useToastState();
  const {bottom} = useSafeAreaInsets();
  const keyboardHeight = useKeyboardState(state =>
    state.isVisible ? state.height : 0,
  );
  // A footer already spans the bottom inset.
  const coveredHeight =
    Math.max(keyboardHeight, bottom) - (hasFooter ? bottom : 0);
  return (
    isFocused &&
    !hasOverlay && (
      <ToastHost position="bottom" offset={coveredHeight + SECTION_GAP} />
    )
  );
};

const ScreenLayout = ({header, footer, children}) => {
  const palette = usePalette();
  const {top} = useSafeAreaInsets();
  return (
    <View style={[styles.fill, {backgroundColor: palette.page}]}>
      <View style={{backgroundColor: palette.header, height: top}} />
      {header}
      <View style={styles.fill}>
        {children}
        <ScreenToasts hasFooter={Boolean(footer)} />
      </View>
      {footer}
    </View>
  );
};

const styles = StyleSheet.create({
  fill: {flex: 1, overflow: 'hidden'},
});

export default ScreenLayout;
