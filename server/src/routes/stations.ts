import {
  errorAnswerSchema,
  isActive,
  type ReportingStation,
  staleAtOf,
  stationAnswerSchema,
  stationsAnswerSchema,
  toIso,
} from '@livewind/core';

import { AnswerCache } from '../http/answerCache';
import { UNCHANGED } from '../http/packedAnswer';
import type { LiveStation } from '../live/liveIndex';
import type { Routes } from '../parts';
import { boxQuerySchema } from './boxQuery';
import { knownStation, stationPathSchema } from './knownStation';

const reportOf = (
  { station, latest }: LiveStation,
  active: boolean
): ReportingStation => ({ ...station, active, latest });

const listItems = new WeakMap<LiveStation, Buffer>();

/** A station's JSON with a leading comma, written once per reading for every box that holds it. */
const listItemOf = (live: LiveStation): Buffer => {
  let item = listItems.get(live);
  if (!item) {
    item = Buffer.from(`,${JSON.stringify(reportOf(live, true))}`);
    listItems.set(live, item);
  }
  return item;
};

const writeList = (stations: readonly LiveStation[], demo: boolean): Buffer =>
  Buffer.concat([
    Buffer.from('{"stations":['),
    ...stations.map((live, n) =>
      n === 0 ? listItemOf(live).subarray(1) : listItemOf(live)
    ),
    Buffer.from(demo ? '],"demo":true}' : ']}'),
  ]);

export const stationRoutes: Routes = (api, { index, demo }) => {
  const answers = new AnswerCache();

  api.get(
    '/stations',
    {
      schema: {
        summary: 'The active stations, each with its newest reading',
        querystring: boxQuerySchema,
        response: {
          200: stationsAnswerSchema,
          ...UNCHANGED,
          400: errorAnswerSchema,
        },
      },
    },
    (request, reply) => {
      const { bbox } = request.query;
      const now = Date.now();
      return answers
        .get(request.url, index.activeStations(now), () =>
          writeList(index.activeIn(bbox, now), demo)
        )
        .send(request, reply);
    }
  );

  api.get(
    '/stations/:id',
    {
      schema: {
        summary: 'One station, active or not',
        params: stationPathSchema,
        response: { 200: stationAnswerSchema, 404: errorAnswerSchema },
      },
    },
    (request, reply) => {
      const live = knownStation(index, request.params.id);
      reply.header('cache-control', 'no-cache').send({
        ...reportOf(live, isActive(live.latest, Date.now())),
        staleAt: toIso(staleAtOf(live.latest)),
        ...(demo && { demo }),
      });
    }
  );
};
