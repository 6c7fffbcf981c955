export const WIND_UNITS = ['kt', 'm/s', 'km/h'] as const;
export type WindUnit = (typeof WIND_UNITS)[number];

export const KNOTS_PER_UNIT: Record<WindUnit, number> = {
  kt: 1,
  'm/s': 1.94384,
  'km/h': 0.539957,
};

export const toKnots = (value: number, unit: WindUnit): number =>
  value * KNOTS_PER_UNIT[unit];

export const fromKnots = (knots: number, unit: WindUnit): number =>
  knots / KNOTS_PER_UNIT[unit];

/** The whole number that a rider reads. */
export const shownSpeed = (knots: number, unit: WindUnit): number =>
  Math.round(fromKnots(knots, unit));
