import type { Box } from '@livewind/core';

/** ODIM, the weather services' layout for HDF5. */
export interface OdimFile {
  format: 'odim';
  bytes: Uint8Array;
  measures: 'reflectivity' | 'fiveMinuteRain';
  /** Which point of its cell the file's corner is. The services differ, and the files do not say. */
  cornerAt: 'centre' | 'edge';
}

/** ARSO's picture holds neither its time nor its place. */
export interface ArsoFile {
  format: 'arsoPng';
  bytes: Uint8Array;
  takenAt: number;
  box: Box;
}

export type RadarFile = OdimFile | ArsoFile;
