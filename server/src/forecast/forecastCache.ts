import {
  forecastAt,
  type ForecastPoint,
  frameTimesUpTo,
  HOUR,
  mergeRuns,
  type Position,
  REPLAY_SPAN,
  SECOND,
  validTimeOf,
} from '@livewind/core';
import { LRUCache } from 'lru-cache';

import { rest } from '../feeds/waiting';
import { causeOf, type Log } from '../log';
import { UpstreamError } from '../upstream/failure';
import { PacedQueue } from './pacedQueue';

/** DMI makes a run this often. */
export const RENEW_AFTER = 3 * HOUR;
export const FAILURE_KEPT_FOR = 30 * SECOND;
/** Less than the app's timeout. The request goes on, so that the app's next try finds its answer. */
const LONGEST_WAIT = 7 * SECOND;
/** On each side of the replay's window: the hours around its ends, and time for the app's frames to differ. */
const MARGIN = 2 * HOUR;
const MOST_PLACES = 1000;

export interface ForecastSource {
  fetchRun: (place: Position) => Promise<ForecastPoint[]>;
  log: Log;
  signal: AbortSignal;
}

interface Held {
  points: ForecastPoint[];
  renewAt: number;
  renewal?: Promise<void>;
}

/** About a kilometre, so that neighbours share a request. */
const roundedPlaceOf = ({ lat, lon }: Position): Position => ({
  lat: Number(lat.toFixed(2)),
  lon: Number(lon.toFixed(2)),
});

const servesReplay = (points: ForecastPoint[], now: number): boolean =>
  frameTimesUpTo(now).some((at) => forecastAt(points, at) !== null);

const withoutPast = (points: ForecastPoint[], now: number): ForecastPoint[] =>
  points.filter((point) => validTimeOf(point) >= now - REPLAY_SPAN - MARGIN);

/** The forecasts of the places that riders ask for. The last good run is served while it is renewed. */
export class ForecastCache {
  private readonly places = new LRUCache<string, Held>({ max: MOST_PLACES });
  private readonly queue: PacedQueue;
  private lastProblem: string | null = null;

  constructor(private readonly source: ForecastSource) {
    this.queue = new PacedQueue(source.signal);
  }

  /** The hours around the replay's window, or null when there are none to give. */
  async pointsAt(position: Position): Promise<ForecastPoint[] | null> {
    const place = roundedPlaceOf(position);
    const key = `${place.lat} ${place.lon}`;
    const held = this.places.get(key) ?? { points: [], renewAt: 0 };
    if (!held.renewal && Date.now() >= held.renewAt && !this.queue.isFull) {
      this.places.set(key, held);
      held.renewal = this.renew(held, place);
    }
    if (held.renewal && !servesReplay(held.points, Date.now()))
      await this.waitFor(held.renewal);

    const now = Date.now();
    if (!servesReplay(held.points, now)) return null;
    return withoutPast(held.points, now).filter(
      (point) => validTimeOf(point) <= now + MARGIN
    );
  }

  /** When it is worth asking again after getting nothing. */
  get retryAfter(): number {
    return Math.max(this.queue.restLeft, LONGEST_WAIT);
  }

  private async waitFor(renewal: Promise<void>): Promise<void> {
    if (this.queue.restLeft >= LONGEST_WAIT) return;
    const renewed = new AbortController();
    void renewal.then(() => renewed.abort());
    await rest(LONGEST_WAIT, renewed.signal);
  }

  private async renew(held: Held, place: Position): Promise<void> {
    try {
      const run = await this.queue.add(() => this.source.fetchRun(place));
      const now = Date.now();
      held.points = withoutPast(mergeRuns(held.points, run), now);
      if (!servesReplay(run, now))
        throw new UpstreamError('the run has none of the last two hours');
      held.renewAt = now + RENEW_AFTER;
      this.report(null);
    } catch (error) {
      held.renewAt = Date.now() + FAILURE_KEPT_FOR;
      this.report(causeOf(error));
    } finally {
      held.renewal = undefined;
    }
  }

  private report(problem: string | null): void {
    if (problem === this.lastProblem || this.source.signal.aborted) return;
    this.lastProblem = problem;
    this.source.log(
      `DMI's forecast ${problem ? `is failing: ${problem}` : 'works again'}.`
    );
  }
}
