import { sessionRequestSchema } from '@livewind/core';

import type { Routes } from '../../../server/src/parts';
import type { StandinProviders } from './standinProviders';

/** Takes the place of the providers' own sign-in pages, since a phone cannot reach the stand-in's port. */
export const demoSignInRoutes =
  ({ identityToken }: StandinProviders): Routes =>
  (api) => {
    api.post(
      '/demo/identity-token',
      {
        schema: {
          summary: "An identity token for the provider's made-up rider",
          body: sessionRequestSchema.pick({ provider: true, nonce: true }),
          response: { 200: sessionRequestSchema.pick({ identityToken: true }) },
        },
      },
      async ({ body: { provider, nonce } }, reply) => {
        reply.header('cache-control', 'no-store');
        return {
          identityToken: await identityToken(provider, {
            nonce: nonce ?? undefined,
          }),
        };
      }
    );
  };
