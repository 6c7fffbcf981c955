import {
  areFeedsDown,
  FEED_IDS,
  type FeedHealth,
  type FeedId,
  feedOf,
  toIso,
} from '@livewind/core';

import type { FeedStatus } from '../feeds/contract';
import type { Log } from '../log';
import type { LiveIndex, LiveStation } from './liveIndex';

type Yields = Record<FeedId, Pick<FeedHealth, 'newestReadingAt' | 'stations'>>;

const yieldsOf = (active: readonly LiveStation[]): Yields =>
  Object.fromEntries(
    FEED_IDS.map((id) => {
      const times = active
        .filter(({ station }) => feedOf(station.id) === id)
        .map(({ latestAt }) => latestAt);
      const newestReadingAt =
        times.length > 0 ? toIso(Math.max(...times)) : null;
      return [id, { newestReadingAt, stations: times.length }];
    })
  ) as Yields;

/** How each feed is doing, as told by whichever server polls. */
export class FeedBoard {
  private readonly byId = new Map<FeedId, FeedStatus>(
    FEED_IDS.map((id) => [
      id,
      { id, state: 'starting', problem: null, lastSuccessAt: null },
    ])
  );
  private readonly yields = new WeakMap<readonly LiveStation[], Yields>();

  constructor(
    private readonly index: LiveIndex,
    private readonly log: Log
  ) {}

  get statuses(): FeedStatus[] {
    return [...this.byId.values()];
  }

  report(status: FeedStatus): void {
    const wasCutOff = areFeedsDown(this.statuses);
    // A server that takes over the polling does not know of earlier successes.
    const lastSuccessAt =
      status.lastSuccessAt ?? this.byId.get(status.id)?.lastSuccessAt ?? null;
    this.byId.set(status.id, { ...status, lastSuccessAt });
    if (areFeedsDown(this.statuses) && !wasCutOff) {
      this.log(
        'No wind feed can be reached, so the map gets no new readings. To look around without the internet, on made-up wind: npm run demo (or live-wind-map --demo)'
      );
    }
  }

  health(now: number): FeedHealth[] {
    const active = this.index.activeStations(now);
    const yields = this.yields.get(active) ?? yieldsOf(active);
    this.yields.set(active, yields);
    return this.statuses.map((status) => ({ ...status, ...yields[status.id] }));
  }
}
