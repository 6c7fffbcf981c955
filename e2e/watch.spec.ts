import { MINUTE, SECOND } from '@livewind/core';
import { expect, type Page } from '@playwright/test';

import { expectAccessible } from './support/access';
import { addGear, buttonOf, goBack, openGear, signIn } from './support/account';
import { newAtLeucate, windyCoast } from './support/coast';
import { pillOf, test } from './support/riderTest';

const FACE = 192;

/** The watch of the phone in the same browser. */
const openWatch = async (phone: Page) => {
  const watch = await phone.context().newPage();
  await watch.setViewportSize({ width: FACE, height: FACE });
  await watch.goto('/watch');
  return watch;
};

const windOf = (watch: Page) => watch.getByTestId('wind-page');
const gearOf = (watch: Page) => watch.getByTestId('gear-page');

const expectInView = (page: ReturnType<typeof windOf>) =>
  expect(page).toBeInViewport({ ratio: 0.99 });

const swipeLeft = async (watch: Page) => {
  const input = await watch.context().newCDPSession(watch);
  const touch = (type: 'touchStart' | 'touchMove' | 'touchEnd', x?: number) =>
    input.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: x === undefined ? [] : [{ x, y: FACE / 2 }],
    });
  await touch('touchStart', 180);
  for (const x of [150, 110, 70, 30]) await touch('touchMove', x);
  await touch('touchEnd');
};

test('check 9: a kite added on the phone is on the watch within a minute, and leaves it at sign-out', async ({
  page,
  server,
}) => {
  await server.take(windyCoast());
  await page.clock.install();
  await page.goto('/');
  await signIn(page);
  let watch = await openWatch(page);
  await expect(watch.getByTestId('glance-live')).toContainText(
    /^Leucate18\sktgusts 24/
  );
  await swipeLeft(watch);
  await expectInView(gearOf(watch));
  await expect(gearOf(watch)).toContainText('Add your sizes on your phone');

  await openGear(page);
  const saved = page.waitForResponse(
    (answer) => answer.request().method() === 'PUT' && answer.ok()
  );
  await addGear(page, { size: 9, label: 'Storm kite' });
  await saved;
  await page.clock.fastForward(30 * SECOND);

  await expect(gearOf(watch).getByRole('listitem')).toHaveText(
    'Kite 9 m²Storm kite'
  );
  await expectAccessible(watch);

  await watch.close();
  await goBack(page);
  await buttonOf(page, 'Sign out').tap();
  await expect(buttonOf(page, 'Sign in')).toBeVisible();
  await page.close();
  watch = await openWatch(page);

  await expect(gearOf(watch)).toContainText('Sign in on your phone');
  await expect(watch.getByTestId('glance-live')).toContainText('Leucate');
});

test('the watch waits for the phone, and says in red that an old reading is stale', async ({
  page,
  server,
}) => {
  await server.take(newAtLeucate(21, 45));
  const watch = await openWatch(page);
  await expect(windOf(watch)).toContainText('Open Live Wind on your phone');

  await page.goto('/');

  await expect(watch.getByTestId('glance-grey')).toContainText('Leucate21');
  await expect(watch.getByText(/^4\d min · stale$/)).toHaveCSS(
    'color',
    'rgb(255, 82, 71)'
  );
  await expectAccessible(watch);

  await buttonOf(watch, 'Gear').press('Enter');
  await expectInView(gearOf(watch));
  await buttonOf(watch, /Back to the wind/).tap();
  await expectInView(windOf(watch));
});

test('with no connection the watch turns grey and gives the age, then recovers', async ({
  page,
  context,
  server,
}) => {
  await server.take(windyCoast());
  await context.clock.install();
  await page.goto('/');
  await expect(pillOf(page)).toContainText('Leucate');
  await page.close();
  const watch = await openWatch(page);
  await expect(watch.getByTestId('glance-live')).toBeVisible();

  await context.setOffline(true);
  await context.clock.fastForward(3 * MINUTE);

  await expect(watch.getByTestId('glance-grey')).toContainText(
    /^Leucate18.*[56] min · offline$/
  );

  await context.setOffline(false);
  await context.clock.fastForward(30 * SECOND);

  await expect(watch.getByTestId('glance-live')).toBeVisible();
});
