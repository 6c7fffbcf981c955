import { type Reading, SECOND } from '@livewind/core';
import PQueue from 'p-queue';

import { causeOf, type Log } from '../log';
import type { DescribedStation, WindRecords } from './windStore';

const RETRY_AFTER = 2 * SECOND;
/** Two days at 300 stations. Beyond it the oldest go, so that an outage cannot use up the memory. */
export const MOST_WAITING_READINGS = 150_000;
const READINGS_PER_SAVE = 5000;

const keyOf = ({ stationId, observedAt }: Reading): string =>
  `${stationId} ${observedAt}`;

const firstOf = <Item>(items: Iterable<Item>, count: number): Item[] => {
  const first: Item[] = [];
  for (const item of items) {
    if (first.length >= count) break;
    first.push(item);
  }
  return first;
};

/** Holds wind until the database has taken it, however long that is away or full. */
export class Backlog {
  private readonly stations = new Map<string, DescribedStation>();
  private readonly readings = new Map<string, Reading>();
  private readonly saves = new PQueue({ concurrency: 1 });
  private retry: NodeJS.Timeout | undefined;
  private closed = false;
  failing = false;

  constructor(
    private readonly save: (records: WindRecords) => Promise<void>,
    private readonly log: Log
  ) {}

  /** Resolves once the records are saved, or are waiting for a failing database. */
  async add({ stations, readings }: WindRecords): Promise<void> {
    for (const station of stations) this.stations.set(station.id, station);
    for (const reading of readings) this.readings.set(keyOf(reading), reading);
    if (!this.failing) return this.flush();
    const excess = this.readings.size - MOST_WAITING_READINGS;
    for (const key of firstOf(this.readings.keys(), excess))
      this.readings.delete(key);
  }

  async close(): Promise<void> {
    this.closed = true;
    await this.flush();
  }

  private flush(): Promise<void> {
    return this.saves.add(async () => {
      clearTimeout(this.retry);
      try {
        while (this.stations.size + this.readings.size > 0)
          await this.saveSome();
        if (this.failing) this.log('The database is back and has caught up.');
        this.failing = false;
      } catch (error) {
        if (!this.failing) {
          this.log(
            `The database cannot be written (${causeOf(error)}). The map goes on from memory.`
          );
        }
        this.failing = true;
        if (!this.closed)
          this.retry = setTimeout(() => void this.flush(), RETRY_AFTER);
      }
    });
  }

  private async saveSome(): Promise<void> {
    const stations = [...this.stations.values()];
    const readings = firstOf(this.readings.values(), READINGS_PER_SAVE);
    await this.save({ stations, readings });
    // A version that came in during the save stays for the next one.
    for (const station of stations) {
      if (this.stations.get(station.id) === station)
        this.stations.delete(station.id);
    }
    for (const reading of readings) {
      if (this.readings.get(keyOf(reading)) === reading)
        this.readings.delete(keyOf(reading));
    }
  }
}
