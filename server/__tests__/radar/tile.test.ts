import fc from 'fast-check';
import { expect, test } from 'vitest';

import { pictureOf } from '../../src/radar/decoding/placedGrid';
import { DRY, NOT_COVERED } from '../../src/radar/picture';
import { drawTile } from '../../src/radar/tile';
import { MOST_WAITING_TILES, TileCache } from '../../src/radar/tileCache';
import { lookAt, looksOf, pixelOf, TAKEN_AT } from './pictures';

const SIDE = 512;
const MIDDLE = { lat: 44, lon: 5 };

/** Cells of 500 m around MIDDLE, turned by 15° as France's are in Corsica. */
const turnedPicture = (cells: Uint8Array<ArrayBuffer>, takenAt = TAKEN_AT) =>
  pictureOf({
    takenAt,
    cellKm: 0.5,
    box: [2, 42, 8, 46],
    grid: { width: SIDE, height: SIDE, cells },
    locate: (lon, lat) => {
      const [east, south] = [
        (lon - MIDDLE.lon) * 160,
        (MIDDLE.lat - lat) * 222.4,
      ];
      return [
        SIDE / 2 + 0.966 * east - 0.259 * south,
        SIDE / 2 + 0.259 * east + 0.966 * south,
      ];
    },
  });
const allOf = (cell: number) => new Uint8Array(SIDE * SIDE).fill(cell);

test('a downpour of one cell shows however far out the map is zoomed', () => {
  const nearMiddle = fc.integer({ min: 200, max: 300 });
  fc.assert(
    fc.property(
      nearMiddle,
      nearMiddle,
      fc.integer({ min: 0, max: 6 }),
      (column, row, z) => {
        const picture = turnedPicture(
          allOf(DRY + 1).with(row * SIDE + column, DRY + 5)
        );
        expect(looksOf(drawTile([picture], pixelOf(MIDDLE, z).tile))).toContain(
          '30 mm/h'
        );
      }
    ),
    { numRuns: 20 }
  );
});

test('where pictures overlap, rain goes over dry and dry over the veil', () => {
  const [blind, dry, wet] = [NOT_COVERED, DRY, DRY + 2].map((cell) =>
    turnedPicture(allOf(cell))
  );
  expect(
    [[blind], [dry, blind], [wet, dry, blind]].map((pictures) =>
      lookAt(pictures, MIDDLE, 8)
    )
  ).toEqual(['veil', 'dry', '1 mm/h']);
  expect(lookAt([wet], { lat: 45.9, lon: 7.9 }, 8)).toBe('veil');
});

test('the cache keeps a tile for its own picture only, and drops the oldest when full', async () => {
  const cache = new TileCache(4000);
  const dry = [{ id: 'dmi' as const, picture: turnedPicture(allOf(DRY)) }];
  const wet = [
    {
      id: 'dmi' as const,
      picture: turnedPicture(allOf(DRY + 1), TAKEN_AT + 1),
    },
  ];
  const { tile, index } = pixelOf(MIDDLE, 10);
  const first = await cache.get(dry, tile);
  expect(cache.get(dry, tile)).toBe(first);
  expect(looksOf(await cache.get(wet, tile))[index]).toBe('0.15 mm/h');

  for (let x = 0; x < 5; x += 1) await cache.get(dry, { ...tile, x });
  expect(await cache.get(dry, tile)).not.toBe(first);
});

test('a crowd shares the drawing of a tile, and new tiles are refused while too many wait', async () => {
  const cache = new TileCache();
  const tileAt = (x: number) => cache.get([], { z: 12, x, y: 0 });
  const waiting = Array.from({ length: MOST_WAITING_TILES }, (_, x) =>
    tileAt(x)
  );
  expect(tileAt(0)).toBe(waiting[0]);
  expect(tileAt(MOST_WAITING_TILES)).toBeUndefined();
  await waiting[0];
  expect(await tileAt(MOST_WAITING_TILES)).toBeInstanceOf(Buffer);
});
