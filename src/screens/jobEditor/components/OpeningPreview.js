/**
 * OpeningPreview: the live drawing, with the openings and the overlap. It keeps
 * its rows while the sizes are incomplete, so the fields below do not move.
 */
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Caption, Panel, Pill, ThemedText, WrapRow} from '~components/Common';
import FrameDrawing from '~components/Frame/FrameDrawing';
import {useFormContext} from '~context/FormContext';
import {usePalette} from '~context/PaletteContext';
import {describeBorders, describeOverlap} from '~estimate/matText';
import {formatSizeWithUnit} from '~utils/formatLength';
import {getExactLength} from '~utils/recordLengths';

const DRAWING_SIZE = {width: 124, height: 144};
const MIN_FIGURES_WIDTH = 120;

const OpeningPreview = () => {
  const palette = usePalette();
  const {inputs, geometry, settings} = useFormContext();
  const {fontScale} = useWindowDimensions();
  const {opening, overlap, topMat} = geometry ?? {};
  const isDoubleMat = inputs.mountStyle === 'doubleMat';
  const formatOpening = size =>
    size ? formatSizeWithUnit(size, settings) : '—';
  const overlapSides = overlap
    ? describeOverlap(overlap, getExactLength(settings, 'overlap'), settings)
    : [];

  return (
    <Panel>
      <WrapRow style={styles.row}>
        {geometry ? (
          <FrameDrawing
            geometry={geometry}
            {...DRAWING_SIZE}
            showsArtworkEdge
          />
        ) : (
          <View style={[styles.emptyFrame, {borderColor: palette.separator}]} />
        )}
        <View
          style={[styles.figures, {flexBasis: MIN_FIGURES_WIDTH * fontScale}]}>
          <Caption>{isDoubleMat ? 'Inner opening' : 'Opening'}</Caption>
          <ThemedText variant="title">{formatOpening(opening)}</ThemedText>
          {!geometry && <Caption>Drawn to scale as you enter sizes</Caption>}
          {overlap && <Caption>Overlap per side</Caption>}
          {overlapSides.map(({text, isSufficient}, index) => (
            <Pill
              key={index}
              label={text}
              tone={isSufficient ? 'success' : 'warning'}
            />
          ))}
        </View>
      </WrapRow>
      {isDoubleMat && (
        <View>
          <ThemedText variant="strong">
            Top mat opening {formatOpening(topMat?.opening)}
          </ThemedText>
          <Caption>
            {topMat ? describeBorders(topMat.borders, settings) : 'Borders —'}
          </Caption>
        </View>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  row: {alignItems: 'center', columnGap: 14},
  emptyFrame: {...DRAWING_SIZE, borderWidth: 5},
  figures: {alignItems: 'flex-start', flexGrow: 1, flexShrink: 1, gap: 4},
});

export default OpeningPreview;
