import { expect, it } from 'vitest';

import { startServer } from '../support/testServer';

it('describes the wind routes from their schemas, and no page', async () => {
  const { paths } = await (await startServer()).json('/openapi.json');
  expect(Object.keys(paths)).toEqual(
    expect.arrayContaining([
      '/stations',
      '/stations/{id}',
      '/stations/{id}/readings',
      '/stream',
      '/health',
    ])
  );
  expect(paths['/profile']).toBeUndefined();
  const { parameters, responses } = paths['/stations'].get;
  expect(parameters).toMatchObject([{ name: 'bbox', in: 'query' }]);
  expect(JSON.stringify(responses[200])).toContain('speedKt');
  expect(paths['/stream'].get.responses[200].content).toHaveProperty([
    'text/event-stream',
  ]);
});

it("describes the limits and the ETag, not only each route's own answers", async () => {
  const { paths } = await (await startServer()).json('/openapi.json');
  const statusesOf = ({ responses }) => Object.keys(responses).join();
  expect(statusesOf(paths['/stations'].get)).toBe('200,304,400,429');
  expect(statusesOf(paths['/health'].get)).toBe('200');
  const { put } = paths['/me/gear'];
  expect(statusesOf(put)).toBe('200,400,401,409,413,415,429,503');
  expect(
    put.requestBody.content['application/json'].schema.properties.label
      .maxLength
  ).toBe(30);
});
