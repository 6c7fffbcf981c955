import { SECOND } from '@livewind/core';
import { useEffect, useState } from 'react';

import { whileInForeground } from '@device/foreground';

/** From the first frame to the last. */
const PLAYED_IN = 6 * SECOND;

export interface Playback {
  /** The frame in view, from 0. */
  index: number;
  playing: boolean;
  /** On the last frame, starts over. */
  play: () => void;
  /** Pauses on that frame. */
  holdAt: (index: number) => void;
}

/** Plays once by itself as soon as it is `ready`, and rests on the last frame. */
export const usePlayback = (frameCount: number, ready: boolean): Playback => {
  const last = Math.max(0, frameCount - 1);
  const [position, setPosition] = useState(0);
  const [wish, setWish] = useState<'play' | 'pause' | null>(null);
  const index = Math.min(position, last);
  const playing = index < last && (wish === null ? ready : wish === 'play');

  useEffect(() => {
    if (!playing) return;
    return whileInForeground(() => {
      const timer = setInterval(
        () => setPosition((shown) => shown + 1),
        PLAYED_IN / last
      );
      return () => clearInterval(timer);
    });
  }, [playing, last]);

  return {
    index,
    playing,
    play: () => {
      if (index === last) setPosition(0);
      setWish('play');
    },
    holdAt: (wanted) => {
      setPosition(Math.max(0, Math.min(last, wanted)));
      setWish('pause');
    },
  };
};
