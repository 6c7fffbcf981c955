import { NO_RADAR_VEIL, RAIN_STEPS } from '@livewind/core';
import { PNG } from 'pngjs';

import { NODES_PER_DEGREE, type RadarPicture, type RainGrid } from './picture';

const SIDE = 256;
const EQUATOR_KM = 40_075;
const RADIANS = Math.PI / 180;

/** By a cell's value, as the four bytes of a pixel. */
const PIXELS = Uint32Array.from(
  [NO_RADAR_VEIL, '#00000000', ...RAIN_STEPS.map(({ colour }) => colour)],
  (colour) =>
    new Uint32Array(
      Uint8Array.from(Buffer.from(colour.slice(1), 'hex')).buffer
    )[0]
);

/** Web Mercator, as Google's and MapLibre's maps count it. */
export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** The finest grid whose every cell holds the centre of some pixel, however the grid is turned. */
const gridFor = (
  { grids, cellKm }: RadarPicture,
  pixelKm: number
): RainGrid & { coarseness: number } => {
  const halvings = Math.ceil(Math.log2((Math.SQRT2 * pixelKm) / cellKm));
  const level = Math.min(Math.max(halvings, 0), grids.length - 1);
  return { ...grids[level], coarseness: 2 ** level };
};

const paintRow = (
  row: Uint8Array,
  picture: RadarPicture,
  lat: number,
  firstLon: number,
  lonStep: number
): void => {
  const { box, nodes, nodesAcross } = picture.lattice;
  const [west, south, east, north] = box;
  if (lat < south || lat >= north) return;
  const { width, height, cells, coarseness } = gridFor(
    picture,
    (lonStep / 360) * EQUATOR_KM * Math.cos(lat * RADIANS)
  );
  const up = (lat - south) * NODES_PER_DEGREE;
  const [below, upward] = [Math.floor(up), up % 1];
  const betweenRows = (index: number): number =>
    nodes[index] + upward * (nodes[index + 2 * nodesAcross] - nodes[index]);
  const cellAt = (index: number, eastward: number): number => {
    const left = betweenRows(index);
    return Math.floor(
      (left + eastward * (betweenRows(index + 2) - left)) / coarseness
    );
  };

  for (let pixel = 0; pixel < SIDE; pixel += 1) {
    const lon = firstLon + pixel * lonStep;
    if (lon < west || lon >= east) continue;
    const across = (lon - west) * NODES_PER_DEGREE;
    const node = Math.floor(across);
    const index = 2 * (below * nodesAcross + node);
    const column = cellAt(index, across - node);
    const line = cellAt(index + 1, across - node);
    if (column >= 0 && column < width && line >= 0 && line < height)
      row[pixel] = Math.max(row[pixel], cells[line * width + column]);
  }
};

/** Where pictures overlap, the heavier rain shows. */
export const drawTile = (
  pictures: readonly RadarPicture[],
  { z, x, y }: TileAddress
): Buffer => {
  const worldSide = SIDE * 2 ** z;
  const lonStep = 360 / worldSide;
  const firstLon = (x * SIDE + 0.5) * lonStep - 180;
  const pixels = new Uint32Array(SIDE * SIDE);
  for (let line = 0; line < SIDE; line += 1) {
    const lat =
      Math.atan(
        Math.sinh(Math.PI * (1 - (2 * (y * SIDE + line + 0.5)) / worldSide))
      ) / RADIANS;
    const row = new Uint8Array(SIDE);
    for (const picture of pictures)
      paintRow(row, picture, lat, firstLon, lonStep);
    for (let pixel = 0; pixel < SIDE; pixel += 1)
      pixels[line * SIDE + pixel] = PIXELS[row[pixel]];
  }
  // Flat colours pack best unfiltered.
  return PNG.sync.write(
    { width: SIDE, height: SIDE, data: Buffer.from(pixels.buffer) } as PNG,
    {
      filterType: 0,
      deflateLevel: 6,
      deflateStrategy: 0,
    }
  );
};
