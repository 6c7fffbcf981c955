import type { Box } from './places';

export const COUNTRIES = ['FR', 'HR', 'SI', 'DK'] as const;
export type Country = (typeof COUNTRIES)[number];

/** Holds every covered country. */
export const COVERAGE_BOX: Box = [-5.5, 41.2, 19.5, 57.9];
