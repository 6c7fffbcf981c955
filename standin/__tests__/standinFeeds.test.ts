import { afterEach, beforeEach, expect, it } from 'vitest';

import { startStandinFeeds } from '../src/standinFeeds';

const station = {
  id: 'openwindmap-1',
  name: 'Plage',
  lat: 43,
  lon: 3,
  readings: [],
};
let feeds;
const live = () => fetch(`${feeds.env.OPENWINDMAP_URL}/v1/live/all`);
const kmh = async () =>
  (await (await live()).json()).data[0].measurements.wind_speed_avg;

beforeEach(async () => {
  feeds = await startStandinFeeds({ stations: [station] });
});
afterEach(() => feeds.close());

it("adds and corrects readings without touching the caller's data", async () => {
  feeds.putReading(station.id, { observedAt: 1000, speedKt: 10 });
  expect(await kmh()).toBeCloseTo(18.52);
  feeds.putReading(station.id, { observedAt: 1000, speedKt: 20 });
  feeds.putReading(station.id, {
    observedAt: 2000,
    speedKt: 30,
    publishedAt: Infinity,
  });
  expect(await kmh()).toBeCloseTo(37.04);
  expect(station.readings).toEqual([]);
  expect(() =>
    feeds.putReading('dmi-1', { observedAt: 0, speedKt: 1 })
  ).toThrow('dmi-1');
});

it('answers again when a fault is lifted', async () => {
  feeds.setFault('openwindmap', 'failing');
  expect((await live()).status).toBe(503);
  feeds.setFault('openwindmap', null);
  expect((await live()).status).toBe(200);
});
