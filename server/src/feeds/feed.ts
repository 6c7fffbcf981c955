import { CHART_WINDOW, MINUTE } from '@livewind/core';

import type { Upstream } from '../upstream/client';
import type { FeedAccess, FeedBatch } from './contract';

/** The chart's window, and the reading just before it. */
export const BACKFILL_SPAN = CHART_WINDOW + 10 * MINUTE;

export interface FeedContext {
  upstream: Upstream;
  access: FeedAccess;
  take: (batch: FeedBatch) => Promise<void>;
  /** The feed's own ids of the stations that passed the rules. */
  keptOwnIds: () => string[];
}

export interface HistoryCall {
  /** The station or span asked for. Each is fetched once, and again after an outage. */
  subject: string;
  run: () => Promise<void>;
}

export interface FeedReader {
  /** Hands in the newest readings, or throws. */
  poll: () => Promise<void>;
  /** The calls that fill the chart's window. Asked after each good poll, as stations come and go. */
  history: () => HistoryCall[];
}

export interface Feed {
  /** Says why the feed cannot run with these settings, or gives null. */
  whyOff?: (access: FeedAccess) => string | null;
  /** The wait after a good poll. */
  restAfter: (now: number) => number;
  /** The publisher's limit on the time between polls, which holds after a failure too. */
  shortestRest?: number;
  open: (context: FeedContext) => FeedReader;
}
