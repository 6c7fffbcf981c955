import {
  CHART_MINUTES,
  DAY,
  errorAnswerSchema,
  mergeReadings,
  MINUTE,
  type ReadingsAnswer,
  readingsAnswerSchema,
} from '@livewind/core';
import { z } from 'zod';

import { AnswerCache } from '../http/answerCache';
import { PackedAnswer, UNCHANGED } from '../http/packedAnswer';
import { HELD_HISTORY } from '../live/liveIndex';
import { recentWindOf } from '../live/recentWind';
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
          ...UNCHANGED,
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
      const span = request.query.minutes * MINUTE;
      const recent = recentWindOf(history, span, now);

      if (span > HELD_HISTORY) {
        const stored = await loadHistory(db, id, now - span);
        const readings = mergeReadings(recent.readings, stored);
        const answer = new PackedAnswer(
          write({ ...recent, readings }),
          'quick'
        );
        return answer.send(request, reply);
      }
      return answers
        .get(`${id} ${span}`, recent, () => write(recent))
        .send(request, reply);
    }
  );
};
