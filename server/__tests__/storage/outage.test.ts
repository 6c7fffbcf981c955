import { sql } from 'kysely';
import fastify from 'fastify';
import { expect, it, onTestFinished } from 'vitest';

import { answerErrors } from '../../src/http/errors';
import { openDatabase } from '../../src/storage/database';
import { loadHistory, saveWind } from '../../src/storage/windStore';
import { newDatabase, onPostgres, relayTo } from '../support/testDatabase';
import { followStream } from '../support/streamClient';
import { eventually, startServer } from '../support/testServer';
import {
  HVIDE_SANDE,
  LEUCATE,
  measured,
  minutesAgo,
  readingAt,
  reporting,
} from '../support/wind';

/** Any route that writes, behind the server's error mapping. */
const statusOf = async (write) => {
  const api = fastify().setErrorHandler(answerErrors(() => {}));
  api.put('/', async () => void (await write()));
  return (await api.inject({ method: 'PUT', url: '/' })).statusCode;
};

const writeMany = (db) => () =>
  db.transaction().execute((transaction) =>
    saveWind(transaction, {
      stations: [],
      readings: Array.from({ length: 501 }, (_, n) => readingAt(n)),
    })
  );

/** SQLite really runs out of pages; PostgreSQL raises its disk-full error. */
const [FILL, MAKE_ROOM] = onPostgres
  ? [
      `create function no_room() returns trigger language plpgsql
         as 'begin raise disk_full; end';
       create trigger no_room before insert on readings execute function no_room()`,
      'drop trigger no_room on readings',
    ]
  : ['pragma max_page_count = 1', 'pragma max_page_count = 100000'];

it('answers writes with 503 while the database is full', async () => {
  const db = await (await newDatabase()).open();
  await sql.raw(FILL).execute(db);
  expect(await statusOf(writeMany(db))).toBe(503);
  await sql.raw(MAKE_ROOM).execute(db);
  expect(await statusOf(writeMany(db))).toBe(200);
});

it('answers writes with 503 while the database is away', async () => {
  const database = await newDatabase();
  const db = await database.open();
  const bringBack = database.takeAway();
  expect(await statusOf(writeMany(db))).toBe(503);
  expect(await statusOf(writeMany(db))).toBe(503);
  bringBack();
  expect(await statusOf(writeMany(db))).toBe(200);
});

it.runIf(onPostgres)(
  'answers 503 in the end when the database hangs',
  async () => {
    const line = await relayTo((await newDatabase()).env);
    const db = await openDatabase(line.env);
    onTestFinished(() => db.destroy());
    line.hang();
    expect(await statusOf(writeMany(db))).toBe(503);
    expect(await statusOf(writeMany(db))).toBe(200);
  }
);

it('does not take a wrong query for an outage', async () => {
  const db = await (await newDatabase()).open();
  expect(await statusOf(() => sql`select * from kites`.execute(db))).toBe(500);
});

it('keeps the map going from memory, and saves it all afterwards', async () => {
  const database = await newDatabase();
  const server = await startServer(database.env);
  const stream = await followStream(`${server.url}/stream`);
  await server.take(reporting(LEUCATE));

  const bringBack = database.takeAway();
  await server.take(reporting(HVIDE_SANDE));
  await server.take({
    stations: [],
    measurements: [measured(LEUCATE, minutesAgo(1), { speedKt: 31 })],
  });
  expect(await server.stationIds()).toEqual([HVIDE_SANDE.id, LEUCATE.id]);
  const { readings } = await server.json(`/stations/${LEUCATE.id}/readings`);
  expect(readings).toMatchObject([{ speedKt: 18 }, { speedKt: 31 }]);
  await eventually(() => expect(stream.readings()).toHaveLength(3));
  expect((await server.json('/health')).storage).toBe('failing');

  bringBack();
  await eventually(async () =>
    expect((await server.json('/health')).storage).toBe('ok')
  );
  await server.close();
  expect(await loadHistory(await database.open(), LEUCATE.id, 0)).toEqual(
    readings
  );
  const restarted = await startServer(database.env);
  expect(await restarted.stationIds()).toHaveLength(2);
});
