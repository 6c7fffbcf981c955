import { expect, it } from 'vitest';

import { startServer } from '../support/testServer';

const statusesFor = async (env, addresses) => {
  const { ask } = await startServer({ RATE_LIMIT_PER_MINUTE: '1', ...env });
  const statuses = [];
  for (const address of addresses) {
    const headers = { 'x-forwarded-for': address };
    statuses.push((await ask('/stations', { headers })).status);
  }
  return statuses;
};

it('counts every path of an address together, except /health', async () => {
  const { ask } = await startServer({ RATE_LIMIT_PER_MINUTE: '2' });
  expect((await ask('/stations')).status).toBe(200);
  expect((await ask('/kites')).status).toBe(404);
  const refused = await ask('/stream');
  expect(refused.status).toBe(429);
  expect(refused.headers.get('retry-after')).toMatch(/^[1-9]\d?$/);
  expect((await refused.json()).error).toBe('too_many_requests');
  expect((await ask('/health')).status).toBe(200);
});

it('counts radar tiles apart', async () => {
  const { ask } = await startServer({ RATE_LIMIT_PER_MINUTE: '1' });
  expect((await ask('/radar/6/32/23.png')).status).not.toBe(429);
  expect((await ask('/radar/6/32/24.png')).status).toBe(429);
  expect((await ask('/stations')).status).toBe(200);
});

it('counts an IPv6 network as one address', async () => {
  const addresses = ['2001:db8::1', '2001:db8::2', '2001:db8:1::1'];
  expect(await statusesFor({ TRUST_PROXY: '127.0.0.1' }, addresses)).toEqual([
    200, 429, 200,
  ]);
});

it('believes a forwarded address only from a named proxy', async () => {
  const addresses = ['192.0.2.1', '192.0.2.2', '192.0.2.3, 192.0.2.1'];
  expect(await statusesFor({}, addresses)).toEqual([200, 429, 429]);
  expect(await statusesFor({ TRUST_PROXY: '10.0.0.0/8' }, addresses)).toEqual([
    200, 429, 429,
  ]);
  expect(await statusesFor({ TRUST_PROXY: '127.0.0.1' }, addresses)).toEqual([
    200, 200, 429,
  ]);
});
