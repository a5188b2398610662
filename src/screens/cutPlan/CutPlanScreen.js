import Scissors from 'lucide-react-native/icons/scissors';
import {
  Caption,
  ChoiceGroup,
  EmptyMessage,
  FilterChips,
} from '~components/Common';
import ListScreen from '~containers/ListScreen';
import ScreenHeader from '~containers/ScreenHeader';
import {PLANNING_TEXT} from '~estimate/costLines';
import {describeSheet} from '~estimate/sheetGroups';
import {CUT_LEGEND} from '~estimate/sheetInstructions';
import useCutPlan from '~hooks/useCutPlan';
import useSettings from '~hooks/useSettings';
import {joinParts} from '~utils/text';
import SheetGroupPanel from './components/SheetGroupPanel';
import StockPanel from './components/StockPanel';

const PLANNING_MESSAGE = {
  title: PLANNING_TEXT,
  message: 'You can keep working while this finishes.',
};

const NO_PIECES_MESSAGE = {
  title: 'Nothing to cut',
  message: 'No open job needs this material.',
};

const getItemKey = item => item.key;

const renderItem = ({stock, group}) =>
  group ? <SheetGroupPanel group={group} /> : <StockPanel stock={stock} />;

const CutPlanScreen = () => {
  const settings = useSettings();
  const cutPlan = useCutPlan();
  const {scopeLabel, isPlanned, sheet, tabs, colorChips, items} = cutPlan;
  const subtitle = joinParts([
    scopeLabel,
    sheet.label,
    describeSheet(sheet, settings),
  ]);

  return (
    <ListScreen
      header={<ScreenHeader title="Cut plan" subtitle={subtitle} />}
      beforeItems={
        <>
          <ChoiceGroup
            label="Material"
            role="tab"
            options={tabs}
            value={sheet.material}
            onChange={cutPlan.chooseMaterial}
          />
          {colorChips.length > 1 && (
            <FilterChips
              label="Colours shown"
              chips={colorChips}
              allBadge={cutPlan.sheetCount}
              chosenKey={cutPlan.chosenStockKey}
              onChange={cutPlan.chooseStock}
            />
          )}
          {items.length > 0 ? (
            <Caption>{CUT_LEGEND}</Caption>
          ) : (
            <EmptyMessage
              icon={Scissors}
              {...(isPlanned ? NO_PIECES_MESSAGE : PLANNING_MESSAGE)}
            />
          )}
        </>
      }
      items={items}
      getItemKey={getItemKey}
      renderItem={renderItem}
      initialItemCount={3}
    />
  );
};

export default CutPlanScreen;
