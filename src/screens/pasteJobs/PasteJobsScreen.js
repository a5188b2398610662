import {ActionButton} from '~components/Common';
import ListScreen from '~containers/ListScreen';
import ScreenHeader from '~containers/ScreenHeader';
import useDiscardGuard from '~hooks/useDiscardGuard';
import useJobImport from '~hooks/useJobImport';
import {useConfirmation} from '~providers/ConfirmationProvider';
import {formatCount} from '~utils/text';
import ImportSummary from './components/ImportSummary';
import PastePanel from './components/PastePanel';
import PastedRow from './components/PastedRow';

const getRowKey = row => String(row.rowNumber);

const renderRow = row => <PastedRow row={row} />;

const PasteJobsScreen = ({navigation}) => {
  const jobImport = useJobImport();
  const {text, setText, validRows, invalidRows, addCount} = jobImport;
  const returnToJobs = useDiscardGuard(text.trim() !== '');
  const requestConfirmation = useConfirmation();

  const confirmImport = async () => {
    const isConfirmed =
      invalidRows.length === 0 ||
      (await requestConfirmation({
        title: `Leave out ${formatCount(invalidRows.length, 'row')}?`,
        message: `${formatCount(addCount, 'job')} will be added. Rows with a problem won't.`,
        confirmLabel: 'Add the rest',
        confirmVariant: 'primary',
        cancelLabel: 'Keep editing',
      }));
    if (isConfirmed && (await jobImport.importJobs())) {
      returnToJobs();
    }
  };

  return (
    <ListScreen
      header={
        <ScreenHeader
          title="Paste jobs"
          subtitle="From a spreadsheet or another phone"
        />
      }
      beforeItems={
        <>
          <PastePanel text={text} onChange={setText} />
          <ImportSummary jobImport={jobImport} />
        </>
      }
      items={[...invalidRows, ...validRows]}
      getItemKey={getRowKey}
      renderItem={renderRow}
      initialItemCount={5}
      footerAvoidsKeyboard
      footerButtons={
        <>
          <ActionButton label="Cancel" onPress={() => navigation.goBack()} />
          <ActionButton
            label="Add jobs"
            variant="primary"
            disabled={!jobImport.canImport}
            onPress={confirmImport}
          />
        </>
      }
    />
  );
};

export default PasteJobsScreen;
