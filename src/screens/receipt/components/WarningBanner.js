/** WarningBanner: the warnings above the preview, summed up when there are many. */
import {Notice} from '~components/Common';
import {summarizeWarnings} from '~estimate/warningSummary';
import useTotals from '~hooks/useTotals';
import {formatCount} from '~utils/text';

const WarningBanner = () => {
  const {totals} = useTotals();
  return (
    totals.warnings.length > 0 && (
      <Notice
        tone="warning"
        title={formatCount(totals.warnings.length, 'warning')}
        lines={summarizeWarnings(totals)}
      />
    )
  );
};

export default WarningBanner;
