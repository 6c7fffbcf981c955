import fc from 'fast-check';
import { expect, it } from 'vitest';

import { timeOf } from '../src/history';
import { replayFramesOf, timelineOf } from '../src/replay';
import { HOUR, MINUTE } from '../src/time';
import { NOW, readingAged } from './readings';

/** Each frame's reading, as its minutes before now. */
const agesShown = (...minutesOld: number[]) =>
  replayFramesOf(
    [timelineOf(minutesOld.map((age) => readingAged(age)))],
    NOW
  ).map(({ readings: [shown] }) => shown && (NOW - timeOf(shown)) / MINUTE);

it('has twelve frames, ten minutes apart, from −110 minutes to now', () => {
  expect(
    replayFramesOf([], NOW).map(({ at }) => (Date.parse(at) - NOW) / MINUTE)
  ).toEqual([-110, -100, -90, -80, -70, -60, -50, -40, -30, -20, -10, 0]);
});

it('shows the newest reading at or before each frame', () => {
  expect(agesShown(115, 100, 99, 21, 0)).toEqual([
    115, 100, 99, 99, 99, 99, 99, 99, 99, 21, 21, 0,
  ]);
});

it('never shows a reading that is stamped ahead, not even in the last frame', () => {
  expect(agesShown(6, -4).slice(-2)).toEqual([undefined, 6]);
});

it('keeps a reading for exactly two hours', () => {
  expect(agesShown(220).slice(0, 3)).toEqual([220, 220, undefined]);
  expect(agesShown(220.5).slice(0, 2)).toEqual([220.5, undefined]);
});

it('agrees with the rule for any stations and readings', () => {
  const halfMinutesOld = fc.uniqueArray(fc.integer({ min: -20, max: 520 }));
  fc.assert(
    fc.property(fc.array(halfMinutesOld, { maxLength: 5 }), (stations) => {
      const histories = stations.map((ages, n) =>
        ages
          .toSorted((a, b) => b - a)
          .map((age) => readingAged(age / 2, { stationId: `dmi-${n}` }))
      );
      for (const { at, readings } of replayFramesOf(
        histories.map(timelineOf),
        NOW
      )) {
        const isCandidate = (reading) =>
          timeOf(reading) <= Date.parse(at) &&
          timeOf(reading) >= Date.parse(at) - 2 * HOUR;
        expect(readings).toEqual(
          histories.flatMap((history) => history.filter(isCandidate).slice(-1))
        );
      }
    })
  );
});
