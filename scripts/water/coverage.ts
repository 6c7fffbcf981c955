import { writeFileSync } from 'node:fs';
import type { MultiPolygon, Polygon } from 'geojson';
import { inProject, readShapes } from './workshop';

export const COVERAGE_OUTLINES = 'core/src/coverageOutlines.json';

export const makeCoverage = (): void => {
  const rings = readShapes<Polygon | MultiPolygon>('covered.json').flatMap(
    ({ geometry }) =>
      geometry.type === 'Polygon'
        ? geometry.coordinates
        : geometry.coordinates.flat()
  );
  writeFileSync(inProject(COVERAGE_OUTLINES), JSON.stringify(rings));
};
