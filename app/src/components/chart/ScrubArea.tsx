import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';

export interface ScrubAreaProps {
  label: string;
  /** The chosen reading, its place from 1, and how many there are. */
  value: { text: string; now: number; max: number };
  onPoint: (x: number) => void;
  onStep: (steps: number) => void;
  onLeave: () => void;
}

const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

/** Takes taps, hovering and sideways drags over the plot. An upward or downward drag is left to the page. */
export const ScrubArea = ({
  label,
  value,
  onPoint,
  onStep,
  onLeave,
}: ScrubAreaProps): ReactElement => {
  const point = ({ x }: { x: number }): void => onPoint(x);
  const gesture = Gesture.Race(
    Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-6, 6])
      .failOffsetY([-10, 10])
      .onStart(point)
      .onUpdate(point),
    Gesture.Tap().runOnJS(true).maxDuration(5000).maxDistance(6).onEnd(point)
  );
  const hover = Gesture.Hover().runOnJS(true).onUpdate(point).onEnd(onLeave);
  return (
    <GestureDetector gesture={Gesture.Simultaneous(gesture, hover)}>
      <View
        accessible
        testID="scrub-area"
        accessibilityRole="adjustable"
        accessibilityLabel={label}
        accessibilityValue={{ text: value.text }}
        accessibilityActions={ACTIONS}
        onAccessibilityAction={({ nativeEvent }) =>
          onStep(nativeEvent.actionName === 'increment' ? 1 : -1)
        }
        style={StyleSheet.absoluteFill}
      />
    </GestureDetector>
  );
};
