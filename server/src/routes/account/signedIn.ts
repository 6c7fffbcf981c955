import { errorAnswerSchema, type User } from '@livewind/core';
import type { FastifyRequest } from 'fastify';

import { Refusal } from '../../http/errors';
import type { Api } from '../../parts';
import { resumeSession } from '../../storage/sessionStore';
import type { Db } from '../../storage/tables';

/** For the description of a route that takes a session's token. */
export const SESSION_SECURITY = [{ session: [] }];
export const SESSION_REFUSALS = {
  401: errorAnswerSchema,
  503: errorAnswerSchema,
};

export const refuseSignedOut = (): never => {
  throw new Refusal(401, 'signed_out', 'Sign in to do this.');
};

export const sessionTokenOf = ({ headers }: FastifyRequest): string =>
  /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1] ??
  refuseSignedOut();

/** Guards every route of `api`, before any body is read. */
export const requireSession = (api: Api, db: Db): void => {
  api.decorateRequest('rider', null);
  api.addHook('onRequest', async (request) => {
    const user = await resumeSession(db, sessionTokenOf(request), Date.now());
    request.setDecorator('rider', user ?? refuseSignedOut());
  });
};

export const riderOf = (request: FastifyRequest): User =>
  request.getDecorator<User>('rider');
