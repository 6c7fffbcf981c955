import { expect, it } from 'vitest';

import { parseArsoHistory, parseArsoLatest } from '../../src/feeds/arso';
import { FIXTURE_WIND } from './expectedWind';
import { arsoFile, arsoRecord } from './fixtures';

const parse = (...records) => parseArsoLatest(arsoFile(...records));
const at = (time) => Date.parse(`2026-07-14T${time}:00Z`);

it("reads the interval's means, the UTC time and a name with references", () => {
  const id = 'arso-POMOL_CRN-ELI';
  expect(parse(arsoRecord())).toEqual({
    stations: [
      {
        id,
        name: 'Pomol Črni & Beli',
        lat: 45.55,
        lon: 13.72,
        elevation: -1,
        cadenceMin: 10,
        country: 'SI',
      },
    ],
    measurements: [
      {
        stationId: id,
        observedAt: at('08:40'),
        ...FIXTURE_WIND,
        directionDeg: 65,
      },
    ],
  });
});

it('knows a half-hourly station', () => {
  expect(
    parse(arsoRecord({ domain_meteosiType: 'SI_RNSTATION' })).stations
  ).toMatchObject([{ cadenceMin: 30 }]);
});

it.each([
  [
    'empty elements as missing',
    { ffmax_val: '', ddavg_val: '' },
    { gustKt: null, directionDeg: null },
  ],
  ['0 as north', { ddavg_val: '0' }, { directionDeg: 0 }],
  [
    'a padded hour',
    { valid_UTC: '14.07.2026 08:40 UTC' },
    { observedAt: at('08:40') },
  ],
  [
    'midnight',
    { valid_UTC: '14.07.2026 0:00 UTC' },
    { observedAt: at('00:00') },
  ],
  [
    'the unit that is named',
    { ffavg_var_unit: 'km/h', ffavg_val: '36' },
    FIXTURE_WIND,
  ],
])('reads %s', (_, changes, wind) => {
  expect(parse(arsoRecord(changes)).measurements).toMatchObject([wind]);
});

it.each([
  [
    'a gust of 0 and no mean',
    { ffavg_val: '', ffmax_val: '0', ddavg_val: '0' },
  ],
  ['a day that does not exist', { valid_UTC: '31.02.2026 8:40 UTC' }],
  ['an unknown unit', { ffavg_var_unit: 'bft' }],
  ['an id that is not safe in a URL', { domain_meteosiId: '../x_' }],
  ['no latitude', { domain_lat: '' }],
  ['broken markup', { ffavg_val: '1<0' }],
])('leaves out a record with %s, and only that record', (_, changes) => {
  const bad = arsoRecord({ domain_meteosiId: 'DRUGA_', ...changes });
  expect(parse(bad, arsoRecord()).measurements).toMatchObject([
    { stationId: 'arso-POMOL_CRN-ELI' },
  ]);
});

it('accepts a partial file in which no station has wind', () => {
  expect(parse(arsoRecord({ ffavg_val: '' })).measurements).toEqual([]);
});

it('refuses a newest file that is cut off', () => {
  expect(() =>
    parseArsoLatest(arsoFile(arsoRecord(), arsoRecord()).slice(0, -30))
  ).toThrow('truncated');
});

it('reads the complete and recent records at the start of a history file', () => {
  const records = ['8:40', '8:30', '6:00', '8:20'].map((time) =>
    arsoRecord({ valid_UTC: `14.07.2026 ${time} UTC` })
  );
  const start = arsoFile(...records)
    .replaceAll('><', '>\n  <')
    .slice(0, -40);
  expect(parseArsoHistory(start, at('07:00')).measurements).toMatchObject([
    { observedAt: at('08:40') },
    { observedAt: at('08:30') },
  ]);
});
