import { gunzipSync } from 'node:zlib';

// Not h5wasm/node: this build has its files in memory, so a link inside one cannot lead to the disk.
import { Dataset, File, Group, ready } from 'h5wasm';

import { checkGridSize } from './placedGrid';

const NAME = 'radar.h5';
const MOST_UNZIPPED_BYTES = 64 * 1024 * 1024;
const INTEGER_CLASS = 0;
const LEAST_STRIP_ROWS = 128;

export interface RawGrid {
  width: number;
  height: number;
  bytesPerValue: number;
  /** Its values in strips of whole rows, so that they are never all in memory. */
  strips: () => Iterable<Uint8Array | Uint16Array>;
}

export interface Hdf5 {
  /** The attributes of these groups, in plain values. A later group's go over an earlier one's. */
  attributes: (...groups: string[]) => Record<string, unknown>;
  grid: (path: string) => RawGrid;
}

const attributesOf = (file: File, path: string): [string, unknown][] => {
  const group = file.get(path);
  if (!(group instanceof Group)) return [];
  // A lone value may be stored as a list of one.
  return Object.entries(group.attrs).map(([name, attribute]) => [
    name,
    [attribute.json_value].flat()[0],
  ]);
};

const gridOf = (file: File, path: string): RawGrid => {
  const dataset = file.get(path);
  if (!(dataset instanceof Dataset) || dataset.shape?.length !== 2)
    throw new Error(`it has no grid at ${path}`);
  const [height, width] = dataset.shape;
  checkGridSize(width, height);
  const { type, signed, size, littleEndian, chunks } = dataset.metadata;
  if (
    type !== INTEGER_CLASS ||
    signed ||
    size > 2 ||
    (size === 2 && !littleEndian)
  )
    throw new Error('its cells are not unsigned numbers of 8 or 16 bits');
  // A strip ends where the file's chunks do, so that none is unpacked twice.
  const chunkRows = chunks?.[0] || 1;
  const stripRows = Math.ceil(LEAST_STRIP_ROWS / chunkRows) * chunkRows;
  return {
    width,
    height,
    bytesPerValue: size,
    *strips() {
      for (let top = 0; top < height; top += stripRows)
        yield dataset.slice([[top, Math.min(top + stripRows, height)], []]) as
          Uint8Array | Uint16Array;
    },
  };
};

export const readHdf5 = async <Result>(
  bytes: Uint8Array,
  read: (hdf5: Hdf5) => Result
): Promise<Result> => {
  const library = await ready;
  // Otherwise a failed read is only printed, and gives a grid of zeros: a dry day.
  library.activate_throwing_error_handler();
  const isZipped = bytes[0] === 0x1f && bytes[1] === 0x8b;
  library.FS.writeFile(
    NAME,
    isZipped
      ? gunzipSync(bytes, { maxOutputLength: MOST_UNZIPPED_BYTES })
      : bytes
  );
  let file: File | undefined;
  try {
    const opened = (file = new File(NAME, 'r'));
    return read({
      attributes: (...groups) =>
        Object.fromEntries(
          groups.flatMap((path) => attributesOf(opened, path))
        ),
      grid: (path) => gridOf(opened, path),
    });
  } catch (error) {
    // The library's own message is a page of its call stack.
    if (String(error).includes('HDF5-DIAG'))
      throw new Error('it is damaged, or not HDF5');
    throw error;
  } finally {
    file?.close();
    library.FS.unlink(NAME);
  }
};
