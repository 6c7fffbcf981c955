import { readFileSync } from 'node:fs';
import path from 'node:path';
import type { Position } from '@livewind/core';
import type { FeatureCollection, MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import { packageRoot } from '../packageRoot';
import { WaterBodies } from './waterBodies';

/** The sets overlap, and each has its own licence: see docs/water-data.md. */
const WATER_SETS = ['shores', 'lakes', 'added-waters'];

const readWaterSet = (name: string): WaterBodies => {
  const file = path.join(
    packageRoot,
    'server/assets/water',
    `${name}.topojson`
  );
  const { features } = feature(
    JSON.parse(readFileSync(file, 'utf8')),
    'shapes'
  ) as unknown as FeatureCollection<Polygon | MultiPolygon>;
  return new WaterBodies(
    features.flatMap(({ geometry }) =>
      geometry.type === 'Polygon'
        ? geometry.coordinates
        : geometry.coordinates.flat()
    )
  );
};

let waterSets: WaterBodies[] | undefined;

/**
 * At sea, on a lake of 1 km² or more, or within `shoreKm` of either.
 * Knows the water in and around the covered countries only.
 */
export const isNearWater = (position: Position, shoreKm: number): boolean => {
  waterSets ??= WATER_SETS.map(readWaterSet);
  return waterSets.some(
    (waters) =>
      waters.haveShoreWithin(position, shoreKm) || waters.contain(position)
  );
};
