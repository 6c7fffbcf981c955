import { expect, it } from 'vitest';

import { parseDhmz } from '../../src/feeds/dhmz';
import { FIXTURE_WIND } from './expectedWind';
import { dhmzFile, dhmzTown, NOON } from './fixtures';

const parse = (...towns) => parseDhmz(dhmzFile(towns), NOON);

it('reads padded values, and makes an id of the name', () => {
  const id = 'dhmz-sv-durd-na-pucini-svjetionik';
  expect(parse(dhmzTown())).toEqual({
    stations: [
      {
        id,
        name: 'Sv. Đurđ na pučini - svjetionik',
        lat: 43.508,
        lon: 16.426,
        elevation: null,
        cadenceMin: 60,
        country: 'HR',
      },
    ],
    measurements: [
      {
        stationId: id,
        observedAt: NOON,
        speedKt: FIXTURE_WIND.speedKt,
        gustKt: null,
        directionDeg: 45,
      },
    ],
  });
});

it.each([
  ['N', 0],
  ['S', 180],
  [' NW ', 315],
  ['NNE', 22.5],
  ['C', null],
  ['-', null],
  ['', null],
])('reads the direction "%s" as %s', (point, directionDeg) => {
  expect(parse(dhmzTown({ point })).measurements).toMatchObject([
    { directionDeg },
  ]);
});

it.each([
  { speed: '-' },
  { speed: '' },
  { lat: '-' },
  { name: '?' },
  { name: '<b' },
])('leaves out a town with %o, and only that town', (changes) => {
  expect(
    parse(dhmzTown(changes), dhmzTown({ name: 'Rt' })).stations
  ).toMatchObject([{ id: 'dhmz-rt' }]);
});

it.each([
  ['winter', '06.01.2027', '8', '2027-01-06T07:10Z', '2027-01-06T07:00Z'],
  [
    'midnight as 00',
    '15.07.2026',
    '00',
    '2026-07-14T22:10Z',
    '2026-07-14T22:00Z',
  ],
  [
    'midnight as 24',
    '14.07.2026',
    '24',
    '2026-07-14T22:10Z',
    '2026-07-14T22:00Z',
  ],
  [
    'the last hour of winter time',
    '29.03.2026',
    '01',
    '2026-03-29T01:05Z',
    '2026-03-29T00:00Z',
  ],
  [
    'the first hour of summer time',
    '29.03.2026',
    '03',
    '2026-03-29T01:10Z',
    '2026-03-29T01:00Z',
  ],
  [
    "October's first 02",
    '25.10.2026',
    '02',
    '2026-10-25T00:59Z',
    '2026-10-25T00:00Z',
  ],
  [
    "October's second 02",
    '25.10.2026',
    '02',
    '2026-10-25T01:10Z',
    '2026-10-25T01:00Z',
  ],
  [
    'the hour after it',
    '25.10.2026',
    '03',
    '2026-10-25T02:10Z',
    '2026-10-25T02:00Z',
  ],
  [
    'a file that is days old',
    '01.07.2026',
    '14',
    '2026-07-14T12:00Z',
    '2026-07-01T12:00Z',
  ],
])('dates %s', (_, date, hour, now, observed) => {
  expect(
    parseDhmz(dhmzFile([dhmzTown()], date, hour), Date.parse(now)).measurements
  ).toMatchObject([{ observedAt: Date.parse(observed) }]);
});

it.each([
  ['14.07.2026', ''],
  ['14.07.2026', '25'],
  ['31.06.2026', '14'],
  ['', '14'],
])('never guesses the time of a file dated "%s" "%s"', (date, hour) => {
  expect(() => parseDhmz(dhmzFile([dhmzTown()], date, hour), NOON)).toThrow(
    'no readable date'
  );
});
