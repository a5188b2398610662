/** JobsHeader: the app's name, the totals and the link to the cut plan. */
import {useNavigation} from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Settings from 'lucide-react-native/icons/settings';
import {StyleSheet} from 'react-native';
import {
  RoundButton,
  ThemedIcon,
  ThemedText,
  TouchTarget,
  WrapRow,
} from '~components/Common';
import ScreenHeader from '~containers/ScreenHeader';
import {describeBuyCost, describePlanOutcome} from '~estimate/costLines';
import useSettings from '~hooks/useSettings';
import useTotals from '~hooks/useTotals';
import {formatMoney} from '~utils/money';
import {formatCount, joinParts} from '~utils/text';
import AppMark from './AppMark';
import HeaderFigure from './HeaderFigure';

const JobsHeader = () => {
  const navigation = useNavigation();
  const settings = useSettings();
  const {totals, scopeLabel, doneJobCount} = useTotals();
  return (
    <ScreenHeader
      title="Fourply"
      subtitle={joinParts([
        scopeLabel,
        doneJobCount > 0 && `${formatCount(doneJobCount, 'done job')} left out`,
      ])}
      leading={<AppMark />}
      action={
        <RoundButton
          label="Settings"
          icon={Settings}
          variant="header"
          onPress={() => navigation.navigate('Settings')}
        />
      }>
      <WrapRow style={styles.figures}>
        <HeaderFigure label="Frames" value={totals.frameCount} />
        <HeaderFigure
          label="Estimated cost"
          value={formatMoney(totals.cost, settings.currency)}
        />
        {totals.extraSheetsText ? (
          <HeaderFigure
            label="To buy"
            value={describeBuyCost(totals, settings)}
            color="onHeaderAccent"
          />
        ) : null}
      </WrapRow>
      {totals.stocks.length > 0 && (
        <TouchTarget
          accessibilityHint="Opens the cut plan"
          onPress={() => navigation.navigate('CutPlan')}
          style={styles.planLink}>
          <ThemedText
            variant="detail"
            color="onHeaderSecondary"
            style={styles.planText}>
            {describePlanOutcome(totals)}
          </ThemedText>
          <ThemedIcon icon={ChevronRight} color="onHeader" size={16} />
        </TouchTarget>
      )}
    </ScreenHeader>
  );
};

const styles = StyleSheet.create({
  figures: {columnGap: 22, marginTop: 4},
  planText: {flexShrink: 1},
  planLink: {
    alignItems: 'center',
    flexDirection: 'row',
    gap: 4,
    marginBottom: -12,
    marginTop: -14,
    paddingVertical: 10,
  },
});

export default JobsHeader;
