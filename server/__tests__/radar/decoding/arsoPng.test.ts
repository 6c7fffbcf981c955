import fc from 'fast-check';
import { PNG } from 'pngjs';
import { expect, test } from 'vitest';

import { drawArsoPicture } from '../../../../standin/src/radar/arsoPicture';
import { readArsoPng } from '../../../src/radar/decoding/arsoPng';
import { decode } from '../../../src/radar/decoding/decode';
import type { ArsoFile } from '../../../src/radar/decoding/radarFile';
import { lookAt, TAKEN_AT } from '../pictures';

const KOPER = { lat: 45.55, lon: 13.73 };

const fileOf = (bytes: Buffer): ArsoFile => ({
  format: 'arsoPng',
  bytes,
  takenAt: TAKEN_AT,
  box: [12.1, 44.67, 17.44, 47.42],
});

/** One row of pixels across the middle of the composite. */
const stripOf = (...colours: string[]): ArsoFile => ({
  ...fileOf(
    PNG.sync.write({
      width: colours.length,
      height: 1,
      data: Buffer.from(colours.join(''), 'hex'),
    } as PNG)
  ),
  box: [14, 46, 15, 46.1],
});

test('puts a shower in its place, and keeps dry apart from what lies outside the composite', async () => {
  const bytes = await drawArsoPicture((lon, lat) =>
    Math.hypot(lon - KOPER.lon, lat - KOPER.lat) < 0.01 ? 20 : 0
  );
  const picture = await decode(fileOf(bytes));
  const places = [
    KOPER,
    { ...KOPER, lat: 45.57 },
    { ...KOPER, lon: 13.71 },
    { lat: 44.8, lon: 12.15 },
  ];
  expect(places.map((place) => lookAt([picture], place, 12))).toEqual([
    '10 mm/h',
    'dry',
    'dry',
    'veil',
  ]);
  expect(picture.grids[0].cells.filter((cell) => cell > 1).length).toBeLessThan(
    20
  );
});

test("the outline's reds are not rain, though the palette's red is", async () => {
  const { grid } = await readArsoPng(
    stripOf('ff0000ff', 'd30000d4', 'd30000ff', '0846feff', '00000000')
  );
  expect([...grid.cells]).toEqual([0, 0, 6, 2, 1]);
});

test('another palette is a failure, not a dry day', async () => {
  await expect(
    readArsoPng(stripOf('123456ff', '654321ff', '0846feff', '00000000'))
  ).rejects.toThrow('its colours are not the known palette');
});

test('refuses a page, an absurd size and an absurd place', async () => {
  const huge = stripOf('00000000');
  Buffer.from(huge.bytes.buffer, huge.bytes.byteOffset).writeUInt32BE(
    2 ** 30,
    16
  );
  await expect(readArsoPng(huge)).rejects.toThrow(
    'a grid of 1073741824 by 1 cells'
  );
  await expect(readArsoPng(fileOf(Buffer.from('<html>')))).rejects.toThrow(
    'it is not a PNG'
  );
  await expect(
    readArsoPng({ ...stripOf('00000000'), box: [15, 46, 14, 47] })
  ).rejects.toThrow('its place on the map');
});

test('a file without its pixels is not a dry day', async () => {
  const file = stripOf('00000000');
  const bytes = Buffer.from(
    Buffer.from(file.bytes).toString('latin1').replace('IDAT', 'iDAT'),
    'latin1'
  );
  await expect(readArsoPng({ ...file, bytes })).rejects.toThrow(
    'it is damaged'
  );
});

test('a damaged or cut file is refused, or gives the same rain', async () => {
  const whole = stripOf('d30000ff', '0846feff', '00000000');
  const anyOffset = fc.nat(whole.bytes.length - 1);
  await fc.assert(
    fc.asyncProperty(
      anyOffset,
      fc.nat(255),
      fc.option(anyOffset, { freq: 2, nil: undefined }),
      async (offset, value, end) => {
        const bytes = whole.bytes.with(offset, value).subarray(0, end);
        const outcome = await readArsoPng({ ...whole, bytes }).then(
          ({ grid }) => grid.cells.join(),
          (error) => error.message
        );
        expect(outcome).toMatch(/^(6,2,1$|it is |a grid of )/);
      }
    )
  );
});
