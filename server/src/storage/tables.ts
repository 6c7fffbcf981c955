import type { Country } from '@livewind/core';
import type { Kysely } from 'kysely';

// Times are milliseconds since 1970, which both databases compare alike.

/** Every station that a feed has described, so that the rules can be applied anew at each start. */
export interface StationRow {
  id: string;
  name: string;
  lat: number;
  lon: number;
  elevation: number | null;
  cadence_min: number;
  country: Country | null;
  described_at: number;
}

export interface ReadingRow {
  station_id: string;
  observed_at: number;
  received_at: number;
  speed_kt: number;
  gust_kt: number | null;
  direction_deg: number | null;
}

export interface Tables {
  stations: StationRow;
  readings: ReadingRow;
}

export type Db = Kysely<Tables>;
