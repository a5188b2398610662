/**
 * FrameSuggestionSheet: frames for the artwork and borders on screen.
 *
 * Props:
 *   options   from suggestFrames
 *   onSelect  (option) => void
 *   onClose
 */
import {StyleSheet} from 'react-native';
import {ThemedText, TouchTarget} from '~components/Common';
import Overlay from '~components/Feedback/Overlay';
import {usePalette} from '~context/PaletteContext';
import {describeBorders} from '~estimate/matText';
import useSettings from '~hooks/useSettings';
import {RADII} from '~theme/metrics';
import {formatSizeWithUnit} from '~utils/formatLength';
import {joinParts} from '~utils/text';

const FrameSuggestionSheet = ({options, onSelect, onClose}) => {
  const palette = usePalette();
  const settings = useSettings();
  return (
    <Overlay title="Frames for this artwork" onClose={onClose}>
      {options.map((option, index) => (
        <TouchTarget
          key={index}
          onPress={() => onSelect(option)}
          style={[styles.option, {backgroundColor: palette.neutralFill}]}>
          <ThemedText variant="heading">
            {joinParts([
              formatSizeWithUnit(option.frame, settings),
              option.isExact && 'exact size',
              option.isStandard && (option.name ?? 'standard'),
            ])}
          </ThemedText>
          <ThemedText variant="detail">
            {describeBorders(option.borders, settings)}
          </ThemedText>
        </TouchTarget>
      ))}
      {!options.some(option => option.isStandard) && (
        <ThemedText color="secondaryText">
          No standard frame is this large.
        </ThemedText>
      )}
    </Overlay>
  );
};

const styles = StyleSheet.create({
  option: {borderRadius: RADII.chip, padding: 12},
});

export default FrameSuggestionSheet;
