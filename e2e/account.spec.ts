import { MINUTE } from '@livewind/core';
import { expect, type Page } from '@playwright/test';

import { signIn as signInDevice } from '../server/__tests__/support/riders';
import { BEACH_MAST, LEUCATE } from '../server/__tests__/support/wind';
import {
  addGear,
  buttonOf,
  gearRowsOf,
  goBack,
  openGear,
  signIn,
  signInOnProfile,
} from './support/account';
import { windyCoast } from './support/coast';
import { serveProviderScripts } from './support/providerScripts';
import { markerOf, pillOf, test } from './support/riderTest';
import { startWindServer } from './support/windServer';

test.beforeEach(({ server }) => server.take(windyCoast()));

const expectPinned = async (page: Page, { name }: { name: string }) => {
  await expect(pillOf(page)).toContainText(name);
  await expect(pillOf(page)).toContainText('pinned');
};

const savedOn = (page: Page) =>
  page.evaluate(() => JSON.stringify({ ...localStorage }));

test('check 2: a pin switches the pill, and outlasts a relaunch with the API away', async ({
  page,
}) => {
  await page.goto('/');
  await signIn(page);
  await goBack(page);
  await markerOf(page, BEACH_MAST).tap();
  await buttonOf(page, 'Details').tap();
  await buttonOf(page, 'Pin as home').tap();
  await goBack(page);
  await expectPinned(page, BEACH_MAST);

  await page.reload();
  await expectPinned(page, BEACH_MAST);

  await page.route(/\/(me|stations|stream)\b/, (route) => route.abort());
  await page.reload();
  await expectPinned(page, BEACH_MAST);
});

test('check 3: signed out, "Pin as home" leads through Sign-in, and the pin is saved', async ({
  page,
  server,
  providers,
}) => {
  await serveProviderScripts(page);
  await page.goto(`/spot/${BEACH_MAST.id}`);
  await buttonOf(page, 'Pin as home').tap();

  await page.evaluate('window.appleFailure = "popup_closed_by_user"');
  await buttonOf(page, 'Sign in with Apple').tap();
  await expect(page.getByRole('alert')).toHaveCount(0);
  await page.evaluate('window.appleFailure = "popup_blocked_by_browser"');
  await buttonOf(page, 'Sign in with Apple').tap();
  await expect(page.getByRole('alert')).toContainText('did not finish');
  await page.evaluate('window.appleFailure = null');
  await buttonOf(page, 'Sign in with Apple').tap();

  await expect(buttonOf(page, 'Unpin home')).toBeVisible();
  const device = await signInDevice(server.url, providers, {
    provider: 'apple',
  });
  await expect
    .poll(async () => (await device.call('GET', '/me')).body.homeStationId)
    .toBe(BEACH_MAST.id);
  await goBack(page);
  await expectPinned(page, BEACH_MAST);
});

test('Profile changes the unit while signed out, then picks and clears the home spot', async ({
  page,
}) => {
  await page.goto('/profile');
  await page.getByRole('radio', { name: 'km/h' }).tap();
  await signInOnProfile(page);
  await buttonOf(page, 'Choose on the map').tap();
  await expect(pillOf(page)).toContainText(/33.*km\/h/);
  await markerOf(page, BEACH_MAST).tap();
  await buttonOf(page, 'Pin as home').tap();
  await expectPinned(page, BEACH_MAST);
  await expect(page.getByText('Tap a station')).toBeHidden();

  await buttonOf(page, 'Profile').tap();
  await buttonOf(page, 'Clear').tap();
  await goBack(page);
  await expect(pillOf(page)).toContainText(LEUCATE.name);
});

test('check 12: after deleting the account nothing stays, and signing in again shows no gear', async ({
  page,
}) => {
  await page.goto('/profile');
  await signInOnProfile(page);
  await openGear(page);
  await addGear(page, { size: 9, label: 'Storm kite' });
  await goBack(page);
  expect(await savedOn(page)).toMatch(/Storm kite/);

  await buttonOf(page, 'Delete account').tap();
  await buttonOf(page, 'Delete for good').tap();

  await expect(buttonOf(page, 'Sign in')).toBeVisible();
  await expect
    .poll(() => savedOn(page))
    .not.toMatch(/Storm kite|example\.org|secret:session/);
  await signInOnProfile(page);
  await openGear(page);
  await expect(page.getByText('No sizes yet')).toBeVisible();
});

