import { setTimeout as sleep } from 'node:timers/promises';

import { GEAR_LIMIT, HOUR, outranks, toIso } from '@livewind/core';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';

import { loadGear } from '../../src/storage/gearStore';
import { loadHistory } from '../../src/storage/windStore';
import { callerOf, newKite, signIn } from '../support/riders';
import { bundleDrivenServer, ServerProcess } from '../support/serverProcess';
import { newDatabase, type TestDatabase } from '../support/testDatabase';
import { providers } from '../support/testProviders';
import { LEUCATE, measured } from '../support/wind';

const KILLS = 50;

/** One kind of write that goes on while the server is killed. */
interface Writer {
  env?: NodeJS.ProcessEnv;
  /** Makes one write, and notes it once the server has answered. */
  write: (server: ServerProcess) => Promise<void>;
  /** Checks that every noted write is there. */
  check: (database: TestDatabase) => Promise<void>;
}

const windWriter = async (): Promise<Writer> => {
  const answered: number[] = [];
  // Older than the hours that a start loads, so that starts do not slow down as they pile up.
  let time = Date.now() - 10 * HOUR;
  return {
    write: async (server) => {
      const times = Array.from({ length: 50 }, () => (time += 1));
      await server.order('take', {
        stations: [LEUCATE],
        measurements: times.map((each) => measured(LEUCATE, each)),
      });
      answered.push(...times);
    },
    check: async (database) => {
      const stored = await loadHistory(await database.open(), LEUCATE.id, 0);
      const times = new Set(stored.map((each) => Date.parse(each.observedAt)));
      expect(answered.length).toBeGreaterThanOrEqual(KILLS);
      expect(answered.filter((each) => !times.has(each))).toEqual([]);
    },
  };
};

const gearWriter = async (): Promise<Writer> => {
  const kites = Array.from({ length: GEAR_LIMIT }, () => newKite());
  const answered = new Map();
  const lost = [];
  let rider, lastServer;
  let writes = 0;
  // Later writes replace earlier ones, so the list is also checked after each restart.
  const noteLosses = (items) => {
    for (const version of answered.values()) {
      const held = items.find(({ id }) => id === version.id);
      if (!held || outranks(version, held)) lost.push(version);
    }
  };
  return {
    env: providers.env,
    write: async (server) => {
      rider ??= await signIn(server.url, providers);
      const call = callerOf(server.url, rider.token);
      if (server !== lastServer)
        noteLosses((await call('GET', '/me/gear')).body.items);
      lastServer = server;
      writes += 1;
      const version = {
        ...kites[writes % GEAR_LIMIT],
        updatedAt: toIso(writes),
        deleted: writes % 4 === 0,
      };
      const { status } = await (version.deleted
        ? call(
            'DELETE',
            `/me/gear?id=${version.id}&updatedAt=${version.updatedAt}`
          )
        : call('PUT', '/me/gear', version));
      expect(status).toBe(200);
      answered.set(version.id, version);
    },
    check: async (database) => {
      noteLosses(await loadGear(await database.open(), rider.user.id));
      expect(answered.size).toBe(GEAR_LIMIT);
      expect(lost).toEqual([]);
    },
  };
};

const WRITERS = [windWriter, gearWriter];

it(`loses no answered write in ${KILLS} kills`, async () => {
  const database = await newDatabase();
  const writers = await Promise.all(WRITERS.map((create) => create()));
  const env = Object.assign({}, database.env, ...writers.map((w) => w.env));
  const { file, remove } = bundleDrivenServer();
  onTestFinished(remove);
  // The next processes load their code while the current one works.
  const waiting = [new ServerProcess(file), new ServerProcess(file)];
  onTestFinished(() => Promise.all(waiting.map((each) => each.kill())));

  for (const delay of fc.sample(fc.nat(40), KILLS)) {
    const server = await waiting[0].start(env);
    await Promise.all(writers.map(({ write }) => write(server)));
    const writing = Promise.allSettled(
      writers.map(async ({ write }) => {
        for (;;) await write(server);
      })
    );
    await sleep(delay);
    await server.kill();
    await writing;
    waiting.shift();
    waiting.push(new ServerProcess(file));
  }
  for (const { check } of writers) await check(database);
}, 600_000);
