import { MINUTE, replayAnswerSchema, SECOND, toIso } from '@livewind/core';
import { beforeEach, expect, it, vi } from 'vitest';

import { freezeClock, startServer } from '../support/testServer';
import { HVIDE_SANDE, LEUCATE, measured, minutesAgo } from '../support/wind';

const NOW = Date.parse('2026-07-04T12:00:00Z');

let server;
const report = (station, knotsByAge) =>
  server.take({
    stations: [station],
    measurements: Object.entries(knotsByAge).map(([age, speedKt]) =>
      measured(station, minutesAgo(Number(age)), { speedKt })
    ),
  });
const framesOf = async (query = '') =>
  replayAnswerSchema.parse(await server.json(`/replay${query}`)).frames;
const speedsOf = async (query = '') =>
  (await framesOf(query)).map(({ readings }) =>
    readings.map(({ speedKt }) => speedKt).join()
  );

beforeEach(async () => {
  server = await startServer();
  await server.feeds();
  freezeClock(NOW);
  await report(LEUCATE, { 225: 8, 85: 12, 20: 16, '-4': 20 });
  await report(HVIDE_SANDE, { 5: 30 });
});

it('gives twelve frames of every station, oldest first', async () => {
  const frames = await framesOf();
  expect([frames[0].at, frames[11].at]).toEqual([
    toIso(NOW - 110 * MINUTE),
    toIso(NOW),
  ]);
  expect(await speedsOf()).toEqual([
    '8',
    '',
    '',
    ...Array(6).fill('12'),
    '16',
    '16',
    '30,16',
  ]);
});

it('keeps to the box, and has empty frames for an empty one', async () => {
  expect((await speedsOf('?bbox=8,55,9,57')).at(-1)).toBe('30');
  expect(await speedsOf('?bbox=0,0,1,1')).toEqual(Array(12).fill(''));
  expect((await server.ask('/replay?bbox=1,2,3')).status).toBe(400);
});

it('does not keep an answer past a new reading or the next second', async () => {
  await Promise.all([speedsOf(), speedsOf()]);
  await report(HVIDE_SANDE, { 1: 33 });
  expect((await speedsOf()).at(-1)).toBe('33,16');
  for (const time of [NOW + SECOND, NOW - MINUTE]) {
    vi.setSystemTime(time);
    expect((await framesOf())[11].at).toBe(toIso(time));
  }
});
