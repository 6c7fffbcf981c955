import type { Reading } from '../src/schemas/wind';
import { MINUTE, toIso } from '../src/time';

export const NOW = Date.parse('2026-07-14T10:40:00Z');

export const readingAged = (
  minutesOld: number,
  fields: Partial<Reading> = {}
): Reading => ({
  stationId: 'dmi-06058',
  observedAt: toIso(NOW - Math.round(minutesOld * MINUTE)),
  receivedAt: toIso(NOW),
  speedKt: 12,
  gustKt: null,
  directionDeg: 270,
  ...fields,
});
