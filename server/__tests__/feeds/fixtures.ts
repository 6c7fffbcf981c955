// Made-up answers in the feeds' formats.
export const NOON = Date.parse('2026-07-14T12:00:00Z');

export const meteofranceList = [
  'Id_station;Id_omm;Nom_usuel;Latitude;Longitude;Altitude;Date_ouverture;Pack',
  '06900001;;CAP DU VENT_SAPC;43.5;7.1;81;2001-01-01;RADOME',
  '11900001;07600;ÉTANG BLEU;42.9;3.0;;2001-01-01;ETENDU',
  '',
].join('\r\n');

export const meteofranceRow = (changes = {}) => ({
  lat: 43.5,
  lon: 7.1,
  geo_id_insee: '06900001',
  reference_time: '2026-07-14T12:03:06Z',
  validity_time: '2026-07-14T12:00:00Z',
  t: 297.85,
  dd: 320,
  ff: 10,
  ddraf10: null,
  raf10: 15,
  ...changes,
});

export const dmiCollection = (features, timeStamp = '2026-07-14T12:05:00Z') =>
  JSON.stringify({ type: 'FeatureCollection', features, timeStamp });

const dmiFeature = (properties, coordinates = [8.14, 56.01]) => ({
  type: 'Feature',
  geometry: coordinates && { type: 'Point', coordinates },
  properties: { stationId: '06900', ...properties },
});

export const dmiValue = (value, changes = {}, coordinates = undefined) =>
  dmiFeature(
    {
      value,
      observed: '2026-07-14T12:00:00Z',
      created: '2026-07-14T12:01:02.1234Z',
      ...changes,
    },
    coordinates
  );

export const dmiList = dmiCollection([
  dmiFeature({ name: 'Gamle Fyr', validTo: '1999-01-01T00:00:00Z' }, [8, 56]),
  dmiFeature({ name: 'Vestmolen Fyr ', stationHeight: 3, validTo: null }),
  dmiFeature({ name: 'Midterste Fyr', validTo: '2019-01-01T00:00:00Z' }),
]);

const elements = (values) =>
  Object.entries(values)
    .map(([name, text]) =>
      text === '' ? `<${name}/>` : `<${name}>${text}</${name}>`
    )
    .join('');

export const arsoRecord = (changes = {}) =>
  `<metData><webcam view-direction="n">a.jpg</webcam>${elements({
    domain_longTitle: 'Pomol &#268;rni &amp; Beli',
    domain_meteosiId: 'POMOL_CRN-ELI_',
    domain_meteosiType: 'SI_RNSTATION_B',
    domain_lat: '45.55',
    domain_lon: '13.72',
    domain_altitude: '-1',
    valid: '14.07.2026 10:40 CEST',
    valid_UTC: '14.07.2026 8:40 UTC',
    dd_val: '10',
    ddavg_val: '65',
    ddavg_shortText: 'S',
    ff_val: '3',
    ffavg_var_unit: 'm/s',
    ffavg_val: '10',
    ffavg_val_kmh: '36',
    ffmax_var_unit: 'm/s',
    ffmax_val: '15',
    ...changes,
  })}</metData>`;

export const arsoFile = (...records) =>
  `<?xml version="1.0" encoding="UTF-8"?><data id="MeteoSI_WebMet_observationAms_xml"><language>sl</language>${records.join('')}</data>`;

export const dhmzTown = ({
  name = 'Sv. Đurđ na pučini - svjetionik',
  lat = ' 43.508',
  speed = ' 10',
  point = 'NE',
} = {}) => `<Grad autom="0">
<GradIme>${name}</GradIme>
<Lat>${lat}</Lat>
<Lon>16.426 </Lon>
<Podatci>
<Tlak>850.1*</Tlak>
<VjetarSmjer>${point}</VjetarSmjer>
<VjetarBrzina>${speed}</VjetarBrzina>
</Podatci>
</Grad>`;

export const dhmzFile = (towns, date = '14.07.2026', hour = '14') =>
  `<?xml version="1.0" encoding="UTF-8"?>
<Hrvatska>
<DatumTermin>
<Datum>${date}</Datum>
<Termin>${hour}</Termin>
</DatumTermin>
${towns.join('\n')}
</Hrvatska>
`;

export const openwindmapStation = (changes = {}, wind = {}) => ({
  id: 9001,
  meta: { name: ' "Plage  Nord" ' },
  location: { latitude: 42.94, longitude: 3.04, success: true },
  measurements: {
    date: '2026-07-14T11:57:04.000Z',
    wind_heading: 22.5,
    wind_speed_avg: 36,
    wind_speed_max: 54,
    wind_speed_min: 18,
    ...wind,
  },
  status: { date: '2026-07-14T12:00:00.000Z', state: 'on' },
  ...changes,
});

export const openwindmapArchive = (...data) =>
  JSON.stringify({
    legend: [
      'time',
      'latitude',
      'longitude',
      'wind_speed_min',
      'wind_speed_avg',
      'wind_speed_max',
      'wind_heading',
      'pressure',
    ],
    data,
  });
