/**
 * StockPanel: the plan of one material or mat colour, in brief.
 *
 * Props:
 *   stock  a stock of computePurchase
 */
import {StyleSheet} from 'react-native';
import {Notice, Panel, Pill, ThemedText, WrapRow} from '~components/Common';
import {describeOversizeGroup, describeStockPlan} from '~estimate/sheetGroups';
import useSettings from '~hooks/useSettings';
import {joinParts} from '~utils/text';

const MAX_LISTED_OVERSIZE_COUNT = 8;

const listOversizeLines = (groups, settings) => {
  const lines = groups
    .slice(0, MAX_LISTED_OVERSIZE_COUNT)
    .map(group => describeOversizeGroup(group, settings));
  const omittedCount = groups.length - lines.length;
  return omittedCount > 0
    ? [...lines, `And ${omittedCount} more, named in the cut list`]
    : lines;
};

const StockPanel = ({stock}) => {
  const settings = useSettings();
  const {title, usage, purchase, isOptimal, oversizeGroups} =
    describeStockPlan(stock);
  return (
    <>
      <Panel style={styles.panel}>
        <WrapRow style={styles.titleRow}>
          <ThemedText role="heading" variant="title" style={styles.title}>
            {joinParts([stock.colorLabel, title])}
          </ThemedText>
          {isOptimal && <Pill label="Fewest possible" tone="success" />}
        </WrapRow>
        <ThemedText color="secondaryText">{usage}</ThemedText>
        <ThemedText variant="label">{purchase}</ThemedText>
      </Panel>
      {oversizeGroups.length > 0 && (
        <Notice
          tone="warning"
          title={`Not planned: each exceeds ${stock.material} sheet`}
          lines={listOversizeLines(oversizeGroups, settings)}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  panel: {gap: 2},
  titleRow: {alignItems: 'center', justifyContent: 'space-between'},
  title: {flexShrink: 1},
});

export default StockPanel;
