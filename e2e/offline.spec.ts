import { MINUTE } from '@livewind/core';
import { expect } from '@playwright/test';

import { BEACH_MAST, LEUCATE } from '../server/__tests__/support/wind';
import { startFaultProxy } from '../standin/src/faultProxy';
import { PHONE } from './support/chromium';
import { windyCoast } from './support/coast';
import { markerOf, pillOf, test } from './support/riderTest';

const clock = new Intl.DateTimeFormat('en-GB', {
  timeStyle: 'short',
  timeZone: PHONE.timezoneId,
});

test.beforeEach(({ server }) => server.take(windyCoast()));

test('check 5: after 3 minutes in airplane mode the banner has the last update, and all is grey', async ({
  page,
  context,
}) => {
  const openedAt = Date.now();
  await page.clock.install();
  await page.goto('/');
  await expect(markerOf(page, LEUCATE).getByTestId('wind-live')).toBeVisible();

  await context.setOffline(true);
  const updateTimes = [openedAt, Date.now()].map(clock.format).join('|');
  await page.clock.fastForward(3 * MINUTE);

  await expect(page.getByText('Offline – last update')).toHaveText(
    new RegExp(`^Offline – last update (\\d+ \\w+ )?(${updateTimes})$`)
  );
  await expect(page.getByTestId('wind-live')).toHaveCount(0);
  await expect(pillOf(page).getByTestId('wind-grey')).toContainText('18');
  await expect(
    markerOf(page, BEACH_MAST).getByTestId('wind-grey')
  ).toContainText('11');

  await context.setOffline(false);

  await expect(pillOf(page).getByTestId('wind-live')).toBeVisible();
  await expect(page.getByText('Offline – last update')).toBeHidden();
});

test('a relaunch with the API failing shows the saved wind and chart in grey', async ({
  context,
  server,
}) => {
  const proxy = await startFaultProxy(server.url);
  try {
    const firstLaunch = await context.newPage();
    await firstLaunch.goto(proxy.origin);
    await expect(pillOf(firstLaunch)).toContainText('Building');
    await firstLaunch.waitForFunction(
      (id) =>
        ['stations', 'history'].every((key) =>
          localStorage.getItem(`persist:${key}`)?.includes(id)
        ),
      LEUCATE.id
    );
    await firstLaunch.close();

    proxy.setFault(/^\/(stations|stream|health)/, { status: 503 });
    await context.clock.setSystemTime(Date.now() + 5 * MINUTE);
    const page = await context.newPage();
    await page.goto(proxy.origin);

    await expect(page.getByText('Offline – last update')).toBeVisible();
    await expect(
      markerOf(page, LEUCATE).getByTestId('wind-grey')
    ).toContainText('18');
    await expect(page.getByTestId('wind-live')).toHaveCount(0);
    await pillOf(page).tap();
    await expect(
      page.getByTestId('chart-grey').getByRole('slider')
    ).toBeVisible();
  } finally {
    await proxy.close();
  }
});
