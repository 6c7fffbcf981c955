import { MINUTE, readingsAnswerSchema } from '@livewind/core';
import { beforeEach, expect, it, vi } from 'vitest';

import { freezeClock, startServer } from '../support/testServer';
import { LEUCATE, measured, minutesAgo } from '../support/wind';

const NOW = Date.parse('2026-07-04T12:00:00Z');
const PATH = `/stations/${LEUCATE.id}/readings`;

let server;
const report = (knotsByAge) =>
  server.take({
    stations: [LEUCATE],
    measurements: Object.entries(knotsByAge).map(([age, speedKt]) =>
      measured(LEUCATE, minutesAgo(Number(age)), { speedKt })
    ),
  });
const chart = async (query = '') => {
  const answer = readingsAnswerSchema.parse(await server.json(PATH + query));
  return [answer.readings.map(({ speedKt }) => speedKt), answer.trend];
};

beforeEach(async () => {
  server = await startServer();
  await server.feeds();
  freezeClock(NOW);
  await report({
    5: 14,
    15: 13,
    65: 11,
    75: 10,
    120: 9,
    121: 8,
    600: 7,
    1441: 6,
  });
});

it('gives two hours, oldest first, with their trend', async () => {
  expect(await chart()).toEqual([[9, 10, 11, 13, 14], 'building']);
});

it('keeps the trend of two hours for any window', async () => {
  expect(await chart('?minutes=15')).toEqual([[13, 14], 'building']);
  expect(await chart('?minutes=1')).toEqual([[], 'building']);
  expect(await chart('?minutes=1440')).toEqual([
    [7, 8, 9, 10, 11, 13, 14],
    'building',
  ]);
});

it('follows corrections and the clock, also once the answer is cached', async () => {
  await chart();
  await chart();
  await report({ 5: 15 });
  expect(await chart()).toEqual([[9, 10, 11, 13, 15], 'building']);
  vi.setSystemTime(NOW + MINUTE);
  await chart();
  expect(await chart()).toEqual([[10, 11, 13, 15], 'building']);
  vi.setSystemTime(NOW + 16 * MINUTE);
  expect(await chart()).toEqual([[10, 11, 13, 15], null]);
});

it('refuses minutes outside 1 to 1440', async () => {
  for (const minutes of ['0', '1441', '1.5', 'two', '']) {
    const response = await server.ask(`${PATH}?minutes=${minutes}`);
    expect(response.status).toBe(400);
    expect((await response.json()).message).toMatch(/minutes.*1 to 1440/);
  }
});
