import { setImmediate as nextTurn } from 'node:timers/promises';

import { PNG } from 'pngjs';

import { echoOf } from '../madeUp/rain';

export const ARSO_FRAME = {
  south: 44.67,
  west: 12.1,
  north: 47.42,
  east: 17.44,
  width: 800,
  height: 600,
};

/** From 15 dBZ, in steps of 3. */
const PALETTE =
  '0846fe 0078fe 00aefd 00dcfe 04d883 42eb42 6cf900 b8fa00 f9fa01 fec600 fe8400 ff3e01 d30000 b50303 cb00cc'.split(
    ' '
  );
const OUTLINE = 'ff0000';

/** A PNG that is clear where it is dry, with a red outline drawn in, as ARSO's has. */
export const drawArsoPicture = async (
  rainAt: (lon: number, lat: number) => number,
  palette = PALETTE
): Promise<Buffer> => {
  const { south, west, north, east, width, height } = ARSO_FRAME;
  const png = new PNG({ width, height });
  for (let row = 0; row < height; row += 1) {
    const lat = north - ((row + 0.5) / height) * (north - south);
    for (let column = 0; column < width; column += 1) {
      const lon = west + ((column + 0.5) / width) * (east - west);
      const step = Math.min(
        Math.floor((echoOf(rainAt(lon, lat)) - 15) / 3),
        palette.length - 1
      );
      const isOnOutline =
        row < 2 || row >= height - 2 || column < 2 || column >= width - 2;
      if (isOnOutline || step >= 0)
        png.data.write(
          `${isOnOutline ? OUTLINE : palette[step]}ff`,
          4 * (row * width + column),
          'hex'
        );
    }
    if (row % 50 === 0) await nextTurn();
  }
  return PNG.sync.write(png, { filterType: 0 });
};
