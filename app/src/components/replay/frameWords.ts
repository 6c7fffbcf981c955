import { HOURS_FROM_MINUTE, MINUTE } from '@livewind/core';
import { t } from 'i18next';

import { datedClockText } from '@utils/clockText';
import { spokenList } from '@utils/windText';

export interface FrameWords {
  clock: string;
  /** "−40 min" */
  offset: string;
  spoken: string;
  isNow: boolean;
}

const offsetText = (minutes: number): string =>
  minutes < HOURS_FROM_MINUTE
    ? t('replay:minutesBack', { minutes })
    : t('replay:hoursBack', {
        hours: Math.floor(minutes / 60),
        minutes: minutes % 60,
      });

/** Counted from the present, not from the last frame. That one is "now" only for a minute, and never offline. */
export const frameWordsOf = (
  at: number,
  now: number,
  offline: boolean
): FrameWords => {
  const minutes = Math.max(Math.floor((now - at) / MINUTE), offline ? 1 : 0);
  const clock = datedClockText(at, now);
  const isNow = minutes === 0;
  const age = isNow ? t('age.now') : t('age.minutes', { count: minutes });
  return {
    clock,
    offset: isNow ? age : offsetText(minutes),
    spoken: spokenList(clock, age),
    isNow,
  };
};
