/** JobDataPanel: jobs in and out as spreadsheet rows, and Delete all jobs. */
import {useNavigation} from '@react-navigation/native';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import Trash from 'lucide-react-native/icons/trash';
import {ActionButton, Caption, Panel, WrapRow} from '~components/Common';
import ExportButtons from '~components/Export/ExportButtons';
import useJobActions from '~hooks/useJobActions';
import useJobExport from '~hooks/useJobExport';
import {useConfirmation} from '~providers/ConfirmationProvider';
import {useToasts} from '~providers/ToastProvider';
import {formatCount} from '~utils/text';

const JobDataPanel = () => {
  const navigation = useNavigation();
  const {jobCount, getTableParts} = useJobExport();
  const {deleteAllJobs} = useJobActions();
  const requestConfirmation = useConfirmation();
  const {showToast} = useToasts();

  const confirmDeleteAll = async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete all jobs?',
      message: `${formatCount(jobCount, 'job')} will be deleted, with no Undo. Materials and settings stay.`,
      confirmLabel: 'Delete all',
    });
    if (isConfirmed && (await deleteAllJobs())) {
      showToast('All jobs deleted');
    }
  };

  return (
    <Panel title="Your jobs">
      <Caption>
        Jobs are stored only on this phone. Send them as rows to open them in a
        spreadsheet, keep a backup or move to a new phone.
      </Caption>
      <WrapRow>
        <ExportButtons
          subject="all jobs"
          getParts={getTableParts}
          disabled={jobCount === 0}
        />
      </WrapRow>
      <ActionButton
        label="Paste jobs"
        icon={ClipboardPaste}
        onPress={() => navigation.navigate('PasteJobs')}
      />
      <ActionButton
        label="Delete all jobs"
        icon={Trash}
        variant="danger"
        disabled={jobCount === 0}
        onPress={confirmDeleteAll}
      />
    </Panel>
  );
};

export default JobDataPanel;
