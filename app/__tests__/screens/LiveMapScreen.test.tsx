import { HOUR, MINUTE, SECOND } from '@livewind/core';
import AsyncStorage from '@react-native-async-storage/async-storage';
import Geolocation from '@react-native-community/geolocation';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { requestMultiple } from 'react-native-permissions';
import Supercluster from 'supercluster';

import {
  KASTRUP,
  NOON,
  readingOf,
  SKAGEN,
  stationAt,
  VEDBAEK,
} from '../doubles/coast';
import { openStreams } from '../doubles/eventStream';
import { dragMapTo, Marker, markerRedrawn } from '../doubles/googleMap';
import {
  markerOf,
  mountedStationIds,
  openApp,
  pinOf,
} from '../doubles/openApp';
import {
  moveAppTo,
  pass,
  placeRider,
  reportConnection,
  resetPhone,
} from '../doubles/phone';
import { startWindServer, type WindServer } from '../doubles/windServer';

let server: WindServer;
const pill = () => within(screen.getByTestId('tracked-pill'));

beforeEach(async () => {
  await resetPhone();
  server = startWindServer();
});

describe('on opening', () => {
  it('shows the wind around the rider on a Google map', async () => {
    await openApp();
    expect(screen.getByTestId('map-surface')).toHaveProp('provider', 'google');
    expect(markerOf(KASTRUP).getByTestId('wind-live')).toHaveTextContent(
      '18/23'
    );
    expect(markerOf(VEDBAEK).getByTestId('wind-live')).toHaveTextContent(
      '12/17'
    );
    expect(pinOf(KASTRUP)).toHaveProp(
      'accessibilityLabel',
      'Kastrup, 18 knots, gusts 23, from the west, 5 min ago'
    );
  });

  it("asks for this platform's location and tracks the closest station", async () => {
    await openApp();
    expect(requestMultiple).toHaveBeenCalledWith(
      expect.arrayContaining([expect.stringMatching(`^${Platform.OS}\\.`)])
    );
    expect(pill().getByText('Kastrup')).toBeOnTheScreen();
    expect(pill().getByText('closest · 3 km')).toBeOnTheScreen();
    expect(pill().getByText('5 min ago')).toBeOnTheScreen();
  });

  it('offers a stale station nearby when the closest live one is far', async () => {
    server.stations = [stationAt('Kastrup', 55.61, 12.64, 18, 40), SKAGEN];
    await openApp();
    expect(pill().getByText('Skagen')).toBeOnTheScreen();
    expect(pill().getByText(/^2\d\d km away$/)).toBeOnTheScreen();
    expect(
      screen.getByText('Nearer: Kastrup · 3 km · 40 min ago')
    ).toBeOnTheScreen();
  });

  it('still shows the map when location is denied, and says what to do', async () => {
    placeRider(null);
    await openApp();
    expect(mountedStationIds()).toContain(SKAGEN.id);
    fireEvent.press(pill().getByText('Pin a spot or allow location'));
    await pass(SECOND);
    expect(screen.getByText('Open settings')).toBeOnTheScreen();
    expect(Geolocation.watchPosition).not.toHaveBeenCalled();
  });

  it('says so when the server cannot be reached, and recovers by itself', async () => {
    server.reachable = false;
    await openApp();
    expect(screen.getByText('Offline – no wind loaded yet')).toBeOnTheScreen();
    server.reachable = true;
    await pass(MINUTE);
    expect(screen.queryByText(/^Offline/)).toBeNull();
    expect(pill().getByText('Kastrup')).toBeOnTheScreen();
  });

  it('says within seconds that the starting feeds have failed, and that they are back', async () => {
    server.stations = [{ ...KASTRUP, latest: readingOf(KASTRUP.id, 18, 90) }];
    server.feedState = 'starting';
    await openApp();
    server.feedState = 'failing';
    await pass(3 * SECOND);
    expect(screen.getByText(/^The weather services/)).toBeOnTheScreen();
    server.stations = [KASTRUP];
    act(() => openStreams()[0].send('readings', [KASTRUP.latest]));
    await pass(SECOND);
    expect(screen.queryByText(/^The weather services/)).toBeNull();
  });

  it('does not lay a late word on location over another screen', async () => {
    jest.mocked(Geolocation.watchPosition).mockReturnValue(1);
    await openApp();
    fireEvent.press(screen.getByTestId('tracked-pill'));
    fireEvent.press(screen.getByRole('button', { name: 'Profile' }));
    await pass(SECOND);
    await pass(10 * SECOND);
    expect(
      screen.queryByText(/^Pin a spot instead/, { hidden: true })
    ).toBeNull();
  });

  it('says that the home spot is silent, also with no closest station to track', async () => {
    placeRider(null);
    const profile = {
      ownerId: 'rider',
      user: null,
      homeStationId: 'dmi-silent',
      homeState: 'unsent',
    };
    await AsyncStorage.setItem(
      'persist:account',
      JSON.stringify({
        profile: JSON.stringify(profile),
        gear: JSON.stringify({ synced: null, unsent: [], refusals: [] }),
      })
    );
    await openApp();
    expect(
      pill().getByText('Your home spot is not reporting')
    ).toBeOnTheScreen();
  });

  it('labels made-up wind', async () => {
    server.demo = true;
    await openApp();
    expect(screen.getByText('Demo data')).toBeOnTheScreen();
  });
});

