import { expect, it } from 'vitest';
import { wearFaults } from '../../native/wearBundle';

const SVG = '/repo/node_modules/react-native-svg/src/index.ts';
const SKIA = 'C:\\repo\\node_modules\\@shopify\\react-native-skia\\index.ts';
const PLAIN = ['/repo/app/wear/index.js', '/repo/node_modules/zod/index.js'];

const faultsOf = (sources: string[], bytes = 49) =>
  wearFaults(
    { bytes, sources },
    { bytes: 100, sources: [] },
    ['react-native-svg'],
    (name) => name !== 'zod'
  );

it('passes a small bundle that imports what it lists', () => {
  expect(faultsOf([...PLAIN, SVG])).toEqual([]);
});

it.each([
  ['imports @shopify/react-native-skia', faultsOf([SVG, SKIA])],
  ['lists react-native-svg', faultsOf(PLAIN)],
  ['not under half', faultsOf([SVG], 50)],
])('fails with "%s"', (words, faults) => {
  expect(faults).toEqual([expect.stringContaining(words)]);
});
