import { expect, it } from 'vitest';

import { STANDIN_CLIENT_IDS } from '../../../../standin/src/signIn/tokenIssuer';
import { LOOPBACK_SETTINGS } from '../../support/loopbackSettings';
import { startAccountServer } from '../../support/testProviders';

it("names each provider's web client, and refuses one that is off", async () => {
  const server = await startAccountServer({ APPLE_CLIENT_IDS: '' });
  expect(await server.json('/auth/providers')).toEqual({
    apple: null,
    google: { webClientId: STANDIN_CLIENT_IDS.google[0] },
  });
  expect(await server.askForSession({ provider: 'apple' })).toMatchObject({
    status: 400,
    body: { error: 'provider_off' },
  });
});

it("answers 400 for a bad request, 401 for a bad token and 503 without the provider's keys", async () => {
  const { askForSession } = await startAccountServer({
    APPLE_JWKS_URL: LOOPBACK_SETTINGS.APPLE_JWKS_URL,
  });
  expect(await askForSession({ sent: { provider: 'facebook' } })).toMatchObject(
    {
      status: 400,
      body: { message: expect.stringContaining('provider') },
    }
  );
  expect((await askForSession({ claims: { exp: 1 } })).status).toBe(401);
  expect((await askForSession({ claims: { nonce: 'once' } })).status).toBe(401);
  expect((await askForSession({ provider: 'apple' })).status).toBe(503);
});

it('knows a user by provider and subject, never by email', async () => {
  const { signIn } = await startAccountServer();
  const email = 'rider@example.org';
  const ids = [];
  for (const [provider, subject] of [
    ['google', '1'],
    ['apple', '1'],
    ['google', '2'],
  ] as const)
    ids.push((await signIn({ provider, claims: { subject, email } })).user.id);
  expect(new Set(ids).size).toBe(3);
  expect(
    (await signIn({ claims: { subject: '1', email: 'new@example.org' } })).user
  ).toEqual({
    id: ids[0],
    provider: 'google',
    email: 'new@example.org',
    createdAt: expect.any(String),
    homeStationId: null,
  });
});

it('never replaces a stored email with nothing', async () => {
  const { signIn } = await startAccountServer();
  const emailAfter = async (email) =>
    (await signIn({ claims: { email } })).user.email;
  expect(await emailAfter(undefined)).toBeNull();
  for (const email of ['rider@example.org', undefined, ''])
    expect(await emailAfter(email)).toBe('rider@example.org');
});

it('makes one user of parallel first sign-ins', async () => {
  const { signIn } = await startAccountServer();
  const devices = await Promise.all(Array.from({ length: 10 }, () => signIn()));
  expect(new Set(devices.map(({ user }) => user.id)).size).toBe(1);
  expect(new Set(devices.map(({ token }) => token)).size).toBe(10);
});

it('signs out one device, also twice over, and leaves the others', async () => {
  const { signIn } = await startAccountServer();
  const [phone, web] = [await signIn(), await signIn()];
  expect((await phone.call('DELETE', '/auth/session')).status).toBe(204);
  expect((await phone.call('DELETE', '/auth/session')).status).toBe(204);
  expect((await phone.call('GET', '/me')).status).toBe(401);
  expect((await web.call('GET', '/me')).body).toEqual(web.user);
});
