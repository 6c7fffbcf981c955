import { COVERAGE_BOX, isInBox, type Measurement } from '@livewind/core';
import type { z } from 'zod';

import { UpstreamError } from '../../upstream/failure';
import type { FeedBatch, FeedStation } from '../contract';

/** A bad row costs that row. An answer without one good row is not the feed's format, and costs the poll. */
export const goodRows = <Row>(
  rows: readonly unknown[],
  schema: z.ZodType<Row>
): Row[] => {
  const good = rows.flatMap((row) => {
    const parsed = schema.safeParse(row);
    return parsed.success ? [parsed.data] : [];
  });
  if (good.length === 0)
    throw new UpstreamError(
      rows.length === 0
        ? 'the answer holds no rows'
        : 'no row of the answer could be read'
    );
  return good;
};

export interface StationReport {
  station: FeedStation;
  wind: Omit<Measurement, 'stationId'>;
}

/**
 * Leaves out stations that measure no speed, and positions far from the covered countries: overseas France,
 * Greenland, and the 0, 0 of a lost fix. A station that is there twice is described by its first report.
 */
export const batchOf = (reports: readonly StationReport[]): FeedBatch => {
  const stations = new Map<string, FeedStation>();
  const measurements: Measurement[] = [];
  for (const { station, wind } of reports) {
    if (wind.speedKt === null || !isInBox(station, COVERAGE_BOX)) continue;
    if (!stations.has(station.id)) stations.set(station.id, station);
    measurements.push({ stationId: station.id, ...wind });
  }
  return { stations: [...stations.values()], measurements };
};
