import { expect } from '@playwright/test';

import {
  BEACH_MAST,
  HVIDE_SANDE,
  LEUCATE,
  measured,
  minutesAgo,
} from '../server/__tests__/support/wind';
import { buttonOf } from './support/account';
import { newAtLeucate, standingAt, windyCoast } from './support/coast';
import { markerOf, pillOf, test } from './support/riderTest';

test.beforeEach(({ server }) => server.take(windyCoast()));

test('check 1: markers show knots and arrows, and the pill the closest station', async ({
  page,
}) => {
  await page.goto('/');

  await expect(pillOf(page)).toContainText(/Leucate.*18.*kt.*closest/);
  for (const [station, knots] of [
    [LEUCATE, /^18\D+24/],
    [BEACH_MAST, /^11/],
  ] as const) {
    const badge = markerOf(page, station).getByTestId('wind-live');
    await expect(badge).toBeInViewport();
    await expect(badge).toHaveText(knots);
    await expect(badge.getByTestId('downwind-arrow')).toBeVisible();
  }
});

test('the pill follows a rider who moves', async ({ page, context }) => {
  await page.goto('/');
  await expect(pillOf(page)).toContainText('Leucate');

  await context.setGeolocation(standingAt(BEACH_MAST));

  await expect(pillOf(page)).toContainText(/Beach mast.*11.*closest/);
});

test("a town's name gives way to a marker on top of it", async ({
  page,
  context,
  server,
}) => {
  const inNarbonne = {
    ...BEACH_MAST,
    id: 'openwindmap-9',
    lat: 43.184,
    lon: 3.001,
  };
  await context.setGeolocation(standingAt(BEACH_MAST));
  await page.goto('/');
  await expect(markerOf(page, BEACH_MAST)).toBeVisible();
  await expect(page.getByText('Narbonne')).toBeVisible();

  await server.take({
    stations: [inNarbonne],
    measurements: [measured(inNarbonne, minutesAgo(1), { speedKt: 9 })],
  });

  await expect(markerOf(page, inNarbonne)).toBeVisible();
  await expect(page.getByText('Narbonne')).toBeHidden();
});

test.describe('with location denied', () => {
  test.use({ permissions: [] });

  test('check 10: the pill asks for a pin or location, over the coverage area', async ({
    page,
  }) => {
    await page.goto('/');

    await expect(pillOf(page)).toContainText('Pin a spot or allow location');
    await expect(markerOf(page, HVIDE_SANDE)).toBeInViewport();
    await expect(markerOf(page, LEUCATE)).toBeInViewport();
    await expect(page.getByText('No stations here yet')).toBeHidden();

    await pillOf(page).tap();
    await buttonOf(page, 'Pin a spot instead').tap();
    await markerOf(page, HVIDE_SANDE).tap();
    await expect(buttonOf(page, 'Pin as home')).toBeVisible();
  });
});

test("the pill works without the map's script, which can be asked for again", async ({
  page,
}) => {
  await page.route(/WindStack/, (route) => route.abort());
  await page.goto('/');
  await expect(pillOf(page)).toContainText('Leucate');
  await expect(page.getByRole('alert')).toContainText('did not load');

  await page.unrouteAll();
  await buttonOf(page, 'Try again').tap();
  await expect(markerOf(page, LEUCATE)).toBeInViewport();
});

test('a tap on the pill counts while the screens are still loading', async ({
  page,
}) => {
  let release = () => {};
  const released = new Promise<void>((resolve) => (release = resolve));
  await page.route(/WindStack/, (route) =>
    released.then(() => route.continue())
  );
  await page.goto('/', { waitUntil: 'commit' });
  await expect(pillOf(page)).toContainText('Leucate');
  const place = await pillOf(page).boundingBox();

  await pillOf(page).tap();
  release();

  await expect(page).toHaveURL(`/spot/${LEUCATE.id}`);
  await page.goBack();
  await expect(markerOf(page, LEUCATE)).toBeInViewport();
  expect(await pillOf(page).boundingBox()).toEqual(place);
});

test('without WebGL the map says so, and the pill still leads to the chart', async ({
  page,
}) => {
  await page.addInitScript(`{
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
      return kind.startsWith('webgl') ? null : getContext.call(this, kind, ...rest);
    };
  }`);
  await page.goto('/');
  await expect(page.getByText('cannot draw the map')).toBeVisible();

  await pillOf(page).getByText('Leucate').tap();
  await expect(page.getByTestId('series').locator('canvas')).toBeVisible();
});

test.describe('in Lisbon', () => {
  test.use({ geolocation: standingAt({ lat: 38.7, lon: -9.2 }) });

  test('the map says that it has no stations, and leads to the covered area', async ({
    page,
  }) => {
    await page.goto('/');
    await expect(page.getByText('No stations here yet')).toBeVisible();

    await page.getByRole('button', { name: 'Show the covered area' }).tap();

    await expect(markerOf(page, HVIDE_SANDE)).toBeInViewport();
    await expect(page.getByText('No stations here yet')).toBeHidden();
  });
});

test("a station's name that holds HTML stays text", async ({
  page,
  server,
}) => {
  const name = '<img src=x> & <b>co</b>';
  await server.take({ ...newAtLeucate(18), stations: [{ ...LEUCATE, name }] });
  await page.goto('/');
  await expect(pillOf(page)).toContainText(name);
  await expect(markerOf(page, LEUCATE)).toContainText(name);
  await pillOf(page).tap();
  await expect(page.getByRole('heading', { name })).toBeVisible();
  await expect(page.locator('img[src="x"]')).toHaveCount(0);
});
