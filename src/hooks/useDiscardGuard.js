import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useConfirmation} from '~providers/ConfirmationProvider';

export const DISCARD_CONFIRMATION = {
  title: 'Discard changes?',
  message: "What you entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
};

/**
 * Asks before Cancel, Back or a back gesture removes a screen that `isEdited`.
 * Returns `returnToJobs()`, which leaves without asking.
 */
const useDiscardGuard = isEdited => {
  const navigation = useNavigation();
  const requestConfirmation = useConfirmation();
  const isLeavingRef = useRef(false);

  usePreventRemove(isEdited, async ({data}) => {
    if (
      isLeavingRef.current ||
      (await requestConfirmation(DISCARD_CONFIRMATION))
    ) {
      navigation.dispatch(data.action);
    }
  });

  return () => {
    isLeavingRef.current = true;
    navigation.popTo('Jobs');
  };
};

export default useDiscardGuard;
