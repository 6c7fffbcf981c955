import {
  errorAnswerSchema,
  homeRequestSchema,
  userSchema,
} from '@livewind/core';
import { z } from 'zod';

import type { AppleGrants } from '../../accounts/appleGrants';
import type { Api, ServerParts } from '../../parts';
import { deleteUser, saveHome } from '../../storage/userStore';
import { knownStation } from '../knownStation';
import {
  refuseSignedOut,
  riderOf,
  SESSION_REFUSALS,
  SESSION_SECURITY,
} from './signedIn';

export const profileRoutes = (
  api: Api,
  { db, index }: ServerParts,
  appleGrants?: AppleGrants
): void => {
  api.get(
    '/me',
    {
      schema: {
        summary: 'The signed-in user',
        security: SESSION_SECURITY,
        response: { 200: userSchema, ...SESSION_REFUSALS },
      },
    },
    async (request) => riderOf(request)
  );

  api.put(
    '/me/home',
    {
      schema: {
        summary: 'Pins or clears the home spot',
        security: SESSION_SECURITY,
        body: homeRequestSchema,
        response: {
          200: userSchema,
          400: errorAnswerSchema,
          404: errorAnswerSchema,
          ...SESSION_REFUSALS,
        },
      },
    },
    async (request) => {
      const { stationId } = request.body;
      if (stationId !== null) knownStation(index, stationId);
      return (
        (await saveHome(db, riderOf(request).id, stationId)) ??
        refuseSignedOut()
      );
    }
  );

  api.delete(
    '/me',
    {
      schema: {
        summary: 'Deletes the user, with the gear, the pin and every session',
        security: SESSION_SECURITY,
        response: { 204: z.undefined(), ...SESSION_REFUSALS },
      },
    },
    async (request, reply) => {
      const grants = await deleteUser(db, riderOf(request).id);
      for (const grant of grants) appleGrants?.revoke(grant);
      return reply.code(204).send();
    }
  );
};
