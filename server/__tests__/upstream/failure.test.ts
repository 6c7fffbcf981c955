import { expect, it } from 'vitest';

import { retryAfterOf } from '../../src/upstream/failure';

it.each([
  ['90', 90_000],
  ['Tue, 14 Jul 2026 12:02:00 GMT', 120_000],
  ['Tue, 14 Jul 2026 11:00:00 GMT', 0],
  ['99999999999', 3_600_000],
  ['soon', 0],
  [undefined, 0],
])('reads a Retry-After of %s as %i ms', (header, wait) => {
  expect(retryAfterOf(header, Date.parse('2026-07-14T12:00:00Z'))).toBe(wait);
});
