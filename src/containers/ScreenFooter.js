/**
 * ScreenFooter: the fixed bottom bar. On wide windows the keyboard bar and the
 * buttons share one row.
 *
 * Props:
 *   note            text that explains a disabled button
 *   keyboardBar     a KeyboardBar
 *   buttons         ActionButtons
 *   avoidsKeyboard  moves up with the keyboard
 *   onLayout
 */
import {StyleSheet, View} from 'react-native';
import {KeyboardStickyView} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Caption, WrapRow} from '~components/Common';
import {usePalette} from '~context/PaletteContext';
import ContentColumn from './ContentColumn';

const ScreenFooter = ({
  note,
  keyboardBar,
  buttons,
  avoidsKeyboard,
  onLayout,
}) => {
  const palette = usePalette();
  const {bottom} = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      enabled={avoidsKeyboard}
      offset={{opened: bottom}}
      style={[
        styles.footer,
        {
          backgroundColor: palette.panel,
          borderColor: palette.separator,
          paddingBottom: bottom,
        },
      ]}>
      <View onLayout={onLayout}>
        <ContentColumn style={styles.column}>
          {note ? <Caption>{note}</Caption> : null}
          <WrapRow>
            {keyboardBar && <View style={styles.cell}>{keyboardBar}</View>}
            {buttons && <WrapRow style={styles.cell}>{buttons}</WrapRow>}
          </WrapRow>
        </ContentColumn>
      </View>
    </KeyboardStickyView>
  );
};

const styles = StyleSheet.create({
  footer: {borderTopWidth: StyleSheet.hairlineWidth},
  column: {gap: 8, paddingVertical: 10},
  cell: {flexBasis: 250, flexGrow: 1, flexShrink: 1},
});

export default ScreenFooter;
