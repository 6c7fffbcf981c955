import { NO_RADAR_VEIL, type Position, RAIN_STEPS } from '@livewind/core';
import { PNG } from 'pngjs';

import { type Composite } from '../../../standin/src/radar/composites';
import { writeOdim } from '../../../standin/src/radar/odimFile';
import type { RadarPicture } from '../../src/radar/picture';
import { drawTile } from '../../src/radar/tile';

export const TAKEN_AT = Date.parse('2027-01-06T10:00:00Z');
export const DANISH = {
  format: 'odim',
  measures: 'reflectivity',
  cornerAt: 'centre',
} as const;
export const FRENCH = {
  format: 'odim',
  measures: 'fiveMinuteRain',
  cornerAt: 'edge',
} as const;

/** A dry composite but for these cells. */
export const fileWith = (
  composite: Composite,
  marks: [column: number, row: number, value: number][] = []
) =>
  writeOdim({
    ...composite,
    fillRow: (values, row) => {
      values.fill(composite.valueOf(0));
      for (const [column, markedRow, value] of marks)
        if (markedRow === row) values[column] = value;
    },
  });

const LOOKS = new Map([
  [NO_RADAR_VEIL, 'veil'],
  ['#00000000', 'dry'],
  ...RAIN_STEPS.map(
    ({ colour, fromMmPerHour }) => [colour, `${fromMmPerHour} mm/h`] as const
  ),
]);

/** What each pixel of a tile shows, row by row. */
export const looksOf = (tile: Buffer) =>
  PNG.sync
    .read(tile)
    .data.toString('hex')
    .toUpperCase()
    .match(/.{8}/g)!
    .map((colour) => LOOKS.get(`#${colour}`));

/** The slippy map's own formula, which shares nothing with the server's. */
export const pixelOf = ({ lat, lon }: Position, z: number) => {
  const sine = Math.sin((lat * Math.PI) / 180);
  const x = ((lon + 180) / 360) * 2 ** z;
  const y = (0.5 - Math.log((1 + sine) / (1 - sine)) / (4 * Math.PI)) * 2 ** z;
  return {
    tile: { z, x: Math.floor(x), y: Math.floor(y) },
    index: Math.floor((y % 1) * 256) * 256 + Math.floor((x % 1) * 256),
  };
};

export const lookAt = (
  pictures: RadarPicture[],
  place: Position,
  z: number
) => {
  const { tile, index } = pixelOf(place, z);
  return looksOf(drawTile(pictures, tile))[index];
};
