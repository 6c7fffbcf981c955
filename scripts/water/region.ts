import type { Box } from '@livewind/core';

/** What is drawn in detail: the coverage area with a margin. */
export const REGION: Box = [-7, 40.5, 21, 58.5];

/** The covered countries, as Natural Earth names them. */
export const COUNTRY_NAMES = ['France', 'Croatia', 'Slovenia', 'Denmark'];

export const MIN_LAKE_M2 = 1e6;

export const BASEMAP = 'app/src/assets/basemap';
export const SERVER_WATER = 'server/assets/water';
