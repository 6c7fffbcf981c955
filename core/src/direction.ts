export const COMPASS_POINTS = [
  'N',
  'NNE',
  'NE',
  'ENE',
  'E',
  'ESE',
  'SE',
  'SSE',
  'S',
  'SSW',
  'SW',
  'WSW',
  'W',
  'WNW',
  'NW',
  'NNW',
] as const;
export type CompassPoint = (typeof COMPASS_POINTS)[number];
export const DEGREES_PER_POINT = 360 / COMPASS_POINTS.length;

export const compassPointOf = (directionDeg: number): CompassPoint =>
  COMPASS_POINTS[
    Math.round(directionDeg / DEGREES_PER_POINT) % COMPASS_POINTS.length
  ];

/** Where the wind blows to, clockwise from north: the way its arrow points. */
export const downwindOf = (directionDeg: number): number =>
  (directionDeg + 180) % 360;
