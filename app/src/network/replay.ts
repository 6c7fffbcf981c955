import {
  forecastAnswerSchema,
  type ForecastPoint,
  replayAnswerSchema,
  type ReplayFrame,
} from '@livewind/core';

import { serverClient } from './client';

/** With no box: the server never learns where the rider looks, and panning needs no network. */
export const fetchFrames = async (
  signal: AbortSignal
): Promise<ReplayFrame[]> =>
  replayAnswerSchema.parse((await serverClient.get('/replay', { signal })).data)
    .frames;

export const fetchExpectedWind = async (
  stationId: string,
  signal: AbortSignal
): Promise<ForecastPoint[]> => {
  const { data } = await serverClient.get('/forecast', {
    params: { stationId },
    signal,
  });
  return forecastAnswerSchema.parse(data).points;
};
