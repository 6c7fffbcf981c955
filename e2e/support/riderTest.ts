import { expect, type Page, test as base } from '@playwright/test';

import { LEUCATE } from '../../server/__tests__/support/wind';
import { standingAt } from './coast';
import { startWindServer, type WindServer } from './windServer';

/** A fresh install near Leucate with a server of its own. A crash, or a request to any other origin, fails the test. */
export const test = base.extend<{ server: WindServer }>({
  geolocation: standingAt(LEUCATE),
  permissions: ['geolocation'],
  server: async ({}, provide) => {
    const server = await startWindServer();
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  page: async ({ page, server }, provide) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(String(error.stack)));
    page.on('request', (request) => {
      const { origin, protocol, href } = new URL(request.url());
      if (protocol !== 'data:' && origin !== server.url) faults.push(href);
    });
    await provide(page);
    expect(faults).toEqual([]);
  },
});

export const pillOf = (page: Page) => page.getByTestId('tracked-pill');

export const markerOf = (page: Page, { id }: { id: string }) =>
  page.getByTestId(`marker-${id}`);
