import { timeOf } from './history';
import { FURTHEST_AHEAD } from './measurement';
import type { Reading } from './schemas/wind';
import { DAY, MINUTE } from './time';

export const LIVE_FOR = 30 * MINUTE;
export const ACTIVE_FOR = DAY;
export const OFFLINE_AFTER = 2 * MINUTE;
/** From this many minutes on, an age is said in hours. */
export const HOURS_FROM_MINUTE = 120;

export type Freshness = 'live' | 'stale' | 'offline';
type Timed = Pick<Reading, 'observedAt'>;

/** A reading from slightly ahead of the clock has an age of 0. */
export const ageOf = (reading: Timed, now: number): number =>
  Math.max(0, now - timeOf(reading));

/** A reading from further ahead than any feed publishes means that the clock is wrong. */
export const isLive = (reading: Timed, now: number): boolean => {
  const age = now - timeOf(reading);
  return age <= LIVE_FOR && age >= -FURTHEST_AHEAD - MINUTE;
};

export const isActive = (latest: Timed, now: number): boolean =>
  ageOf(latest, now) < ACTIVE_FOR;

/** The last moment at which a reading is live. */
export const staleAtOf = (reading: Timed): number => timeOf(reading) + LIVE_FOR;

/** A clock that stands before the last fetch has moved backwards and cannot be trusted. */
export const isOffline = (lastFetchAt: number | null, now: number): boolean =>
  lastFetchAt === null ||
  now < lastFetchAt ||
  now - lastFetchAt > OFFLINE_AFTER;

export const freshnessOf = (
  reading: Timed,
  now: number,
  offline: boolean
): Freshness => {
  if (offline) return 'offline';
  return isLive(reading, now) ? 'live' : 'stale';
};

export type ShownAge =
  { unit: 'now' } | { unit: 'minutes' | 'hours'; count: number };

/** Only a live reading is ever "now". */
export const shownAge = (
  reading: Timed,
  now: number,
  freshness: Freshness
): ShownAge => {
  const minutes = Math.floor(ageOf(reading, now) / MINUTE);
  if (minutes === 0 && freshness === 'live') return { unit: 'now' };
  return minutes < HOURS_FROM_MINUTE
    ? { unit: 'minutes', count: Math.max(1, minutes) }
    : { unit: 'hours', count: Math.floor(minutes / 60) };
};
