import { expect, type Page, test as base } from '@playwright/test';

import { LEUCATE } from '../../server/__tests__/support/wind';
import {
  type StandinProviders,
  startStandinProviders,
} from '../../standin/src/signIn/standinProviders';
import { standingAt } from './coast';
import { connectProviders, isProviderScript } from './providerScripts';
import { startWindServer, type WindServer } from './windServer';

/** A fresh install near Leucate with a server of its own. A crash, or a request to any other origin, fails the test. */
export const test = base.extend<
  { server: WindServer; otherDevice: Page },
  { providers: StandinProviders }
>({
  geolocation: standingAt(LEUCATE),
  permissions: ['geolocation'],
  providers: [
    async ({}, provide) => {
      const providers = await startStandinProviders();
      await provide(providers);
      await providers.close();
    },
    { scope: 'worker' },
  ],
  server: async ({ providers }, provide) => {
    const server = await startWindServer(providers.env);
    await provide(server);
    await server.close();
  },
  baseURL: ({ server }, provide) => provide(server.url),
  context: async ({ context, providers }, provide) => {
    await connectProviders(context, providers);
    await provide(context);
  },
  page: async ({ page, server }, provide) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(String(error.stack)));
    page.on('request', (request) => {
      const { origin, protocol, href } = new URL(request.url());
      const isExpected =
        protocol === 'data:' ||
        origin === server.url ||
        (isProviderScript(href) && page.url().includes('/sign-in'));
      if (!isExpected) faults.push(href);
    });
    await provide(page);
    expect(faults).toEqual([]);
  },
  otherDevice: async ({ browser, providers }, provide) => {
    const context = await browser.newContext();
    await connectProviders(context, providers);
    await provide(await context.newPage());
    await context.close();
  },
});

export const pillOf = (page: Page) => page.getByTestId('tracked-pill');

export const markerOf = (page: Page, { id }: { id: string }) =>
  page.getByTestId(`marker-${id}`);
