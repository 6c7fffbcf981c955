export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** ISO 8601 in UTC, without the milliseconds when there are none. */
export const toIso = (time: number): string =>
  new Date(time).toISOString().replace('.000Z', 'Z');
