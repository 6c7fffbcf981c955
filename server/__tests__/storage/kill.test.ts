import { setTimeout as sleep } from 'node:timers/promises';

import { HOUR } from '@livewind/core';
import fc from 'fast-check';
import { expect, it, onTestFinished } from 'vitest';

import { loadHistory } from '../../src/storage/windStore';
import { bundleDrivenServer, ServerProcess } from '../support/serverProcess';
import { newDatabase, type TestDatabase } from '../support/testDatabase';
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

const WRITERS = [windWriter];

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
