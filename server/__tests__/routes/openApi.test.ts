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
