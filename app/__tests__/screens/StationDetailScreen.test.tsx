import { MINUTE, SECOND } from '@livewind/core';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { KASTRUP, readingOf, VEDBAEK } from '../doubles/coast';
import { openStreams } from '../doubles/eventStream';
import { openApp, pinOf } from '../doubles/openApp';
import { pass, resetPhone } from '../doubles/phone';
import { startWindServer, type WindServer } from '../doubles/windServer';

let server: WindServer;

const press = async (element: Parameters<typeof fireEvent.press>[0]) => {
  fireEvent.press(element);
  await pass(SECOND);
};

beforeEach(async () => {
  await resetPhone();
  server = startWindServer();
  server.earlier = [
    readingOf(VEDBAEK.id, 7, 75),
    readingOf(VEDBAEK.id, 7, 65),
    readingOf(VEDBAEK.id, 12, 15),
  ];
  await openApp();
});

it('is reached from a marker through its sheet', async () => {
  await press(pinOf(VEDBAEK));
  expect(screen.getByTestId('headline-live')).toHaveTextContent(
    /12 kt.*gusts 17.*from W 270°.*5 min ago/
  );
  expect(screen.getByText('National · DMI')).toBeOnTheScreen();
  expect(screen.queryByText('Last 2 hours')).toBeNull();

  await press(screen.getByText('Details'));
  expect(screen.queryByText('Details')).toBeNull();
  expect(screen.getByText('Last 2 hours')).toBeOnTheScreen();
  expect(screen.getByText('Building, +5 kt in an hour')).toBeOnTheScreen();
});

it('is reached from the pill, and follows the stream', async () => {
  await press(screen.getByTestId('tracked-pill'));
  expect(screen.getByText('Too few readings for a trend')).toBeOnTheScreen();
  await act(async () =>
    openStreams()[0].send('readings', [readingOf(KASTRUP.id, 24, 0)])
  );
  expect(screen.getByTestId('headline-live')).toHaveTextContent(/24 kt.*now/);
});

it('turns grey when the server is lost', async () => {
  await press(screen.getByTestId('tracked-pill'));
  server.reachable = false;
  await pass(2 * MINUTE);
  expect(screen.getByTestId('headline-grey')).toHaveTextContent(/18 kt/);
  expect(screen.getByText('Offline – last update 12:00')).toBeOnTheScreen();
});

it('offers another try when the history fails to load', async () => {
  server.reachable = false;
  await press(pinOf(VEDBAEK));
  await press(screen.getByText('Details'));
  expect(
    screen.getByText('The last 2 hours could not be loaded.')
  ).toBeOnTheScreen();
  server.reachable = true;
  await press(screen.getByText('Try again'));
  expect(screen.getByText('Building, +5 kt in an hour')).toBeOnTheScreen();
});
