import {
  errorAnswerSchema,
  type ReplayAnswer,
  replayAnswerSchema,
  replayFramesOf,
  SECOND,
  type Timeline,
  timelineOf,
} from '@livewind/core';

import { AnswerCache } from '../http/answerCache';
import { UNCHANGED } from '../http/packedAnswer';
import type { LiveStation } from '../live/liveIndex';
import type { Routes } from '../parts';
import { boxQuerySchema } from './boxQuery';

/** Requests this close together get the same frames, unless a reading came between them. */
const SHARED_FOR = SECOND;

const timelines = new WeakMap<LiveStation, Timeline>();

const keptTimelineOf = (live: LiveStation): Timeline => {
  let timeline = timelines.get(live);
  if (!timeline) {
    timeline = timelineOf(live.history);
    timelines.set(live, timeline);
  }
  return timeline;
};

const writeFrames = (stations: readonly LiveStation[], now: number): Buffer =>
  Buffer.from(
    JSON.stringify({
      frames: replayFramesOf(stations.map(keptTimelineOf), now),
    } satisfies ReplayAnswer)
  );

export const replayRoutes: Routes = (api, { index }) => {
  const answers = new AnswerCache();
  let moment: { at: number; stations: readonly LiveStation[] } | undefined;

  api.get(
    '/replay',
    {
      schema: {
        summary: 'The map every 10 minutes, from 110 minutes ago to now',
        querystring: boxQuerySchema,
        response: {
          200: replayAnswerSchema,
          ...UNCHANGED,
          400: errorAnswerSchema,
        },
      },
    },
    (request, reply) => {
      const { bbox } = request.query;
      const now = Date.now();
      const stations = index.activeStations(now);
      if (
        moment?.stations !== stations ||
        now < moment.at ||
        now >= moment.at + SHARED_FOR
      )
        moment = { at: now, stations };
      return answers
        .get(request.url, moment, () =>
          writeFrames(index.activeIn(bbox, now), now)
        )
        .send(request, reply);
    }
  );
};
