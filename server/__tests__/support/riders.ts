import { randomUUID } from 'node:crypto';

import { type Provider, toIso } from '@livewind/core';

import type { StandinProviders } from '../../../standin/src/signIn/standinProviders';
import type { TokenClaims } from '../../../standin/src/signIn/tokenIssuer';

/** Calls a server as one device would. The body of the answer is parsed, if it has one. */
export const callerOf =
  (url: string, token?: string) =>
  async (method: string, path: string, json?: unknown) => {
    const response = await fetch(url + path, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(json !== undefined && { 'content-type': 'application/json' }),
      },
      body: JSON.stringify(json),
    });
    const text = await response.text();
    const { status, headers } = response;
    return { status, headers, body: text ? JSON.parse(text) : undefined };
  };

export interface SignInOptions {
  provider?: Provider;
  claims?: TokenClaims;
  /** More fields for the request. */
  sent?: object;
}

export const askForSession = async (
  url: string,
  providers: StandinProviders,
  { provider = 'google', claims, sent }: SignInOptions = {}
) =>
  callerOf(url)('POST', '/auth/session', {
    provider,
    identityToken: await providers.identityToken(provider, claims),
    ...sent,
  });

/** A signed-in device. */
export const signIn = async (
  url: string,
  providers: StandinProviders,
  options?: SignInOptions
) => {
  const { status, body } = await askForSession(url, providers, options);
  if (status !== 200) throw new Error(`Sign-in got ${status}: ${body.message}`);
  const call = callerOf(url, body.token);
  return {
    token: body.token as string,
    user: body.user,
    call,
    gear: async () => (await call('GET', '/me/gear')).body.items,
    put: (item: object) => call('PUT', '/me/gear', item),
    remove: (query: Record<string, string>) =>
      call('DELETE', `/me/gear?${new URLSearchParams(query)}`),
  };
};

export const newKite = (fields: object = {}) => ({
  id: randomUUID(),
  kind: 'kite',
  size: 9,
  unit: 'm2',
  label: 'Storm kite',
  updatedAt: toIso(Date.now()),
  ...fields,
});
