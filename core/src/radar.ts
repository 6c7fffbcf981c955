import type { Box } from './places';
import type { FeedId } from './sources';
import { MINUTE } from './time';

/** The services whose radar is shown. Each has one area. */
export const RADAR_IDS = [
  'meteofrance',
  'dmi',
  'arso',
] as const satisfies FeedId[];
export type RadarId = (typeof RADAR_IDS)[number];

/** Where each radar is offered. The pictures themselves say what they reach. */
export const RADAR_BOXES: Record<RadarId, Box> = {
  meteofrance: [-5.8, 41.2, 9.8, 51.3],
  dmi: [7, 54, 15.5, 58.2],
  arso: [12.25, 44.73, 17.3, 47.38],
};

/** A view whose west lies east of its east wraps around the antimeridian. */
export const radarsIn = ([west, south, east, north]: Box): RadarId[] =>
  RADAR_IDS.filter((id) => {
    const [left, bottom, right, top] = RADAR_BOXES[id];
    const across =
      west <= east
        ? west <= right && east >= left
        : west <= right || east >= left;
    return across && south <= top && north >= bottom;
  });

export const RADAR_FRESH_FOR = 45 * MINUTE;
/** Allows for clocks that differ a little. */
const RADAR_FURTHEST_AHEAD = 2 * MINUTE;

export const isRadarFresh = (takenAt: number, now: number): boolean =>
  now - takenAt <= RADAR_FRESH_FOR && takenAt - now <= RADAR_FURTHEST_AHEAD;

/**
 * One scale for every service, in hues that no wind band has. Heavier rain is more opaque, so the order holds on the
 * light and the dark map. Below the first step (10 dBZ) an echo is mostly clutter.
 */
export const RAIN_STEPS = [
  { fromMmPerHour: 0.15, colour: '#00ABAF4D' },
  { fromMmPerHour: 1, colour: '#00ABAF94' },
  { fromMmPerHour: 4, colour: '#00A3ABF2' },
  { fromMmPerHour: 10, colour: '#FF8F29E6' },
  { fromMmPerHour: 30, colour: '#F01E96F0' },
] as const;

/** Lies where no radar sees, since a clear map means that it is dry. */
export const NO_RADAR_VEIL = '#80808057';
