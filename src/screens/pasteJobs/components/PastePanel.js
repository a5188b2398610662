/**
 * PastePanel: the field for pasted rows, with an example while it is empty.
 *
 * Props:
 *   text
 *   onChange  (text) => void
 */
import {StyleSheet} from 'react-native';
import {
  ActionButton,
  Caption,
  Panel,
  TextField,
  ThemedText,
} from '~components/Common';
import {TEXT_VARIANTS} from '~theme/typography';

const EXAMPLE_TABLE = [
  'Room, Frame, Artwork, Border, Qty',
  'Hall, 16x20, 11.5x15.5, 2.5, 2',
].join('\n');

const PastePanel = ({text, onChange}) => (
  <Panel>
    <TextField
      label="Pasted rows"
      value={text}
      multiline
      autoCapitalize="none"
      autoCorrect={false}
      smartInsertDelete={false}
      onChangeText={onChange}
      style={[TEXT_VARIANTS.document, styles.input]}
    />
    {text === '' ? (
      <>
        <Caption>
          Copy the rows together with their header, then paste them above. Tabs,
          commas and semicolons all work. For example:
        </Caption>
        <ThemedText variant="document">{EXAMPLE_TABLE}</ThemedText>
      </>
    ) : (
      <ActionButton label="Clear" onPress={() => onChange('')} />
    )}
  </Panel>
);

const styles = StyleSheet.create({
  input: {height: 120},
});

export default PastePanel;
