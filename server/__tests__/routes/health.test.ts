import { FEED_IDS, healthAnswerSchema } from '@livewind/core';
import { expect, it } from 'vitest';

import { startServer } from '../support/testServer';
import { HVIDE_SANDE, LEUCATE, PARIS, reporting } from '../support/wind';

const status = (id, state, more = {}) => ({
  id,
  state,
  problem: null,
  lastSuccessAt: null,
  ...more,
});

it("tells each feed's state, stations and newest reading", async () => {
  const server = await startServer();
  await server.take(
    reporting(LEUCATE, HVIDE_SANDE, { ...LEUCATE, ...PARIS, id: 'dmi-1' })
  );
  const { onStatus } = await server.feeds();
  const lastSuccessAt = '2026-07-04T12:00:00Z';
  onStatus(status('dmi', 'ok', { lastSuccessAt }));
  onStatus(status('dmi', 'failing', { problem: 'HTTP 500' }));

  const { feeds } = healthAnswerSchema.parse(await server.json('/health'));
  const { latest } = await server.json(`/stations/${HVIDE_SANDE.id}`);
  expect(feeds.map(({ id }) => id)).toEqual(FEED_IDS);
  expect(feeds.slice(1, 3)).toEqual([
    status('dmi', 'failing', {
      problem: 'HTTP 500',
      lastSuccessAt,
      newestReadingAt: latest.observedAt,
      stations: 1,
    }),
    status('arso', 'starting', { newestReadingAt: null, stations: 0 }),
  ]);
});

it('names the demo once when no feed can be reached, and still answers 200', async () => {
  const server = await startServer();
  const { onStatus } = await server.feeds();
  const hints = () => server.lines.filter((line) => /npm run demo/.test(line));
  onStatus(status('meteofrance', 'off'));
  for (const id of ['dmi', 'arso', 'dhmz']) onStatus(status(id, 'failing'));
  expect(hints()).toHaveLength(0);
  onStatus(status('openwindmap', 'failing'));
  onStatus(status('dmi', 'failing'));
  expect(hints()).toHaveLength(1);
  expect((await server.ask('/health')).status).toBe(200);
});
