import moment from 'moment-timezone';

import { htmlAnswer, type StandinAnswer, type StandinRoute } from '../route';
import {
  inFeedUnit,
  publishedBy,
  type PublishedStation,
  type StandinReading,
} from '../stations';
import { xmlAnswer } from './xml';

const FOLDER = '^/uploads/probase/www/observ/surface/text/sl';

const recordOf = (
  station: PublishedStation,
  reading: StandinReading
): object => ({
  domain_longTitle: station.name,
  domain_meteosiId: `${station.ownId}_`,
  domain_meteosiType:
    station.cadenceMin === 30 ? 'SI_RNSTATION' : 'SI_RNSTATION_B',
  domain_lat: station.lat,
  domain_lon: station.lon,
  domain_altitude: station.elevation ?? '',
  valid_UTC: moment.utc(reading.observedAt).format('DD.MM.YYYY H:mm [UTC]'),
  ddavg_val: reading.directionDeg ?? '',
  ffavg_var_unit: 'm/s',
  ffavg_val: inFeedUnit(reading.speedKt, 'm/s') ?? '',
  ffmax_var_unit: 'm/s',
  ffmax_val: inFeedUnit(reading.gustKt, 'm/s') ?? '',
});

const fileOf = (metData: object[]): StandinAnswer =>
  xmlAnswer({
    data: {
      '@_id': 'MeteoSI_WebMet_observationAms_xml',
      language: 'sl',
      metData,
    },
  });

const latest: StandinRoute['answer'] = ({ stations, now }) =>
  fileOf(
    publishedBy('arso', stations, now).flatMap((station) =>
      station.readings.slice(0, 1).map((newest) => recordOf(station, newest))
    )
  );

const history: StandinRoute['answer'] = ({ stations, now, headers }, [id]) => {
  const station = publishedBy('arso', stations, now).find(
    ({ ownId }) => ownId === id
  );
  if (!station) return htmlAnswer('Not Found', 404);
  const file = fileOf(
    station.readings.map((reading) => recordOf(station, reading))
  );
  const lastByte = headers.range?.match(/^bytes=0-(\d+)$/)?.[1];
  if (!lastByte) return file;
  const body = file.body.subarray(0, Number(lastByte) + 1);
  const range = `bytes 0-${body.length - 1}/${file.body.length}`;
  return {
    status: 206,
    headers: { ...file.headers, 'content-range': range },
    body,
  };
};

export const arsoRoutes: StandinRoute[] = [
  {
    service: 'arso',
    path: new RegExp(`${FOLDER}/observationAms_si_latest\\.xml$`),
    answer: latest,
  },
  {
    service: 'arso',
    path: new RegExp(`${FOLDER}/recent/observationAms_(.+)_history\\.xml$`),
    answer: history,
  },
];
