import ReceiptText from 'lucide-react-native/icons/receipt-text';
import {useState} from 'react';
import {ChoiceGroup, Disclosure, EmptyMessage, Panel} from '~components/Common';
import ExportButtons from '~components/Export/ExportButtons';
import ListScreen from '~containers/ListScreen';
import {DOCUMENT_LABELS} from '~estimate/documents';
import useDocument from '~hooks/useDocument';
import useTotals from '~hooks/useTotals';
import DocumentBlock from './components/DocumentBlock';
import ReceiptHeader from './components/ReceiptHeader';
import TotalsTable from './components/TotalsTable';
import WarningBanner from './components/WarningBanner';

// Past this many blocks, the totals are also offered above the preview.
const MAX_SHORT_BLOCK_COUNT = 2;

const getBlockKey = block => block.key;

const renderBlock = block => <DocumentBlock block={block} />;

const EmptyReceipt = ({doneJobCount}) => (
  <ListScreen
    header={<ReceiptHeader />}
    beforeItems={
      <EmptyMessage
        icon={ReceiptText}
        title="Add a job to build a receipt"
        message={
          doneJobCount > 0
            ? 'Every job here is marked done. Reopen one, or add another.'
            : 'It will list the openings, boards, glazing, kits and cost.'
        }
      />
    }
  />
);

const ReceiptScreen = () => {
  const {totals, doneJobCount} = useTotals();
  const [documentType, setDocumentType] = useState('receipt');
  const {blocks, extendPreview, getParts} = useDocument(documentType);
  if (totals.summaries.length === 0) {
    return <EmptyReceipt doneJobCount={doneJobCount} />;
  }

  return (
    <ListScreen
      header={<ReceiptHeader />}
      beforeItems={
        <>
          <ChoiceGroup
            label="Document"
            role="tab"
            options={DOCUMENT_LABELS}
            value={documentType}
            onChange={setDocumentType}
          />
          <WarningBanner />
          {blocks.length > MAX_SHORT_BLOCK_COUNT && (
            <Panel>
              <Disclosure title="Totals at a glance">
                <TotalsTable />
              </Disclosure>
            </Panel>
          )}
        </>
      }
      items={blocks}
      getItemKey={getBlockKey}
      renderItem={renderBlock}
      onEndReached={extendPreview}
      itemGap={0}
      initialItemCount={1}
      afterItems={
        <Panel title="Totals">
          <TotalsTable />
        </Panel>
      }
      footerNote={
        !totals.isPlanned && 'Ready to send as soon as the cuts are planned.'
      }
      footerButtons={
        <ExportButtons
          getParts={getParts}
          copyVariant="primary"
          disabled={!totals.isPlanned}
        />
      }
    />
  );
};

export default ReceiptScreen;
