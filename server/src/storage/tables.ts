import type { Country, GearFields, Provider } from '@livewind/core';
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

export interface UserRow {
  id: string;
  provider: Provider;
  subject: string;
  email: string | null;
  created_at: number;
  home_station_id: string | null;
}

export interface SessionRow {
  token_hash: string;
  user_id: string;
  last_used_at: number;
}

export interface AppleGrantRow {
  user_id: string;
  client_id: string;
  refresh_token: string;
}

/** A tombstone keeps nothing of what the item said. */
export interface GearRow {
  user_id: string;
  id: string;
  updated_at: number;
  kind: GearFields['kind'] | null;
  size: number | null;
  unit: GearFields['unit'] | null;
  label: string | null;
}

export interface Tables {
  stations: StationRow;
  readings: ReadingRow;
  users: UserRow;
  sessions: SessionRow;
  apple_grants: AppleGrantRow;
  gear: GearRow;
}

export type Db = Kysely<Tables>;
