import { isInBox, type Box } from '@livewind/core';
import type { Polygon, Position } from 'geojson';
import { BASEMAP, COUNTRY_NAMES, REGION } from './region';
import {
  asFeature,
  mapshaper,
  readShapes,
  ship,
  writeShapes,
} from './workshop';

const NATURAL_EARTH = 'node_modules/world-atlas/countries-10m.json';
const IS_COVERED = `${JSON.stringify(COUNTRY_NAMES)}.includes(name)`;

/** Drawn finer than the rest of the world, and with borders. */
const EUROPE: Box = [-11, 35, 30, 62];

/** Europe's equal-area projection, in which a buffer is in metres. */
const IN_METRES = '-proj +proj=laea +lat_0=52 +lon_0=10';

/** The source's rings jump at the antimeridian; a flat map needs them whole. */
const unwrap = (ring: Position[]): Position[] => {
  let previous = ring[0][0];
  const whole = ring.map(([lon, lat]) => {
    previous = lon + 360 * Math.round((previous - lon) / 360);
    return [previous, lat];
  });
  const middle = whole.reduce((sum, [lon]) => sum + lon, 0) / whole.length;
  return whole.map(([lon, lat]) => [lon - 360 * Math.round(middle / 360), lat]);
};

/** Antarctica's coast goes round the globe, and closes only by the pole. */
const closeByPole = (ring: Position[]): Position[] => {
  const [first, last] = [ring[0], ring[ring.length - 1]];
  return Math.abs(first[0] - last[0]) < 180
    ? ring
    : [...ring, [last[0], -89], [first[0], -89], first];
};

const isInEurope = ({ coordinates: [ring] }: Polygon): boolean =>
  ring.filter(([lon, lat]) => isInBox({ lat, lon }, EUROPE)).length >
  ring.length / 4;

/** Writes `world.json` for the other steps: a polygon for each piece of a country. */
export const readCountries = (): void => {
  mapshaper(
    `${NATURAL_EARTH} -target countries -explode naive`,
    '-filter remove-empty -o stitched.json format=geojson'
  );
  writeShapes(
    'world.json',
    readShapes<Polygon>('stitched.json').map(({ geometry, properties }) =>
      asFeature(
        {
          ...geometry,
          coordinates: geometry.coordinates.map(unwrap).map(closeByPole),
        },
        { name: properties?.name, europe: isInEurope(geometry) }
      )
    )
  );
};

/**
 * Writes `covered.json`, the four countries with their coastal waters, and
 * `surroundings.json`, which reaches further for the water just beyond them.
 */
export const outlineCoverage = (): void => {
  const land = `world.json -clip bbox=${REGION} ${IN_METRES}`;
  const ours = `${land} -filter ${IS_COVERED} -dissolve`;
  mapshaper(
    `${land} -filter !${IS_COVERED} -dissolve -buffer 5km -o abroad.shp`
  );
  mapshaper(`${ours} -buffer 30km -erase abroad.shp -o waters.shp`);
  mapshaper(`${ours} -buffer 4km -o ours.shp`);
  mapshaper(
    '-i ours.shp waters.shp combine-files -merge-layers force -dissolve',
    '-explode -filter this.area>2e8 -simplify dp interval=2500',
    '-proj wgs84 -each part=this.id -o covered.json format=geojson precision=0.01'
  );
  mapshaper(
    `${ours} -buffer 100km -simplify dp interval=5000 -proj wgs84`,
    '-o surroundings.json'
  );
};

export const makeOverview = (): void => {
  mapshaper(
    'world.json -proj init=wgs84 -filter this.area>(europe?2e7:2e9)',
    '-simplify variable interval=europe?1500:18000 keep-shapes',
    '-dissolve -explode',
    ship(`${BASEMAP}/overview.topojson`, 0.01)
  );
  mapshaper(
    `world.json -clip bbox=${EUROPE} -dissolve fields=name`,
    '-innerlines -simplify dp interval=400',
    ship(`${BASEMAP}/borders.topojson`, 0.002)
  );
};
