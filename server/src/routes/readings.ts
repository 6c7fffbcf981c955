import {
  CHART_MINUTES,
  DAY,
  errorAnswerSchema,
  mergeReadings,
  MINUTE,
  type Reading,
  type ReadingsAnswer,
  readingsAnswerSchema,
  timeOf,
  trendOf,
} from '@livewind/core';
import { z } from 'zod';

import { AnswerCache } from '../http/answerCache';
import { PackedAnswer } from '../http/packedAnswer';
import { HELD_HISTORY } from '../live/liveIndex';
import type { Routes } from '../parts';
import { loadHistory } from '../storage/windStore';
import { knownStation, stationPathSchema } from './knownStation';

const MOST_MINUTES = DAY / MINUTE;
const MINUTES_RULE = `it must be a whole number from 1 to ${MOST_MINUTES}`;

const windowQuerySchema = z.object({
  minutes: z.coerce
    .number(MINUTES_RULE)
    .int(MINUTES_RULE)
    .min(1, MINUTES_RULE)
    .max(MOST_MINUTES, MINUTES_RULE)
    .default(CHART_MINUTES),
});

const readingsSince = (history: readonly Reading[], since: number): Reading[] =>
  history.slice(history.findLastIndex((each) => timeOf(each) < since) + 1);

const write = (answer: ReadingsAnswer): Buffer =>
  Buffer.from(JSON.stringify(answer));

export const readingRoutes: Routes = (api, { index, db }) => {
  const answers = new AnswerCache();

  api.get(
    '/stations/:id/readings',
    {
      schema: {
        summary: "A station's last readings, with the trend of two hours",
        params: stationPathSchema,
        querystring: windowQuerySchema,
        response: {
          200: readingsAnswerSchema,
          400: errorAnswerSchema,
          404: errorAnswerSchema,
          503: errorAnswerSchema,
        },
      },
    },
    async (request, reply) => {
      const { id } = request.params;
      const { history } = knownStation(index, id);
      const now = Date.now();
      const since = now - request.query.minutes * MINUTE;
      const held = readingsSince(history, since);
      const trend = trendOf(history, now).word;

      if (now - since > HELD_HISTORY) {
        const readings = mergeReadings(held, await loadHistory(db, id, since));
        const answer = new PackedAnswer(write({ readings, trend }), 'quick');
        return answer.send(request, reply);
      }
      return answers
        .get(`${id} ${held.length} ${trend}`, history, () =>
          write({ readings: held, trend })
        )
        .send(request, reply);
    }
  );
};
