import { type Box, isInBox, MINUTE, toIso } from '@livewind/core';

import {
  jsonAnswer,
  type StandinAnswer,
  type StandinRequest,
  type StandinRoute,
} from '../route';
import {
  calmCodedDirection,
  inFeedUnit,
  publishedBy,
  type PublishedStation,
  type StandinReading,
} from '../stations';

const DEFAULT_LIMIT = 1000;

const valuesOf = (reading: StandinReading): Record<string, number | null> => ({
  wind_speed: inFeedUnit(reading.speedKt, 'm/s'),
  wind_max: inFeedUnit(reading.gustKt, 'm/s'),
  wind_dir: calmCodedDirection(reading),
});

const collection = (
  { url, stations, now }: StandinRequest,
  rowsOf: (station: PublishedStation) => object[]
): StandinAnswer => {
  const { bbox = '-180,-90,180,90', limit = DEFAULT_LIMIT } =
    Object.fromEntries(url.searchParams);
  const [west, south, east, north] = bbox.split(',').map(Number);
  const box: Box = [west, south, east, north];
  const features = publishedBy('dmi', stations, now)
    .filter((station) => isInBox(station, box))
    .flatMap((station) =>
      rowsOf(station).map((row) => ({
        type: 'Feature',
        geometry: { type: 'Point', coordinates: [station.lon, station.lat] },
        properties: { stationId: station.ownId, ...row },
      }))
    )
    .slice(0, Number(limit));
  return jsonAnswer({
    type: 'FeatureCollection',
    features,
    timeStamp: toIso(now),
    numberReturned: features.length,
    links: [{ href: url.href, rel: 'self' }],
  });
};

const stationItems: StandinRoute['answer'] = (request) =>
  collection(request, ({ name, elevation = null }) => [
    {
      name,
      country: 'DNK',
      status: 'Active',
      stationHeight: elevation,
      validTo: null,
    },
  ]);

const observationItems: StandinRoute['answer'] = (request) => {
  const { datetime = '../..', parameterId: wanted } = Object.fromEntries(
    request.url.searchParams
  );
  const [from, to = from] = datetime.split('/');
  const isInSpan = ({ observedAt }: StandinReading): boolean =>
    (from === '..' || observedAt >= Date.parse(from)) &&
    (to === '..' || observedAt <= Date.parse(to));
  return collection(request, ({ readings }) =>
    readings.filter(isInSpan).flatMap((reading) =>
      Object.entries(valuesOf(reading))
        .filter(([id, value]) => value !== null && id === (wanted ?? id))
        .map(([parameterId, value]) => ({
          parameterId,
          value,
          observed: toIso(reading.observedAt),
          created: toIso(reading.publishedAt ?? request.now - MINUTE),
        }))
    )
  );
};

export const dmiRoutes: StandinRoute[] = [
  {
    service: 'dmi',
    path: /^\/v2\/metObs\/collections\/station\/items$/,
    answer: stationItems,
  },
  {
    service: 'dmi',
    path: /^\/v2\/metObs\/collections\/observation\/items$/,
    answer: observationItems,
  },
];
