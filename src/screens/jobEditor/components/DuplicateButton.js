/**
 * DuplicateButton: the header's Duplicate action.
 *
 * Props:
 *   isNewCopy  disables it briefly, so that a double tap makes one copy
 *   disabled, onPress
 */
import Copy from 'lucide-react-native/icons/copy';
import {useEffect, useState} from 'react';
import {RoundButton} from '~components/Common';

const DOUBLE_TAP_TIMEOUT_MS = 500;

const DuplicateButton = ({isNewCopy, disabled, onPress}) => {
  const [hasTimeoutElapsed, setHasTimeoutElapsed] = useState(!isNewCopy);

  useEffect(() => {
    if (hasTimeoutElapsed) {
      return undefined;
    }
    const timerId = setTimeout(
      () => setHasTimeoutElapsed(true),
      DOUBLE_TAP_TIMEOUT_MS,
    );
    return () => clearTimeout(timerId);
  }, [hasTimeoutElapsed]);

  return (
    <RoundButton
      label="Duplicate"
      icon={Copy}
      variant="header"
      disabled={disabled || !hasTimeoutElapsed}
      onPress={onPress}
    />
  );
};

export default DuplicateButton;
