import { jsonAnswer, type StandinRoute } from '../route';
import { inFeedUnit, publishedBy, type StandinReading } from '../stations';

const LEGEND = [
  'time',
  'latitude',
  'longitude',
  'wind_speed_min',
  'wind_speed_avg',
  'wind_speed_max',
  'wind_heading',
  'pressure',
];

const measurementsOf = (
  reading: StandinReading | undefined
): Record<string, string | number | null> => ({
  date: reading ? new Date(reading.observedAt).toISOString() : null,
  wind_heading: reading?.directionDeg ?? null,
  wind_speed_avg: inFeedUnit(reading?.speedKt, 'km/h'),
  wind_speed_max: inFeedUnit(reading?.gustKt, 'km/h'),
  wind_speed_min: null,
  pressure: null,
});

const live: StandinRoute['answer'] = ({ stations, now }) =>
  jsonAnswer({
    data: publishedBy('openwindmap', stations, now).map((station) => ({
      id: Number(station.ownId),
      meta: { name: station.name },
      location: {
        latitude: station.lat,
        longitude: station.lon,
        success: true,
      },
      measurements: measurementsOf(station.readings[0]),
      status: { state: 'on' },
    })),
  });

const archive: StandinRoute['answer'] = ({ url, stations, now }, [id]) => {
  const station = publishedBy('openwindmap', stations, now).find(
    ({ ownId }) => ownId === id
  );
  if (!station) return jsonAnswer({ error_code: 'station_not_found' }, 404);
  const start = Date.parse(url.searchParams.get('start') ?? '');
  if (Number.isNaN(start))
    return jsonAnswer({ error_code: 'invalid_argument' }, 400);
  const data = station.readings
    .filter(({ observedAt }) => observedAt >= start)
    .reverse()
    .map(measurementsOf)
    .map((values) => [
      values.date,
      station.lat,
      station.lon,
      ...LEGEND.slice(3).map((key) => values[key]),
    ]);
  return jsonAnswer({ legend: LEGEND, data });
};

export const openwindmapRoutes: StandinRoute[] = [
  { service: 'openwindmap', path: /^\/v1\/live\/all$/, answer: live },
  { service: 'openwindmap', path: /^\/v1\/archive\/(\d+)$/, answer: archive },
];
