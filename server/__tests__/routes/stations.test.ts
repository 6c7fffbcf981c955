import {
  DAY,
  MINUTE,
  stationAnswerSchema,
  stationsAnswerSchema,
} from '@livewind/core';
import { expect, it, vi } from 'vitest';

import { freezeClock, startServer } from '../support/testServer';
import { HVIDE_SANDE, LEUCATE, measured, reporting } from '../support/wind';

const NOW = Date.parse('2026-07-04T12:00:00Z');

const serverWithWind = async () => {
  const server = await startServer();
  await server.take(reporting(LEUCATE, HVIDE_SANDE));
  return server;
};

it('lists the active stations with their newest readings', async () => {
  const server = await startServer();
  expect(await server.json('/stations')).toEqual({ stations: [] });
  const name = '<img src=x onerror=alert(1)> Š"';
  await server.take(reporting({ ...LEUCATE, name }));
  const answer = await server.json('/stations');
  expect(stationsAnswerSchema.parse(answer)).toEqual(answer);
  expect(answer.stations).toMatchObject([
    {
      ...LEUCATE,
      name,
      active: true,
      sourceType: 'national',
      sourceName: 'Météo-France',
      latest: { speedKt: 18, gustKt: null, directionDeg: 315 },
    },
  ]);
});

it('says when the wind is made up', async () => {
  const server = await startServer({}, { demo: true });
  expect(await server.json('/stations')).toEqual({ stations: [], demo: true });
  await server.take(reporting(LEUCATE));
  expect(await server.json(`/stations/${LEUCATE.id}`)).toMatchObject({
    demo: true,
  });
});

it('keeps to the box', async () => {
  const { stationIds } = await serverWithWind();
  expect(await stationIds('?bbox=2, 42, 4, 44')).toEqual([LEUCATE.id]);
  expect(await stationIds('?bbox=5,-90,-170,90')).toEqual([HVIDE_SANDE.id]);
  expect(await stationIds('?bbox=20,60,30,70')).toEqual([]);
  expect(await stationIds('?bbox=')).toHaveLength(2);
});

it('refuses a box that is none', async () => {
  const { ask } = await startServer();
  for (const box of ['1,2,3', '1,,3,4', 'a,b,c,d', '0,50,9,40', '0,0,181,9']) {
    const response = await ask(`/stations?bbox=${box}`);
    expect([response.status, await response.json()]).toEqual([
      400,
      {
        error: 'bad_request',
        message: expect.stringMatching(/bbox.*west,south,east,north/),
      },
    ]);
  }
});

it('compresses as the client asks', async () => {
  const { ask, json } = await serverWithWind();
  for (const [accepted, used] of [
    ['gzip, deflate, br', 'br'],
    ['gzip', 'gzip'],
    ['br;q=0, gzip', 'gzip'],
    ['identity', null],
  ]) {
    const response = await ask('/stations', {
      headers: { 'accept-encoding': accepted },
    });
    expect(response.headers.get('content-encoding')).toBe(used);
    expect(response.headers.get('vary')).toBe('accept-encoding');
    expect(await response.json()).toEqual(await json('/stations'));
  }
});

it('answers 304 with the date until a reading changes the answer', async () => {
  const server = await serverWithWind();
  const { headers } = await server.ask('/stations');
  expect(headers.get('cache-control')).toBe('no-cache');
  const askAgain = () =>
    server.ask('/stations', {
      headers: { 'if-none-match': headers.get('etag') },
    });
  const unchanged = await askAgain();
  expect(unchanged.status).toBe(304);
  // A later answer from the cache must carry its own time.
  await vi.waitUntil(
    async () =>
      Date.parse((await askAgain()).headers.get('date')) >
      Date.parse(unchanged.headers.get('date')),
    { timeout: 20_000, interval: 100 }
  );

  await server.take({
    stations: [],
    measurements: [measured(LEUCATE, Date.now(), { speedKt: 25 })],
  });
  expect((await (await askAgain()).json()).stations[1].latest.speedKt).toBe(25);
});

it('takes a silent station off the list, and still answers for it', async () => {
  freezeClock(NOW);
  const server = await startServer();
  await server.feeds();
  vi.setSystemTime(NOW);
  await server.take(reporting(LEUCATE));
  const path = `/stations/${LEUCATE.id}`;
  expect(stationAnswerSchema.parse(await server.json(path))).toMatchObject({
    active: true,
    staleAt: '2026-07-04T12:25:00Z',
  });
  vi.setSystemTime(NOW + DAY - 6 * MINUTE);
  await server.stationIds();
  expect(await server.stationIds()).toEqual([LEUCATE.id]);
  vi.setSystemTime(NOW + DAY - 5 * MINUTE);
  expect(await server.stationIds()).toEqual([]);
  expect(await server.json(path)).toMatchObject({
    active: false,
    latest: { observedAt: '2026-07-04T11:55:00Z' },
  });
});

it('answers 404 for an unknown station', async () => {
  const { ask } = await startServer();
  for (const path of ['dmi-1', '__proto__', 'dmi-1/readings']) {
    const response = await ask(`/stations/${path}`);
    expect([response.status, (await response.json()).error]).toEqual([
      404,
      'unknown_station',
    ]);
  }
});
