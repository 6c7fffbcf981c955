import { useEffect, useRef } from 'react';
import {
  type SharedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

/** An opacity that dips once when `news` changes. Reanimated skips it under reduced motion. */
export const useNewsBlink = (news: string | undefined): SharedValue<number> => {
  const opacity = useSharedValue(1);
  const seen = useRef(news);
  useEffect(() => {
    if (seen.current === news) return;
    seen.current = news;
    if (news !== undefined)
      opacity.set(
        withSequence(
          withTiming(0.35, { duration: 120 }),
          withTiming(1, { duration: 380 })
        )
      );
  }, [news, opacity]);
  return opacity;
};
