import { HOUR, MINUTE, SECOND } from '@livewind/core';
import { fireEvent, screen, within } from '@testing-library/react-native';
import Supercluster from 'supercluster';

import { KASTRUP, NOON, readingOf, SKAGEN, VEDBAEK } from '../doubles/coast';
import { dragMapTo, markerRedrawn } from '../doubles/googleMap';
import {
  markerOf,
  mountedStationIds,
  openApp,
  pinOf,
} from '../doubles/openApp';
import { moveAppTo, pass, placeRider, resetPhone } from '../doubles/phone';
import { addReplayRoutes } from '../doubles/replayServer';
import { startWindServer, type WindServer } from '../doubles/windServer';

const FRAME = Math.ceil((6 * SECOND) / 11);

let server: WindServer;
let routes: ReturnType<typeof addReplayRoutes>;

const press = async (name: string) => {
  fireEvent.press(screen.getByRole('button', { name }));
  await pass(0);
  await pass(0);
};
const openReplay = async () => {
  await openApp();
  await press('Replay the last two hours');
};
const playFrames = async (count: number) => {
  for (let frame = 0; frame < count; frame += 1) await pass(FRAME);
};
const scrubber = () => screen.getByLabelText('Time shown');
const touchFrame = (index: number, event = 'responderGrant') => {
  fireEvent(scrubber(), 'layout', { nativeEvent: { layout: { width: 242 } } });
  const locationX = 11 + 20 * index;
  fireEvent(scrubber(), event, {
    nativeEvent: { locationX, pageX: 80 + locationX },
  });
};
const frameTime = () =>
  ['frame-clock', 'frame-offset']
    .map((id) => screen.getByTestId(id).props.children)
    .join(' ');
const forecast = () => screen.getByTestId('forecast-wind');
const measured = () => screen.getByTestId('measured-wind');
const replayRequests = () =>
  routes.asked.filter((url) => !url.includes('forecast'));

beforeEach(async () => {
  await resetPhone();
  server = startWindServer();
  routes = addReplayRoutes([
    // A knot more in each frame, measured at the frame's own minute.
    Array.from({ length: 12 }, (_, frame) =>
      readingOf(KASTRUP.id, 20 + frame, 110 - 10 * frame)
    ),
    [readingOf(VEDBAEK.id, 9, 85)],
    [readingOf(SKAGEN.id, 27, 115)],
  ]);
});

describe('playing', () => {
  it('goes from −110 minutes to now in 6 s, once, on one request and one cluster index', async () => {
    await openReplay();
    const indexing = jest.spyOn(Supercluster.prototype, 'load');
    expect(frameTime()).toBe('10:10 −110 min');
    await playFrames(7);
    expect(frameTime()).toBe('11:20 −40 min');
    expect(markerOf(KASTRUP).getByTestId('wind-live')).toHaveTextContent(
      '27/32'
    );
    await playFrames(4);
    expect(frameTime()).toBe('12:00 now');
    await pass(3 * SECOND);
    expect(frameTime()).toBe('12:00 now');
    expect(indexing).not.toHaveBeenCalled();

    await press('Play');
    expect(frameTime()).toBe('10:10 −110 min');
    expect(replayRequests()).toEqual(['/replay']);
  });

  it("redraws a marker's bitmap early in each frame, and never blinks it", async () => {
    await openReplay();
    await pass(100);
    for (const knots of [21, 22, 23]) {
      await pass(FRAME - 100);
      markerRedrawn.mockClear();
      await pass(100);
      expect(markerRedrawn).toHaveBeenCalledWith(
        expect.stringMatching(`^Kastrup, ${knots} knots`)
      );
      expect(pinOf(KASTRUP)).toHaveAnimatedProps({ opacity: 1 });
    }
  });

  it('judges a reading as it stood then, and gives its age from the present', async () => {
    await openReplay();
    expect(mountedStationIds()).toEqual([KASTRUP.id]);
    touchFrame(5);
    expect(markerOf(VEDBAEK).getByTestId('wind-live')).toBeOnTheScreen();
    expect(pinOf(KASTRUP).props.accessibilityLabel).toMatch(/, 60 min ago$/);
    touchFrame(6);
    expect(markerOf(VEDBAEK).getByTestId('wind-grey')).toHaveTextContent(
      /85 min/
    );
  });

  it('pauses, and follows a drag or a screen reader, within its ends', async () => {
    await openReplay();
    await playFrames(1);
    await press('Pause');
    await playFrames(2);
    expect(frameTime()).toBe('10:20 −100 min');
    touchFrame(3);
    touchFrame(30, 'responderMove');
    expect(frameTime()).toBe('12:00 now');
    fireEvent(scrubber(), 'accessibilityAction', {
      nativeEvent: { actionName: 'decrement' },
    });
    expect(scrubber()).toHaveAccessibilityValue({ text: '11:50, 10 min ago' });
  });
});

