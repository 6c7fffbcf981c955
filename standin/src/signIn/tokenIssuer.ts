import { randomUUID } from 'node:crypto';

import { type Provider, SECOND } from '@livewind/core';
import { exportJWK, generateKeyPair, type JSONWebKeySet, SignJWT } from 'jose';

/** The web app's first, as in the server's settings. */
export const STANDIN_CLIENT_IDS: Record<
  Provider,
  [web: string, phone: string]
> = {
  apple: ['org.example.wind.web', 'org.example.wind'],
  google: ['web.google.example.org', 'ios.google.example.org'],
};

const ISSUERS: Record<Provider, string> = {
  apple: 'https://appleid.apple.com',
  google: 'https://accounts.google.com',
};

const LIFETIME_SECONDS = 3600;

/** Any other claim replaces the usual one, and undefined leaves one out. */
export interface TokenClaims extends Record<string, unknown> {
  subject?: string;
  email?: string;
  nonce?: string;
}

interface TokenIssuer {
  publicKeys: JSONWebKeySet;
  sign: (claims?: TokenClaims) => Promise<string>;
}

/** Signs identity tokens in a provider's form, with a key that lasts as long as the issuer. */
export const createTokenIssuer = async (
  provider: Provider
): Promise<TokenIssuer> => {
  const { publicKey, privateKey } = await generateKeyPair('RS256');
  const header = { alg: 'RS256', kid: randomUUID() };
  return {
    publicKeys: {
      keys: [{ ...(await exportJWK(publicKey)), ...header, use: 'sig' }],
    },
    sign: ({ subject = `${provider}-rider`, ...claims } = {}) => {
      const now = Math.floor(Date.now() / SECOND);
      return new SignJWT({
        iss: ISSUERS[provider],
        aud: STANDIN_CLIENT_IDS[provider][0],
        sub: subject,
        email: `${subject}@example.org`,
        iat: now,
        exp: now + LIFETIME_SECONDS,
        ...claims,
      })
        .setProtectedHeader(header)
        .sign(privateKey);
    },
  };
};
