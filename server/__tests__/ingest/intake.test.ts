import { DAY, HOUR, MINUTE, supersedes, toIso } from '@livewind/core';
import fc from 'fast-check';
import { beforeEach, expect, it, vi } from 'vitest';

import { Intake } from '../../src/ingest/intake';
import { LiveIndex } from '../../src/live/liveIndex';
import { freezeClock } from '../support/testServer';
import {
  BARCELONA,
  BEACH_MAST,
  HVIDE_SANDE,
  LEUCATE,
  measured,
  minutesAgo,
  PARIS,
  reporting,
} from '../support/wind';

const NOW = Date.parse('2026-07-04T12:00:00Z');
beforeEach(() => freezeClock(NOW));

const setUp = () => {
  const index = new LiveIndex();
  const news = [];
  const stored = [];
  index.onNews((readings) => news.push(...readings));
  const intake = new Intake(index, 5, async ({ stations, readings }) => {
    stored.push(...stations, ...readings);
  });
  return {
    index,
    intake,
    news,
    stored,
    report: (...measurements) =>
      intake.take({ stations: [LEUCATE], measurements }),
    latest: () => index.find(LEUCATE.id)?.latest,
  };
};

it('keeps the believable part of a measurement', async () => {
  const { report, latest } = setUp();
  await report(
    measured(LEUCATE, minutesAgo(6), {
      speedKt: 14.5788,
      gustKt: 14,
      directionDeg: 360,
    }),
    measured(LEUCATE, minutesAgo(0), { speedKt: null }),
    measured(LEUCATE, minutesAgo(1), { speedKt: 151 }),
    measured(LEUCATE, minutesAgo(-11)),
    measured(LEUCATE, NaN)
  );
  expect(latest()).toEqual({
    stationId: LEUCATE.id,
    observedAt: '2026-07-04T11:54:00Z',
    receivedAt: '2026-07-04T12:00:00Z',
    speedKt: 14.58,
    gustKt: null,
    directionDeg: 0,
  });
});

it('takes an unchanged repeat as no news', async () => {
  const { report, news, stored, latest } = setUp();
  const measurement = measured(LEUCATE, NOW, { gustKt: 24.123 });
  await report(measurement, measurement);
  vi.setSystemTime(NOW + MINUTE);
  await report(measurement);
  await report({ ...measurement, gustKt: null, directionDeg: null });
  expect(news).toHaveLength(1);
  expect(stored).toHaveLength(2);
  expect(latest()).toMatchObject({ gustKt: 24.12, receivedAt: toIso(NOW) });
});

it('gives a late gust and a correction a later receivedAt, even when the clock steps back', async () => {
  const { report, news, index } = setUp();
  await report(measured(LEUCATE, NOW));
  await report(measured(LEUCATE, NOW, { speedKt: null, gustKt: 25 }));
  vi.setSystemTime(NOW - MINUTE);
  await report(measured(LEUCATE, NOW, { speedKt: 26, gustKt: 25 }));
  expect(news.map(({ speedKt, gustKt }) => [speedKt, gustKt])).toEqual([
    [18, null],
    [18, 25],
    [26, null],
  ]);
  expect(supersedes(news[1], news[0])).toBe(true);
  expect(supersedes(news[2], news[1])).toBe(true);
  expect(index.find(LEUCATE.id).history).toEqual([news[2]]);
});

it('holds one reading per time, oldest first, whatever order they come in', () =>
  fc.assert(
    fc.asyncProperty(
      fc.array(fc.array(fc.tuple(fc.nat(20), fc.nat(3)), { minLength: 1 }), {
        minLength: 1,
      }),
      async (batches) => {
        const { report, index, latest } = setUp();
        for (const batch of batches) {
          await report(
            ...batch.map(([age, speedKt]) =>
              measured(LEUCATE, minutesAgo(age), { speedKt })
            )
          );
        }
        const wanted = [...new Map(batches.flat())]
          .sort(([a], [b]) => b - a)
          .map(([age, speedKt]) => ({
            observedAt: toIso(minutesAgo(age)),
            speedKt,
          }));
        expect(index.find(LEUCATE.id).history).toMatchObject(wanted);
        expect(latest()).toMatchObject(wanted.at(-1));
      }
    )
  ));

it('stores a reading from before the held hours without sending it as news', async () => {
  const { report, news, stored } = setUp();
  await report(measured(LEUCATE, NOW));
  await report(
    measured(LEUCATE, NOW - 9 * HOUR),
    measured(LEUCATE, NOW - 3 * DAY)
  );
  expect(news).toHaveLength(1);
  expect(stored.slice(2)).toMatchObject([
    { observedAt: toIso(NOW - 9 * HOUR) },
  ]);
});

it('finds the country and the source of a community station', async () => {
  const { intake, index } = setUp();
  await intake.take(reporting(BEACH_MAST));
  expect(index.find(BEACH_MAST.id).station).toEqual({
    ...BEACH_MAST,
    country: 'FR',
    sourceType: 'community',
    sourceName: 'OpenWindMap',
  });
});

it.each([
  ['inland', PARIS],
  ['abroad', BARCELONA],
])('takes a station that has moved %s off the map', async (_, place) => {
  const { intake, index, news } = setUp();
  await intake.take(reporting(BEACH_MAST));
  vi.setSystemTime(NOW + HOUR);
  await intake.take(reporting({ ...BEACH_MAST, ...place }));
  expect(index.activeStations(Date.now())).toEqual([]);
  expect(news).toHaveLength(1);
});

it('lets a bad description cost only its own station', async () => {
  const { intake, index } = setUp();
  await intake.take(
    reporting(
      { ...BEACH_MAST, lat: NaN },
      { ...HVIDE_SANDE, id: 'dmi-a/b' },
      { ...LEUCATE, name: 'Leu\u0000cate' }
    )
  );
  expect(index.activeStations(NOW)).toMatchObject([{ station: LEUCATE }]);
});

it("offers only a feed's own kept and active stations for backfill", async () => {
  const { intake } = setUp();
  const [inland, silent] = [
    { ...LEUCATE, ...PARIS, id: 'meteofrance-1' },
    { ...LEUCATE, id: 'meteofrance-2' },
  ];
  await intake.take(reporting(LEUCATE, HVIDE_SANDE, inland));
  await intake.take({
    stations: [silent],
    measurements: [measured(silent, NOW - DAY)],
  });
  expect(intake.keptStationIds('meteofrance')).toEqual([LEUCATE.id]);
});
