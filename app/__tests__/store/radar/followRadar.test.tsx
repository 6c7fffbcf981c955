import { type Box, MINUTE, SECOND, toIso } from '@livewind/core';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { type AxiosAdapter, AxiosError } from 'axios';

import { serverClient } from '@network/client';
import { clockText } from '@utils/clockText';

import { KASTRUP, NOON } from '../../doubles/coast';
import { dragMapTo } from '../../doubles/googleMap';
import { markerOf, openApp } from '../../doubles/openApp';
import {
  moveAppTo,
  pass,
  reportConnection,
  resetPhone,
} from '../../doubles/phone';
import { startWindServer, type WindServer } from '../../doubles/windServer';

const MESSAGE = 'Radar not available here';
const SPLIT: Box = [16, 43.2, 16.8, 43.8];
const COPENHAGEN: Box = [12.3, 55.4, 12.9, 55.9];
const EUROPE: Box = [-10, 35, 25, 60];

let server: WindServer;
let radar: {
  times: Record<string, number | undefined>;
  tilesWork: boolean;
  asked: string[];
};

const toggle = () => screen.queryByRole('switch', { name: 'Rain radar' });
const picturesOnMap = () =>
  screen
    .queryByTestId('tile-overlay')
    ?.props.urlTemplate.split('/radar/{z}/{x}/{y}.png?at=')[1];
const moveMapTo = async (box: Box) => {
  await act(async () => dragMapTo(box));
  await pass(0);
};
const openWithRadar = async () => {
  await openApp();
  fireEvent.press(toggle()!);
  await pass(0);
};

beforeEach(async () => {
  await resetPhone();
  server = startWindServer();
  radar = { times: { dmi: NOON - 20 * MINUTE }, tilesWork: true, asked: [] };
  const answerWind = serverClient.defaults.adapter as AxiosAdapter;
  serverClient.defaults.adapter = async (config) => {
    const answer = await answerWind(config);
    if (config.url?.includes('.png') && !radar.tilesWork)
      throw new AxiosError('503');
    if (config.url !== '/radar') return answer;
    const id = config.params.area;
    const time = radar.times[id];
    radar.asked.push(id);
    const areas = time
      ? [{ id, at: toIso(time), credit: '', bbox: EUROPE }]
      : [];
    return { ...answer, data: JSON.stringify({ areas }) };
  };
});

it('asks nothing and says nothing until it is switched on', async () => {
  await openApp();
  expect(toggle()).not.toBeChecked();
  await moveMapTo(SPLIT);
  expect(toggle()).toBeNull();
  expect(screen.queryByText(MESSAGE)).toBeNull();
  expect(radar.asked).toEqual([]);
});

it("shows the picture's time, age and credit, and a new overlay for each new picture", async () => {
  await openWithRadar();
  expect(toggle()).toBeChecked();
  expect(picturesOnMap()).toBe(`dmi:${toIso(NOON - 20 * MINUTE)}`);
  expect(
    screen.getByText(`Rain at ${clockText(NOON - 20 * MINUTE)} · 20 min ago`)
  ).toBeVisible();
  expect(screen.getByText('Source: DMI')).toBeVisible();

  const first = screen.getByTestId('tile-overlay');
  radar.times.dmi = NOON - 10 * MINUTE;
  await pass(MINUTE);
  expect(picturesOnMap()).toBe(`dmi:${toIso(NOON - 10 * MINUTE)}`);
  expect(screen.getByTestId('tile-overlay') === first).toBe(false);

  fireEvent.press(toggle()!);
  await pass(MINUTE);
  expect([picturesOnMap(), radar.asked]).toEqual([undefined, ['dmi', 'dmi']]);
});

it.each([
  ['there is no picture', () => (radar.times = {})],
  ['the picture is too old', () => (radar.times = { dmi: NOON - 46 * MINUTE })],
  ['tiles fail', () => (radar.tilesWork = false)],
])(
  'hides the toggle and says so when %s, until the service is back',
  async (_, fail) => {
    fail();
    await openWithRadar();
    expect(screen.getByText(MESSAGE)).toBeVisible();
    expect([toggle(), picturesOnMap()]).toEqual([null, undefined]);
    expect(markerOf(KASTRUP).getByTestId('wind-live')).toBeVisible();

    Object.assign(radar, { times: { dmi: NOON }, tilesWork: true });
    await pass(MINUTE);
    expect(screen.queryByText(MESSAGE)).toBeNull();
    expect(toggle()).toBeChecked();
    expect(picturesOnMap()).toBe(`dmi:${toIso(NOON)}`);
  }
);

it('stops asking once the message is closed, and offers the toggle again later', async () => {
  radar.times = {};
  await openWithRadar();
  fireEvent.press(screen.getByRole('button', { name: 'Turn the radar off' }));
  expect([toggle(), screen.queryByText(MESSAGE)]).toEqual([null, null]);
  jest.setSystemTime(NOON + 5 * MINUTE);
  await pass(30 * SECOND);
  expect(toggle()).not.toBeChecked();
  expect(radar.asked).toEqual(['dmi']);
});

it('follows the view out of the coverage and back, and shows the areas that work', async () => {
  radar.times.arso = NOON;
  await openWithRadar();
  await moveMapTo(SPLIT);
  expect(screen.getByText(MESSAGE)).toBeVisible();
  expect([toggle(), picturesOnMap()]).toEqual([null, undefined]);

  await moveMapTo(EUROPE);
  expect(screen.queryByText(MESSAGE)).toBeNull();
  expect(picturesOnMap()).toBe(
    `dmi:${toIso(NOON - 20 * MINUTE)},arso:${toIso(NOON)}`
  );
});

describe('offline', () => {
  beforeEach(async () => {
    radar.times.dmi = NOON - 43 * MINUTE;
    await openWithRadar();
    server.reachable = false;
    await reportConnection(false);
  });

  it('keeps the picture until it is 45 minutes old', async () => {
    await pass(90 * SECOND);
    expect(picturesOnMap()).toBe(`dmi:${toIso(NOON - 43 * MINUTE)}`);
    await pass(31 * SECOND);
    expect(picturesOnMap()).toBeUndefined();
    expect(screen.getByText(MESSAGE)).toBeVisible();
  });

  it('takes it off when the map moves to where no tiles can load', async () => {
    await moveMapTo(COPENHAGEN);
    expect(picturesOnMap()).toBeUndefined();
    expect(screen.getByText(MESSAGE)).toBeVisible();
  });
});

it('rests in the background and under another screen, and shows no old rain after a sleep', async () => {
  await openWithRadar();
  await moveAppTo('background');
  await pass(60 * MINUTE);
  expect(radar.asked).toHaveLength(1);

  radar.times.dmi = Date.now();
  server.delay = SECOND;
  await moveAppTo('active');
  expect(picturesOnMap()).toBeUndefined();
  expect(screen.getByText('Loading the radar…')).toBeVisible();
  await pass(2 * SECOND);
  expect(picturesOnMap()).toBe(`dmi:${toIso(radar.times.dmi)}`);

  fireEvent.press(screen.getByTestId('tracked-pill'));
  await pass(70 * SECOND);
  expect(radar.asked).toHaveLength(2);
});
