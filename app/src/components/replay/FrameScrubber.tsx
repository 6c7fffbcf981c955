import { type ReactElement, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type GestureResponderEvent,
  Platform,
  StyleSheet,
  View,
} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { TARGET, usePalette } from '@assets/theme';

const THUMB = 22;
const GLIDE_MS = 120;
const ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];
const KEY_STEPS = new Map([
  ['ArrowLeft', -1],
  ['ArrowDown', -1],
  ['ArrowRight', 1],
  ['ArrowUp', 1],
  ['Home', -Infinity],
  ['End', Infinity],
]);

interface KeyPress {
  key: string;
  altKey: boolean;
  metaKey: boolean;
  preventDefault: () => void;
}

interface Props {
  index: number;
  count: number;
  spoken: string;
  /** May get an index beyond either end. */
  onSeek: (index: number) => void;
}

export const FrameScrubber = ({
  index,
  count,
  spoken,
  onSeek,
}: Props): ReactElement => {
  const { t } = useTranslation('replay');
  const { action, border, card, quiet } = usePalette();
  const last = count - 1;

  const played = useSharedValue(index / last);
  useEffect(() => {
    played.set(withTiming(index / last, { duration: GLIDE_MS }));
  }, [played, index, last]);
  const playedWidth = useAnimatedStyle(() => ({
    width: `${played.get() * 100}%`,
  }));

  const area = useRef({ left: 0, width: 0 });
  const follow = ({ nativeEvent }: GestureResponderEvent): void => {
    const { left, width } = area.current;
    const share = (nativeEvent.pageX - left - THUMB / 2) / (width - THUMB);
    onSeek(Math.round(share * last));
  };
  // A touch's place within the view is only reliable where it begins.
  const grab = (event: GestureResponderEvent): void => {
    area.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
    follow(event);
  };
  const pressKey = (event: KeyPress): void => {
    const steps = KEY_STEPS.get(event.key);
    if (steps === undefined || event.altKey || event.metaKey) return;
    event.preventDefault();
    onSeek(index + steps);
  };
  const webOnly: object =
    Platform.OS === 'web'
      ? { tabIndex: 0, onKeyDown: pressKey, style: [styles.area, WEB_AREA] }
      : {};

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      aria-label={t('scrubber')}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={index + 1}
      aria-valuetext={spoken}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) =>
        onSeek(index + (nativeEvent.actionName === 'increment' ? 1 : -1))
      }
      onLayout={({ nativeEvent }) => {
        area.current.width = nativeEvent.layout.width;
      }}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={grab}
      onResponderMove={follow}
      style={styles.area}
      {...webOnly}>
      <View
        pointerEvents="none"
        style={[styles.track, { backgroundColor: border }]}>
        {Array.from({ length: count }, (_, frame) => (
          <View key={frame} style={[styles.tick, { backgroundColor: quiet }]} />
        ))}
        <Animated.View
          style={[styles.played, { backgroundColor: action }, playedWidth]}>
          <View
            style={[
              styles.thumb,
              { backgroundColor: action, borderColor: card },
            ]}
          />
        </Animated.View>
      </View>
    </View>
  );
};

const WEB_AREA = { cursor: 'pointer', userSelect: 'none', touchAction: 'none' };

const styles = StyleSheet.create({
  area: {
    height: TARGET,
    justifyContent: 'center',
    paddingHorizontal: THUMB / 2,
  },
  track: {
    height: 6,
    borderRadius: 3,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  tick: { width: 2, height: 2, borderRadius: 1 },
  played: { position: 'absolute', left: 0, height: 6, borderRadius: 3 },
  thumb: {
    position: 'absolute',
    top: 3 - THUMB / 2,
    right: -THUMB / 2,
    width: THUMB,
    height: THUMB,
    borderRadius: THUMB / 2,
    borderWidth: 2,
  },
});
