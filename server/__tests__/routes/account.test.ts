import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { callerOf, newKite } from '../support/riders';
import { startAccountServer } from '../support/testProviders';

const GUARDED: [string, string, object?][] = [
  ['GET', '/me'],
  ['PUT', '/me/home', { stationId: null }],
  ['GET', '/me/gear'],
  ['PUT', '/me/gear', newKite()],
  ['DELETE', `/me/gear?id=${randomUUID()}`],
  ['DELETE', '/me'],
];

it('answers 401 on every /me route without a good token, whatever the body', async () => {
  const { url } = await startAccountServer();
  for (const token of [undefined, 'made-up', "' or 1=1 --"]) {
    for (const [method, path, json] of GUARDED) {
      const { status, headers, body } = await callerOf(url, token)(
        method,
        path,
        json && {}
      );
      expect([path, status, body.error]).toEqual([path, 401, 'signed_out']);
      expect(headers.get('www-authenticate')).toBe('Bearer');
    }
  }
});

it('lets wind routes ignore a bad token', async () => {
  const { url } = await startAccountServer();
  expect((await callerOf(url, 'made-up')('GET', '/stations')).status).toBe(200);
});

it('lets no answer be cached', async () => {
  const server = await startAccountServer();
  const { call } = await server.signIn();
  const answers = [
    await server.askForSession(),
    await call('GET', '/auth/providers'),
  ];
  for (const request of GUARDED) answers.push(await call(...request));
  answers.push(await call('DELETE', '/auth/session'));
  for (const { status, headers } of answers) {
    expect(status).toBeLessThan(300);
    expect(headers.get('cache-control')).toBe('no-store');
  }
});

it('takes the scheme in any case, and a content type on a DELETE without a body', async () => {
  const server = await startAccountServer();
  for (const type of [
    'application/json',
    'application/x-www-form-urlencoded',
  ]) {
    const { token } = await server.signIn();
    const headers = { authorization: `bEARER  ${token}`, 'content-type': type };
    const statuses = [];
    for (const path of [`/me/gear?id=${randomUUID()}`, '/me', '/auth/session'])
      statuses.push(
        (await server.ask(path, { method: 'DELETE', headers })).status
      );
    expect(statuses).toEqual([200, 204, 204]);
  }
});

it('describes every route, and which of them take a session', async () => {
  const { paths, components } = await (
    await startAccountServer()
  ).json('/openapi.json');
  expect(components.securitySchemes.session).toMatchObject({
    scheme: 'bearer',
  });
  for (const [method, path] of [...GUARDED, ['DELETE', '/auth/session']])
    expect(paths[path.split('?')[0]][method.toLowerCase()].security).toEqual([
      { session: [] },
    ]);
  expect(paths['/auth/providers'].get.security).toBeUndefined();
  expect(paths['/auth/session'].post.security).toBeUndefined();
  expect(paths['/me'].delete.responses[204].content).toBeUndefined();
  expect(JSON.stringify(paths['/me/gear'].put.requestBody)).toContain(
    'updatedAt'
  );
});
