import { expect, it } from 'vitest';

import { parseDmiList, parseDmiWind } from '../../src/feeds/dmi';
import { FIXTURE_WIND } from './expectedWind';
import { dmiCollection, dmiList, dmiValue, NOON } from './fixtures';

const parse = ({
  speeds = [dmiValue(10)],
  gusts = [dmiValue(15)],
  directions = [dmiValue(280)],
} = {}) =>
  parseDmiWind(
    {
      speeds: dmiCollection(speeds),
      gusts: dmiCollection(gusts),
      directions: dmiCollection(directions),
    },
    parseDmiList(dmiList)
  );
const earlier = dmiValue(12, { observed: '2026-07-14T11:50:00Z' });
const justStored = { created: '2026-07-14T12:04:59Z' };

it("joins the three answers under the station's current name", () => {
  expect(
    parse({
      gusts: [earlier, dmiValue(15), dmiValue(30, { stationId: '06901' })],
    })
  ).toEqual({
    stations: [
      {
        id: 'dmi-06900',
        name: 'Vestmolen Fyr',
        lat: 56.01,
        lon: 8.14,
        elevation: 3,
        cadenceMin: 10,
        country: 'DK',
      },
    ],
    measurements: [
      {
        stationId: 'dmi-06900',
        observedAt: NOON,
        ...FIXTURE_WIND,
        directionDeg: 280,
      },
    ],
  });
});

it('takes a direction of 0 for calm', () => {
  expect(parse({ directions: [dmiValue(0)] }).measurements).toMatchObject([
    { directionDeg: null },
  ]);
});

it.each(['gusts', 'directions'])(
  'holds back a reading whose %s are still being stored',
  (late) => {
    expect(
      parse({ speeds: [dmiValue(10, justStored)], [late]: [earlier] })
        .measurements
    ).toEqual([]);
  }
);

it('gives a reading whose gust never came', () => {
  expect(parse({ gusts: [earlier] }).measurements).toMatchObject([
    { gustKt: null },
  ]);
});

it('does not wait for the gust of a station that measures none', () => {
  expect(
    parse({
      speeds: [dmiValue(10, justStored)],
      gusts: [dmiValue(15, { stationId: '06901' })],
    }).measurements
  ).toMatchObject([{ gustKt: null }]);
});

it.each(['speeds', 'gusts', 'directions'])(
  'fails on an answer with no %s',
  (kind) => {
    expect(() => parse({ [kind]: [] })).toThrow('no rows');
  }
);

it('fails on a full page, which may have been cut', () => {
  expect(() => parse({ gusts: Array(10_000).fill(0) })).toThrow('one page');
});

it.each([
  ['Greenland', [-51.7, 64.2]],
  ['the Faroes', [-6.8, 62]],
  ['a North Sea platform', [4.8, 55.7]],
  ['a station with no position anywhere', null],
])('leaves out %s', (_, coordinates) => {
  const speeds = [
    dmiValue(10, { stationId: '06011' }, coordinates),
    dmiValue(10),
    dmiValue('strong'),
  ];
  expect(parse({ speeds }).measurements).toMatchObject([
    { stationId: 'dmi-06900' },
  ]);
});

it('completes a value from the list, and a station that the list lacks from its value', () => {
  const speeds = [dmiValue(10, {}, null), dmiValue(10, { stationId: '06901' })];
  expect(parse({ speeds }).stations).toMatchObject([
    { lat: 56.01 },
    { name: 'DMI 06901', elevation: null },
  ]);
});
