import { COVERAGE_BOX } from '@livewind/core';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { isNearWater } from '../../src/geo/water';

const [west, south, east, north] = COVERAGE_BOX;
const anywhereCovered = fc.record({
  lat: fc.double({ min: south, max: north, noNaN: true }),
  lon: fc.double({ min: west, max: east, noNaN: true }),
});

describe('isNearWater', () => {
  it.each([
    ['Leucate', 42.917, 3.06],
    ['Split-Marjan', 43.508, 16.426],
    ['Split airport', 43.539, 16.301],
    ['Koper', 45.543, 13.714],
    ['Hvide Sande', 56.007, 8.141],
    ['Marignane airport, on the Étang de Berre', 43.438, 5.216],
    ['Giffaumont, on the Lac du Der', 48.553, 4.757],
    ['Treffort, on Monteynard', 44.905, 5.668],
    ['Bled', 46.368, 14.11],
    ['Holte, on Furesø', 55.81, 12.46],
    ['Palagruža', 42.392, 16.255],
    ['Christiansø', 55.321, 15.187],
  ])('keeps %s at 5 km', (_name, lat, lon) => {
    expect(isNearWater({ lat, lon }, 5)).toBe(true);
  });

  it.each([
    ['the Gulf of Lion', 42.9, 3.6],
    ['the Kattegat', 56.9, 11.2],
    ['the middle of Lake Geneva', 46.45, 6.55],
    ['the middle of the Étang de Berre', 43.45, 5.09],
    ['the middle of the Lac du Der', 48.585, 4.75],
  ])('keeps %s with no shore allowed', (_name, lat, lon) => {
    expect(isNearWater({ lat, lon }, 0)).toBe(true);
  });

  it.each([
    ['Paris, on the Seine', 48.857, 2.352],
    ['Orléans, on the Loire', 47.9, 1.905],
    ['Avignon, on the Rhône', 43.95, 4.806],
    ['Vukovar, on the Danube', 45.35, 19.0],
    ['Ljubljana', 46.066, 14.512],
    ['Zagreb', 45.822, 16.034],
    ['Clermont-Ferrand', 45.787, 3.149],
    ['Corte, in the middle of Corsica', 42.306, 9.15],
    ['Billund', 55.74, 9.15],
  ])('leaves out %s at 5 km', (_name, lat, lon) => {
    expect(isNearWater({ lat, lon }, 5)).toBe(false);
  });

  it('measures from the shore', () => {
    const perpignanAirport = { lat: 42.737, lon: 2.873 };
    expect(isNearWater(perpignanAirport, 5)).toBe(false);
    expect(isNearWater(perpignanAirport, 15)).toBe(true);
  });

  it('lets everything in at 1000 km', () => {
    fc.assert(fc.property(anywhereCovered, (at) => isNearWater(at, 1000)));
  });

  it('never loses a place when the limit grows', () => {
    fc.assert(
      fc.property(
        anywhereCovered,
        fc.nat(30),
        fc.nat(30),
        (at, km, more) => !isNearWater(at, km) || isNearWater(at, km + more)
      )
    );
  });
});
