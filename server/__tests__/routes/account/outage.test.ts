import { randomUUID } from 'node:crypto';

import { DAY } from '@livewind/core';
import { sql } from 'kysely';
import { expect, it, vi } from 'vitest';

import { newKite } from '../../support/riders';
import { newDatabase, onPostgres } from '../../support/testDatabase';
import { startAccountServer } from '../../support/testProviders';
import { freezeClock } from '../../support/testServer';

it('answers 503, never 401, while the database is away, and then recovers', async () => {
  const database = await newDatabase();
  const server = await startAccountServer(database.env);
  const rider = await server.signIn();
  const writes = [
    () => server.askForSession(),
    () => rider.put(newKite()),
    () => rider.remove({ id: randomUUID() }),
    () => rider.call('PUT', '/me/home', { stationId: null }),
    () => rider.call('DELETE', '/me'),
    () => rider.call('DELETE', '/auth/session'),
  ];

  const bringBack = database.takeAway();
  for (const write of writes) expect((await write()).status).toBe(503);
  // A locked SQLite can still be read.
  expect((await rider.call('GET', '/me')).status).toBe(onPostgres ? 503 : 200);
  bringBack();
  expect(await rider.gear()).toEqual([]);
  for (const write of writes) expect((await write()).status).toBeLessThan(300);
});

it.skipIf(onPostgres)(
  "serves a read although the session's use cannot be noted",
  async () => {
    freezeClock(Date.now());
    const database = await newDatabase();
    const rider = await (await startAccountServer(database.env)).signIn();
    vi.setSystemTime(Date.now() + 2 * DAY);
    const bringBack = database.takeAway();
    expect((await rider.call('GET', '/me')).body).toEqual(rider.user);
    bringBack();
  }
);

it.skipIf(onPostgres)(
  'answers 503 while the database is full, and keeps what it answered',
  async () => {
    let db;
    const server = await startAccountServer(
      {},
      { extraRoutes: (_, parts) => void (db = parts.db) }
    );
    const rider = await server.signIn();
    await sql`pragma max_page_count = 1`.execute(db);
    const answered = [];
    let status = 200;
    while (status === 200 && answered.length < 400) {
      const id = randomUUID();
      ({ status } = await rider.remove({ id }));
      if (status === 200) answered.push(id);
    }
    expect(status).toBe(503);
    expect((await rider.gear()).map(({ id }) => id).sort()).toEqual(
      answered.sort()
    );

    await sql`pragma max_page_count = 100000`.execute(db);
    expect((await rider.put(newKite())).status).toBe(200);
  }
);
