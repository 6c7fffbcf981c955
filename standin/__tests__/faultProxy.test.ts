import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { startFaultProxy } from '../src/faultProxy';
import { listenOnLoopback } from '../src/loopback';

let server, proxy, stream, reached;
const get = (path, options = {}) => fetch(proxy.origin + path, options);

beforeEach(async () => {
  reached = [];
  server = await listenOnLoopback((request, response) => {
    reached.push(request.url);
    if (request.url !== '/stream')
      return request.pipe(
        response.writeHead(201, { 'x-method': request.method })
      );
    stream = response.writeHead(200, { 'content-type': 'text/event-stream' });
    return stream.flushHeaders();
  });
  proxy = await startFaultProxy(server.origin);
});

afterEach(() => Promise.all([proxy.close(), server.close()]));

it('passes on a request and its answer', async () => {
  const answer = await get('/me/gear?id=1', { method: 'PUT', body: 'kite' });
  expect([
    reached,
    answer.status,
    answer.headers.get('x-method'),
    await answer.text(),
  ]).toEqual([['/me/gear?id=1'], 201, 'PUT', 'kite']);
});

it('fails one route until the faults are cleared', async () => {
  proxy.setFault(/^\/stations$/, { status: 503 });
  expect((await get('/stations?bbox=1')).status).toBe(503);
  expect((await get('/stations/dmi-1')).status).toBe(201);
  proxy.clearFaults();
  expect((await get('/stations')).status).toBe(201);
});

it.each(['hang', { delayMs: 60_000 }])(
  'lets a later answer overtake one under %o',
  async (fault) => {
    proxy.setFault('/stations', fault);
    const held = get('/stations').catch(() => 'cut');
    if (fault !== 'hang')
      await vi.waitFor(() => expect(reached).toEqual(['/stations']), 20_000);
    expect(
      await Promise.race([held, get('/health').then(() => 'overtaken')])
    ).toBe('overtaken');
  }
);

it('delivers a delayed answer whole', async () => {
  proxy.setFault('/', { delayMs: 30 });
  expect(await (await get('/me', { method: 'PUT', body: 'kite' })).text()).toBe(
    'kite'
  );
});

it('passes events on as they come, and drops an open stream', async () => {
  const events = (await get('/stream')).body
    .pipeThrough(new TextDecoderStream())
    .getReader();
  stream.write('event: heartbeat\n\n');
  expect((await events.read()).value).toBe('event: heartbeat\n\n');
  proxy.setFault('/stream', 'drop');
  await expect(events.read()).rejects.toThrow();
  await expect(get('/stream')).rejects.toThrow();
});