test('a 401 leads to Sign-in and back to the form, with what was typed', async ({
  page,
}) => {
  await page.clock.install();
  await page.goto('/profile');
  await signInOnProfile(page);
  await openGear(page);
  await buttonOf(page, 'Add a size').tap();
  await page.getByLabel('Size', { exact: true }).fill('7');

  await page.evaluate(() =>
    fetch('/auth/session', {
      method: 'DELETE',
      headers: {
        authorization: `Bearer ${JSON.parse(localStorage['secret:session']).token}`,
      },
    })
  );
  await page.clock.fastForward(MINUTE);
  await expect(page.getByText('You were signed out')).toBeVisible();
  await buttonOf(page, 'Sign in with Google').tap();

  await buttonOf(page, 'Save').tap();
  await expect(gearRowsOf(page)).toContainText(['Kite 7 m²']);
});

test('a server with no provider says so, and loads no script', async ({
  otherDevice: page,
}) => {
  const bare = await startWindServer();
  await page.goto(`${bare.url}/sign-in`);

  await expect(page.getByText('is not set up here')).toHaveCount(2);
  await expect(buttonOf(page, 'Sign in with Apple')).toBeDisabled();
  await expect(page.locator('script[src^="https:"]')).toHaveCount(0);
  await bare.close();
});

test('a double tap signs in once, pins once and deletes no account', async ({
  page,
}) => {
  const asked: string[] = [];
  page.on('request', (request) => asked.push(new URL(request.url()).pathname));
  const tapTwice = (name: string) =>
    buttonOf(page, name).evaluate(async (button: HTMLElement) => {
      button.click();
      await new Promise((rendered) => setTimeout(rendered));
      button.click();
    });
  await page.clock.install();
  await serveProviderScripts(page);
  await page.goto('/sign-in');
  await tapTwice('Sign in with Apple');
  await pillOf(page).tap();
  await expect(buttonOf(page, 'Pin as home')).toBeVisible();
  await page.clock.setFixedTime(Date.now());
  await tapTwice('Pin as home');
  await expect(buttonOf(page, 'Unpin home')).toBeVisible();
  expect(asked.filter((path) => path === '/auth/session')).toHaveLength(1);

  await page.goto('/profile');
  await expect(buttonOf(page, 'Delete account')).toBeVisible();
  await page.clock.pauseAt(Date.now() + MINUTE);
  await buttonOf(page, 'Delete account').dispatchEvent('click');
  await expect(buttonOf(page, 'Delete for good')).toBeDisabled();
});

test('two tabs share offline edits, a sign-out and the next account', async ({
  page,
  context,
}) => {
  await page.goto('/profile');
  await signInOnProfile(page);
  await openGear(page);
  await expect(page.getByText('No sizes yet')).toBeVisible();
  await context.route(/\/(me\b|auth\/session)/, (route) => route.abort());
  const other = await context.newPage();
  await other.goto('/gear');

  await addGear(page, { size: 7, label: 'Storm kite' });
  await addGear(other, { size: 12 });
  await expect(gearRowsOf(other)).toHaveCount(2);
  await expect(gearRowsOf(page)).toHaveCount(2);

  await goBack(page);
  await buttonOf(page, 'Sign out').tap();
  await buttonOf(page, 'Sign out anyway').tap();
  await expect(buttonOf(other, 'Sign in')).toBeVisible();
  await expect
    .poll(() => savedOn(other))
    .not.toMatch(/Storm kite|example\.org|token/);

  await context.unroute(/\/(me\b|auth\/session)/);
  await signInOnProfile(page, 'Apple');
  await expect(other.getByText('No sizes yet')).toBeVisible();
});
