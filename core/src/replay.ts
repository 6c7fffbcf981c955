import { timeOf } from './history';
import type { ReplayFrame } from './schemas/replay';
import type { Reading } from './schemas/wind';
import { HOUR, MINUTE, toIso } from './time';

const FRAME_COUNT = 12;
const FRAME_STEP = 10 * MINUTE;
export const REPLAY_SPAN = (FRAME_COUNT - 1) * FRAME_STEP;
const OLDEST_IN_FRAME = 2 * HOUR;

/** One station's readings, oldest first, with their times parsed once. */
export interface Timeline {
  readings: readonly Reading[];
  times: readonly number[];
}

export const timelineOf = (readings: readonly Reading[]): Timeline => ({
  readings,
  times: readings.map(timeOf),
});

/** Oldest first; the last is now. */
export const frameTimesUpTo = (now: number): number[] =>
  Array.from(
    { length: FRAME_COUNT },
    (_, frame) => now - REPLAY_SPAN + frame * FRAME_STEP
  );

/** A frame holds each station's newest reading of the 2 hours up to its time, and never a later one. */
export const replayFramesOf = (
  timelines: readonly Timeline[],
  now: number
): ReplayFrame[] =>
  frameTimesUpTo(now).map((at) => {
    const shown: Reading[] = [];
    for (const { readings, times } of timelines) {
      let newest = times.length - 1;
      while (newest >= 0 && times[newest] > at) newest -= 1;
      if (newest >= 0 && at - times[newest] <= OLDEST_IN_FRAME)
        shown.push(readings[newest]);
    }
    return { at: toIso(at), readings: shown };
  });
