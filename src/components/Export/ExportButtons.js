/**
 * ExportButtons: Share and Copy, and the sheet that offers a long text in parts.
 *
 * Props:
 *   getParts     as in useTextExport
 *   subject      words after "Share" and "Copy" in the labels
 *   copyVariant  the ActionButton variant of Copy
 *   disabled
 */
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import {ActionButton, ThemedText} from '~components/Common';
import Overlay from '~components/Feedback/Overlay';
import useTextExport from '~hooks/useTextExport';

const ExportButtons = ({getParts, subject = '', copyVariant, disabled}) => {
  const {copyText, shareText, multipart, sendPart, closeMultipart} =
    useTextExport(getParts);
  return (
    <>
      <ActionButton
        label={`Share ${subject}`.trim()}
        icon={Share2}
        disabled={disabled}
        onPress={shareText}
      />
      <ActionButton
        label={`Copy ${subject}`.trim()}
        icon={Copy}
        variant={copyVariant}
        disabled={disabled}
        onPress={copyText}
      />
      {multipart && (
        <Overlay
          title={`${multipart.target.verb} in ${multipart.parts.length} parts`}
          onClose={closeMultipart}>
          <ThemedText color="secondaryText">
            This is more text than your phone can pass on at once.
          </ThemedText>
          {multipart.parts.map((part, index) => (
            <ActionButton
              key={index}
              label={`${multipart.target.verb} part ${index + 1}`}
              onPress={() => sendPart(multipart.target, part)}
            />
          ))}
        </Overlay>
      )}
    </>
  );
};

export default ExportButtons;
