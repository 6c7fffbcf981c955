import { text } from 'node:stream/consumers';

import type { Provider } from '@livewind/core';

import { listenOnLoopback } from '../loopback';
import { AppleGrantDesk, type DeskAnswer } from './appleGrantDesk';
import {
  createTokenIssuer,
  STANDIN_CLIENT_IDS,
  type TokenClaims,
} from './tokenIssuer';

export interface StandinProviders {
  /** Every sign-in setting of the server, pointed at these providers. */
  env: NodeJS.ProcessEnv;
  /** Without a subject, it is for the provider's one made-up rider. */
  identityToken: (provider: Provider, claims?: TokenClaims) => Promise<string>;
  appleDesk: AppleGrantDesk;
  close: () => Promise<void>;
}

/** Apple and Google sign-in on loopback, with fresh keys. */
export const startStandinProviders = async (): Promise<StandinProviders> => {
  const [apple, google] = await Promise.all([
    createTokenIssuer('apple'),
    createTokenIssuer('google'),
  ]);
  const appleDesk = new AppleGrantDesk();

  const answerTo = async (
    route: string,
    form: URLSearchParams
  ): Promise<DeskAnswer> => {
    switch (route) {
      case 'GET /auth/keys':
        return [200, apple.publicKeys];
      case 'GET /oauth2/v3/certs':
        return [200, google.publicKeys];
      case 'POST /auth/token':
        return appleDesk.exchange(form);
      case 'POST /auth/revoke':
        return appleDesk.revoke(form);
      default:
        return [404];
    }
  };

  const { origin, close } = await listenOnLoopback(
    async (request, response) => {
      const form = new URLSearchParams(await text(request).catch(() => ''));
      const [status, body] = await answerTo(
        `${request.method} ${request.url}`,
        form
      );
      response
        .writeHead(status, { 'content-type': 'application/json' })
        .end(JSON.stringify(body));
    }
  );

  return {
    env: {
      APPLE_CLIENT_IDS: STANDIN_CLIENT_IDS.apple.join(),
      GOOGLE_CLIENT_IDS: STANDIN_CLIENT_IDS.google.join(),
      APPLE_JWKS_URL: `${origin}/auth/keys`,
      GOOGLE_JWKS_URL: `${origin}/oauth2/v3/certs`,
      APPLE_URL: origin,
      ...appleDesk.env,
    },
    identityToken: (provider, claims) =>
      ({ apple, google })[provider].sign(claims),
    appleDesk,
    close,
  };
};