describe('as time passes', () => {
  it('stops calling the last frame now, and starts over on new frames', async () => {
    await openReplay();
    touchFrame(11);
    jest.setSystemTime(NOON + MINUTE + SECOND);
    await pass(SECOND);
    expect(frameTime()).toBe('12:00 −1 min');
    expect(pinOf(KASTRUP).props.accessibilityLabel).toMatch(/, 1 min ago$/);
    await press('Play');
    expect(frameTime()).toBe('10:11 −110 min');
  });

  it('is true and grey on return from the background with no connection', async () => {
    await openReplay();
    touchFrame(11);
    await moveAppTo('background');
    expect(frameTime()).toBe('12:00 −1 min');
    server.reachable = false;
    jest.setSystemTime(Date.now() + 2 * HOUR + 5 * MINUTE);
    await moveAppTo('active');
    expect(frameTime()).toBe('12:00 −2 h 5 min');
    expect(screen.queryByTestId('wind-live')).toBeNull();
    expect(screen.getByText('Offline – last update 12:00')).toBeOnTheScreen();
  });
});

describe('the forecast', () => {
  it('stands in outline beside the measured value of each frame', async () => {
    await openReplay();
    touchFrame(2);
    expect(measured()).toHaveTextContent(/Measured 10:30.*22\/27\skt/);
    expect(forecast()).toHaveTextContent(/^Forecast9\skt$/);
    expect(
      within(forecast()).getByTestId('downwind-arrow', {
        includeHiddenElements: true,
      })
    ).toHaveProp('fill', null);
    touchFrame(11);
    expect(forecast()).toHaveAccessibleName(
      'Forecast, 18 knots, from the east'
    );
    expect(screen.getByText('CC BY 4.0')).toBeOnTheScreen();
  });

  it('is not waited for, is said to be missing, and comes with a quiet retry', async () => {
    const { points } = routes;
    Object.assign(routes, { points: null, forecastDelay: 2 * SECOND });
    await openReplay();
    await playFrames(1);
    expect(frameTime()).toBe('10:20 −100 min');
    expect(forecast()).toHaveTextContent(/Loading/);
    await pass(2 * SECOND);
    expect(forecast()).toHaveTextContent(/Forecast not available/);
    routes.points = points;
    await pass(7 * SECOND);
    expect(forecast()).toHaveTextContent(/18\skt/);
  });

  it('says what to do with no tracked station, and compares the one that is tapped', async () => {
    placeRider(null);
    await openReplay();
    expect(screen.getByText(/^Tap a station/)).toBeOnTheScreen();
    fireEvent.press(pinOf(SKAGEN));
    await pass(0);
    expect(measured()).toHaveTextContent(/27\/32/);
    expect(routes.asked).toContain(`/forecast?stationId=${SKAGEN.id}`);
  });
});

it('offers a retry when the frames cannot be loaded', async () => {
  const { histories } = routes;
  routes.histories = null;
  await openReplay();
  expect(screen.getByText('The replay could not be loaded.')).toBeOnTheScreen();
  routes.histories = histories;
  await press('Try again');
  await playFrames(1);
  expect(frameTime()).toBe('10:20 −100 min');
  expect(screen.queryByText('Try again')).toBeNull();
});

it("opens on the Map's view, and leads back to live wind that it has not touched", async () => {
  await openApp();
  dragMapTo([10, 57.4, 11, 58]);
  await pass(0);
  routes.histories = [
    [readingOf(SKAGEN.id, 40, 115), readingOf(SKAGEN.id, 41, 0)],
  ];
  routes.points = null;
  await press('Replay the last two hours');
  expect(markerOf(SKAGEN).getByText(/^40/)).toBeOnTheScreen();
  expect(measured()).toHaveTextContent(/No reading/);

  await press('Back to the map');
  await pass(SECOND);
  expect(markerOf(SKAGEN).getByTestId('wind-live')).toHaveTextContent('27/32');
  routes.asked = [];
  await pass(10 * SECOND);
  expect(routes.asked).toEqual([]);
});
