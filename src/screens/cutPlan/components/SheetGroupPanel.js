/**
 * SheetGroupPanel: identical sheets as a diagram, with their numbered cuts,
 * offcuts and the key to the pieces. The text is the diagram's equivalent.
 *
 * Props:
 *   group  from listSheetGroups
 */
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Panel, Pill, WrapRow} from '~components/Common';
import {describeSheetGroup} from '~estimate/sheetInstructions';
import useSettings from '~hooks/useSettings';
import {SECTION_GAP} from '~theme/metrics';
import CutSteps from './CutSteps';
import PieceKey from './PieceKey';
import SheetDiagram from './SheetDiagram';

const MIN_STEPS_WIDTH = 140;

// The wide diagram fills a panel on a 320-point screen.
const DIAGRAM_WIDTHS = {narrow: 156, wide: 260};
const MAX_NARROW_CUT_COUNT = 3;

const SheetGroupPanel = ({group}) => {
  const settings = useSettings();
  const {fontScale} = useWindowDimensions();
  const {title, pattern, stock} = group;
  const {pieces, steps, offcuts} = describeSheetGroup(group, settings);
  const isNarrow = pattern.cuts.length <= MAX_NARROW_CUT_COUNT;

  return (
    <Panel
      title={title}
      accessory={
        pattern.count > 1 && <Pill label={`${pattern.count} alike`} />
      }>
      <WrapRow style={styles.row}>
        <SheetDiagram
          size={stock.sheet.size}
          pieces={pieces}
          steps={steps}
          maxWidth={isNarrow ? DIAGRAM_WIDTHS.narrow : DIAGRAM_WIDTHS.wide}
        />
        <View
          style={[styles.details, {flexBasis: MIN_STEPS_WIDTH * fontScale}]}>
          <PieceKey pieces={pieces} />
          <CutSteps steps={steps} />
          <WrapRow>
            {offcuts.map(({sizeText}, index) => (
              <Pill key={index} label={`Offcut ${sizeText}`} />
            ))}
          </WrapRow>
        </View>
      </WrapRow>
    </Panel>
  );
};

const styles = StyleSheet.create({
  row: {gap: SECTION_GAP, justifyContent: 'center'},
  details: {flexGrow: 1, flexShrink: 1, gap: 10},
});

export default SheetGroupPanel;
