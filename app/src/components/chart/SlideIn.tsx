import {
  type ReactElement,
  type ReactNode,
  useLayoutEffect,
  useRef,
} from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { type Plot, xOf } from './plot';

const SLIDE_MS = 600;
/** Leaves the last dot that was already there in view. */
const DOT_ROOM = 6;

interface Props {
  plot: Plot;
  /** The time of the newest reading. */
  newest: number;
  children: ReactNode;
}

/** Uncovers a new reading from the one before it. Reanimated skips this under reduced motion. */
export const SlideIn = ({ plot, newest, children }: Props): ReactElement => {
  const { width, height } = plot;
  const covered = useSharedValue(0);
  const shownUntil = useRef(newest);
  useLayoutEffect(() => {
    if (newest > shownUntil.current) {
      covered.set(
        Math.min(width, width - xOf(plot, shownUntil.current) - DOT_ROOM)
      );
      covered.set(withTiming(0, { duration: SLIDE_MS }));
    }
    shownUntil.current = newest;
  }, [newest, plot, width, covered]);
  const edge = useAnimatedStyle(() => ({ right: covered.get() }));

  return (
    <Animated.View testID="series" style={[styles.window, edge]}>
      <View style={{ width, height }}>{children}</View>
    </Animated.View>
  );
};

const styles = StyleSheet.create({
  window: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    overflow: 'hidden',
  },
});
