import type { Box, Position } from '@livewind/core';

/** What a map shows. Its zoom counts 256-point tiles, as Google's does. */
export interface Viewport {
  box: Box;
  zoom: number;
}

export interface MapPoint {
  x: number;
  y: number;
}

const RADIANS = Math.PI / 180;
const KM_PER_DEGREE = 111.2;

const worldSize = (zoom: number): number => 256 * 2 ** zoom;
const widthInDegrees = ([west, , east]: Box): number =>
  east >= west ? east - west : east - west + 360;

export const viewportOf = (box: Box, width: number): Viewport => ({
  box,
  zoom: Math.log2((360 * width) / (256 * widthInDegrees(box))),
});

/** Web Mercator. */
export const toMapPoint = ({ lat, lon }: Position, zoom: number): MapPoint => ({
  x: (lon / 360) * worldSize(zoom),
  y: (-Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI)) * worldSize(zoom),
});

export const latitudeAt = (y: number, zoom: number): number =>
  Math.atan(Math.sinh((-y / worldSize(zoom)) * 2 * Math.PI)) / RADIANS;

export const centreOf = (box: Box): Position => ({
  lat: (box[1] + box[3]) / 2,
  lon: box[0] + widthInDegrees(box) / 2,
});

export const boxAround = ({ lat, lon }: Position, radiusKm: number): Box => {
  const north = radiusKm / KM_PER_DEGREE;
  const east = north / Math.cos(lat * RADIANS);
  return [
    lon - east,
    Math.max(lat - north, -85),
    lon + east,
    Math.min(lat + north, 85),
  ];
};

/** Grows each side by a share of the box's size. */
export const widen = (box: Box, share: number): Box => {
  const [west, south, east, north] = box;
  const [across, up] = [widthInDegrees(box) * share, (north - south) * share];
  return [west - across, south - up, east + across, north + up];
};

/** Holds a marker's stations, with room for their own markers. */
export const boxForGroup = (places: readonly Position[]): Box => {
  const [lats, lons] = [
    places.map(({ lat }) => lat),
    places.map(({ lon }) => lon),
  ];
  return widen(
    [
      Math.min(...lons),
      Math.min(...lats),
      Math.max(...lons),
      Math.max(...lats),
    ],
    0.35
  );
};
