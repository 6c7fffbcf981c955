import { SECOND } from '@livewind/core';
import { expect, type Page } from '@playwright/test';

import { newKite, signIn } from '../server/__tests__/support/riders';
import {
  addGear,
  buttonOf,
  gearRowsOf,
  goBack,
  openGear,
  signInOnProfile,
} from './support/account';
import { test } from './support/riderTest';

const openOwnGear = async (page: Page) => {
  await page.goto('/profile');
  await signInOnProfile(page);
  await openGear(page);
};

const fillWithKites = async (
  device: Awaited<ReturnType<typeof signIn>>,
  count: number
) => {
  for (let size = 1; size <= count; size++) await device.put(newKite({ size }));
};

test('check 8: at 15 sizes the button is disabled, and the API gives the limit error', async ({
  page,
  server,
  providers,
}) => {
  const device = await signIn(server.url, providers);
  await fillWithKites(device, 15);
  await openOwnGear(page);

  await expect(gearRowsOf(page)).toHaveCount(15);
  await expect(buttonOf(page, 'Add a size')).toBeDisabled();
  expect(await device.put(newKite())).toMatchObject({
    status: 409,
    body: { message: 'Limit of 15 sizes' },
  });
});

test('an add, an edit and a delete each reach a second browser within a minute', async ({
  page,
  otherDevice,
}) => {
  await otherDevice.clock.install();
  await Promise.all([page, otherDevice].map(openOwnGear));
  const expectOnOther = async (texts: string[]) => {
    await expect(gearRowsOf(page)).toHaveCount(texts.length);
    await otherDevice.clock.fastForward(30 * SECOND);
    await expect(gearRowsOf(otherDevice)).toHaveCount(texts.length);
    await expect(gearRowsOf(otherDevice)).toContainText(texts);
  };

  await addGear(page, { size: ' 9,5 ', label: '<img src=x> & "co"' });
  await expectOnOther(['Kite 9.5 m²<img src=x> & "co"']);

  await gearRowsOf(page).tap();
  await page.getByLabel('Type: Kite').tap();
  await page.getByLabel('Board').tap();
  await page.getByLabel('Size', { exact: true }).fill('110');
  await buttonOf(page, 'Save').tap();
  await expectOnOther(['Board 110 L']);

  await gearRowsOf(page).tap();
  await buttonOf(page, 'Delete').tap();
  await buttonOf(page, 'Delete this size').tap();
  await expectOnOther([]);
});

test('the form names a bad size and label, and asks before dropping what was typed', async ({
  page,
}) => {
  await openOwnGear(page);
  await buttonOf(page, 'Add a size').tap();
  await page.getByLabel('Size', { exact: true }).fill('301');
  await page.getByLabel('Label (optional)').fill('x'.repeat(31));
  await buttonOf(page, 'Save').tap();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter a number above 0 and at most 300.',
    'Use at most 30 characters.',
  ]);

  const question = page.waitForEvent('dialog').then((asked) => asked.dismiss());
  await page.evaluate('location.reload()');
  await question;
  await goBack(page);
  await buttonOf(page, 'Cancel').tap();
  await expect(page.getByLabel('Size', { exact: true })).toHaveValue('301');
  await goBack(page);
  await buttonOf(page, 'Discard').tap();
  await expect(page.getByText('No sizes yet')).toBeVisible();
});

test('offline adds outlast a relaunch, and the one that finds no room is named', async ({
  page,
  server,
  providers,
}) => {
  const device = await signIn(server.url, providers);
  await fillWithKites(device, 13);
  await openOwnGear(page);
  await expect(gearRowsOf(page)).toHaveCount(13);

  await page.route(/\/me\b/, (route) => route.abort());
  await addGear(page, { size: 17, label: 'Light wind' });
  await addGear(page, { size: 19, label: 'Foil' });
  await page.reload();
  await expect(page.getByText('Not synced yet')).toHaveCount(2);

  await device.put(newKite({ size: 14 }));
  await page.unrouteAll();
  await page.reload();

  await expect(page.getByRole('alert')).toHaveText(
    'Kite 19 m², Foil was not saved. Limit of 15 sizes.'
  );
  expect(await device.gear()).toContainEqual(
    expect.objectContaining({ size: 17, label: 'Light wind' })
  );
  await expect(gearRowsOf(page)).toHaveCount(15);
});

test('a form opened by its link leads to the list', async ({ page }) => {
  await openOwnGear(page);
  await page.goto('/gear/new');
  await page.getByLabel('Size', { exact: true }).fill('9');
  await buttonOf(page, 'Save').tap();
  await expect(gearRowsOf(page)).toContainText(['Kite 9 m²']);
});
