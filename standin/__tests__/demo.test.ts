import { mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { callerOf } from '../../server/__tests__/support/riders';
import { startAccountServer } from '../../server/__tests__/support/testProviders';
import { runDemo } from '../src/demo';
import { DEMO_SPOTS } from '../src/madeUp/spots';

let folder, demo;

beforeEach(() => {
  folder = mkdtempSync(join(tmpdir(), 'wind-demo-'));
});

afterEach(async () => {
  await demo?.close();
  rmSync(folder, { recursive: true });
});

it('puts every spot on the map, marked as made up, and leaves the real data alone', async () => {
  demo = await runDemo(
    {
      PORT: '0',
      DATA_DIR: join(folder, 'real'),
      DEMO_DATA_DIR: join(folder, 'demo'),
      DATABASE_URL: `postgres:///wind?host=${folder}`,
    },
    { log: () => undefined }
  );
  await vi.waitFor(async () => {
    const answer = await (await fetch(`${demo.url}/stations`)).json();
    expect(answer.demo).toBe(true);
    expect(
      Object.fromEntries(answer.stations.map(({ id, name }) => [id, name]))
    ).toEqual(Object.fromEntries(DEMO_SPOTS.map(({ id, name }) => [id, name])));
  }, 20_000);
  expect(readdirSync(folder)).toEqual(['demo']);
});

it("refuses the real server's folder", async () => {
  await expect(
    runDemo({ PORT: '0', DATA_DIR: folder, DEMO_DATA_DIR: `${folder}/.` })
  ).rejects.toThrow('DEMO_DATA_DIR');
});

const startDemo = async (env = {}) => {
  demo = await runDemo(
    { PORT: '0', DEMO_DATA_DIR: folder, ...env },
    { log: () => undefined }
  );
  return callerOf(demo.url);
};

const demoCredentials = async (call, provider) => {
  const asked = { provider, nonce: 'once' };
  return {
    ...asked,
    ...(await call('POST', '/demo/identity-token', asked)).body,
  };
};

it('signs in one made-up rider per provider, who stays signed in over a restart', async () => {
  const call = await startDemo();
  const signIn = async (provider) =>
    (await call('POST', '/auth/session', await demoCredentials(call, provider)))
      .body;
  const { token, user } = await signIn('apple');
  expect(user.email).toMatch(/@example\.org$/);
  expect((await signIn('apple')).user).toEqual(user);
  expect((await signIn('google')).user.id).not.toBe(user.id);

  await demo.close();
  await startDemo();
  expect((await callerOf(demo.url, token)('GET', '/me')).body).toEqual(user);
});

it("uses none of the operator's sign-in settings, and its tokens open no real server", async () => {
  const call = await startDemo({
    APPLE_CLIENT_IDS: 'operator.apple',
    GOOGLE_CLIENT_IDS: 'operator.google',
    APPLE_PRIVATE_KEY: 'unreadable',
  });
  const { body } = await call('GET', '/auth/providers');
  expect(body.demo).toBe(true);
  expect(JSON.stringify(body)).not.toContain('operator');

  const real = await startAccountServer();
  const credentials = await demoCredentials(call, 'google');
  expect((await real.call('POST', '/auth/session', credentials)).status).toBe(
    401
  );
  expect(
    (await real.call('POST', '/demo/identity-token', credentials)).status
  ).toBe(404);
});
