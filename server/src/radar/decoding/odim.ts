import type { Box } from '@livewind/core';
import proj4 from 'proj4';
import { z } from 'zod';

import { cellOfRain, DRY, NOT_COVERED, rainOfEcho } from '../picture';
import { type Hdf5, type RawGrid, readHdf5 } from './hdf5';
import { blankCells, checkBox, type PlacedGrid } from './placedGrid';
import type { OdimFile } from './radarFile';

const FIVE_MINUTES_AN_HOUR = 12;
const EDGE_STEPS = 16;

const cellMetres = z.number().min(50).max(10_000);
const headerSchema = z.object({
  quantity: z.string().optional(),
  gain: z.number().positive(),
  offset: z.number(),
  nodata: z.number(),
  undetect: z.number(),
  date: z.coerce.string().regex(/^\d{8}$/),
  time: z.coerce.string().regex(/^\d{6}$/),
  'zr-a': z.number().positive().optional(),
  'zr-b': z.number().positive().optional(),
  projdef: z.string().trim().startsWith('+proj='),
  xscale: cellMetres,
  yscale: cellMetres,
  UL_lon: z.number().min(-180).max(180),
  UL_lat: z.number().min(-90).max(90),
});
type Header = z.infer<typeof headerSchema>;

const MEASURES: Record<
  OdimFile['measures'],
  { quantity: RegExp; mmPerHour: (value: number, header: Header) => number }
> = {
  reflectivity: {
    quantity: /^(DBZ|TH)/,
    mmPerHour: (dbz, header) => rainOfEcho(dbz, header['zr-a'], header['zr-b']),
  },
  fiveMinuteRain: {
    quantity: /^ACRR/,
    mmPerHour: (mm) => mm * FIVE_MINUTES_AN_HOUR,
  },
};

/** ODIM lets an attribute stand at any level, and the innermost counts. */
const readHeader = ({ attributes }: Hdf5): Header => {
  const found = attributes(
    '/how',
    '/where',
    '/what',
    '/dataset1/what',
    '/dataset1/data1/what'
  );
  const { data, error } = headerSchema.safeParse({
    ...found,
    date: found.enddate ?? found.date,
    time: found.endtime ?? found.time,
  });
  if (data) return data;
  throw new Error(`its ${String(error.issues[0].path[0])} is missing or wrong`);
};

const timeOf = ({ date, time }: Header): number => {
  const takenAt = Date.parse(
    (date + time).replace(/(....)(..)(..)(..)(..)(..)/, '$1-$2-$3T$4:$5:$6Z')
  );
  if (Number.isNaN(takenAt)) throw new Error('its time is wrong');
  return takenAt;
};

const cellsOf = (
  { width, height, bytesPerValue, strips }: RawGrid,
  header: Header,
  measures: OdimFile['measures']
): Uint8Array<ArrayBuffer> => {
  const { quantity, mmPerHour } = MEASURES[measures];
  if (header.quantity !== undefined && !quantity.test(header.quantity))
    throw new Error('it measures something else than expected');
  const cellByValue = Uint8Array.from(
    { length: 256 ** bytesPerValue },
    (_, value) => {
      if (value === header.nodata) return NOT_COVERED;
      if (value === header.undetect) return DRY;
      return cellOfRain(mmPerHour(value * header.gain + header.offset, header));
    }
  );
  const cells = blankCells(width * height);
  let filled = 0;
  for (const values of strips()) {
    for (let index = 0; index < values.length; index += 1)
      cells[filled + index] = cellByValue[values[index]];
    filled += values.length;
  }
  return cells;
};

const placeOf = (
  { width, height }: RawGrid,
  { projdef, xscale, yscale, UL_lon, UL_lat }: Header,
  cornerAt: OdimFile['cornerAt']
): Pick<PlacedGrid, 'box' | 'locate'> => {
  let projection: proj4.Converter;
  try {
    projection = proj4(projdef);
  } catch {
    throw new Error('its projection is unknown');
  }
  const [cornerX, cornerY] = projection.forward([UL_lon, UL_lat]);
  const inset = cornerAt === 'centre' ? 0.5 : 0;
  const [left, top] = [cornerX - inset * xscale, cornerY + inset * yscale];

  // The edges are curves on the map, so the corners alone do not enclose the grid.
  const rim = Array.from(
    { length: EDGE_STEPS + 1 },
    (_, step) => step / EDGE_STEPS
  )
    .flatMap((along) => [
      [along, 0],
      [along, 1],
      [0, along],
      [1, along],
    ])
    .map(([across, down]) =>
      projection.inverse([
        left + across * width * xscale,
        top - down * height * yscale,
      ])
    );
  const [lons, lats] = [0, 1].map((axis) => rim.map((point) => point[axis]));
  const box: Box = [
    Math.min(...lons),
    Math.min(...lats),
    Math.max(...lons),
    Math.max(...lats),
  ];
  checkBox(box);
  return {
    box,
    locate: (lon, lat) => {
      const [x, y] = projection.forward([lon, lat]);
      return [(x - left) / xscale, (top - y) / yscale];
    },
  };
};

export const readOdim = ({
  bytes,
  measures,
  cornerAt,
}: OdimFile): Promise<PlacedGrid> =>
  readHdf5(bytes, (hdf5) => {
    const header = readHeader(hdf5);
    const raw = hdf5.grid('/dataset1/data1/data');
    return {
      takenAt: timeOf(header),
      cellKm: Math.min(header.xscale, header.yscale) / 1000,
      ...placeOf(raw, header, cornerAt),
      grid: {
        width: raw.width,
        height: raw.height,
        cells: cellsOf(raw, header, measures),
      },
    };
  });
