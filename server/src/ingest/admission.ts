import { feedOf, stationSchema, WIND_SOURCES } from '@livewind/core';

import type { FeedStation } from '../feeds/contract';
import { countryAt } from '../geo/country';
import { isNearWater } from '../geo/water';
import type { MappedStation } from '../live/liveIndex';

const feedStationSchema = stationSchema
  .pick({ name: true, lat: true, lon: true, elevation: true, cadenceMin: true })
  .extend({
    id: stationSchema.shape.id.regex(/^[\w.-]{1,100}$/),
    country: stationSchema.shape.country.nullable(),
  });

/** Null for a description that the database or the app would choke on, with its whole batch. */
export const soundStation = (described: FeedStation): FeedStation | null => {
  const { data } = feedStationSchema.safeParse(described);
  return data ? { ...data, name: data.name.replace(/\p{Cc}/gu, '') } : null;
};

/** The station as the map shows it; null when it lies inland or abroad. */
export const admit = (
  { id, name, lat, lon, elevation, cadenceMin, country: stated }: FeedStation,
  shoreKm: number
): MappedStation | null => {
  const feed = feedOf(id);
  if (!feed || !isNearWater({ lat, lon }, shoreKm)) return null;
  const country = stated ?? countryAt({ lat, lon });
  if (!country) return null;
  const { type: sourceType, name: sourceName } = WIND_SOURCES[feed];
  return {
    id,
    name,
    lat,
    lon,
    elevation,
    country,
    sourceType,
    sourceName,
    cadenceMin,
  };
};
