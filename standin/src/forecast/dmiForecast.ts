import { HOUR, MINUTE, type Position } from '@livewind/core';

import { type MadeUpWind, madeUpWindAt } from '../madeUp/wind';
import {
  jsonAnswer,
  type StandinAnswer,
  type StandinRequest,
  type StandinRoute,
} from '../route';
import { inFeedUnit } from '../stations';

const RUN_EVERY = 3 * HOUR;
const READY_AFTER = 2.5 * HOUR;
const STEPS = 61;
const GRID_DEGREES = 0.02;
/** Averaging over these evens out the flutter, and makes the forecast run a little early. */
const SAMPLED_MINUTES = [0, 8, 16, 24, 32, 40];
const POINT = /^POINT\((-?[\d.]+) (-?[\d.]+)\)$/;

/** The made-up wind as a model would have it: smoother, a little weaker and a little veered. */
const modelledWindAt = (place: Position, time: number): MadeUpWind => {
  const winds = SAMPLED_MINUTES.map((minutes) =>
    madeUpWindAt(place, time + minutes * MINUTE)
  );
  const meanOf = (field: 'speedKt' | 'gustKt'): number =>
    winds.reduce((sum, wind) => sum + wind[field], 0) / winds.length;
  return {
    speedKt: meanOf('speedKt') * 0.9,
    gustKt: meanOf('gustKt') * 0.95,
    directionDeg: (winds[0].directionDeg + 10) % 360,
  };
};

const PARAMETERS = new Map<
  string,
  (wind: MadeUpWind, step: number) => number | null
>([
  ['wind-speed-10m', ({ speedKt }) => inFeedUnit(speedKt, 'm/s')],
  ['wind-dir-10m', ({ directionDeg }) => Number(directionDeg.toFixed(5))],
  // A gust is the highest of the hour before, which a run's first step does not have.
  [
    'gust-wind-speed-10m',
    ({ gustKt }, step) => (step === 0 ? null : inFeedUnit(gustKt, 'm/s')),
  ],
]);

const onGrid = (degrees: string): number =>
  Math.round(Number(degrees) / GRID_DEGREES) * GRID_DEGREES;

const answerPosition = ({ url, now }: StandinRequest): StandinAnswer => {
  const point = POINT.exec(url.searchParams.get('coords') ?? '');
  const names = (url.searchParams.get('parameter-name') ?? '').split(',');
  if (
    !point ||
    url.search.includes('+') ||
    url.searchParams.get('crs') !== 'crs84' ||
    !names.every((name) => PARAMETERS.has(name))
  )
    return jsonAnswer({ status: 400, error: 'Bad Request' }, 400);

  const [lon, lat] = point.slice(1).map(onGrid);
  const runAt = Math.floor((now - READY_AFTER) / RUN_EVERY) * RUN_EVERY;
  const times = Array.from({ length: STEPS }, (_, step) => runAt + step * HOUR);
  const winds = times.map((time) => modelledWindAt({ lat, lon }, time));
  const byName = (valueOf: (name: string) => object): object =>
    Object.fromEntries(names.map((name) => [name, valueOf(name)]));
  return jsonAnswer({
    type: 'Coverage',
    title: { en: 'Grid Feature' },
    domain: {
      type: 'Domain',
      domainType: 'Grid',
      axes: {
        t: { values: times.map((time) => new Date(time).toISOString()) },
        x: { values: [lon], bounds: [lon, lon] },
        y: { values: [lat], bounds: [lat, lat] },
      },
    },
    parameters: byName((name) => ({
      type: 'Parameter',
      observedProperty: { label: { en: name } },
    })),
    ranges: byName((name) => ({
      type: 'NdArray',
      dataType: 'float',
      axisNames: ['t', 'y', 'x'],
      shape: [STEPS, 1, 1],
      values: winds.map(PARAMETERS.get(name)!),
    })),
  });
};

export const dmiForecastRoutes: StandinRoute[] = [
  {
    service: 'forecast',
    path: /^\/v1\/forecastedr\/collections\/harmonie_dini_sf\/position$/,
    answer: answerPosition,
  },
];
