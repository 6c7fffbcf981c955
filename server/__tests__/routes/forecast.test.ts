import {
  forecastAnswerSchema,
  forecastAt,
  frameTimesUpTo,
} from '@livewind/core';
import { beforeEach, expect, it } from 'vitest';

import { madeUpWindAt } from '../../../standin/src/madeUp/wind';
import {
  type StandinFeeds,
  startStandinFeeds,
} from '../../../standin/src/standinFeeds';
import { startServer } from '../support/testServer';
import { LEUCATE, reporting } from '../support/wind';

const PATH = `/forecast?stationId=${LEUCATE.id}`;

let dmi: StandinFeeds;
let asked: string[];
let server;

beforeEach(async () => {
  asked = [];
  dmi = await startStandinFeeds({
    stations: [],
    onRequest: (_, url) => asked.push(url.search),
  });
  server = await startServer({ DMI_URL: dmi.origin });
  await server.take(reporting(LEUCATE));
  return dmi.close;
});

it("covers every frame with the model's wind in knots, from one request to DMI", async () => {
  const [answer] = await Promise.all([server.json(PATH), server.json(PATH)]);
  const { points } = forecastAnswerSchema.parse(answer);
  for (const at of frameTimesUpTo(Date.now())) {
    const share =
      forecastAt(points, at)!.speedKt / madeUpWindAt(LEUCATE, at).speedKt;
    expect(Math.abs(share - 0.9)).toBeLessThan(0.3);
  }
  expect(asked).toEqual([
    '?coords=POINT(3.06%2042.92)&crs=crs84&parameter-name=wind-speed-10m,wind-dir-10m,gust-wind-speed-10m',
  ]);
});

it.each(['down', 'truncated', 'html', 'oversized'] as const)(
  'answers 503 when DMI is %s, and the replay works',
  async (fault) => {
    dmi.setFault('forecast', fault);
    const response = await server.ask(PATH);
    expect(response.status).toBe(503);
    expect(Number(response.headers.get('retry-after'))).toBeGreaterThan(0);
    expect(await response.json()).toMatchObject({
      error: 'forecast_unavailable',
    });
    expect((await server.json('/replay')).frames).toHaveLength(12);
  }
);

it.each([
  ['', 400],
  ['?stationId=', 400],
  ['?stationId=a&stationId=b', 400],
  ['?stationId=dmi-0', 404],
])(
  'answers /forecast%s with %i, and asks DMI nothing',
  async (query, status) => {
    expect((await server.ask(`/forecast${query}`)).status).toBe(status);
    expect(asked).toEqual([]);
  }
);
