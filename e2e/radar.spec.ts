import { MINUTE } from '@livewind/core';
import { expect, type Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { LEUCATE } from '../server/__tests__/support/wind';
import {
  type StandinFeeds,
  startStandinFeeds,
} from '../standin/src/standinFeeds';
import { expectAccessible } from './support/access';
import { windyCoast } from './support/coast';
import { markerOf, pillOf, test as riderTest } from './support/riderTest';
import { startWindServer } from './support/windServer';

const test = riderTest.extend<{ feeds: StandinFeeds }>({
  feeds: async ({}, provide) => {
    const feeds = await startStandinFeeds({ stations: [] });
    await provide(feeds);
    await feeds.close();
  },
  server: async ({ feeds }, provide) => {
    const server = await startWindServer(feeds.env);
    await server.take(windyCoast());
    await provide(server);
    await server.close();
  },
});

const toggleOf = (page: Page) =>
  page.getByRole('switch', { name: 'Rain radar' });
const messageOf = (page: Page) => page.getByText('Radar not available here');

/** The share of the map in the rain's teal. */
const rainyShare = async (page: Page) => {
  const { data } = PNG.sync.read(
    await page.screenshot({
      clip: { x: 0, y: 250, width: 300, height: 400 },
      scale: 'css',
    })
  );
  let rainy = 0;
  for (let index = 0; index < data.length; index += 4) {
    const [red, green, blue] = data.subarray(index, index + 3);
    if (green - red > 45 && Math.abs(blue - green) < 25) rainy += 1;
  }
  return rainy / (data.length / 4);
};

test('check 11: with the radar service failing, the toggle gives the message and the map keeps working', async ({
  page,
  feeds,
}) => {
  feeds.setFault('meteofranceRadar', 'failing');
  await page.goto('/');
  await toggleOf(page).click();

  await expect(messageOf(page)).toBeVisible();
  await expect(toggleOf(page)).toBeHidden();
  await expectAccessible(page);
  await expect(pillOf(page).getByTestId('wind-live')).toContainText('18');
  await markerOf(page, LEUCATE).click();
  await expect(page.getByRole('button', { name: 'Details' })).toBeVisible();
});

test.describe('over Denmark', () => {
  test.use({ geolocation: { latitude: 56, longitude: 10.5 } });

  test('rain is drawn in light and dark, goes when a tile fails, and comes back', async ({
    page,
  }) => {
    await page.clock.install();
    await page.goto('/');
    await toggleOf(page).click();
    await expect(page.getByTestId('radar-card')).toContainText(
      /Rain at \d\d:\d\d · \d+ min agoSource: DMI/,
      { timeout: 40_000 }
    );
    // The made-up bands are some 150 km apart, so a wide view always has one.
    const zoomOut = page.getByRole('button', { name: 'Zoom out' });
    for (let step = 0; step < 2; step += 1) {
      await zoomOut.click();
      await page.clock.runFor(600);
    }
    await expect.poll(() => rainyShare(page)).toBeGreaterThan(0.01);
    await expectAccessible(page);
    await page.emulateMedia({ colorScheme: 'dark' });
    await expect.poll(() => rainyShare(page)).toBeGreaterThan(0.01);

    await page.route('**/radar/*/*/*', (route) =>
      route.fulfill({ status: 503 })
    );
    await zoomOut.click();
    await expect(messageOf(page)).toBeVisible();
    await expect(toggleOf(page)).toBeHidden();
    await expect.poll(() => rainyShare(page)).toBeLessThan(0.002);

    await page.unrouteAll();
    await page.clock.fastForward(MINUTE);
    await expect(toggleOf(page)).toBeChecked();
    await expect.poll(() => rainyShare(page)).toBeGreaterThan(0.01);
  });
});
