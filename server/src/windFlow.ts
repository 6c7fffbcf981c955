import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { MINUTE } from '@livewind/core';

import { feedAccessOf } from './feedAccess';
import type { PollingOptions } from './feeds/contract';
import { Intake } from './ingest/intake';
import { PollingSwitch } from './ingest/pollingSwitch';
import { FeedBoard } from './live/feedBoard';
import { HELD_HISTORY, LiveIndex } from './live/liveIndex';
import type { ServerParts } from './parts';
import { announce } from './peers/announce';
import { PeerLink } from './peers/peerLink';
import { Backlog } from './storage/backlog';
import {
  forgetOldReadings,
  loadRecentWind,
  loadWindNews,
  saveWind,
} from './storage/windStore';

const FORGET_EVERY = 10 * MINUTE;

export type Poll = (options: PollingOptions) => Promise<void>;

interface WindFlow extends Pick<ServerParts, 'index' | 'board' | 'backlog'> {
  /** Keeps the map fed until the server stops, and resolves once all is saved. */
  run: (poll: Poll) => Promise<void>;
}

/** Joins feeds, intake, storage and the live index, and puts the stored wind on the map. */
export const openWindFlow = async ({
  settings,
  db,
  log,
  signal,
}: Pick<
  ServerParts,
  'settings' | 'db' | 'log' | 'signal'
>): Promise<WindFlow> => {
  const { DATABASE_URL: url, SHORE_KM } = settings;
  const serverId = randomUUID();
  const index = new LiveIndex();
  const board = new FeedBoard(index, log);

  let forgotAt = -Infinity;
  const backlog = new Backlog(async (records) => {
    // Before the save, since it may be what makes room in a full database.
    if (Date.now() - forgotAt >= FORGET_EVERY) {
      await forgetOldReadings(db, Date.now());
      forgotAt = Date.now();
    }
    await db.transaction().execute(async (transaction) => {
      await saveWind(transaction, records);
      if (url) await announce(transaction, serverId, records);
    });
  }, log);

  const intake = new Intake(index, SHORE_KM, (records) => backlog.add(records));
  const catchUp = async (since?: number): Promise<void> =>
    intake.restore(
      since === undefined
        ? await loadRecentWind(db, Date.now() - HELD_HISTORY)
        : await loadWindNews(db, since)
    );
  await catchUp();

  const run = async (poll: Poll): Promise<void> => {
    const polling = new PollingSwitch((pollingSignal) =>
      poll({
        access: feedAccessOf(settings),
        sink: intake,
        onStatus: (status) => board.report(status),
        log,
        signal: pollingSignal,
      })
    );
    if (url) {
      await new PeerLink({
        url,
        serverId,
        board,
        canSave: () => !backlog.failing,
        catchUp,
        setPolling: (on) => {
          if (polling.set(on))
            log(`${on ? 'This' : 'Another'} server now polls the feeds.`);
        },
        log,
      }).run(signal);
    } else {
      polling.set(true);
      await once(signal, 'abort');
    }
    await polling.close();
    await backlog.close();
  };

  return { index, board, backlog, run };
};
