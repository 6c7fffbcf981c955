import { expect, it } from 'vitest';

import { followStream } from '../support/streamClient';
import { eventually, startServer } from '../support/testServer';
import { HVIDE_SANDE, LEUCATE, reporting } from '../support/wind';

it('opens at once, uncompressed and unbuffered', async () => {
  const { url } = await startServer();
  const { response, text } = await followStream(`${url}/stream`);
  expect(response.headers).toMatchObject({
    'content-type': 'text/event-stream; charset=utf-8',
    'x-accel-buffering': 'no',
    date: expect.any(String),
  });
  expect(response.headers['content-encoding']).toBeUndefined();
  expect(text()).toContain('event: heartbeat');
});

it('sends each client the new and corrected readings of its box', async () => {
  const server = await startServer();
  const all = await followStream(`${server.url}/stream`);
  const denmark = await followStream(`${server.url}/stream?bbox=7,54,16,58`);
  const batch = reporting(LEUCATE, HVIDE_SANDE);
  await server.take(batch);
  await server.take(batch);
  batch.measurements[1].gustKt = 27;
  await server.take(batch);

  const danish = [null, 27].map((gustKt) => ({
    stationId: HVIDE_SANDE.id,
    gustKt,
  }));
  await eventually(() => {
    expect(denmark.readings()).toMatchObject(danish);
    expect(all.readings()).toMatchObject([
      { stationId: LEUCATE.id },
      ...danish,
    ]);
  });
});

it('refuses a stream over the cap until another has closed', async () => {
  const { url, ask } = await startServer({ MAX_STREAMS: '1' });
  const first = await followStream(`${url}/stream`);
  const refused = await ask('/stream');
  expect(refused.status).toBe(503);
  expect(Number(refused.headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await refused.json()).error).toBe('too_many_streams');
  first.hangUp();
  await eventually(async () => {
    const { response } = await followStream(`${url}/stream`);
    expect(response.statusCode).toBe(200);
  });
});
