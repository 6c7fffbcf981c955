import { toIso } from '@livewind/core';

import { echoOf, madeUpRain } from '../madeUp/rain';
import type { OdimContent } from './odimFile';

const CELL_METRES = 500;
/** The made-up rain is worked out for squares of so many cells a side, and placed on the map every so many. */
const BLOCK = 3;
const SPAN = 40 * BLOCK;

/** A service's HDF5 file but for its rain. */
export interface Composite extends Omit<OdimContent, 'fillRow'> {
  nodata: number;
  valueOf: (mmPerHour: number) => number;
}

/** `YYYYMMDDhhmmss` */
export const digitsOf = (time: number): string =>
  toIso(time).replace(/\D/g, '');

const dateAndTimeOf = (time: number): [string, string] => [
  digitsOf(time).slice(0, 8),
  digitsOf(time).slice(8, 14),
];

export const danishComposite = (takenAt: number): Composite => {
  const [date, time] = dateAndTimeOf(takenAt);
  return {
    width: 1984,
    height: 1728,
    Values: Uint8Array,
    nodata: 255,
    valueOf: (mmPerHour) =>
      Math.max(0, Math.round((echoOf(mmPerHour) + 32) / 0.5)),
    attributes: {
      what: { gain: 0.5, offset: -32, nodata: 255, undetect: 0, date, time },
      how: { 'zr-a': Float64Array.of(200), 'zr-b': Float64Array.of(1.6) },
      where: {
        projdef: '+proj=stere +ellps=WGS84 +lat_0=56 +lon_0=10.5666 +lat_ts=56',
        xscale: CELL_METRES,
        yscale: CELL_METRES,
        UL_lon: Float64Array.of(3),
        UL_lat: Float64Array.of(60),
      },
    },
  };
};

export const frenchComposite = (takenAt: number): Composite => {
  const [enddate, endtime] = dateAndTimeOf(takenAt);
  const side = 3472;
  return {
    width: side,
    height: side,
    Values: Uint16Array,
    nodata: 65535,
    valueOf: (mmPerHour) => Math.round(mmPerHour / 12 / 0.01) || 65534,
    attributes: {
      'dataset1/what': { enddate, endtime },
      'dataset1/data1/what': {
        quantity: 'ACRR',
        gain: 0.01,
        offset: 0,
        nodata: 65535,
        undetect: 65534,
      },
      where: {
        projdef:
          '+proj=stere +lat_0=90 +lon_0=0 +lat_ts=45 +ellps=WGS84 +x_0=619652.07 +y_0=5262818.34 +datum=WGS84 ',
        xscale: CELL_METRES,
        yscale: CELL_METRES,
        xsize: BigInt64Array.of(BigInt(side)),
        ysize: BigInt64Array.of(BigInt(side)),
        UL_lon: -9.965,
        UL_lat: 53.67,
      },
    },
  };
};

/** The made-up rain, within an oval that stands for the radars' reach. */
export const withMadeUpRain = async (
  composite: Composite,
  time: number
): Promise<OdimContent> => {
  const { width, height, nodata, valueOf, attributes, Values } = composite;
  const { projdef, UL_lon, UL_lat } = attributes.where;
  const projection = (await import('proj4')).default(String(projdef));
  const [left, top] = projection.forward([Number(UL_lon), Number(UL_lat)]);
  const blockRow = new Values(width);

  const fillBlockRow = (row: number): void => {
    const placeOf = (column: number): number[] =>
      projection.inverse([
        left + column * CELL_METRES,
        top - row * CELL_METRES,
      ]);
    const reach = (width / 2) * Math.sqrt(1 - ((2 * row) / height - 1) ** 2);
    for (let start = 0; start < width; start += SPAN) {
      const [[lon, lat], [endLon, endLat]] = [
        placeOf(start),
        placeOf(start + SPAN),
      ];
      for (let column = start; column < start + SPAN; column += BLOCK) {
        const along = (column - start) / SPAN;
        const value =
          Math.abs(column - width / 2) > reach
            ? nodata
            : valueOf(
                madeUpRain(
                  lon + along * (endLon - lon),
                  lat + along * (endLat - lat),
                  time
                )
              );
        for (let cell = column; cell < column + BLOCK; cell += 1)
          blockRow[cell] = value;
      }
    }
  };
  return {
    ...composite,
    fillRow: (values, row) => {
      if (row % BLOCK === 0) fillBlockRow(row);
      values.set(blockRow);
    },
  };
};
