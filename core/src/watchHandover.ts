import { z } from 'zod';

import { SECOND } from './time';
import { FAR_KM, type NearbyStation, type Tracked } from './tracking';
import { WIND_UNITS } from './units';

/** Twice a minute, so that a new size reaches the wrist within one. */
export const WATCH_POLL = 30 * SECOND;
const NEAREST_HANDED = 5;

const watchStationSchema = z.object({
  id: z.string(),
  /** Whole kilometres, so that a walk along the beach renews nothing. A pin has none. */
  distanceKm: z.int().optional(),
  far: z.boolean(),
});
export type WatchStation = z.infer<typeof watchStationSchema>;

/** What the phone tells the watch. It holds no null, which Apple's property lists lack. */
export const handoverSchema = z.object({
  /** Tells one hand-over from the next. */
  issuedAt: z.number(),
  server: z.string().regex(/^https?:\/\/\S+$/i),
  token: z.string().optional(),
  unit: z.enum(WIND_UNITS),
  demo: z.boolean(),
  /** To be tried in this order. */
  stations: z.array(watchStationSchema),
});
export type Handover = z.infer<typeof handoverSchema>;

const paintSchema = z.object({ fill: z.int(), ink: z.int() });
const namedSchema = z.object({ id: z.string(), text: z.string() });

/** The Apple Watch runs none of this code, so it is also handed the rules' figures, the colours and the words. */
export const appleHandoverSchema = handoverSchema.extend({
  knotsPerUnit: z.number(),
  pollSeconds: z.number(),
  offlineAfterSeconds: z.number(),
  hoursFromMinute: z.int(),
  /** Rising. Colours are 0xRRGGBB. */
  bands: z.array(z.object({ fromKt: z.number(), paint: paintSchema })),
  grey: paintSchema,
  warning: z.int(),
  /** Both in the list's order. */
  gearKinds: z.array(namedSchema),
  gearUnits: z.array(namedSchema),
  /** A # stands for the number. */
  texts: z.record(
    z.enum([
      'unit',
      'gusts',
      'now',
      'minutesAgo',
      'hoursAgo',
      'distanceAway',
      'stale',
      'offline',
      'notCurrent',
      'demo',
      'loading',
      'unreachable',
      'noStation',
      'gear',
      'signIn',
      'noGear',
      'decimalMark',
    ]),
    z.string()
  ),
  /** The spoken direction for each eighth of the compass, from north. */
  spokenFrom: z.array(z.string()),
});
export type AppleHandover = z.infer<typeof appleHandoverSchema>;

/** The pin alone, or else the five nearest and then the tracked one. */
export const stationsForWatch = (
  tracked: Pick<Tracked, 'stationId' | 'reason'> | null,
  nearby: readonly NearbyStation[]
): WatchStation[] =>
  tracked?.reason === 'pinned'
    ? [{ id: tracked.stationId, far: false }]
    : nearby
        .filter(
          ({ id }, rank) => rank < NEAREST_HANDED || id === tracked?.stationId
        )
        .map(({ id, distanceKm }) => ({
          id,
          distanceKm: Math.round(distanceKm),
          far: distanceKm > FAR_KM,
        }));

export const isSameAccount = (one: Handover, other: Handover): boolean =>
  one.server === other.server && one.token === other.token;
