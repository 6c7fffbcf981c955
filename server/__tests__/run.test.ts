import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { DAY } from '@livewind/core';
import { expect, it } from 'vitest';

import { loadHistory } from '../src/storage/windStore';
import { newDatabase, tempFolder } from './support/testDatabase';
import { freezeClock, startServer } from './support/testServer';
import {
  BEACH_MAST,
  HVIDE_SANDE,
  LEUCATE,
  measured,
  minutesAgo,
  PARIS,
  reporting,
} from './support/wind';

const runOnce = async (env, ...batches) => {
  const server = await startServer(env);
  for (const batch of batches) await server.take(batch);
  const answer = await server.json('/stations');
  await server.close();
  return answer;
};

it('serves what is stored as soon as it starts', async () => {
  const { env } = await newDatabase();
  const before = await runOnce(env, reporting(LEUCATE, BEACH_MAST), {
    stations: [],
    measurements: [measured(LEUCATE, minutesAgo(60))],
  });
  const { json } = await startServer(env);
  expect(await json('/stations')).toEqual(before);
  const { readings } = await json(`/stations/${LEUCATE.id}/readings`);
  expect(readings).toHaveLength(2);
});

it('leaves out what has moved inland, or lies beyond a changed SHORE_KM', async () => {
  const { env } = await newDatabase();
  const wide = { ...env, SHORE_KM: '1000' };
  const before = await runOnce(
    wide,
    reporting(LEUCATE, BEACH_MAST, { ...LEUCATE, ...PARIS, id: 'dmi-1' }),
    reporting({ ...BEACH_MAST, ...PARIS })
  );
  expect(before.stations).toHaveLength(3);
  expect((await runOnce(env)).stations).toMatchObject([LEUCATE]);
});

it('forgets old readings, and still answers for a station that fell silent', async () => {
  const database = await newDatabase();
  await runOnce(database.env, reporting(LEUCATE), {
    stations: [],
    measurements: [measured(LEUCATE, minutesAgo(1), { speedKt: 22 })],
  });
  freezeClock(Date.now() + 3 * DAY);
  await runOnce(database.env, reporting(HVIDE_SANDE));
  const { json } = await startServer(database.env);
  expect(await json(`/stations/${LEUCATE.id}`)).toMatchObject({
    active: false,
    latest: { speedKt: 22 },
  });
  expect(await loadHistory(await database.open(), LEUCATE.id, 0)).toHaveLength(
    1
  );
});

it('says where it is, and how to get the Météo-France key when it has none', async () => {
  const without = await startServer();
  expect(without.lines[0]).toContain(without.url);
  expect(without.lines[1]).toMatch(
    /portail-api.*Package Observations.*DPRadar.*METEOFRANCE_API_KEY/
  );
  const keyed = await startServer({ METEOFRANCE_API_KEY: 'secret' });
  expect((await keyed.feeds()).access.meteofranceApiKey).toBe('secret');
  expect(keyed.lines.join()).not.toMatch(/secret|METEOFRANCE/);
});

it('keeps made-up wind out of a shared database', async () => {
  const DATABASE_URL = 'postgres://127.0.0.1:1/wind';
  const { ask } = await startServer({ DATABASE_URL }, { demo: true });
  expect((await ask('/stations')).status).toBe(200);
});

it('names the setting to change when it cannot start', async () => {
  const { port } = new URL((await startServer()).url);
  const file = join(tempFolder(), 'file');
  writeFileSync(file, '');
  for (const [env, line] of [
    [{ PORT: port }, /^Port \d+ is already in use.*PORT[^\n]*$/],
    [{ DATA_DIR: join(file, 'data') }, /^Cannot write.*DATA_DIR[^\n]*$/],
    [
      { DATABASE_URL: 'postgres://wind:secret@127.0.0.1:1/wind' },
      /^(?!.*secret).*DATABASE_URL.*ECONNREFUSED[^\n]*$/,
    ],
  ]) {
    await expect(startServer(env)).rejects.toMatchObject({
      name: 'StartError',
      message: expect.stringMatching(line),
    });
  }
});
