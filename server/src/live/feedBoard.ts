import {
  FEED_IDS,
  type FeedHealth,
  type FeedId,
  feedOf,
  timeOf,
  toIso,
} from '@livewind/core';

import type { FeedStatus } from '../feeds/contract';
import type { Log } from '../log';
import type { LiveIndex } from './liveIndex';

/** How each feed is doing, as told by whichever server polls. */
export class FeedBoard {
  private readonly byId = new Map<FeedId, FeedStatus>(
    FEED_IDS.map((id) => [
      id,
      { id, state: 'starting', problem: null, lastSuccessAt: null },
    ])
  );

  constructor(
    private readonly index: LiveIndex,
    private readonly log: Log
  ) {}

  get statuses(): FeedStatus[] {
    return [...this.byId.values()];
  }

  report(status: FeedStatus): void {
    const wasCutOff = this.isCutOff();
    // A server that takes over the polling does not know of earlier successes.
    const lastSuccessAt =
      status.lastSuccessAt ?? this.byId.get(status.id)?.lastSuccessAt ?? null;
    this.byId.set(status.id, { ...status, lastSuccessAt });
    if (this.isCutOff() && !wasCutOff) {
      this.log(
        'No wind feed can be reached, so the map gets no new readings. To look around without the internet, on made-up wind: npm run demo (or live-wind-map --demo)'
      );
    }
  }

  health(now: number): FeedHealth[] {
    const active = this.index.activeStations(now);
    return this.statuses.map((status) => {
      const times = active
        .filter(({ station }) => feedOf(station.id) === status.id)
        .map(({ latest }) => timeOf(latest));
      return {
        ...status,
        newestReadingAt: times.length > 0 ? toIso(Math.max(...times)) : null,
        stations: times.length,
      };
    });
  }

  private isCutOff(): boolean {
    return this.statuses.every(
      ({ state }) => state === 'failing' || state === 'off'
    );
  }
}
