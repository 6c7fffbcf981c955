import { getDistance } from 'geolib';

export interface Position {
  lat: number;
  lon: number;
}

export type Box = readonly [
  west: number,
  south: number,
  east: number,
  north: number,
];

/** A box whose west lies east of its east wraps around the antimeridian. */
export const isInBox = (
  { lat, lon }: Position,
  [west, south, east, north]: Box
): boolean =>
  lat >= south &&
  lat <= north &&
  (west <= east ? lon >= west && lon <= east : lon >= west || lon <= east);

/** Great-circle distance. */
export const distanceKm = (from: Position, to: Position): number =>
  getDistance({ lat: from.lat, lon: from.lon }, { lat: to.lat, lon: to.lon }) /
  1000;
