import { expect, type Page } from '@playwright/test';

import { serveProviderScripts } from './providerScripts';

export const buttonOf = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

export const goBack = (page: Page) => buttonOf(page, 'Back').tap();

/** From Profile, signed out, and back to it. */
export const signInOnProfile = async (page: Page, provider = 'Google') => {
  await serveProviderScripts(page);
  await buttonOf(page, 'Sign in').tap();
  await buttonOf(page, `Sign in with ${provider}`).tap();
  await expect(page.getByText(`Signed in with ${provider}`)).toBeVisible();
};

/** From the Map; ends on Profile. */
export const signIn = async (page: Page, provider?: string) => {
  await buttonOf(page, 'Profile').tap();
  await signInOnProfile(page, provider);
};

/** From Profile. */
export const openGear = (page: Page) => buttonOf(page, /^Gear/).tap();

export const gearRowsOf = (page: Page) =>
  page.getByTestId('gear-list').getByRole('button');

/** From the Gear screen, and back to it. */
export const addGear = async (
  page: Page,
  { size, label = '' }: { size: string | number; label?: string }
) => {
  await buttonOf(page, 'Add a size').tap();
  await page.getByLabel('Size', { exact: true }).fill(String(size));
  await page.getByLabel('Label (optional)').fill(label);
  await buttonOf(page, 'Save').tap();
  await expect(buttonOf(page, 'Save')).toBeHidden();
};
