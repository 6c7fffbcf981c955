import {
  type ForecastPoint,
  HOUR,
  type Reading,
  replayFramesOf,
  timelineOf,
  toIso,
} from '@livewind/core';
import { type AxiosAdapter, AxiosError } from 'axios';

import { serverClient } from '@network/client';

import { NOON } from './coast';

/** 6 kt at ten o'clock, and 6 more each hour. */
const RISING_FORECAST = [0, 1, 2, 3, 4].map((hour) => ({
  lat: 55.6,
  lon: 12.6,
  validAt: toIso(NOON + (hour - 2) * HOUR),
  speedKt: 6 + 6 * hour,
  gustKt: null,
  directionDeg: 90,
}));

/** Adds /replay and /forecast to a started wind server. Null fails the request. */
export const addReplayRoutes = (histories: Reading[][]) => {
  const routes = {
    histories: histories as Reading[][] | null,
    points: RISING_FORECAST as ForecastPoint[] | null,
    forecastDelay: 0,
    asked: [] as string[],
  };
  const answers: Record<string, () => Promise<object | null>> = {
    '/replay': async () =>
      routes.histories && {
        frames: replayFramesOf(routes.histories.map(timelineOf), Date.now()),
      },
    '/forecast': async () => {
      await new Promise((resolve) => setTimeout(resolve, routes.forecastDelay));
      return routes.points && { points: routes.points };
    },
  };
  const others = serverClient.defaults.adapter as AxiosAdapter;
  serverClient.defaults.adapter = async (config) => {
    const answer = answers[config.url ?? ''];
    if (!answer) return others(config);
    routes.asked.push(serverClient.getUri({ ...config, baseURL: '' }));
    const data = await answer();
    if (!data) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK);
    return { data, status: 200, statusText: 'OK', headers: {}, config };
  };
  return routes;
};
