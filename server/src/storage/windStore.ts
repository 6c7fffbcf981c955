import { HOUR, type Reading, timeOf, toIso } from '@livewind/core';
import { sql } from 'kysely';

import type { FeedStation } from '../feeds/contract';
import type { Db, ReadingRow, StationRow } from './tables';

export const RETENTION = 48 * HOUR;
/** Keeps a statement well under both databases' limits on parameters. */
const ROWS_PER_STATEMENT = 500;

export interface DescribedStation extends FeedStation {
  describedAt: number;
}

/** At most one version of each station and reading. */
export interface WindRecords {
  stations: DescribedStation[];
  readings: Reading[];
}

const toStationRow = ({
  cadenceMin,
  describedAt,
  ...same
}: DescribedStation): StationRow => ({
  ...same,
  cadence_min: cadenceMin,
  described_at: describedAt,
});

const fromStationRow = ({
  cadence_min: cadenceMin,
  described_at: describedAt,
  ...same
}: StationRow): DescribedStation => ({ ...same, cadenceMin, describedAt });

const toReadingRow = (reading: Reading): ReadingRow => ({
  station_id: reading.stationId,
  observed_at: timeOf(reading),
  received_at: Date.parse(reading.receivedAt),
  speed_kt: reading.speedKt,
  gust_kt: reading.gustKt,
  direction_deg: reading.directionDeg,
});

const fromReadingRow = (row: ReadingRow): Reading => ({
  stationId: row.station_id,
  observedAt: toIso(row.observed_at),
  receivedAt: toIso(row.received_at),
  speedKt: row.speed_kt,
  gustKt: row.gust_kt,
  directionDeg: row.direction_deg,
});

const inStatements = <Row>(rows: Row[]): Row[][] =>
  Array.from({ length: Math.ceil(rows.length / ROWS_PER_STATEMENT) }, (_, n) =>
    rows.slice(n * ROWS_PER_STATEMENT, (n + 1) * ROWS_PER_STATEMENT)
  );

/** A stored reading gives way only to a later version that differs. */
export const saveWind = async (
  db: Db,
  { stations, readings }: WindRecords
): Promise<void> => {
  for (const some of inStatements(stations)) {
    await db
      .insertInto('stations')
      .values(some.map(toStationRow))
      .onConflict((conflict) =>
        conflict
          .column('id')
          .doUpdateSet(({ ref }) => ({
            name: ref('excluded.name'),
            lat: ref('excluded.lat'),
            lon: ref('excluded.lon'),
            elevation: ref('excluded.elevation'),
            cadence_min: ref('excluded.cadence_min'),
            country: ref('excluded.country'),
            described_at: ref('excluded.described_at'),
          }))
          .whereRef('excluded.described_at', '>=', 'stations.described_at')
      )
      .execute();
  }
  for (const some of inStatements(readings)) {
    await db
      .insertInto('readings')
      .values(some.map(toReadingRow))
      .onConflict((conflict) =>
        conflict
          .columns(['station_id', 'observed_at'])
          .doUpdateSet(({ ref }) => ({
            received_at: ref('excluded.received_at'),
            speed_kt: ref('excluded.speed_kt'),
            gust_kt: ref('excluded.gust_kt'),
            direction_deg: ref('excluded.direction_deg'),
          }))
          .whereRef('excluded.received_at', '>', 'readings.received_at')
          .where(
            sql<boolean>`(excluded.speed_kt, excluded.gust_kt, excluded.direction_deg)
              is distinct from (readings.speed_kt, readings.gust_kt, readings.direction_deg)`
          )
      )
      .execute();
  }
};

const lastReadingKeys = sql`(select id,
  (select max(observed_at) from readings as own where own.station_id = stations.id) from stations)`;

/** Every station, with its readings since a time, or else its last one. */
export const loadRecentWind = async (
  db: Db,
  since: number
): Promise<WindRecords> => {
  const readings = db.selectFrom('readings').selectAll();
  const last = await readings
    .where(sql`(station_id, observed_at)`, 'in', lastReadingKeys)
    .execute();
  const recent = await readings
    .where('observed_at', '>=', since)
    .orderBy('observed_at')
    .execute();
  const stations = await db.selectFrom('stations').selectAll().execute();
  return {
    stations: stations.map(fromStationRow),
    readings: [...last.filter((row) => row.observed_at < since), ...recent].map(
      fromReadingRow
    ),
  };
};

/** What any server has taken in since a time. */
export const loadWindNews = async (
  db: Db,
  since: number
): Promise<WindRecords> => {
  // Readings first: whatever is saved between the two queries, none lacks its station.
  const readings = await db
    .selectFrom('readings')
    .selectAll()
    .where('received_at', '>=', since)
    .execute();
  const stations = await db
    .selectFrom('stations')
    .selectAll()
    .where('described_at', '>=', since)
    .execute();
  return {
    stations: stations.map(fromStationRow),
    readings: readings.map(fromReadingRow),
  };
};

export const loadHistory = async (
  db: Db,
  stationId: string,
  since: number
): Promise<Reading[]> => {
  const rows = await db
    .selectFrom('readings')
    .selectAll()
    .where('station_id', '=', stationId)
    .where('observed_at', '>=', since)
    .orderBy('observed_at')
    .execute();
  return rows.map(fromReadingRow);
};

/** A silent station keeps its last reading, since riders may have pinned it. */
export const forgetOldReadings = async (db: Db, now: number): Promise<void> => {
  await db
    .deleteFrom('readings')
    .where('observed_at', '<', now - RETENTION)
    .where(({ exists, selectFrom }) =>
      exists(
        selectFrom('readings as later')
          .select('later.observed_at')
          .whereRef('later.station_id', '=', 'readings.station_id')
          .whereRef('later.observed_at', '>', 'readings.observed_at')
      )
    )
    .execute();
};
