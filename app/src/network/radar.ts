import {
  type PictureName,
  pictureListOf,
  radarAnswerSchema,
  type RadarId,
} from '@livewind/core';

import { SERVER_URL } from '@config/server';

import { serverClient } from './client';

export const radarTileTemplate = (pictures: readonly PictureName[]): string =>
  `${SERVER_URL}/radar/{z}/{x}/{y}.png?at=${pictureListOf(pictures)}`;

/**
 * The time of an area's picture, or null when it has none. Google's tile overlay reports no errors, so one tile is
 * tried here.
 */
export const fetchPictureTime = async (
  area: RadarId,
  signal: AbortSignal
): Promise<string | null> => {
  const { data } = await serverClient.get('/radar', {
    params: { area },
    signal,
  });
  const picture = radarAnswerSchema
    .parse(data)
    .areas.find(({ id }) => id === area);
  if (!picture) return null;
  await serverClient.head(`/radar/0/0/0.png?at=${pictureListOf([picture])}`, {
    signal,
  });
  return picture.at;
};
