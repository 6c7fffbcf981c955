import { MINUTE, toIso } from '@livewind/core';

import { answerWith, jsonAnswer, type StandinRoute } from '../route';
import { calmCodedDirection, inFeedUnit, publishedBy } from '../stations';

export const STANDIN_API_KEY = 'stand-in-key';
const SLOT = 6 * MINUTE;
const LIST_HEADER =
  'Id_station;Id_omm;Nom_usuel;Latitude;Longitude;Altitude;Date_ouverture;Pack';

export const behindApiKey =
  (answer: StandinRoute['answer']): StandinRoute['answer'] =>
  (request, captured) =>
    request.headers.apikey === STANDIN_API_KEY
      ? answer(request, captured)
      : jsonAnswer({ code: '900901', message: 'Invalid Credentials' }, 401);

const stationList: StandinRoute['answer'] = ({ stations, now }) => {
  const rows = publishedBy('meteofrance', stations, now).map(
    ({ ownId, name, lat, lon, elevation = '' }) =>
      `${ownId};;${name.toUpperCase()};${lat};${lon};${elevation};2000-01-01;RADOME`
  );
  return answerWith(
    'text/plain; charset=ISO-8859-1',
    Buffer.from([LIST_HEADER, ...rows, ''].join('\n'), 'latin1')
  );
};

/** A reading between two slots comes in the earlier one with its own time, so that a test can give it any age. */
const slotPackage: StandinRoute['answer'] = ({ url, stations, now }) => {
  const date = url.searchParams.get('date') ?? '';
  const slot = Date.parse(date);
  if (slot % SLOT !== 0 || toIso(slot) !== date)
    return jsonAnswer({ message: 'Contrôles de date en erreur' }, 400);
  return jsonAnswer(
    publishedBy('meteofrance', stations, now).flatMap((station) =>
      station.readings
        .filter(({ observedAt: at }) => at >= slot && at < slot + SLOT)
        .map((reading) => ({
          lat: station.lat,
          lon: station.lon,
          geo_id_insee: station.ownId,
          reference_time: toIso(reading.publishedAt ?? reading.observedAt),
          validity_time: toIso(reading.observedAt),
          dd: calmCodedDirection(reading),
          ff: inFeedUnit(reading.speedKt, 'm/s'),
          ddraf10: null,
          raf10: inFeedUnit(reading.gustKt, 'm/s'),
        }))
    )
  );
};

export const meteofranceRoutes: StandinRoute[] = [
  {
    service: 'meteofrance',
    path: /^\/public\/DPPaquetObs\/v2\/liste-stations$/,
    answer: behindApiKey(stationList),
  },
  {
    service: 'meteofrance',
    path: /^\/public\/DPPaquetObs\/v2\/paquet\/stations\/infrahoraire-6m$/,
    answer: behindApiKey(slotPackage),
  },
];
