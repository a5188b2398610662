/**
 * FormScreen: a scrolling screen that provides a form to its fields and keeps
 * the focused field, its error and the footer above the keyboard. In a short
 * window the header scrolls with the content.
 *
 * Props:
 *   header      a ScreenHeader
 *   form        the value of FormContext
 *   fieldOrder  field names in the order that Next follows
 *   footerNote, footerButtons  as in ScreenFooter
 */
import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import KeyboardBar from '~components/Form/KeyboardBar';
import {FieldFocusContext, FormContext} from '~context/FormContext';
import useFieldFocus from '~hooks/useFieldFocus';
import useIsShortWindow from '~hooks/useIsShortWindow';
import {PAGE_MARGIN, SECTION_GAP} from '~theme/metrics';
import ContentColumn from './ContentColumn';
import ScreenFooter from './ScreenFooter';
import ScreenLayout from './ScreenLayout';

// The space kept below the caret, for the field's edge and its error lines.
const CARET_MARGIN = {regular: 96, short: 56};

const FormScreen = ({
  header,
  form,
  fieldOrder,
  footerNote,
  footerButtons,
  children,
}) => {
  const isShortWindow = useIsShortWindow();
  const isKeyboardVisible = useKeyboardState(state => state.isVisible);
  const {bottom} = useSafeAreaInsets();
  const {activeField, actions} = useFieldFocus(fieldOrder);
  const [footerHeight, setFooterHeight] = useState(0);
  const hasNumberPad =
    activeField !== null && form.fields[activeField].kind !== 'text';
  const caretMargin = CARET_MARGIN[isShortWindow ? 'short' : 'regular'];

  const footer = (hasNumberPad || footerButtons) && (
    <ScreenFooter
      note={isKeyboardVisible ? null : footerNote}
      keyboardBar={hasNumberPad && <KeyboardBar name={activeField} />}
      buttons={footerButtons}
      avoidsKeyboard
      onLayout={event => setFooterHeight(event.nativeEvent.layout.height)}
    />
  );

  return (
    <FormContext value={form}>
      <FieldFocusContext value={actions}>
        <ScreenLayout header={!isShortWindow && header} footer={footer}>
          <KeyboardAwareScrollView
            bottomOffset={footerHeight + caretMargin}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{paddingBottom: PAGE_MARGIN + bottom}}>
            {isShortWindow && header}
            <ContentColumn style={styles.content}>{children}</ContentColumn>
          </KeyboardAwareScrollView>
        </ScreenLayout>
      </FieldFocusContext>
    </FormContext>
  );
};

const styles = StyleSheet.create({
  content: {paddingTop: SECTION_GAP},
});

export default FormScreen;
