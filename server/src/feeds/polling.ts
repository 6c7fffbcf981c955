import { setMaxListeners } from 'node:events';

import {
  FEED_IDS,
  type FeedId,
  MINUTE,
  SECOND,
  stationIdOf,
  toIso,
  WIND_SOURCES,
} from '@livewind/core';

import { connectUpstream } from '../upstream/client';
import { createBackfill } from './backfill';
import type { FeedStatus, PollingOptions } from './contract';
import { FEEDS } from './registry';
import { askedWaitOf, backOffAfter, rest } from './waiting';

/** A longer silence may have hidden a reading of the quickest stations. */
const OUTAGE_AFTER = 4 * MINUTE;

const problemOf = (error: unknown): string =>
  (error instanceof Error ? error.message : String(error)).replace(/\s+/g, ' ');

const pollFeed = async (
  id: FeedId,
  { access, sink, onStatus, log, signal }: PollingOptions,
  connect: typeof connectUpstream
): Promise<void> => {
  const feed = FEEDS[id];
  let lastSuccess: number | null = null;
  const report = (state: FeedStatus['state'], problem: string | null): void =>
    onStatus({
      id,
      state,
      problem,
      lastSuccessAt: lastSuccess === null ? null : toIso(lastSuccess),
    });
  const say = (line: string): void => {
    if (!signal.aborted) log(`${WIND_SOURCES[id].name}: ${line}`);
  };

  const whyOff = feed.whyOff?.(access);
  if (whyOff) return report('off', whyOff);
  report('starting', null);

  const idPrefix = stationIdOf(id, '');
  const reader = feed.open({
    upstream: connect(access.origins[id], { signal }),
    access,
    take: (batch) => sink.take(batch),
    keptOwnIds: () =>
      sink.keptStationIds(id).map((kept) => kept.slice(idPrefix.length)),
  });
  const backfill = createBackfill(signal, (subject, error) =>
    say(`no history for ${subject}: ${problemOf(error)}`)
  );
  let failures = 0;

  const afterSuccess = (now: number): number => {
    if (failures > 0) say('answering again');
    if (now - (lastSuccess ?? now) > OUTAGE_AFTER) backfill.startOver();
    backfill.fill(reader.history());
    failures = 0;
    lastSuccess = now;
    report('ok', null);
    return feed.restAfter(now);
  };

  const afterFailure = (error: unknown): number => {
    backfill.suspend();
    failures += 1;
    const wait = Math.max(
      backOffAfter(failures),
      askedWaitOf(error),
      feed.shortestRest ?? 0
    );
    const problem = problemOf(error);
    say(`${problem}; trying again in ${Math.ceil(wait / SECOND)} s`);
    report('failing', problem);
    return wait;
  };

  while (!signal.aborted) {
    const wait = await reader
      .poll()
      .then(() => afterSuccess(Date.now()))
      .catch((error: unknown) => (signal.aborted ? 0 : afterFailure(error)));
    await rest(wait, signal);
  }
  await backfill.whenIdle();
};

/** Polls each feed on its own, so that none waits for another. Resolves once the signal has ended them all. */
export const pollFeeds = async (
  options: PollingOptions,
  connect = connectUpstream
): Promise<void> => {
  // Each feed listens for the end in its poll, its backfill and its station list.
  setMaxListeners(0, options.signal);
  await Promise.all(FEED_IDS.map((id) => pollFeed(id, options, connect)));
};
