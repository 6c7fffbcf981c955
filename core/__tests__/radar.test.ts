import { expect, test } from 'vitest';

import { type Box, isRadarFresh, MINUTE, radarsIn, SECOND } from '../src';

test.each([
  [45 * MINUTE, true],
  [45 * MINUTE + SECOND, false],
  [-MINUTE, true],
  [-5 * MINUTE, false],
  [NaN, false],
])('a picture %d ms old is fresh: %s', (age, fresh) => {
  expect(isRadarFresh(0, age)).toBe(fresh);
});

test.each<[string, Box, string[]]>([
  ['Bonifacio', [9, 41.3, 9.3, 41.5], ['meteofrance']],
  ['Bornholm', [14.6, 54.9, 15.2, 55.3], ['dmi']],
  ['Premantura', [13.8, 44.7, 14, 44.9], ['arso']],
  ['Split', [16, 43.2, 16.8, 43.8], []],
  ['Europe', [-10, 35, 25, 60], ['meteofrance', 'dmi', 'arso']],
  ['the Pacific', [170, 40, -170, 60], []],
  ['most of the world', [170, 40, 0, 60], ['meteofrance']],
])('a view of %s has its radars', (_, box, ids) => {
  expect(radarsIn(box)).toEqual(ids);
});
