import { inspect } from 'node:util';
import { gzipSync } from 'node:zlib';

import { afterEach, expect, it } from 'vitest';

import { listenOnLoopback } from '../../../standin/src/loopback';
import { connectUpstream } from '../../src/upstream/client';

const path = '/wind';
let server;
const upstreamOf = async (listener, options = {}) => {
  server = await listenOnLoopback(listener);
  return connectUpstream(server.origin, options);
};
const gzipped = (body) => (_, response) =>
  response.setHeader('content-encoding', 'gzip').end(gzipSync(body));

afterEach(() => server.close());

it('sends the query as data and the key as a header', async () => {
  const upstream = await upstreamOf(({ url, headers }, response) =>
    response.end(
      JSON.stringify([
        ...new URL(url, server.origin).searchParams,
        headers.apikey,
      ])
    )
  );
  const echo = await upstream.text({
    path,
    query: { name: 'a&b=c +' },
    credentials: { apikey: 'secret' },
  });
  expect(JSON.parse(echo)).toEqual([['name', 'a&b=c +'], 'secret']);
});

it('gives bytes, or text in the encoding asked for', async () => {
  const body = Buffer.from('Sète', 'latin1');
  const upstream = await upstreamOf(gzipped(body));
  expect(await upstream.bytes({ path })).toEqual(body);
  expect(await upstream.text({ path }, 'latin1')).toBe('Sète');
});

it.each([undefined, { apikey: 'secret' }])(
  'counts the size after decompression (key: %o)',
  async (credentials) => {
    const upstream = await upstreamOf(gzipped(Buffer.alloc(2 ** 21)), {
      maxBytes: 2 ** 20,
    });
    await expect(upstream.bytes({ path, credentials })).rejects.toThrow(
      'larger than 1 MB'
    );
  }
);

it('gives up on an answer that trickles in', async () => {
  const upstream = await upstreamOf(
    (_, response) => {
      const drip = setInterval(() => response.write(' '), 10);
      response.on('close', () => clearInterval(drip));
    },
    { timeoutMs: 100 }
  );
  await expect(upstream.text({ path })).rejects.toThrow('no full answer');
});

it('notices a connection that breaks in the middle of an answer', async () => {
  const upstream = await upstreamOf((_, response) =>
    response
      .setHeader('content-length', 100)
      .write('[1, 2', () => response.destroy())
  );
  await expect(upstream.text({ path })).rejects.toThrow('cut short');
});

it('follows a redirect only without a key', async () => {
  const keysAtNewPath = [];
  const upstream = await upstreamOf(({ url, headers }, response) => {
    if (url === path)
      return response.writeHead(302, { location: '/moved' }).end();
    keysAtNewPath.push(headers.apikey);
    return response.end('here');
  });
  expect(await upstream.text({ path })).toBe('here');
  await expect(
    upstream.text({ path, credentials: { apikey: 'secret' } })
  ).rejects.toThrow('HTTP 302');
  expect(keysAtNewPath).toEqual([undefined]);
});

it('reports the status and Retry-After, and nothing of the key even when it is echoed', async () => {
  const upstream = await upstreamOf(({ headers }, response) =>
    response
      .writeHead(429, headers.apikey, { 'retry-after': '7' })
      .end(headers.apikey)
  );
  const error = await upstream
    .text({ path, credentials: { apikey: 'secret' } })
    .catch((thrown) => thrown);
  expect(error).toMatchObject({
    message: 'HTTP 429 Too Many Requests',
    status: 429,
    retryAfterMs: 7000,
  });
  expect(inspect(error, { depth: null })).not.toMatch('secret');
});

it('ends a request under way, and sends none afterwards', async () => {
  const ending = new AbortController();
  let count = 0;
  const upstream = await upstreamOf(
    () => {
      count += 1;
      ending.abort();
    },
    { signal: ending.signal }
  );
  await expect(upstream.text({ path })).rejects.toThrow('ended');
  await expect(upstream.text({ path })).rejects.toThrow('ended');
  expect(count).toBe(1);
});
