import {
  type Provider,
  type ProvidersAnswer,
  providersAnswerSchema,
  type SessionAnswer,
  sessionAnswerSchema,
  type SessionRequest,
  sessionRequestSchema,
  type User,
  userSchema,
} from '@livewind/core';

import { serverClient, signedWith } from './client';

export const fetchProviders = async (): Promise<ProvidersAnswer> =>
  providersAnswerSchema.parse((await serverClient.get('/auth/providers')).data);

/** Only the demo has this route. */
export const fetchDemoToken = async (
  provider: Provider,
  nonce: string
): Promise<string> => {
  const { data } = await serverClient.post('/demo/identity-token', {
    provider,
    nonce,
  });
  return sessionRequestSchema.shape.identityToken.parse(data.identityToken);
};

export const openSession = async (
  proof: SessionRequest
): Promise<SessionAnswer> =>
  sessionAnswerSchema.parse(
    (await serverClient.post('/auth/session', proof)).data
  );

export const closeSession = async (token: string): Promise<void> => {
  await serverClient.delete('/auth/session', signedWith(token));
};

export const fetchUser = async (token: string): Promise<User> =>
  userSchema.parse((await serverClient.get('/me', signedWith(token))).data);

export const eraseUser = async (token: string): Promise<void> => {
  await serverClient.delete('/me', signedWith(token));
};

/** The answer is checked, so that a captive portal's page cannot pass for the server's word. */
export const sendHome = async (
  token: string,
  stationId: string | null
): Promise<User> =>
  userSchema.parse(
    (await serverClient.put('/me/home', { stationId }, signedWith(token))).data
  );
