import {
  errorAnswerSchema,
  type Provider,
  type ProvidersAnswer,
  providersAnswerSchema,
  sessionAnswerSchema,
  sessionRequestSchema,
} from '@livewind/core';
import { z } from 'zod';

import type { AppleGrants } from '../../accounts/appleGrants';
import { identityCheckFor } from '../../accounts/identityTokens';
import { providerSetupsOf } from '../../accounts/providers';
import type { Api, ServerParts } from '../../parts';
import { endSession, openSession } from '../../storage/sessionStore';
import { SESSION_REFUSALS, SESSION_SECURITY, sessionTokenOf } from './signedIn';

export const sessionRoutes = (
  api: Api,
  { settings, demo, db, log }: ServerParts,
  appleGrants?: AppleGrants
): void => {
  const setups = providerSetupsOf(settings);
  const identityChecks = {
    apple: identityCheckFor(setups.apple, log),
    google: identityCheckFor(setups.google, log),
  };
  const webSetupOf = (provider: Provider): ProvidersAnswer[Provider] => {
    const [webClientId] = setups[provider].clientIds;
    return webClientId ? { webClientId } : null;
  };

  api.get(
    '/auth/providers',
    {
      schema: {
        summary: 'The providers that riders can sign in with',
        response: { 200: providersAnswerSchema },
      },
    },
    async () => ({
      apple: webSetupOf('apple'),
      google: webSetupOf('google'),
      ...(demo && { demo }),
    })
  );

  api.post(
    '/auth/session',
    {
      schema: {
        summary: "Trades a provider's identity token for a session",
        body: sessionRequestSchema,
        response: {
          200: sessionAnswerSchema,
          400: errorAnswerSchema,
          ...SESSION_REFUSALS,
        },
      },
    },
    async ({ body }) => {
      const { provider, authorizationCode: code, redirectUri } = body;
      const { clientId, ...identity } = await identityChecks[provider](body);
      const session = await openSession(db, identity, Date.now());
      if (provider === 'apple' && code)
        appleGrants?.obtain(session.user.id, { clientId, code, redirectUri });
      return session;
    }
  );

  api.delete(
    '/auth/session',
    {
      schema: {
        summary: 'Ends this session; one that has ended already is no error',
        security: SESSION_SECURITY,
        response: { 204: z.undefined(), ...SESSION_REFUSALS },
      },
    },
    async (request, reply) => {
      await endSession(db, sessionTokenOf(request));
      return reply.code(204).send();
    }
  );
};
