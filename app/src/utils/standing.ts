import {
  freshnessOf,
  type Reading,
  type ShownAge,
  shownAge,
} from '@livewind/core';

/** How a reading stands at one moment, in plain values that compare cheaply. */
export interface Standing {
  live: boolean;
  ageUnit: ShownAge['unit'];
  ageCount: number;
}

export const standingOf = (
  reading: Reading,
  now: number,
  offline: boolean
): Standing => {
  const freshness = freshnessOf(reading, now, offline);
  const age = shownAge(reading, now, freshness);
  return {
    live: freshness === 'live',
    ageUnit: age.unit,
    ageCount: age.unit === 'now' ? 0 : age.count,
  };
};
