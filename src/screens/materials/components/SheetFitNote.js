/**
 * SheetFitNote: says whether every piece fits the stored sheet.
 *
 * Props:
 *   material  'mat' | 'backing' | 'glazing'
 */
import {StatusLine} from '~components/Common';
import {describeSheetFit} from '~estimate/sheetFit';
import useSettings from '~hooks/useSettings';
import useTotals from '~hooks/useTotals';
import {joinParts} from '~utils/text';

const STATUS_TONES = {empty: 'neutral', fits: 'success', exceeds: 'warning'};

const SheetFitNote = ({material}) => {
  const settings = useSettings();
  const {totals, projectName} = useTotals();
  const {status, text} = describeSheetFit(
    totals.materialTotals.find(({sheet}) => sheet.material === material),
    settings,
  );
  return (
    <StatusLine
      text={joinParts([projectName, text])}
      tone={STATUS_TONES[status]}
    />
  );
};

export default SheetFitNote;
