import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isCovered } from '../src/coverage';

describe('isCovered', () => {
  it.each([
    ['Leucate', 42.917, 3.06],
    ['Paris', 48.857, 2.352],
    ['Ouessant', 48.46, -5.1],
    ['Dunkerque', 51.05, 2.37],
    ['Hendaye', 43.372, -1.775],
    ['Menton', 43.775, 7.5],
    ['Bonifacio', 41.387, 9.16],
    ['Thonon, on Lake Geneva', 46.375, 6.48],
    ['a boat 15 km off Lacanau', 45.0, -1.4],
    ['Koper', 45.548, 13.73],
    ['a buoy off Piran', 45.549, 13.55],
    ['Split', 43.508, 16.44],
    ['Vis', 43.06, 16.18],
    ['Dubrovnik', 42.64, 18.11],
    ['Hvide Sande', 56.0, 8.125],
    ['Copenhagen', 55.676, 12.568],
    ['Skagen', 57.74, 10.63],
    ['Anholt', 56.71, 11.55],
    ['Bornholm', 55.1, 14.9],
  ])('covers %s', (_name, lat, lon) => {
    expect(isCovered({ lat, lon })).toBe(true);
  });

  it.each([
    ['London', 51.507, -0.128],
    ['Jersey', 49.2, -2.12],
    ['Barcelona', 41.39, 2.17],
    ['Lake Garda', 45.86, 10.86],
    ['Venice', 45.44, 12.33],
    ['Sarajevo', 43.856, 18.413],
    ['Kiel', 54.32, 10.13],
    ['Malmö', 55.605, 13.0],
    ['the middle of Biscay', 45.5, -4.5],
    ['Tórshavn', 62.01, -6.77],
    ['Réunion', -20.88, 55.45],
  ])('does not cover %s', (_name, lat, lon) => {
    expect(isCovered({ lat, lon })).toBe(false);
  });

  it('covers nothing south of Europe', () => {
    fc.assert(
      fc.property(
        fc.record({
          lat: fc.double({ min: -90, max: 40, noNaN: true }),
          lon: fc.double({ min: -180, max: 180, noNaN: true }),
        }),
        (position) => !isCovered(position)
      )
    );
  });
});
