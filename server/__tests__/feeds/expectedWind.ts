import { expect } from 'vitest';

/** The fixtures' 10 m/s with gusts of 15, which is 36 and 54 km/h. */
export const FIXTURE_WIND = {
  speedKt: expect.closeTo(19.44),
  gustKt: expect.closeTo(29.16),
};
