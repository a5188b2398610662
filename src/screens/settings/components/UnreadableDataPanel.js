/** UnreadableDataPanel: shares or discards stored data that could not be read. */
import Trash from 'lucide-react-native/icons/trash';
import {ActionButton, Caption, Panel, WrapRow} from '~components/Common';
import ExportButtons from '~components/Export/ExportButtons';
import useRecovery from '~hooks/useRecovery';
import {useConfirmation} from '~providers/ConfirmationProvider';
import {splitText} from '~utils/splitText';

const DISCARD_CONFIRMATION = {
  title: 'Discard unreadable data?',
  message: "It can't be brought back. The jobs in your list stay.",
  confirmLabel: 'Discard',
};

const UnreadableDataPanel = () => {
  const {unreadableTexts, discardTexts} = useRecovery();
  const requestConfirmation = useConfirmation();
  if (unreadableTexts.length === 0) {
    return null;
  }

  const confirmDiscard = async () => {
    if (await requestConfirmation(DISCARD_CONFIRMATION)) {
      discardTexts();
    }
  };

  return (
    <Panel title="Unreadable data">
      <Caption>
        Fourply kept saved data that it couldn't read in full. Rooms, sizes and
        notes may still be legible in the text.
      </Caption>
      <WrapRow>
        <ExportButtons
          subject="data"
          getParts={maxLength =>
            splitText(unreadableTexts.join('\n\n'), maxLength)
          }
        />
      </WrapRow>
      <ActionButton
        label="Discard data"
        icon={Trash}
        variant="danger"
        onPress={confirmDiscard}
      />
    </Panel>
  );
};

export default UnreadableDataPanel;