it("ends the picking of a home spot on Android's back button", async () => {
  const listen = jest.spyOn(BackHandler, 'addEventListener');
  placeRider(null);
  await openApp();
  fireEvent.press(screen.getByTestId('tracked-pill'));
  await pass(SECOND);
  listen.mockClear();
  fireEvent.press(screen.getByRole('button', { name: 'Pin a spot instead' }));
  await pass(SECOND);
  expect(screen.getByText(/Tap a station/)).toBeTruthy();

  await act(async () => listen.mock.lastCall?.[1]());
  expect(screen.queryByText(/Tap a station/) === null).toBe(
    Platform.OS === 'android'
  );
});

describe('markers', () => {
  it('are mounted only in view', async () => {
    await openApp();
    expect(mountedStationIds()).toEqual([KASTRUP.id, VEDBAEK.id]);
    await act(async () => dragMapTo([10.2, 57.5, 11, 58]));
    expect(mountedStationIds()).toEqual([SKAGEN.id]);
    expect(pill().getByText('Kastrup')).toBeOnTheScreen();
  });

  it('split up when their cluster is pressed', async () => {
    const harbour = stationAt('Harbour', 55.825, 12.58, 20);
    server.stations.push(harbour);
    await openApp();
    expect(markerOf(harbour).getByText('max of 2')).toBeOnTheScreen();
    expect(mountedStationIds()).not.toContain(VEDBAEK.id);
    fireEvent.press(pinOf(harbour));
    await pass(0);
    expect(mountedStationIds()).toEqual([harbour.id, VEDBAEK.id]);
  });

  it('render and blink alone for a new reading, with the cluster index left as it is', async () => {
    const indexed = jest.spyOn(Supercluster.prototype, 'load');
    const rendered = jest.spyOn(Marker.prototype, 'render');
    await openApp();
    expect(indexed).toHaveBeenCalled();
    indexed.mockClear();
    rendered.mockClear();

    await act(async () =>
      openStreams()[0].send('readings', [readingOf(VEDBAEK.id, 22, 0)])
    );
    await pass(5 * SECOND);

    expect(markerOf(VEDBAEK).getByTestId('wind-live')).toHaveTextContent(
      '22/27'
    );
    const names = rendered.mock.contexts.map(
      (marker) => (marker as Marker).props.accessibilityLabel?.split(',')[0]
    );
    expect(new Set(names)).toEqual(new Set(['Vedbaek']));
    const [marker] = rendered.mock.contexts as Marker[];
    const opacities = marker.setNativeProps.mock.calls.flatMap(
      ([{ style }]) => style?.opacity ?? []
    );
    expect(Math.min(...opacities)).toBeLessThan(0.5);
    expect(opacities.at(-1)).toBe(1);

    await pass(MINUTE);
    expect(indexed).not.toHaveBeenCalled();
  });

  it('are drawn again on turning stale, and then left alone', async () => {
    server.stations = [KASTRUP, stationAt('Vedbaek', 55.82, 12.57, 12, 29.9)];
    await openApp();
    await pass(5 * SECOND);
    expect(markerOf(VEDBAEK).getByTestId('wind-live')).toBeOnTheScreen();
    expect(pinOf(VEDBAEK)).toHaveProp('tracksViewChanges', false);
    markerRedrawn.mockClear();

    await pass(SECOND);
    expect(markerOf(VEDBAEK).getByTestId('wind-grey')).toHaveTextContent(
      /30 min/
    );
    expect(pinOf(VEDBAEK)).toHaveProp('tracksViewChanges', true);

    await pass(10 * SECOND);
    expect(markerRedrawn.mock.calls).toEqual([
      [expect.stringMatching(/^Vedbaek.*not current$/)],
    ]);
    expect(pinOf(VEDBAEK)).toHaveProp('tracksViewChanges', false);
  });
});

describe('away from the server', () => {
  it('greys everything after 2 minutes, under a banner with the last update', async () => {
    await openApp();
    server.reachable = false;
    await pass(2 * MINUTE + SECOND);
    expect(screen.getByText('Offline – last update 12:00')).toBeOnTheScreen();
    expect(screen.queryAllByTestId('wind-live')).toHaveLength(0);
    expect(pill().getByText('Kastrup')).toBeOnTheScreen();
  });

  it('shows the banner as soon as the phone has no connection', async () => {
    await openApp();
    await reportConnection(false);
    expect(screen.getByText('Offline – last update 12:00')).toBeOnTheScreen();
  });

  it('stops the poll, the stream and the position watch in the background', async () => {
    await openApp();
    expect(openStreams()).toHaveLength(1);
    await moveAppTo('background');
    server.asked = [];
    await pass(15 * MINUTE);
    expect(server.asked).toEqual([]);
    expect(openStreams()).toHaveLength(0);
    expect(Geolocation.clearWatch).toHaveBeenCalled();

    await moveAppTo('active');
    await pass(0);
    expect(server.asked).toContain('/stations');
    expect(openStreams()).toHaveLength(1);
  });

  it('keeps going under a system dialog', async () => {
    await openApp();
    await moveAppTo('inactive');
    expect(openStreams()).toHaveLength(1);
    expect(pill().getByTestId('wind-live')).toBeOnTheScreen();
  });

  it('is grey, with the true age, from the first frame after a two-hour sleep', async () => {
    await openApp();
    await moveAppTo('background');
    jest.setSystemTime(NOON + 2 * HOUR);
    server.delay = 5 * SECOND;
    await moveAppTo('active');
    expect(screen.queryAllByTestId('wind-live')).toHaveLength(0);
    expect(pill().getByText('2 h ago')).toBeOnTheScreen();
    expect(screen.queryByText(/^Offline/)).toBeNull();
  });
});
