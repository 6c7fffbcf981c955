import { MINUTE, type Reading, toIso } from '@livewind/core';

import type { Plot } from '@components/chart/plot';

export const NOW = Date.parse('2026-07-14T10:40:00Z');
export const SEEDED = { seed: 20270106, numRuns: 200 };

export const plotWith = (fields: Partial<Plot> = {}): Plot => ({
  width: 360,
  height: 240,
  left: 34,
  right: 350,
  top: 34,
  bottom: 218,
  now: NOW,
  end: NOW,
  axis: { top: 40, step: 10 },
  unit: 'kt',
  ...fields,
});

export const measured = (
  minutesOld: number,
  speedKt = 12,
  gustKt: number | null = null
): Reading => ({
  stationId: 'dmi-06058',
  observedAt: toIso(NOW - Math.round(minutesOld * MINUTE)),
  receivedAt: toIso(NOW),
  speedKt,
  gustKt,
  directionDeg: speedKt === 0 ? null : 315,
});
