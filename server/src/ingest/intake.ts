import { isDeepStrictEqual } from 'node:util';

import {
  type FeedId,
  feedOf,
  FURTHEST_AHEAD,
  type Measurement,
  type Reading,
} from '@livewind/core';

import type { FeedBatch, FeedSink, FeedStation } from '../feeds/contract';
import type { LiveIndex } from '../live/liveIndex';
import {
  type DescribedStation,
  RETENTION,
  type WindRecords,
} from '../storage/windStore';
import { admit, soundStation } from './admission';
import { reviseReading } from './revision';

/** Applies the rules to what the feeds hand in, and passes the news to the map and then to storage. */
export class Intake implements FeedSink {
  private readonly described = new Map<string, FeedStation>();

  constructor(
    private readonly index: LiveIndex,
    private readonly shoreKm: number,
    private readonly store: (records: WindRecords) => Promise<void>
  ) {}

  take = async (batch: FeedBatch): Promise<void> => {
    const now = Date.now();
    const stations = batch.stations.flatMap((each): DescribedStation[] => {
      const station = soundStation(each);
      return station && this.describe(station)
        ? [{ ...station, describedAt: now }]
        : [];
    });
    const readings = this.newsIn(batch.measurements, now);
    this.index.add(readings, now);
    // Lets the streams send before SQLite takes the thread.
    await new Promise(setImmediate);
    await this.store({ stations, readings });
  };

  keptStationIds = (feed: FeedId): string[] =>
    this.index
      .activeStations(Date.now())
      .map(({ station }) => station.id)
      .filter((id) => feedOf(id) === feed);

  /** Puts stored wind on the map, under today's rules on water and country. */
  restore({ stations, readings }: WindRecords): void {
    for (const { describedAt, ...station } of stations) this.describe(station);
    this.index.add(readings, Date.now());
  }

  /** Whether the description is new. */
  private describe(station: FeedStation): boolean {
    if (isDeepStrictEqual(station, this.described.get(station.id)))
      return false;
    this.described.set(station.id, station);
    const mapped = admit(station, this.shoreKm);
    if (mapped) this.index.place(mapped);
    else this.index.remove(station.id);
    return true;
  }

  private newsIn(measurements: Measurement[], now: number): Reading[] {
    const news = new Map<string, Reading>();
    for (const measurement of measurements) {
      const { stationId, observedAt } = measurement;
      const isTimely =
        observedAt >= now - RETENTION && observedAt <= now + FURTHEST_AHEAD;
      if (!isTimely || !this.index.isMapped(stationId)) continue;
      const key = `${stationId} ${observedAt}`;
      const held = news.get(key) ?? this.index.readingAt(stationId, observedAt);
      const reading = reviseReading(measurement, held, now);
      if (reading) news.set(key, reading);
    }
    return [...news.values()];
  }
}
