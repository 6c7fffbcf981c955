import { DAY, HOUR, toIso } from '@livewind/core';
import { beforeEach, expect, it } from 'vitest';

import {
  forgetOldReadings,
  loadHistory,
  loadRecentWind,
  loadWindNews,
  saveWind,
} from '../../src/storage/windStore';
import { newDatabase } from '../support/testDatabase';
import { BEACH_MAST, LEUCATE, readingAt } from '../support/wind';

const NOW = Date.parse('2026-07-04T12:00:00Z');
const leucate = { ...LEUCATE, name: `L'Étang <b>"Š"</b>`, describedAt: NOW };
const mast = { ...BEACH_MAST, describedAt: NOW - DAY };
const onMast = { stationId: mast.id };

let db;
beforeEach(async () => {
  db = await (await newDatabase()).open();
});
const save = (...readings) =>
  saveWind(db, { stations: [leucate, mast], readings });

it('gives back exactly what was saved', async () => {
  const reading = readingAt(NOW, {
    receivedAt: toIso(NOW + 123),
    speedKt: 14.58,
    gustKt: 20.01,
    directionDeg: null,
  });
  await save(reading);
  const { stations, readings } = await loadRecentWind(db, NOW);
  expect(new Set(stations)).toEqual(new Set([leucate, mast]));
  expect(readings).toEqual([reading]);
});

it('replaces a reading only with a later version that differs', async () => {
  const version = (ms, gustKt) =>
    readingAt(NOW, { receivedAt: toIso(NOW + ms), gustKt });
  for (const each of [
    version(1, null),
    version(3, 25),
    version(2, 30),
    version(4, 25),
  ])
    await save(each);
  expect(await loadHistory(db, LEUCATE.id, 0)).toEqual([version(3, 25)]);
});

it('saves more readings than one statement can hold', async () => {
  await save(...Array.from({ length: 12_001 }, (_, n) => readingAt(NOW - n)));
  expect(await loadHistory(db, LEUCATE.id, 0)).toHaveLength(12_001);
});

it("forgets readings after 48 hours, except a station's last", async () => {
  const kept = [
    readingAt(NOW - 9 * DAY, onMast),
    readingAt(NOW - 48 * HOUR),
    readingAt(NOW),
  ];
  await save(
    ...kept,
    readingAt(NOW - 48 * HOUR - 1),
    readingAt(NOW - 10 * DAY, onMast)
  );
  await forgetOldReadings(db, NOW);
  expect((await loadRecentWind(db, 0)).readings).toEqual(kept);
  expect((await loadRecentWind(db, NOW - HOUR)).readings).toEqual([
    kept[0],
    kept[2],
  ]);
});

it('finds news by when it came in, not by when it was observed', async () => {
  const late = readingAt(NOW - 2 * HOUR, { receivedAt: toIso(NOW) });
  await save(late, readingAt(NOW - HOUR));
  expect(await loadWindNews(db, NOW)).toEqual({
    stations: [leucate],
    readings: [late],
  });
});
