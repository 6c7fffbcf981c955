import { expect } from '@playwright/test';

import { LEUCATE } from '../server/__tests__/support/wind';
import { newAtLeucate, twoHoursAtLeucate } from './support/coast';
import { markerOf, pillOf, test } from './support/riderTest';
import { inkedRows } from './support/seriesCanvas';

const DETAIL = `/spot/${LEUCATE.id}`;

test('check 4: a reading of 45 minutes ago is grey, with its age and no "now"', async ({
  page,
  server,
}) => {
  await page.goto('/');
  await server.take(newAtLeucate(18, 45));

  await markerOf(page, LEUCATE).tap();
  await page.getByRole('button', { name: 'Details' }).tap();

  await expect(page.getByTestId('headline-grey')).toContainText(
    /18.*45 min ago/
  );
  await expect(page.getByTestId('headline-live')).toHaveCount(0);
  await expect(page.getByText(/\bnow\b/i)).toHaveCount(0);
});

for (const [changeKt, label] of [
  [3, /Building, \+3\skt in an hour/],
  [2.6, /Steady, \+2\skt in an hour/],
  [-3, /Dropping, [−-]3\skt in an hour/],
] as const) {
  test(`check 6: speed and gust lines are drawn, and the trend names a change of ${changeKt} kt`, async ({
    page,
    server,
  }) => {
    await server.take(twoHoursAtLeucate(changeKt));
    await page.goto(DETAIL);

    await expect(page.getByText(label)).toBeVisible();
    await expect(async () => {
      const earlier = await inkedRows(page, 0.25, 0.4);
      const recent = await inkedRows(page, 0.7, 0.85);
      // Each stretch is level, so each of its lines is one run of rows.
      for (const rows of [earlier, recent])
        expect(rows.filter((y) => !rows.includes(y - 1))).toHaveLength(2);
      expect(Math.sign(earlier[0] - recent[0])).toBe(Math.sign(changeKt));
    }).toPass({ timeout: 60_000 });
  });
}

test.describe('with two hours of building wind', () => {
  test.beforeEach(({ server }) => server.take(twoHoursAtLeucate(5)));

  test('a streamed reading reaches marker and chart with no poll', async ({
    page,
    server,
  }) => {
    const streaming = page.waitForResponse(/\/stream/);
    await page.goto('/');
    await streaming;
    await expect(pillOf(page)).toContainText('Building');
    await page.route(/\/stations/, (route) => route.abort());

    await server.take(newAtLeucate(23, 1));
    await expect(markerOf(page, LEUCATE)).toContainText('23');

    await pillOf(page).tap();
    await server.take(newAtLeucate(26));
    await expect(page.getByRole('slider')).toHaveAttribute(
      'aria-valuetext',
      /26 knots/
    );
  });

  test('a station has a link that can be reloaded', async ({ page }) => {
    await page.goto('/');
    await pillOf(page).filter({ hasText: 'Leucate' }).tap();
    await expect(page).toHaveURL(DETAIL);

    await page.reload();

    await expect(page.getByTestId('headline-live')).toContainText(
      /18\skt.*gusts 24.*from NW 315°/
    );
    await page.getByRole('button', { name: 'Back' }).tap();
    await expect(markerOf(page, LEUCATE)).toBeInViewport();
  });

  test('the crosshair follows the pointer and the arrow keys', async ({
    page,
  }) => {
    await page.goto(DETAIL);
    const chart = page.getByRole('slider');
    const readout = page.getByTestId('readout');

    await chart.hover({ position: { x: 2, y: 100 } });
    await expect(readout).toHaveText(/^\d\d:\d\d · 13\skt · gusts 19.*NW 315°/);

    for (let step = 0; step < 6; step += 1) await chart.press('ArrowRight');
    await expect(readout).toContainText(/18\skt · gusts 24/);
    await chart.press('ArrowLeft');
    await expect(readout).toContainText(/13\skt/);

    await chart.press('Escape');
    await expect(page.getByTestId('crosshair')).toHaveCount(0);
  });

  test('the list has the same readings, newest first', async ({ page }) => {
    await page.goto(DETAIL);

    await page.getByRole('radio', { name: 'List' }).tap();

    const rows = page.getByRole('listitem');
    await expect(rows).toHaveCount(12);
    await expect(rows.first()).toHaveAccessibleName(/18 knots.*24/);
    await expect(rows.last()).toHaveAccessibleName(/13 knots.*19/);
  });
});
