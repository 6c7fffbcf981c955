import {
  errorAnswerSchema,
  GEAR_LIMIT,
  type GearAnswer,
  gearAnswerSchema,
  gearEditSchema,
  gearRemovalSchema,
  type GearVersion,
  noLaterThan,
  toIso,
} from '@livewind/core';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';

import { Refusal } from '../../http/errors';
import { PackedAnswer, UNCHANGED } from '../../http/packedAnswer';
import type { Api, ServerParts } from '../../parts';
import { loadGear, saveGearChange } from '../../storage/gearStore';
import {
  refuseSignedOut,
  riderOf,
  SESSION_REFUSALS,
  SESSION_SECURITY,
} from './signedIn';

const STAMP_RULE = 'must be a time since 1970, such as 2026-07-04T12:00:00Z';

/** Clients may write their own offset, whose plus sign turns into a space in a query. */
const stampSchema = z
  .string(STAMP_RULE)
  .overwrite((stamp) => stamp.replace(/ (?=\d\d:\d\d$)/, '+'))
  .check(z.iso.datetime({ offset: true, error: STAMP_RULE }))
  .refine((stamp) => Date.parse(stamp) >= 0, STAMP_RULE);

/** Every device polls the list, so one that tombstones have made long is worth compressing. */
const LONGEST_PLAIN_LIST = GEAR_LIMIT;

const ANSWERS = { 200: gearAnswerSchema, ...SESSION_REFUSALS };

export const gearRoutes = (api: Api, { db }: ServerParts): void => {
  const sendList = async (
    request: FastifyRequest,
    reply: FastifyReply
  ): Promise<void> => {
    const list: GearAnswer = { items: await loadGear(db, riderOf(request).id) };
    if (list.items.length <= LONGEST_PLAIN_LIST) return reply.send(list);
    const json = Buffer.from(JSON.stringify(list));
    return new PackedAnswer(json, 'quick').send(request, reply);
  };

  const save = async (
    change: GearVersion,
    request: FastifyRequest
  ): Promise<void> => {
    const verdict = await saveGearChange(
      db,
      riderOf(request).id,
      noLaterThan(change, Date.now())
    );
    if (verdict === 'overLimit')
      throw new Refusal(409, 'gear_limit', `Limit of ${GEAR_LIMIT} sizes`);
    if (!verdict) refuseSignedOut();
  };

  api.get(
    '/me/gear',
    {
      schema: {
        summary: "The user's gear",
        security: SESSION_SECURITY,
        response: { ...ANSWERS, ...UNCHANGED },
      },
    },
    sendList
  );

  api.put(
    '/me/gear',
    {
      schema: {
        summary: 'Adds or edits an item, unless a later change has won',
        security: SESSION_SECURITY,
        body: gearEditSchema.extend({
          updatedAt: stampSchema,
          deleted: z
            .literal(false, 'to delete an item, use DELETE /me/gear')
            .optional(),
        }),
        response: {
          ...ANSWERS,
          400: errorAnswerSchema,
          409: errorAnswerSchema,
        },
      },
    },
    async (request, reply) => {
      await save({ ...request.body, deleted: false }, request);
      return sendList(request, reply);
    }
  );

  api.delete(
    '/me/gear',
    {
      schema: {
        summary: 'Leaves a tombstone, unless a later change has won',
        security: SESSION_SECURITY,
        querystring: gearRemovalSchema.extend({
          updatedAt: stampSchema.optional().describe('Now, when left out'),
        }),
        response: { ...ANSWERS, 400: errorAnswerSchema },
      },
    },
    async (request, reply) => {
      const { id, updatedAt = toIso(Date.now()) } = request.query;
      await save({ id, updatedAt, deleted: true }, request);
      return sendList(request, reply);
    }
  );
};
