import { gzipSync } from 'node:zlib';

import fc from 'fast-check';
import proj4 from 'proj4';
import { describe, expect, test } from 'vitest';

import {
  type Composite,
  danishComposite,
  frenchComposite,
} from '../../../../standin/src/radar/composites';
import type { Attributes } from '../../../../standin/src/radar/odimFile';
import { decode } from '../../../src/radar/decoding/decode';
import { readOdim } from '../../../src/radar/decoding/odim';
import { DANISH, fileWith, FRENCH, lookAt, TAKEN_AT } from '../pictures';

const [denmark, france] = [
  danishComposite(TAKEN_AT),
  frenchComposite(TAKEN_AT),
];

const small = (
  composite: Composite,
  group = 'where',
  changes: Attributes = {}
) => ({
  ...composite,
  width: 8,
  height: 4,
  attributes: {
    ...composite.attributes,
    [group]: { ...composite.attributes[group], ...changes },
  },
});

const inFirstRow = (values: number[]) =>
  values.map((value, column): [number, number, number] => [column, 0, value]);

describe.each([
  {
    name: 'Copenhagen',
    lon: 12.57,
    lat: 55.68,
    column: 1096,
    row: 1006,
    composite: denmark,
    kind: DANISH,
    west: -422_364.8,
    north: 469_631.01,
  },
  {
    name: 'Paris',
    lon: 2.3522,
    lat: 48.8566,
    column: 1575,
    row: 1128,
    composite: france,
    kind: FRENCH,
    west: 0,
    north: 1_736_000,
  },
])('$name', ({ column, row, composite, kind, west, north, ...city }) => {
  test("has its cell's rain on its tile pixel, and the cell's edges are right to 25 m", async () => {
    const bytes = await fileWith(composite, [
      [column, row, composite.valueOf(50)],
    ]);
    const picture = await decode({ ...kind, bytes });
    expect(picture.takenAt).toBe(TAKEN_AT);
    for (const z of [5, 9, 14])
      expect(lookAt([picture], city, z)).toBe('30 mm/h');

    const lookInCell = (across: number, down: number) => {
      const [lon, lat] = proj4(
        String(composite.attributes.where.projdef).trim()
      ).inverse([west + (column + across) * 500, north - (row + down) * 500]);
      return lookAt([picture], { lat, lon }, 15);
    };
    expect([lookInCell(0.05, 0.05), lookInCell(0.95, 0.95)]).toEqual([
      '30 mm/h',
      '30 mm/h',
    ]);
    expect([
      lookInCell(-0.05, 0.5),
      lookInCell(1.05, 0.5),
      lookInCell(0.5, -0.05),
      lookInCell(0.5, 1.05),
    ]).toEqual(Array(4).fill('dry'));
  });
});

test("reads DMI's echoes: out of range, dry, clutter, then 11, 24, 33, 40 and 47 dBZ", async () => {
  const bytes = await fileWith(
    small(denmark),
    inFirstRow([255, 0, 80, 86, 112, 130, 144, 158])
  );
  const { grid } = await readOdim({ ...DANISH, bytes });
  expect([...grid.cells.subarray(0, 8)]).toEqual([0, 1, 1, 2, 3, 4, 5, 6]);
});

test("reads France's five minutes of rain as a rate, gzipped too", async () => {
  const file = await fileWith(
    small(france),
    inFirstRow([65535, 65534, 0, 2, 9, 34, 84, 251])
  );
  for (const bytes of [file, gzipSync(file)]) {
    const { grid } = await readOdim({ ...FRENCH, bytes });
    expect([...grid.cells.subarray(0, 8)]).toEqual([0, 1, 1, 2, 3, 4, 5, 6]);
  }
});

test('takes the scaling from the file', async () => {
  const bytes = await fileWith(
    small(france, 'dataset1/data1/what', { gain: 0.1 }),
    inFirstRow([9])
  );
  expect((await readOdim({ ...FRENCH, bytes })).grid.cells[0]).toBe(5);
});

test.each([
  [
    'a grid of 6000 by 4 cells is not believable',
    { ...small(france), width: 6000 },
  ],
  [
    'its gain is missing or wrong',
    small(france, 'dataset1/data1/what', { gain: 0 }),
  ],
  [
    'it measures something else',
    small(france, 'dataset1/data1/what', { quantity: 'DBZH' }),
  ],
  ['its time is wrong', small(france, 'dataset1/what', { endtime: '996100' })],
  [
    'its projection is unknown',
    small(france, 'where', { projdef: '+proj=flat' }),
  ],
  [
    'its place on the map is not believable',
    small(france, 'where', { UL_lat: 89 }),
  ],
])('refuses a file when %s', async (message, composite) => {
  await expect(
    readOdim({ ...FRENCH, bytes: await fileWith(composite) })
  ).rejects.toThrow(message);
});

test('refuses a page, an empty answer and half a file', async () => {
  const file = await fileWith(small(denmark));
  for (const bytes of [
    Buffer.from('<html>'),
    Buffer.alloc(0),
    file.subarray(0, file.length / 2),
  ])
    await expect(readOdim({ ...DANISH, bytes })).rejects.toThrow(
      'it is damaged, or not HDF5'
    );
});

test('damage to the packed cells is an error, never another picture', async () => {
  const file = await fileWith(small(denmark), inFirstRow([158, 144, 130]));
  const { cells } = (await readOdim({ ...DANISH, bytes: file })).grid;
  const packedAt = file.lastIndexOf(Buffer.from([0x78, 0x01]));
  let refusals = 0;
  await fc.assert(
    fc.asyncProperty(
      fc.nat(15),
      fc.integer({ min: 1, max: 255 }),
      async (offset, shift) => {
        const bytes = Buffer.from(file);
        bytes[packedAt + offset] += shift;
        const read = await readOdim({ ...DANISH, bytes }).catch(() => null);
        if (read) expect(read.grid.cells).toEqual(cells);
        else refusals += 1;
      }
    ),
    { numRuns: 25 }
  );
  expect(refusals).toBeGreaterThan(20);
});

test('damage anywhere gives a whole picture or an error of one line', async () => {
  const file = await fileWith(small(denmark));
  await fc.assert(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.noBias(fc.nat(file.length - 1)), fc.nat(255)), {
        minLength: 1,
        maxLength: 12,
      }),
      async (changes) => {
        const bytes = Buffer.from(file);
        for (const [offset, value] of changes) bytes[offset] = value;
        await decode({ ...DANISH, bytes }).then(
          ({ grids: [{ width, height, cells }] }) =>
            expect(cells).toHaveLength(width * height),
          (error) => expect(error.message).toMatch(/^[ -~]{1,100}$/)
        );
      }
    ),
    { numRuns: 80 }
  );
});
