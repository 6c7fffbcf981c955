/// <reference lib="es2024.arraybuffer" />
import type { Box } from '@livewind/core';

import {
  NODES_PER_DEGREE,
  type Lattice,
  type RadarPicture,
  type RainGrid,
} from '../picture';

/** France's grid has 3,472. */
const MOST_CELLS_A_SIDE = 5000;
const MOST_DEGREES_A_SIDE = 60;

/** What a format's reader gives. */
export interface PlacedGrid {
  takenAt: number;
  grid: RainGrid;
  cellKm: number;
  /** Holds the whole grid. */
  box: Box;
  /** Cell n reaches from n to n + 1. */
  locate: (lon: number, lat: number) => [column: number, row: number];
}

/** To be called on a file's stated size, before any room is taken for it. */
export const checkGridSize = (width: number, height: number): void => {
  if (![width, height].every((side) => side >= 1 && side <= MOST_CELLS_A_SIDE))
    throw new Error(`a grid of ${width} by ${height} cells is not believable`);
};

export const checkBox = ([west, south, east, north]: Box): void => {
  const fits = (from: number, to: number, limit: number): boolean =>
    from >= -limit &&
    to <= limit &&
    from < to &&
    to - from <= MOST_DEGREES_A_SIDE;
  if (!fits(west, east, 180) || !fits(south, north, 85))
    throw new Error('its place on the map is not believable');
};

/** A resizable buffer has pages of its own, which go back to the system with it. The C heap would keep old pictures' room. */
export const blankCells = (count: number): RainGrid['cells'] =>
  new Uint8Array(new ArrayBuffer(count, { maxByteLength: count }), 0, count);

const latticeOf = ({ box, locate }: PlacedGrid): Lattice => {
  const [west, south] = box.map(Math.floor);
  const [, , east, north] = box.map(Math.ceil);
  const nodesAcross = (east - west) * NODES_PER_DEGREE + 1;
  const nodesUp = (north - south) * NODES_PER_DEGREE + 1;
  const nodes = new Float32Array(2 * nodesAcross * nodesUp);
  for (let up = 0; up < nodesUp; up += 1)
    for (let across = 0; across < nodesAcross; across += 1)
      nodes.set(
        locate(west + across / NODES_PER_DEGREE, south + up / NODES_PER_DEGREE),
        2 * (up * nodesAcross + across)
      );
  return { box: [west, south, east, north], nodesAcross, nodes };
};

/** The greatest of four, never their mean: a small, strong shower must not vanish as the map zooms out. */
const halve = (fine: RainGrid): RainGrid => {
  const [width, height] = [fine.width, fine.height].map((side) =>
    Math.ceil(side / 2)
  );
  const cells = blankCells(width * height);
  for (let row = 0; row < fine.height; row += 1) {
    const [from, to] = [row * fine.width, Math.floor(row / 2) * width];
    for (let column = 0; column < fine.width; column += 1) {
      const index = to + Math.floor(column / 2);
      if (fine.cells[from + column] > cells[index])
        cells[index] = fine.cells[from + column];
    }
  }
  return { width, height, cells };
};

const withCoarser = (grid: RainGrid): RainGrid[] =>
  grid.cells.length === 1 ? [grid] : [grid, ...withCoarser(halve(grid))];

export const pictureOf = (placed: PlacedGrid): RadarPicture => ({
  takenAt: placed.takenAt,
  cellKm: placed.cellKm,
  grids: withCoarser(placed.grid),
  lattice: latticeOf(placed),
});
