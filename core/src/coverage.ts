import { isPointInPolygon } from 'geolib';
import outlines from './coverageOutlines.json';
import type { Box, Position } from './places';

export const COUNTRIES = ['FR', 'HR', 'SI', 'DK'] as const;
export type Country = (typeof COUNTRIES)[number];

/** Holds every covered country. */
export const COVERAGE_BOX: Box = [-5.5, 41.2, 19.5, 57.9];

/**
 * In a covered country or its coastal waters. The outlines are coarse and err
 * outwards by a few kilometres. A ring inside another, as round Jersey, is a hole.
 */
export const isCovered = ({ lat, lon }: Position): boolean =>
  (outlines as [lon: number, lat: number][][]).filter((ring) =>
    isPointInPolygon({ lat, lon }, ring)
  ).length %
    2 ===
  1;
