import { expect } from '@playwright/test';

import { BEACH_MAST } from '../server/__tests__/support/wind';
import { expectAccessible } from './support/access';
import {
  addGear,
  buttonOf,
  gearRowsOf,
  openGear,
  signInOnProfile,
} from './support/account';
import { windyCoast } from './support/coast';
import { markerOf, pillOf, test } from './support/riderTest';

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

  test(`Profile, Gear and its form have no serious axe finding, and take the keyboard, ${colorScheme}`, async ({
    page,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.goto('/profile');
    await signInOnProfile(page);
    await expectAccessible(page);

    await openGear(page);
    await addGear(page, { size: 9, label: 'Storm kite' });
    await expectAccessible(page);

    await gearRowsOf(page).tap();
    await page.getByLabel('Size', { exact: true }).fill('0');
    await buttonOf(page, 'Save').tap();
    await expectAccessible(page);

    await page.getByLabel('Type: Kite').press('Enter');
    await page.getByLabel('Board').press('Enter');
    await expect(page.getByLabel('Unit: L')).toBeVisible();
  });
}
