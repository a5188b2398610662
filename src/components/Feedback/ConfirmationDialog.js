/** ConfirmationDialog: renders the request held by ConfirmationProvider. */
import {ActionButton, ThemedText, WrapRow} from '~components/Common';
import {useOpenConfirmation} from '~providers/ConfirmationProvider';
import Overlay from './Overlay';

const ConfirmationDialog = () => {
  const confirmation = useOpenConfirmation();
  if (!confirmation) {
    return null;
  }
  const {title, message, confirmLabel, cancelLabel, onAnswer} = confirmation;
  return (
    <Overlay title={title} variant="dialog" onClose={() => onAnswer(false)}>
      <ThemedText color="secondaryText">{message}</ThemedText>
      <WrapRow>
        <ActionButton
          label={cancelLabel ?? 'Cancel'}
          onPress={() => onAnswer(false)}
        />
        <ActionButton
          label={confirmLabel}
          variant={confirmation.confirmVariant ?? 'danger'}
          onPress={() => onAnswer(true)}
        />
      </WrapRow>
    </Overlay>
  );
};

export default ConfirmationDialog;
