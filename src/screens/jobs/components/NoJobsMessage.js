/** NoJobsMessage: the empty list. `children` is the Add job button. */
import {useNavigation} from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import SquareSquare from 'lucide-react-native/icons/square-square';
import {ActionButton, EmptyMessage} from '~components/Common';

const NoJobsMessage = ({children}) => {
  const navigation = useNavigation();
  return (
    <EmptyMessage
      icon={SquareSquare}
      title="No frame jobs yet"
      message="Enter a frame and its artwork to see what to buy, what it costs and how to cut it.">
      {children}
      <ActionButton
        label="Paste jobs"
        icon={ClipboardPaste}
        onPress={() => navigation.navigate('PasteJobs')}
      />
    </EmptyMessage>
  );
};

export default NoJobsMessage;
