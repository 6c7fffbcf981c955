import { randomInt } from 'node:crypto';
import type { Writable } from 'node:stream';

import {
  type Box,
  isInBox,
  type Position,
  type Reading,
  SECOND,
  toIso,
} from '@livewind/core';

import type { LiveIndex } from './liveIndex';

const HEARTBEAT_EVERY = 20 * SECOND;
export const MOST_UNSENT_BYTES = 512 * 1024;

/** Differs per client, so that a restart does not bring them all back in the same second. */
export const comeBackSeconds = (): number => randomInt(2000, 20_000) / SECOND;

const eventOf = (name: string, json: string): string =>
  `event: ${name}\ndata: ${json}\n\n`;

const heartbeat = (): string =>
  eventOf('heartbeat', JSON.stringify({ at: toIso(Date.now()) }));

/** The clients that follow the same box. */
interface Audience {
  box: Box | undefined;
  clients: Set<Writable>;
}

/** Sends each batch of news to the open event streams, written once for all who get the same. */
export class Streams {
  private readonly audiences = new Map<string, Audience>();
  /** The clients that had unsent bytes at the last heartbeat and have not drained since. */
  private readonly stalled = new WeakSet<Writable>();
  private readonly pulse = setInterval(() => this.beat(), HEARTBEAT_EVERY);
  count = 0;

  constructor(private readonly index: LiveIndex) {
    index.onNews((readings) => this.publish(readings));
  }

  open(client: Writable, box: Box | undefined): void {
    if (client.destroyed) return;
    const key = String(box);
    const audience = this.audiences.get(key) ?? { box, clients: new Set() };
    this.audiences.set(key, audience);
    audience.clients.add(client);
    this.count += 1;
    client.once('close', () => {
      this.count -= 1;
      audience.clients.delete(client);
      if (audience.clients.size === 0) this.audiences.delete(key);
    });
    const retry = Math.round(comeBackSeconds() * SECOND);
    client.write(`retry: ${retry}\n${heartbeat()}`);
  }

  close(): void {
    clearInterval(this.pulse);
    for (const client of this.everyClient()) client.end();
  }

  private everyClient(): Writable[] {
    return [...this.audiences.values()].flatMap(({ clients }) => [...clients]);
  }

  private publish(readings: Reading[]): void {
    if (this.count === 0) return;
    const texts = readings.map((reading) => JSON.stringify(reading));
    const places = readings.map(
      ({ stationId }) => this.index.find(stationId)?.station as Position
    );
    const numbers = [...readings.keys()];
    const events = new Map<string, Buffer>();
    for (const { box, clients } of this.audiences.values()) {
      const chosen = numbers.filter((n) => !box || isInBox(places[n], box));
      if (chosen.length === 0) continue;
      const choice = chosen.length === numbers.length ? 'all' : chosen.join();
      const event =
        events.get(choice) ??
        Buffer.from(eventOf('readings', `[${chosen.map((n) => texts[n])}]`));
      events.set(choice, event);
      for (const client of clients) this.send(client, event);
    }
  }

  private beat(): void {
    const event = Buffer.from(heartbeat());
    for (const client of this.everyClient()) {
      if (this.stalled.has(client)) {
        client.destroy();
      } else if (client.writableNeedDrain) {
        this.stalled.add(client);
        client.once('drain', () => this.stalled.delete(client));
      }
      this.send(client, event);
    }
  }

  private send(client: Writable, event: Buffer): void {
    if (client.writableLength > MOST_UNSENT_BYTES) client.destroy();
    else if (!client.destroyed && !client.writableEnded) client.write(event);
  }
}
