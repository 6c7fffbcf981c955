import { expect, it } from 'vitest';

import { startServer } from '../support/testServer';

const refusalOf = async (response) => [
  response.status,
  await response.json(),
  response.headers.get('x-content-type-options'),
];
const refusal = (status, error) => [
  status,
  { error, message: expect.any(String) },
  'nosniff',
];

it('refuses a body over 16 kB, a malformed body and a malformed path', async () => {
  const { ask } = await startServer();
  const post = (body) =>
    ask('/auth/session', {
      method: 'POST',
      headers: { 'content-type': 'application/json' },
      body,
    });
  expect(await refusalOf(await post(`"${'k'.repeat(16 * 1024)}"`))).toEqual(
    refusal(413, 'too_large')
  );
  expect(await refusalOf(await post('{"provider":'))).toEqual(
    refusal(400, 'bad_request')
  );
  expect(await refusalOf(await ask('/stations/%zz'))).toEqual(
    refusal(400, 'bad_request')
  );
});

it('ignores a bad token on a wind route', async () => {
  const { ask } = await startServer();
  const headers = { authorization: 'Bearer nonsense' };
  expect((await ask('/stations', { headers })).status).toBe(200);
});

it('names the content type to a client that sends a form, as curl does', async () => {
  const { ask } = await startServer();
  const body = new URLSearchParams({ provider: 'google' });
  const response = await ask('/auth/session', { method: 'POST', body });
  expect([response.status, (await response.json()).message]).toEqual([
    415,
    expect.stringContaining('Content-Type: application/json'),
  ]);
});
