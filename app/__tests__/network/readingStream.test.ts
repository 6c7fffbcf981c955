import { MINUTE, SECOND } from '@livewind/core';

import { SERVER_URL } from '@config/server';
import { followReadings } from '@network/readingStream';

import { KASTRUP } from '../doubles/coast';
import { EventStream, openStreams } from '../doubles/eventStream';

const listener = { onOpen: jest.fn(), onReadings: jest.fn() };
let stop: () => void;

const failAndTimeReopening = () => {
  const failedAt = Date.now();
  openStreams()[0].send('error');
  expect(openStreams()).toHaveLength(0);
  jest.advanceTimersToNextTimer();
  expect(openStreams()).toHaveLength(1);
  return Date.now() - failedAt;
};

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  jest.spyOn(Math, 'random').mockReturnValue(1);
  EventStream.all = [];
  stop = followReadings(listener);
});
afterEach(() => stop());

it('hands on the readings from /stream', () => {
  const [stream] = openStreams();
  stream.send('readings', [KASTRUP.latest]);
  expect(stream.url).toBe(`${SERVER_URL}/stream`);
  expect(listener.onReadings.mock.calls).toEqual([[[KASTRUP.latest]]]);
});

it('reopens after errors ever more slowly, until a heartbeat comes', () => {
  const waits = Array.from({ length: 6 }, failAndTimeReopening);
  expect(waits.map((wait) => wait / SECOND)).toEqual([5, 10, 20, 40, 60, 60]);
  openStreams()[0].send('heartbeat');
  expect(failAndTimeReopening()).toBe(5 * SECOND);
});

it('spreads riders out with jitter', () => {
  jest.spyOn(Math, 'random').mockReturnValue(0);
  expect(failAndTimeReopening()).toBe(SECOND / 2);
});

it('reports every opening, since readings may have been missed', () => {
  openStreams()[0].send('open');
  failAndTimeReopening();
  openStreams()[0].send('open');
  expect(listener.onOpen).toHaveBeenCalledTimes(2);
});

it('reopens after 45 seconds of silence', () => {
  const [first] = openStreams();
  jest.advanceTimersByTime(45 * SECOND - 1);
  expect(first.closed).toBe(false);
  jest.advanceTimersByTime(1);
  expect(first.closed).toBe(true);
  jest.advanceTimersByTime(5 * SECOND);
  expect(openStreams()).toHaveLength(1);
});

it('reopens a healthy stream after 10 minutes', () => {
  const [first] = openStreams();
  for (let age = 0; age < 10 * MINUTE; age += 20 * SECOND) {
    expect(first.closed).toBe(false);
    first.send('heartbeat');
    jest.advanceTimersByTime(20 * SECOND);
  }
  expect(first.closed).toBe(true);
  jest.advanceTimersByTime(SECOND);
  expect(openStreams()).toHaveLength(1);
});

it('drops a malformed message and starts anew', () => {
  openStreams()[0].send('readings', [{ ...KASTRUP.latest, speedKt: null }]);
  jest.advanceTimersByTime(5 * SECOND);
  expect(listener.onReadings).not.toHaveBeenCalled();
  expect(EventStream.all.map(({ closed }) => closed)).toEqual([true, false]);
});

it('hears nothing and leaves no timer once stopped', () => {
  const [stream] = openStreams();
  stop();
  stream.send('readings', [KASTRUP.latest]);
  stream.send('error');
  expect(stream.closed).toBe(true);
  expect(listener.onReadings).not.toHaveBeenCalled();
  expect(jest.getTimerCount()).toBe(0);
});
