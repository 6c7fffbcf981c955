import { Writable } from 'node:stream';

import { SECOND } from '@livewind/core';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { LiveIndex } from '../../src/live/liveIndex';
import { MOST_UNSENT_BYTES, Streams } from '../../src/live/streams';
import { LEUCATE, readingAt } from '../support/wind';

let index, streams;
beforeEach(() => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  index = new LiveIndex();
  index.place(LEUCATE);
  streams = new Streams(index);
});
afterEach(() => vi.useRealTimers());

const join = ({ reads }) => {
  const client = new Writable({
    write: (chunk, _, done) => {
      client.text += chunk;
      if (reads) done();
    },
  });
  client.text = '';
  streams.open(client, undefined);
  return client;
};

const publish = (count) => {
  for (let n = 0; n < count; n += 1) index.add([readingAt(n * 1e7)], n * 1e7);
};

it('sends a heartbeat at once and then every 20 s', () => {
  const client = join({ reads: true });
  vi.advanceTimersByTime(59 * SECOND);
  expect(client.text.match(/^event: heartbeat\ndata: .+\n\n/gm)).toHaveLength(
    3
  );
});

it('drops a client that never reads, before it costs memory', () => {
  const [deaf, reader] = [join({ reads: false }), join({ reads: true })];
  publish(5000);
  expect(deaf.destroyed).toBe(true);
  expect(deaf.writableLength).toBeLessThan(MOST_UNSENT_BYTES + 1000);
  expect(reader.text.match(/event: readings/g)).toHaveLength(5000);
});

it('drops a client that takes nothing between two heartbeats', async () => {
  const [deaf, reader] = [join({ reads: false }), join({ reads: true })];
  publish(1000);
  vi.advanceTimersByTime(20 * SECOND);
  expect(deaf.destroyed).toBe(false);
  await vi.advanceTimersByTimeAsync(20 * SECOND);
  expect([deaf.destroyed, reader.destroyed]).toEqual([true, false]);
  expect(streams.count).toBe(1);
});

it('spreads the times at which clients come back', () => {
  const seconds = Array.from({ length: 500 }, () =>
    Math.floor(join({ reads: true }).text.match(/^retry: (\d+)\n/)[1] / SECOND)
  );
  expect(new Set(seconds).size).toBeGreaterThan(10);
  expect(Math.min(...seconds)).toBeGreaterThanOrEqual(2);
});
