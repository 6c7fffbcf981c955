import { SECOND } from '@livewind/core';
import { SignJWT } from 'jose';
import { z } from 'zod';

import type { Settings } from '../settings';
import type { AppleGrant } from '../storage/userStore';
import { readJson } from '../upstream/answers';
import { APPLE_ISSUER } from './providers';

const LONGEST_WAIT = 5 * SECOND;

export interface AppleCode {
  clientId: string;
  code: string;
  /** Apple wants it again if the sign-in used one. */
  redirectUri?: string | null;
}

/** No error from it holds a token or a key. */
export interface AppleApi {
  exchange: (code: AppleCode) => Promise<AppleGrant>;
  revoke: (grant: AppleGrant) => Promise<void>;
}

const tokensSchema = z.object({ refresh_token: z.string().regex(/^[!-~]+$/) });
const ERROR_CODE = /\b(invalid|unauthorized|unsupported)_[a-z_]+\b/;

/** Undefined without the operator's Apple key. */
export const appleApiOf = ({
  APPLE_URL: origin,
  APPLE_TEAM_ID: teamId,
  APPLE_KEY_ID: keyId,
  APPLE_PRIVATE_KEY: key,
}: Settings): AppleApi | undefined => {
  if (!teamId || !keyId || !key) return undefined;

  const post = async (
    path: string,
    clientId: string,
    fields: Record<string, string>
  ): Promise<string> => {
    const secret = await new SignJWT()
      .setProtectedHeader({ alg: 'ES256', kid: keyId })
      .setIssuer(teamId)
      .setSubject(clientId)
      .setAudience(APPLE_ISSUER)
      .setIssuedAt()
      .setExpirationTime('5 minutes')
      .sign(key);
    const response = await fetch(origin + path, {
      method: 'POST',
      body: new URLSearchParams({
        client_id: clientId,
        client_secret: secret,
        ...fields,
      }),
      redirect: 'error',
      signal: AbortSignal.timeout(LONGEST_WAIT),
    });
    const text = await response.text();
    if (response.ok) return text;
    throw new Error(
      `HTTP ${response.status} ${ERROR_CODE.exec(text)?.[0] ?? ''}`.trim()
    );
  };

  return {
    exchange: async ({ clientId, code, redirectUri }) => {
      const text = await post('/auth/token', clientId, {
        grant_type: 'authorization_code',
        code,
        ...(redirectUri && { redirect_uri: redirectUri }),
      });
      return {
        clientId,
        refreshToken: readJson(text, tokensSchema).refresh_token,
      };
    },
    revoke: async ({ clientId, refreshToken }) => {
      await post('/auth/revoke', clientId, {
        token: refreshToken,
        token_type_hint: 'refresh_token',
      });
    },
  };
};
