import { expect, it } from 'vitest';

import {
  parseOpenwindmapArchive,
  parseOpenwindmapLive,
} from '../../src/feeds/openwindmap';
import { FIXTURE_WIND } from './expectedWind';
import { openwindmapArchive, openwindmapStation } from './fixtures';

const parse = (...data) => parseOpenwindmapLive(JSON.stringify({ data }));
const measurement = {
  stationId: 'openwindmap-9001',
  observedAt: Date.parse('2026-07-14T11:57:04Z'),
  ...FIXTURE_WIND,
  directionDeg: 22.5,
};

it('reads km/h at the time of the reading, not of the last radio contact', () => {
  expect(parse(openwindmapStation())).toEqual({
    stations: [
      {
        id: 'openwindmap-9001',
        name: 'Plage Nord',
        lat: 42.94,
        lon: 3.04,
        elevation: null,
        cadenceMin: 5,
        country: null,
      },
    ],
    measurements: [measurement],
  });
});

it('keeps 0 as north, and a mean without a maximum', () => {
  expect(
    parse(openwindmapStation({}, { wind_heading: 0, wind_speed_max: null }))
      .measurements
  ).toMatchObject([{ directionDeg: 0, gustKt: null }]);
});

it.each([{ name: ' ' }, { name: null }, undefined])(
  'names a station with the meta %o by its id',
  (meta) => {
    expect(parse(openwindmapStation({ meta })).stations).toMatchObject([
      { name: 'OpenWindMap 9001' },
    ]);
  }
);

it.each([
  [
    'an untrusted position',
    { location: { latitude: 43, longitude: 3, success: false } },
    {},
  ],
  [
    'the position 0, 0',
    { location: { latitude: 0, longitude: 0, success: true } },
    {},
  ],
  [
    'a null position',
    { location: { latitude: null, longitude: null, success: true } },
    {},
  ],
  ['no latitude key', { location: { success: true } }, {}],
  ['an id that is text', { id: '../1' }, {}],
  ['no date', {}, { date: null }],
  ['a date and no wind', {}, { wind_speed_avg: null }],
])(
  'leaves out a station with %s, and only that station',
  (_, changes, wind) => {
    expect(
      parse(
        openwindmapStation({ id: 2, ...changes }, wind),
        openwindmapStation()
      ).measurements
    ).toEqual([measurement]);
  }
);

it('reads the good rows of an archive', () => {
  const archive = openwindmapArchive(
    ['2026-07-14T11:47:04.000Z', 42.94, 18, 36, 54, 22.5, null],
    ['2026-07-14T11:52:04.000Z', 42.94, 3.04, null, null, null, null, null],
    ['2026-07-14T11:57:04.000Z', 42.94, 3.04, 18, 36, 54, 22.5, null],
    null
  );
  expect(parseOpenwindmapArchive(archive, '9001').measurements).toEqual([
    measurement,
  ]);
});

it('accepts the empty archive of a silent station', () => {
  expect(
    parseOpenwindmapArchive(openwindmapArchive(), '9001').measurements
  ).toEqual([]);
});
