import {useState} from 'react';
import {useServices} from '~context/ServicesContext';
import {useToasts} from '~providers/ToastProvider';
import {createCopyTarget, createShareTarget} from '~services/exportService';

/**
 * Copies or shares a text. `getParts(maxLength)` returns it as strings of at
 * most that length; if there are several, `multipart` lists them for the user.
 */
const useTextExport = getParts => {
  const {clipboard, share} = useServices();
  const {showToast, showErrorToast} = useToasts();
  const [multipart, setMultipart] = useState(null);

  const sendPart = ({sendText, successMessage, errorMessage}, text) =>
    sendText(text).then(
      () => successMessage && showToast(successMessage),
      () => showErrorToast(errorMessage),
    );

  const exportText = target => {
    const parts = getParts(target.maxLength);
    if (parts.length === 1) {
      sendPart(target, parts[0]);
    } else {
      setMultipart({target, parts});
    }
  };

  return {
    copyText: () => exportText(createCopyTarget(clipboard)),
    shareText: () => exportText(createShareTarget(share)),
    multipart,
    sendPart,
    closeMultipart: () => setMultipart(null),
  };
};

export default useTextExport;
