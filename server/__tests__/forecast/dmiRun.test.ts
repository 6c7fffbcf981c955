import { forecastPointSchema } from '@livewind/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';

import { parseDmiRun } from '../../src/forecast/dmiRun';
import { UpstreamError } from '../../src/upstream/failure';

const PLACE = { lat: 56.01, lon: 8.14 };
const HOURS = [9, 10, 11].map((hour) =>
  new Date(Date.UTC(2026, 6, 4, hour)).toISOString()
);

const answerOf = (changes = {}) => {
  const { t, x, y, speeds, gusts, directions } = {
    t: HOURS,
    x: [8.151],
    y: [56.004],
    speeds: [5, 7.5, 10],
    gusts: [null, 10, 14],
    directions: [359.7, 22.5, 270],
    ...changes,
  };
  return JSON.stringify({
    type: 'Coverage',
    domain: { axes: { t: { values: t }, x: { values: x }, y: { values: y } } },
    ranges: {
      'wind-speed-10m': { values: speeds },
      'gust-wind-speed-10m': gusts && { values: gusts },
      'wind-dir-10m': directions && { values: directions },
    },
  });
};
const parse = (changes = {}) => parseDmiRun(answerOf(changes), PLACE);

it('gives knots for each hour at the grid point, with a missing gust as null', () => {
  expect(parse()).toEqual(
    [
      {
        validAt: '2026-07-04T09:00:00Z',
        speedKt: 9.72,
        gustKt: null,
        directionDeg: 0,
      },
      {
        validAt: '2026-07-04T10:00:00Z',
        speedKt: 14.58,
        gustKt: 19.44,
        directionDeg: 23,
      },
      {
        validAt: '2026-07-04T11:00:00Z',
        speedKt: 19.44,
        gustKt: 27.21,
        directionDeg: 270,
      },
    ].map((point) => ({ lat: 56.004, lon: 8.151, ...point }))
  );
});

it.each([null, '', '7', -1, 9999])(
  'leaves out an hour whose speed is %j',
  (speed) => {
    expect(
      parse({ speeds: [5, speed, 10] }).map(({ speedKt }) => speedKt)
    ).toEqual([9.72, 19.44]);
  }
);

it('keeps the speed when a gust or direction is missing or impossible', () => {
  expect(
    parse({ gusts: [4, 9999, null], directions: [null, 400, -1] })
  ).toMatchObject(Array(3).fill({ gustKt: null, directionDeg: null }));
  expect(parse({ gusts: undefined })).toHaveLength(3);
});

it('puts the hours in order', () => {
  expect(parse({ t: HOURS.toReversed() })[0]).toMatchObject({ speedKt: 19.44 });
});

it.each([
  [{ y: [56.1] }, 'another place'],
  [{ x: [56.004], y: [8.151] }, 'another place'],
  [{ speeds: [5, 6] }, 'one value for each hour'],
  [{ gusts: [5, 6, 7, 8] }, 'one value for each hour'],
  [{ x: [8.151, 8.18] }, 'malformed'],
  [{ directions: undefined }, 'malformed'],
  [{ t: HOURS.map((hour) => hour.replace('Z', '')) }, 'malformed'],
])('refuses %j', (changes, cause) => {
  expect(() => parse(changes)).toThrow(cause);
});

it('gives sound points or a clear error for any damaged answer', () => {
  const whole = answerOf();
  const splice = fc.tuple(
    fc.nat(whole.length),
    fc.nat(6),
    fc.constantFrom(
      '',
      '0',
      '9',
      '-',
      'e99',
      'e999',
      '.',
      ',',
      'null',
      '"',
      '[]',
      '{}',
      '\0'
    )
  );
  fc.assert(
    fc.property(fc.array(splice, { minLength: 1, maxLength: 2 }), (splices) => {
      const damaged = splices.reduce(
        (text, [at, cut, put]) =>
          text.slice(0, at) + put + text.slice(at + cut),
        whole
      );
      try {
        for (const point of parseDmiRun(damaged, PLACE))
          forecastPointSchema.parse(point);
      } catch (error) {
        expect(error).toBeInstanceOf(UpstreamError);
      }
    }),
    { numRuns: 3000 }
  );
});
