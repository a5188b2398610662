/** TotalsTable: the counts and costs, outside the copied text. */
import {StyleSheet, View} from 'react-native';
import {Caption, ThemedText, WrapRow} from '~components/Common';
import {usePalette} from '~context/PaletteContext';
import {
  appendUnreliableMark,
  describeBuyCost,
  describeMatArea,
  describeMountMix,
  describePlanOutcome,
  listCostLines,
} from '~estimate/costLines';
import useSettings from '~hooks/useSettings';
import useTotals from '~hooks/useTotals';
import {formatMoney} from '~utils/money';
import {formatCount} from '~utils/text';

const TotalRow = ({label, detail, value, variant = 'label', color}) => (
  <View accessible>
    <WrapRow style={styles.row}>
      <ThemedText variant={variant} color={color} style={styles.cell}>
        {label}
      </ThemedText>
      <ThemedText variant={variant} color={color} style={styles.cell}>
        {value}
      </ThemedText>
    </WrapRow>
    {detail ? <Caption>{detail}</Caption> : null}
  </View>
);

const TotalsTable = () => {
  const palette = usePalette();
  const settings = useSettings();
  const {totals} = useTotals();
  const costLines = listCostLines(totals, settings).filter(
    line => !line.isColorLine,
  );
  return (
    <>
      <TotalRow
        label={formatCount(totals.frameCount, 'frame')}
        detail={describeMountMix(totals)}
      />
      <TotalRow label="Mat area" detail={describeMatArea(totals, settings)} />
      {costLines.map(({label, count, planNote, cost, isUnreliable}) => (
        <TotalRow
          key={label}
          label={`${label}: ${count}`}
          detail={planNote}
          value={appendUnreliableMark(cost, isUnreliable)}
        />
      ))}
      <View style={[styles.separator, {backgroundColor: palette.separator}]} />
      <TotalRow
        label="Estimated cost"
        detail={`By area, with ${totals.wastePct}% waste`}
        value={formatMoney(totals.cost, settings.currency)}
        variant="heading"
      />
      {totals.extraSheetsText ? (
        <TotalRow
          label="To buy"
          detail={describePlanOutcome(totals)}
          value={describeBuyCost(totals, settings)}
          variant="heading"
          color="warning"
        />
      ) : null}
    </>
  );
};

const styles = StyleSheet.create({
  row: {justifyContent: 'space-between', rowGap: 0},
  cell: {flexShrink: 1},
  separator: {height: 1},
});

export default TotalsTable;
