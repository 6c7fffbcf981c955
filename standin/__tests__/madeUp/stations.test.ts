import { bandOf, feedOf, HOUR, MINUTE } from '@livewind/core';
import { expect, it } from 'vitest';

import { SILENT_SPOT_ID } from '../../src/madeUp/spots';
import { demoStationsAt } from '../../src/madeUp/stations';

const DAWN = Date.parse('2026-07-14T04:00:00Z');
const TIMES = Array.from(
  { length: 24 },
  (_, step) => DAWN + step * 31 * MINUTE
);

it.each(TIMES)(
  'has every band, and wind that builds and drops, at %i',
  (now) => {
    const frequent = demoStationsAt(now).filter(
      ({ id }) => feedOf(id) !== 'dhmz'
    );
    const changes = frequent.map(
      ({ readings }) =>
        readings[0].speedKt -
        readings.find(({ observedAt }) => observedAt <= now - HOUR).speedKt
    );
    expect(
      new Set(frequent.map(({ readings }) => bandOf(readings[0].speedKt))).size
    ).toBe(5);
    expect(Math.max(...changes)).toBeGreaterThan(3);
    expect(Math.min(...changes)).toBeLessThan(-3);
    expect(
      frequent
        .flatMap(({ readings }) => readings)
        .filter(({ speedKt, gustKt }) => gustKt < speedKt || gustKt > 70)
    ).toEqual([]);
  }
);

it('never rewrites the past', () => {
  const later = demoStationsAt(DAWN + 17 * MINUTE, DAWN);
  demoStationsAt(DAWN).forEach(({ readings }, index) =>
    expect(later[index].readings).toContainEqual(readings[0])
  );
});

it('has one station that has fallen silent', () => {
  const { readings } = demoStationsAt(DAWN + HOUR, DAWN).find(
    ({ id }) => id === SILENT_SPOT_ID
  );
  expect(readings[0].observedAt).toBeLessThan(DAWN - 30 * MINUTE);
});
