import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '@livewind/core';
import PQueue from 'p-queue';
import pg from 'pg';

import type { FeedBoard } from '../live/feedBoard';
import { causeOf, type Log } from '../log';
import { connectionTo, ignoreBreak } from '../storage/postgres';
import { PEER_CHANNEL, readMessage, writeMessage } from './messages';

/** "wind" in ASCII. */
const POLLER_LOCK = 0x77696e64;
const PULSE_EVERY = SECOND;
const LONGEST_WITHOUT_PULSE = 8 * SECOND;

interface PeerDuties {
  url: string;
  serverId: string;
  board: FeedBoard;
  canSave: () => boolean;
  /** Loads what was saved since a time; without one, all that the map needs. */
  catchUp: (since?: number) => Promise<void>;
  setPolling: (on: boolean) => void;
  log: Log;
}

/**
 * Ties the servers that share a PostgreSQL database. The holder of an advisory lock polls the
 * feeds and the others follow it. When its pulse stops and the lock cannot be had (the database
 * is away or full, or the poller hangs), each polls for itself, so that no map goes stale.
 */
export class PeerLink {
  private readonly loads = new PQueue({ concurrency: 1 });
  private client: pg.Client | undefined;
  private holdsLock = false;
  private lost = false;
  private pulseAt = performance.now();

  constructor(private readonly duties: PeerDuties) {}

  async run(signal: AbortSignal): Promise<void> {
    // On a timer of its own, since a hanging database holds up the loop.
    const watch = setInterval(() => this.settlePolling(), PULSE_EVERY);
    signal.addEventListener('abort', () => {
      clearInterval(watch);
      this.hangUp();
    });
    while (!signal.aborted) {
      try {
        await this.keepInTouch();
        if (!signal.aborted) this.settlePolling();
      } catch (error) {
        if (!signal.aborted) this.lose(error);
      }
      await sleep(PULSE_EVERY, undefined, { signal }).catch(() => {});
    }
    await this.loads.onIdle();
  }

  private settlePolling(): void {
    this.duties.setPolling(
      this.holdsLock || performance.now() - this.pulseAt > LONGEST_WITHOUT_PULSE
    );
  }

  private async keepInTouch(): Promise<void> {
    const { serverId, board, canSave } = this.duties;
    const client = this.client ?? (await this.connect());
    if (!this.holdsLock) {
      const { rows } = await client.query<{ won: boolean }>(
        'select pg_try_advisory_lock($1) as won',
        [POLLER_LOCK]
      );
      this.holdsLock = rows[0].won;
      // Should it lose the database, the poller goes on without a pause.
      if (this.holdsLock) this.pulseAt = -Infinity;
    }
    if (this.holdsLock && canSave()) {
      await client.query('select pg_notify($1, $2)', [
        PEER_CHANNEL,
        writeMessage({ kind: 'pulse', from: serverId, feeds: board.statuses }),
      ]);
    } else if (this.holdsLock) {
      await client.query('select 1');
    }
  }

  private async connect(): Promise<pg.Client> {
    const { url, catchUp, log } = this.duties;
    const client = new pg.Client(connectionTo(url));
    this.client = client;
    client.on('error', ignoreBreak);
    client.on('notification', ({ payload }) => this.hear(payload));
    await client.connect();
    // Frees the lock of a poller whose machine vanished without closing its connection.
    await client.query(
      `set tcp_keepalives_idle = 5; set tcp_keepalives_interval = 2;
       set tcp_keepalives_count = 3; listen ${PEER_CHANNEL}`
    );
    await this.loads.add(() => catchUp());
    if (this.lost) log('Connected to PostgreSQL again.');
    this.lost = false;
    return client;
  }

  private hear(payload: string | undefined): void {
    const { serverId, board, catchUp } = this.duties;
    const message = readMessage(payload);
    if (!message || message.from === serverId) return;
    if (message.kind === 'pulse') {
      this.pulseAt = performance.now();
      for (const status of message.feeds) board.report(status);
    } else {
      // After a failed load, connecting anew catches up in full.
      this.loads
        .add(() => catchUp(message.since))
        .catch((error) => this.lose(error));
    }
  }

  private lose(error: unknown): void {
    if (!this.lost)
      this.duties.log(`Lost the connection to PostgreSQL: ${causeOf(error)}`);
    this.lost = true;
    this.hangUp();
  }

  private hangUp(): void {
    this.holdsLock = false;
    this.client?.connection.stream.destroy();
    this.client = undefined;
  }
}
