import { type Box, type RadarId, RAIN_STEPS } from '@livewind/core';

/** A cell holds one of these two, or DRY plus its rain's step from 1. The greater of two cells matters more. */
export const NOT_COVERED = 0;
export const DRY = 1;

export const cellOfRain = (mmPerHour: number): number =>
  DRY +
  RAIN_STEPS.filter(({ fromMmPerHour }) => mmPerHour >= fromMmPerHour).length;

/** Marshall and Palmer's constants, unless a file has its own. */
export const rainOfEcho = (dbz: number, a = 200, b = 1.6): number =>
  (10 ** (dbz / 10) / a) ** (1 / b);

/** Row 0 is north. */
export interface RainGrid {
  width: number;
  height: number;
  cells: Uint8Array<ArrayBuffer>;
}

/** At this spacing, a straight line between two nodes is within a few metres of the projection. */
export const NODES_PER_DEGREE = 10;

/** Where the grid lies, as numbers that can leave the worker: drawing a tile needs no projection library. */
export interface Lattice {
  /** In whole degrees. */
  box: Box;
  nodesAcross: number;
  /** Each node's column and row in the grid, from the south-west, row by row. */
  nodes: Float32Array<ArrayBuffer>;
}

export interface RadarPicture {
  takenAt: number;
  cellKm: number;
  /** The grid, and then ever coarser ones, each cell the greatest of four. */
  grids: RainGrid[];
  lattice: Lattice;
}

export interface AreaPicture {
  id: RadarId;
  picture: RadarPicture;
}
