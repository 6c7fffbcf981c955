import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { byDistance, chooseTracked, type TrackingFacts } from '../src/tracking';
import { NOW, readingAged } from './readings';

const [LIVE, STALE, SILENT] = [5, 40, 25 * 60];

/** The stations are given nearest first. */
const track = (
  stations: Record<string, [km: number, minutesOld: number]>,
  facts: Partial<TrackingFacts> = {}
) =>
  chooseTracked({
    nearby: Object.entries(stations).map(([id, [distanceKm]]) => ({
      id,
      distanceKm,
    })),
    latestOf: (id) =>
      id in stations ? readingAged(stations[id][1]) : undefined,
    homeStationId: null,
    lastClosestId: null,
    now: NOW,
    offline: false,
    ...facts,
  });

describe('chooseTracked', () => {
  it('tracks the closest live station', () => {
    expect(
      track(
        { port: [1, STALE], cape: [8, LIVE], bay: [20, LIVE] },
        { lastClosestId: 'bay' }
      )
    ).toEqual({
      stationId: 'cape',
      reason: 'closest',
      homeInactive: false,
      nearerStaleId: null,
    });
  });

  it('tracks an active pin, even when it is stale', () => {
    expect(
      track({ port: [1, LIVE], home: [90, STALE] }, { homeStationId: 'home' })
    ).toEqual({
      stationId: 'home',
      reason: 'pinned',
      homeInactive: false,
      nearerStaleId: null,
    });
  });

  it.each(['silent', 'gone'])(
    'tracks the closest, and says why, when the pin is %s',
    (homeStationId) => {
      expect(
        track({ silent: [1, SILENT], cape: [8, LIVE] }, { homeStationId })
      ).toMatchObject({
        stationId: 'cape',
        reason: 'closest',
        homeInactive: true,
      });
    }
  );

  it('needs a position for the closest, but not for a pin', () => {
    expect(track({ home: [1, LIVE] }, { nearby: [] })).toBeNull();
    expect(
      track({ home: [1, LIVE] }, { nearby: [], homeStationId: 'home' })
        ?.stationId
    ).toBe('home');
  });

  it('keeps the last tracked station when none is live', () => {
    expect(
      track({ port: [1, STALE], cape: [8, STALE] }, { lastClosestId: 'cape' })
        ?.stationId
    ).toBe('cape');
  });

  it('starts from the nearest active station when none is live', () => {
    expect(track({ port: [1, SILENT], cape: [8, STALE] })?.stationId).toBe(
      'cape'
    );
    expect(track({ port: [1, SILENT] })).toBeNull();
  });

  it.each([
    [300, 3, 'split'],
    [50, 3, null],
    [300, 51, null],
  ])(
    'with a live station at %i km and a stale one at %i km, offers %s',
    (liveKm, staleKm, nearerStaleId) => {
      expect(
        track({ split: [staleKm, STALE], koper: [liveKm, LIVE] })
      ).toMatchObject({ stationId: 'koper', nearerStaleId });
    }
  );

  it('keeps the pin or the last tracked station offline, at any age', () => {
    const age = fc.constantFrom(LIVE, STALE, SILENT);
    fc.assert(
      fc.property(
        age,
        age,
        fc.constantFrom('homeStationId', 'lastClosestId'),
        (portAge, capeAge, heldAs) => {
          expect(
            track(
              { port: [1, portAge], cape: [8, capeAge] },
              { offline: true, [heldAs]: 'cape' }
            )?.stationId
          ).toBe('cape');
        }
      )
    );
  });
});

describe('byDistance', () => {
  it('ranks every station, nearest first', () => {
    const stations = [
      { id: 'koper', lat: 45.548, lon: 13.73 },
      { id: 'leucate', lat: 42.917, lon: 3.06 },
      { id: 'vis', lat: 43.06, lon: 16.18 },
    ];
    expect(
      byDistance(stations, { lat: 43.508, lon: 16.44 }).map(({ id }) => id)
    ).toEqual(['vis', 'koper', 'leucate']);
  });
});
