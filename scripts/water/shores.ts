import type { Polygon, Position } from 'geojson';
import { BASEMAP, MIN_LAKE_M2, REGION, SERVER_WATER } from './region';
import {
  asFeature,
  mapshaper,
  readShapes,
  runTool,
  ship,
  writeShapes,
} from './workshop';

const [WEST, SOUTH, EAST, NORTH] = REGION;

/** Wider than the region, so that every shoreline crosses the frame. */
const GSHHG = [
  `-R${WEST - 0.1}/${EAST + 0.1}/${SOUTH - 0.1}/${NORTH + 0.1}`,
  '-Df',
];

const FRAME = [
  [WEST, SOUTH],
  [EAST, SOUTH],
  [EAST, NORTH],
  [WEST, NORTH],
  [WEST, SOUTH],
];

/** GMT prints a line as a `>` header and then one point to a row. */
const readShorelines = (): Position[][] =>
  runTool('gmt', ['coast', ...GSHHG, '-M', '-W', '-A0/1/3'])
    .split(/^>.*\n/m)
    .filter(Boolean)
    .map((line) =>
      line
        .trim()
        .split('\n')
        .map((row) => row.split('\t').map(Number))
    );

/** Cuts the region along every shoreline, and tells each piece what it is. */
const cutRegion = (): void => {
  writeShapes('shorelines.json', [
    asFeature({
      type: 'MultiLineString',
      coordinates: [...readShorelines(), FRAME],
    }),
  ]);
  mapshaper(
    'shorelines.json -snap interval=0.00002 -polygons',
    `-clip bbox=${REGION}`,
    '-each x=this.innerX,y=this.innerY -o pieces.json'
  );

  const pieces = readShapes<Polygon>('pieces.json');
  const innerPoints = pieces
    .map(
      ({ properties }, index) => `${properties?.x} ${properties?.y} ${index}`
    )
    .join('\n');
  // The mask keeps or skips: sea, land, lake, island in a lake, pond.
  const piecesIn = (mask: string): Set<number> =>
    new Set(
      runTool('gmt', ['select', '-Df', `-N${mask}`, '-o2'], innerPoints)
        .trim()
        .split('\n')
        .map(Number)
    );
  const land = piecesIn('s/k/s/k/s');
  const sea = piecesIn('k/s/s/s/s');
  writeShapes(
    'gshhg.json',
    pieces.map(({ geometry }, index) =>
      asFeature(geometry, { land: land.has(index), sea: sea.has(index) })
    )
  );
};

export const makeShores = (): void => {
  cutRegion();
  mapshaper(
    'gshhg.json -filter land',
    '-join covered.json fields= calc=near=count()',
    // Thousands of skerries abroad would double the file.
    '-filter near>0||this.area>1e6',
    '-simplify interval=50 keep-shapes',
    ship(`${BASEMAP}/land.topojson`, 0.0002)
  );
  mapshaper(
    `gshhg.json -filter sea||!land&&this.area>=${MIN_LAKE_M2}`,
    '-dissolve -clip surroundings.json -simplify dp interval=100',
    ship(`${SERVER_WATER}/shores.topojson`, 0.0005)
  );
};
