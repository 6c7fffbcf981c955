import { expect, type Page } from '@playwright/test';

import { HVIDE_SANDE, LEUCATE } from '../server/__tests__/support/wind';
import {
  type StandinFeeds,
  startStandinFeeds,
} from '../standin/src/standinFeeds';
import { expectAccessible } from './support/access';
import { windyCoast } from './support/coast';
import { pillOf, test as riderTest } from './support/riderTest';
import { startWindServer } from './support/windServer';

const test = riderTest.extend<{ dmi: StandinFeeds }>({
  dmi: async ({}, provide) => {
    const dmi = await startStandinFeeds({ stations: [] });
    await provide(dmi);
    await dmi.close();
  },
  server: async ({ dmi }, provide) => {
    const server = await startWindServer({ DMI_URL: dmi.origin });
    await server.take(windyCoast());
    await provide(server);
    await server.close();
  },
});

const replayMarkerOf = (page: Page, { id }: { id: string }) =>
  page.getByTestId('replay').getByTestId(`marker-${id}`);

test('check 7: frames play from −110 min to now, with the forecast in outline', async ({
  page,
}) => {
  await page.goto('/');
  await expect(pillOf(page)).toContainText('Leucate');
  const offsets = new Set<string>();
  await page.exposeFunction('noteOffset', (offset: string) =>
    offsets.add(offset)
  );
  await page.evaluate(`new MutationObserver(() => {
    const offset = document.querySelector('[data-testid=frame-offset]');
    if (offset) noteOffset(offset.textContent);
  }).observe(document.body, { subtree: true, childList: true, characterData: true })`);

  await page.getByRole('button', { name: 'Replay the last two hours' }).tap();
  await expect(page.getByTestId('frame-offset')).toHaveText('now');
  // A busy machine may skip the drawing of a frame.
  expect([...offsets][0]).toBe('−110 min');
  expect(offsets.size).toBeGreaterThan(6);
  await expect(
    page.getByRole('button', { name: 'Play', exact: true })
  ).toBeVisible();
  await expect(replayMarkerOf(page, LEUCATE)).toContainText('18/24');
  await expect(page.getByTestId('measured-wind')).toContainText('18/24');
  const forecast = page.getByTestId('forecast-wind');
  await expect(forecast).toHaveText(/^Forecast\d+\skt$/);
  await expect(forecast.getByTestId('downwind-arrow')).toHaveAttribute(
    'fill',
    'none'
  );
  expect(new URL(page.url()).search).toBe('');
  await page.getByRole('slider').press('Home');
  await expect(replayMarkerOf(page, LEUCATE)).toContainText('13/19');

  await expectAccessible(page);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page);
});

test('"Replay here" centres on the station, and the scrubber takes taps, drags and keys', async ({
  page,
}) => {
  await page.goto(`/spot/${HVIDE_SANDE.id}`);
  await page.getByRole('button', { name: 'Replay here' }).tap();
  await expect(
    page.getByRole('heading', { name: 'Replay · Hvide Sande' })
  ).toBeVisible();
  const scrubber = page.getByRole('slider', { name: 'Time shown' });
  const offset = page.getByTestId('frame-offset');

  await scrubber.press('End');
  await expect(replayMarkerOf(page, HVIDE_SANDE)).toBeInViewport();
  await scrubber.press('ArrowLeft');
  await expect(offset).toHaveText('−10 min');
  await expect(page.getByTestId('measured-wind')).toContainText('No reading');

  const { x, y, width } = (await scrubber.boundingBox())!;
  const xOf = (frame: number) => x + 11 + ((width - 22) * frame) / 11;
  await page.touchscreen.tap(xOf(7), y + 20);
  await expect(offset).toHaveText('−40 min');

  const touch = await page.context().newCDPSession(page);
  for (const [type, frame] of [
    ['touchStart', 7],
    ['touchMove', 5],
    ['touchMove', 2],
  ] as const)
    await touch.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: xOf(frame), y: y + 20 }],
    });
  await touch.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
  await expect(offset).toHaveText('−90 min');

  await page.mouse.click(xOf(4), y + 20);
  await page.mouse.move(xOf(9), y + 20);
  await expect(scrubber).toHaveAttribute('aria-valuetext', /, 70 min ago$/);
});

test('a direct link plays without a forecast, and leads back to the Map', async ({
  page,
  dmi,
}) => {
  dmi.setFault('forecast', 'failing');
  await page.goto(`/playback?stationId=${HVIDE_SANDE.id}`);
  await expect(page.getByText('Forecast not available')).toBeVisible();
  await page.getByRole('slider').press('End');
  await expect(replayMarkerOf(page, HVIDE_SANDE)).toBeInViewport();
  await page.getByRole('button', { name: 'Back to the map' }).tap();
  await expect(pillOf(page)).toContainText('Leucate');
  await expect(page.getByTestId('replay')).toHaveCount(0);
});
