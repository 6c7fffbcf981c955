import { describe, expect, it } from 'vitest';
import { countryAt } from '../../src/geo/country';

describe('countryAt', () => {
  it.each([
    ['Leucate', 42.917, 3.06, 'FR'],
    ['Paris', 48.857, 2.352, 'FR'],
    ['Bonifacio', 41.387, 9.16, 'FR'],
    ['Ouessant', 48.46, -5.1, 'FR'],
    ['Thonon', 46.375, 6.48, 'FR'],
    ['Split', 43.508, 16.44, 'HR'],
    ['Palagruža', 42.392, 16.255, 'HR'],
    ['Koper', 45.548, 13.73, 'SI'],
    ['a buoy off Piran', 45.549, 13.55, 'SI'],
    ['Hvide Sande', 56.0, 8.125, 'DK'],
    ['Bornholm', 55.1, 14.9, 'DK'],
  ])('places %s', (_name, lat, lon, country) => {
    expect(countryAt({ lat, lon })).toBe(country);
  });

  it.each([
    ['Réunion', -20.88, 55.45],
    ['Guadeloupe', 16.24, -61.53],
    ['Cayenne', 4.92, -52.31],
    ['Nouméa', -22.27, 166.45],
    ['Nuuk', 64.18, -51.72],
    ['Tórshavn', 62.01, -6.77],
    ['Jersey', 49.2, -2.12],
    ['Monaco', 43.738, 7.424],
    ['Lausanne', 46.51, 6.63],
    ['Trieste', 45.65, 13.77],
    ['the Gulf of Guinea', 0, 0],
  ])('leaves out %s', (_name, lat, lon) => {
    expect(countryAt({ lat, lon })).toBeNull();
  });
});
