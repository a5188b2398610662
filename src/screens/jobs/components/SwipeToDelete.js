/**
 * SwipeToDelete: a pressable row that is deleted by a long swipe to the left.
 *
 * Props:
 *   onPress
 *   onDelete  resolves to false if the row must return
 */
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {GestureDetector, usePanGesture} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import {scheduleOnRN} from 'react-native-worklets';
import {ThemedIcon, ThemedText, TouchTarget} from '~components/Common';
import {usePalette} from '~context/PaletteContext';
import {RADII} from '~theme/metrics';

const DELETE_DISTANCE = 120;
const SLIDE_TIMING = {duration: 150};
const ACCESSIBILITY_ACTIONS = [{name: 'delete', label: 'Delete'}];

const SwipeToDelete = ({onPress, onDelete, children}) => {
  const palette = usePalette();
  const {width} = useWindowDimensions();
  const offsetX = useSharedValue(0);
  const [isSwiping, setIsSwiping] = useState(false);

  const finishSwipe = async translationX => {
    if (translationX <= -DELETE_DISTANCE) {
      offsetX.set(withTiming(-width, SLIDE_TIMING));
      if (await onDelete()) {
        return;
      }
    }
    offsetX.set(
      withTiming(0, SLIDE_TIMING, isFinished => {
        'worklet';
        if (isFinished) {
          scheduleOnRN(setIsSwiping, false);
        }
      }),
    );
  };

  const gesture = usePanGesture({
    activeOffsetX: -12,
    failOffsetY: [-12, 12],
    onActivate: () => {
      'worklet';
      scheduleOnRN(setIsSwiping, true);
    },
    onUpdate: event => {
      'worklet';
      offsetX.set(Math.min(0, event.translationX));
    },
    onDeactivate: event => {
      'worklet';
      scheduleOnRN(finishSwipe, event.canceled ? 0 : event.translationX);
    },
  });

  const slideStyle = useAnimatedStyle(() => ({
    transform: [{translateX: offsetX.get()}],
  }));

  return (
    <View>
      {isSwiping && (
        <View
          aria-hidden
          style={[styles.action, {backgroundColor: palette.errorFill}]}>
          <ThemedIcon icon={Trash} color="error" />
          <ThemedText variant="strong" color="error">
            Delete
          </ThemedText>
        </View>
      )}
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View style={slideStyle}>
          <TouchTarget
            accessibilityHint="Edits this job"
            accessibilityActions={ACCESSIBILITY_ACTIONS}
            onAccessibilityAction={({nativeEvent}) =>
              nativeEvent.actionName === 'delete' && onDelete()
            }
            onPress={() => !isSwiping && onPress()}>
            {children}
          </TouchTarget>
        </Animated.View>
      </GestureDetector>
    </View>
  );
};

const styles = StyleSheet.create({
  action: {
    alignItems: 'center',
    borderRadius: RADII.panel,
    flexDirection: 'row',
    gap: 6,
    inset: 0,
    justifyContent: 'flex-end',
    paddingRight: 24,
    position: 'absolute',
  },
});

export default SwipeToDelete;
