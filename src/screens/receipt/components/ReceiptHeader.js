/** ReceiptHeader: what the documents cover, and the Cut plan button. */
import {useNavigation} from '@react-navigation/native';
import Scissors from 'lucide-react-native/icons/scissors';
import {RoundButton} from '~components/Common';
import ScreenHeader from '~containers/ScreenHeader';
import useTotals from '~hooks/useTotals';
import {formatCount, joinParts} from '~utils/text';

const ReceiptHeader = () => {
  const navigation = useNavigation();
  const {totals, scopeLabel} = useTotals();
  const jobCount = totals.summaries.length;
  return (
    <ScreenHeader
      title="Receipt"
      subtitle={joinParts([
        scopeLabel,
        formatCount(totals.frameCount, 'frame'),
        formatCount(jobCount, 'job'),
      ])}
      action={
        jobCount > 0 && (
          <RoundButton
            label="Cut plan"
            icon={Scissors}
            variant="header"
            onPress={() => navigation.navigate('CutPlan')}
          />
        )
      }
    />
  );
};

export default ReceiptHeader;
