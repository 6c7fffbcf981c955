import { createHash } from 'node:crypto';

import type { SessionRequest } from '@livewind/core';
import {
  createRemoteJWKSet,
  errors,
  jwtVerify,
  type JWTVerifyGetKey,
} from 'jose';
import { z } from 'zod';

import { Refusal } from '../http/errors';
import { causeOf, type Log } from '../log';
import type { Identity } from '../storage/userStore';
import type { ProviderSetup } from './providers';

interface ProvenIdentity extends Identity {
  /** The operator's client id that the token was made for. */
  clientId: string;
}

type IdentityCheck = (request: SessionRequest) => Promise<ProvenIdentity>;

const claimsSchema = z.object({
  // OpenID Connect's bounds for a subject.
  sub: z.string().regex(/^[ -~]{1,255}$/),
  email: z
    .string()
    .regex(/^[^\p{Cc}\p{Cs}]{1,320}$/u)
    .nullable()
    .catch(null),
  nonce: z.string().nullish(),
});

/** Apple's native flows put the nonce's SHA-256 in the token; the others, the nonce itself. */
const provesNonce = (claimed: string, sent: SessionRequest['nonce']): boolean =>
  typeof sent === 'string' &&
  [sent, createHash('sha256').update(sent).digest('hex')].includes(claimed);

/** Throws a JOSEError only where the token is at fault. */
const keysAt = (url: string): JWTVerifyGetKey => {
  const keys = createRemoteJWKSet(new URL(url));
  return (header, token) =>
    keys(header, token).catch((error: unknown) => {
      throw error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys
        ? error
        : new Error(causeOf(error));
    });
};

/** Checks one provider's identity tokens: 400 when it is off, 401 for a bad token, 503 without its keys. */
export const identityCheckFor = (
  { name, issuers, clientIds, keysUrl }: ProviderSetup,
  log: Log
): IdentityCheck => {
  const keys = keysAt(keysUrl);
  const badToken = (reason: string): Refusal =>
    new Refusal(
      401,
      'bad_identity_token',
      `${name}'s identity token was refused: ${reason}.`
    );

  const refuse = (error: unknown): never => {
    if (error instanceof errors.JOSEError) throw badToken(error.message);
    log(`${name}'s sign-in keys cannot be had: ${causeOf(error)}`);
    const message = `The server cannot reach ${name} just now. Try again.`;
    throw new Refusal(503, 'provider_unavailable', message, 10);
  };

  return async ({ provider, identityToken, nonce }) => {
    if (clientIds.length === 0) {
      const message = `Sign-in with ${name} is not set up on this server.`;
      throw new Refusal(400, 'provider_off', message);
    }
    const { payload } = await jwtVerify(identityToken, keys, {
      algorithms: ['RS256'],
      issuer: issuers,
      audience: clientIds,
      requiredClaims: ['exp'],
    }).catch(refuse);

    const { data: claims, error } = claimsSchema.safeParse(payload);
    if (!claims)
      throw badToken(`unusable "${String(error.issues[0].path[0])}" claim`);
    if (claims.nonce && !provesNonce(claims.nonce, nonce))
      throw badToken('its nonce was not sent with it');
    const [clientId] = clientIds.filter((id) =>
      [payload.aud].flat().includes(id)
    );
    return { provider, subject: claims.sub, email: claims.email, clientId };
  };
};
