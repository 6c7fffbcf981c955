import type { Position } from '@livewind/core';

import {
  BEACH_MAST,
  HVIDE_SANDE,
  LEUCATE,
  measured,
  minutesAgo,
} from '../../server/__tests__/support/wind';
import type { FeedBatch } from '../../server/src/feeds/contract';

export const standingAt = ({ lat, lon }: Position) => ({
  latitude: lat + 0.02,
  longitude: lon - 0.02,
});

/** Twelve readings at Leucate, ten minutes apart: 18 kt in the last hour, and `changeKt` less before it. */
export const twoHoursAtLeucate = (changeKt: number): FeedBatch => ({
  stations: [LEUCATE],
  measurements: Array.from({ length: 12 }, (_, step) => {
    const speedKt = step < 6 ? 18 : 18 - changeKt;
    return measured(LEUCATE, minutesAgo(2 + step * 10), {
      speedKt,
      gustKt: speedKt + 6,
    });
  }),
});

/** Building wind at Leucate, a mast 20 km north of it, and a station in Denmark. */
export const windyCoast = (): FeedBatch => ({
  stations: [LEUCATE, BEACH_MAST, HVIDE_SANDE],
  measurements: [
    ...twoHoursAtLeucate(5).measurements,
    measured(BEACH_MAST, minutesAgo(3), { speedKt: 11, directionDeg: 90 }),
    measured(HVIDE_SANDE, minutesAgo(4), { speedKt: 27 }),
  ],
});

export const newAtLeucate = (speedKt: number, age = 0): FeedBatch => ({
  stations: [LEUCATE],
  measurements: [measured(LEUCATE, minutesAgo(age), { speedKt })],
});
