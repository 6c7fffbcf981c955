import type { Country, FeedHealth, FeedId, Measurement } from '@livewind/core';

/** A station as its feed describes it, before the rules on water and country. */
export interface FeedStation {
  id: string;
  name: string;
  lat: number;
  lon: number;
  elevation: number | null;
  cadenceMin: number;
  /** Null when the feed does not say; the position then decides. */
  country: Country | null;
}

/** Measurements may be for stations of earlier batches. */
export interface FeedBatch {
  stations: FeedStation[];
  measurements: Measurement[];
}

/** Where the feeds hand in what they read. */
export interface FeedSink {
  take: (batch: FeedBatch) => Promise<void>;
  /** The active stations that passed the rules: the only ones worth a backfill call. */
  keptStationIds: (feed: FeedId) => string[];
}

export type FeedStatus = Pick<
  FeedHealth,
  'id' | 'state' | 'problem' | 'lastSuccessAt'
>;

export interface FeedAccess {
  origins: Record<FeedId, string>;
  meteofranceApiKey: string | undefined;
}

export interface PollingOptions {
  access: FeedAccess;
  sink: FeedSink;
  /** Told each feed's status at the start and after each poll. */
  onStatus: (status: FeedStatus) => void;
  log: (line: string) => void;
  /** Ends the polling, with the requests under way. */
  signal: AbortSignal;
}
