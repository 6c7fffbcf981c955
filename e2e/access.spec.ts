import { expect, type Page } from '@playwright/test';
import axe from 'axe-core';

import { BEACH_MAST } from '../server/__tests__/support/wind';
import { windyCoast } from './support/coast';
import { markerOf, pillOf, test } from './support/riderTest';

const seriousFindings = async (page: Page) => {
  // Evaluated, since the page's content policy forbids a script tag.
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate<axe.AxeResults>('axe.run()');
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => ({ id, html, failureSummary }))
    );
};

/** Tries again, since a fade that is under way lowers the contrast. */
const expectAccessible = (page: Page) =>
  expect.poll(() => seriousFindings(page), { timeout: 30_000 }).toEqual([]);

for (const colorScheme of ['light', 'dark'] as const) {
  test(`Map and Detail have no serious axe finding and no console error, ${colorScheme}`, async ({
    page,
    server,
  }) => {
    const errors: string[] = [];
    page.on('console', (message) => {
      if (message.type() === 'error') errors.push(message.text());
    });
    await server.take(windyCoast());
    await page.emulateMedia({ colorScheme });

    await page.goto('/');
    await expect(markerOf(page, BEACH_MAST)).toBeInViewport();
    await expect(pillOf(page)).toContainText('Building');
    await expectAccessible(page);

    await pillOf(page).tap();
    await expect(page.getByTestId('series').locator('canvas')).toBeVisible();
    await expectAccessible(page);

    expect(errors).toEqual([]);
  });
}
