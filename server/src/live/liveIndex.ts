import {
  ACTIVE_FOR,
  type Box,
  HOUR,
  isInBox,
  mergeReadings,
  type Reading,
  type Station,
  supersedes,
  timeOf,
  toIso,
  type Wind,
} from '@livewind/core';

/** Covers the chart, and the replay's oldest frame with the two hours before it. */
export const HELD_HISTORY = 4 * HOUR;

export type MappedStation = Omit<Station, 'active'>;

/** Replaced, never changed, so whatever is derived from one can be cached by its identity. */
export interface LiveStation {
  readonly station: MappedStation;
  /** Oldest first. It ends with `latest`, however old that is. */
  readonly history: readonly Reading[];
  readonly latest: Reading;
  readonly latestAt: number;
}

type NewsListener = (readings: Reading[]) => void;

export const isSameWind = (a: Wind, b: Wind): boolean =>
  a.speedKt === b.speedKt &&
  a.gustKt === b.gustKt &&
  a.directionDeg === b.directionDeg;

/** The stations on the map and their last hours of wind. Every map answer comes from here. */
export class LiveIndex {
  private readonly mapped = new Map<string, MappedStation>();
  private readonly reporting = new Map<string, LiveStation>();
  private readonly listeners: NewsListener[] = [];
  private active: { stations: LiveStation[]; until: number } | undefined;

  onNews(listener: NewsListener): void {
    this.listeners.push(listener);
  }

  place(station: MappedStation): void {
    this.mapped.set(station.id, station);
    const held = this.reporting.get(station.id);
    if (held) this.reporting.set(station.id, { ...held, station });
    this.active = undefined;
  }

  remove(stationId: string): void {
    this.mapped.delete(stationId);
    if (this.reporting.delete(stationId)) this.active = undefined;
  }

  isMapped(stationId: string): boolean {
    return this.mapped.has(stationId);
  }

  /** A station that has had a reading, active or not. */
  find(stationId: string): LiveStation | undefined {
    return this.reporting.get(stationId);
  }

  readingAt(stationId: string, time: number): Reading | undefined {
    const held = this.find(stationId);
    if (!held || time > held.latestAt) return undefined;
    const observedAt = toIso(time);
    return held.history.findLast((each) => each.observedAt === observedAt);
  }

  /** The same array until something in it changes. */
  activeStations(now: number): readonly LiveStation[] {
    if (!this.active || now >= this.active.until) {
      const stations = [...this.reporting.values()]
        .filter(({ latestAt }) => now < latestAt + ACTIVE_FOR)
        .sort((a, b) => (a.station.id < b.station.id ? -1 : 1));
      const until = stations.reduce(
        (soonest, { latestAt }) => Math.min(soonest, latestAt + ACTIVE_FOR),
        Infinity
      );
      this.active = { stations, until };
    }
    return this.active.stations;
  }

  activeIn(box: Box | undefined, now: number): readonly LiveStation[] {
    const active = this.activeStations(now);
    return box ? active.filter(({ station }) => isInBox(station, box)) : active;
  }

  /** Takes readings in any order, and tells the listeners of those that are new or corrected. */
  add(readings: readonly Reading[], now: number): void {
    const news = readings.filter((reading) => this.hold(reading, now));
    if (news.length === 0) return;
    this.active = undefined;
    for (const listener of this.listeners) listener(news);
  }

  private hold(reading: Reading, now: number): boolean {
    const station = this.mapped.get(reading.stationId);
    if (!station) return false;
    const time = timeOf(reading);
    const rival = this.readingAt(station.id, time);
    if (rival && (isSameWind(reading, rival) || !supersedes(reading, rival)))
      return false;

    const held = this.find(station.id);
    const merged =
      held && time <= held.latestAt
        ? mergeReadings(held.history, [reading])
        : [...(held?.history ?? []), reading];
    // With nothing recent the index is −1, which keeps just the last reading.
    const history = merged.slice(
      merged.findIndex((each) => timeOf(each) >= now - HELD_HISTORY)
    );
    if (!history.includes(reading)) return false;

    const latest = history[history.length - 1];
    const latestAt = timeOf(latest);
    this.reporting.set(station.id, { station, history, latest, latestAt });
    return true;
  }
}
