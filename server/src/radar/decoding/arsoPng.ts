import { PNG } from 'pngjs';
import proj4 from 'proj4';

import { cellOfRain, DRY, rainOfEcho } from '../picture';
import {
  blankCells,
  checkBox,
  checkGridSize,
  type PlacedGrid,
} from './placedGrid';
import type { ArsoFile } from './radarFile';

const KM_PER_DEGREE = 111.2;

/** From 15 dBZ, in steps of 3. */
const PALETTE = [
  '8,70,254',
  '0,120,254',
  '0,174,253',
  '0,220,254',
  '4,216,131',
  '66,235,66',
  '108,249,0',
  '184,250,0',
  '249,250,1',
  '254,198,0',
  '254,132,0',
  '255,62,1',
  '211,0,0',
  '181,3,3',
  '203,0,204',
];
const CELL_BY_COLOUR = new Map(
  PALETTE.map((rgb, step) => [
    `${rgb},255`,
    cellOfRain(rainOfEcho(15 + 3 * step)),
  ])
);

const DOMAIN = proj4(
  '+proj=lcc +lat_1=46.12 +lat_2=46.12 +lat_0=46.12 +lon_0=14.815 +R=6371000 +units=km'
);

/** The picture is clear both where it is dry and outside the composite, whose red outline lies 2 km beyond this. */
const isInDomain = (lon: number, lat: number): boolean => {
  const [x, y] = DOMAIN.forward([lon, lat]);
  return x > -202.5 && x < 194.5 && y > -154.5 && y < 142.5;
};

const readPng = (file: Buffer): Promise<PNG> => {
  if (file.length < 33 || file.toString('latin1', 12, 16) !== 'IHDR')
    throw new Error('it is not a PNG');
  checkGridSize(file.readUInt32BE(16), file.readUInt32BE(20));
  // pngjs would unpack an interlaced one without a limit.
  if (file[28] !== 0) throw new Error('it is an interlaced PNG');
  // Not PNG.sync.read: where pixels are missing it gives blank memory, a dry day.
  return new Promise((resolve, reject) => {
    new PNG()
      .on('error', () => reject(new Error('it is damaged')))
      .on('parsed', function (this: PNG) {
        resolve(this);
      })
      .end(file);
  });
};

/** Only the palette's exact colours are rain: the nearest colour would make a storm of the outline. */
export const readArsoPng = async ({
  bytes,
  takenAt,
  box,
}: ArsoFile): Promise<PlacedGrid> => {
  checkBox(box);
  const { width, height, data } = await readPng(Buffer.from(bytes));
  const [west, south, east, north] = box;
  const [lonStep, latStep] = [(east - west) / width, (north - south) / height];

  const cells = blankCells(width * height);
  let [known, unknown] = [0, 0];
  for (let index = 0; index < cells.length; index += 1) {
    const [column, row] = [index % width, Math.floor(index / width)];
    if (
      !isInDomain(
        west + (column + 0.5) * lonStep,
        north - (row + 0.5) * latStep
      )
    )
      continue;
    if (data[4 * index + 3] === 0) {
      cells[index] = DRY;
      continue;
    }
    const cell = CELL_BY_COLOUR.get(
      data.subarray(4 * index, 4 * index + 4).join()
    );
    if (cell === undefined) unknown += 1;
    else {
      cells[index] = cell;
      known += 1;
    }
  }
  if (unknown > known) throw new Error('its colours are not the known palette');

  return {
    takenAt,
    box,
    grid: { width, height, cells },
    cellKm:
      KM_PER_DEGREE *
      Math.min(latStep, lonStep * Math.cos((north * Math.PI) / 180)),
    locate: (lon, lat) => [(lon - west) / lonStep, (north - lat) / latStep],
  };
};
