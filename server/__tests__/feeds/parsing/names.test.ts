import fc from 'fast-check';
import { expect, it } from 'vitest';

import { slugOf, tidyName } from '../../../src/feeds/parsing/names';

it.each([
  ['« Le Spot »', 'Le Spot'],
  ['Site de "la Baie"', 'Site de "la Baie"'],
  ['"Nord" et "Sud"', '"Nord" et "Sud"'],
  ['Plage\r\n\u0000\u202eNord', 'Plage Nord'],
  ['<b>Plage</b>', '<b>Plage</b>'],
])('tidies %j to %j', (raw, name) => {
  expect(tidyName(raw)).toBe(name);
});

it('makes one short line and a URL-safe slug of any text', () => {
  fc.assert(
    fc.property(
      fc.string({ unit: 'binary', maxLength: 400, size: 'max' }),
      (text) => {
        expect(tidyName(text)).toMatch(/^(?!\s)[^\p{Cc}\p{Cs}]{0,80}(?<!\s)$/u);
        expect(slugOf(text)).toMatch(/^([a-z0-9]+(-[a-z0-9]+)*)?$/);
      }
    )
  );
});
