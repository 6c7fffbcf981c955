import { randomUUID } from 'node:crypto';
import { setImmediate as nextTurn } from 'node:timers/promises';

import type { Group } from 'h5wasm';

const STRIP_ROWS = 32;

export type Attributes = Record<
  string,
  string | number | BigInt64Array | Float64Array
>;

export interface OdimContent {
  /** By group, such as `dataset1/what`. */
  attributes: Record<string, Attributes>;
  width: number;
  height: number;
  Values: Uint8ArrayConstructor | Uint16ArrayConstructor;
  /** Called for each row in turn, from the north. */
  fillRow: (values: Uint8Array | Uint16Array, row: number) => void;
}

/** Writes a strip at a time, so that the demo's server, which shares the thread, keeps answering. */
export const writeOdim = async ({
  attributes,
  width,
  height,
  Values,
  fillRow,
}: OdimContent): Promise<Buffer> => {
  const { File, ready } = await import('h5wasm');
  const { FS } = await ready;
  const name = `${randomUUID()}.h5`;
  const file = new File(name, 'w');
  const groupAt = (path: string): Group =>
    path
      .split('/')
      .reduce<Group>(
        (parent, child) =>
          parent.keys().includes(child)
            ? (parent.get(child) as Group)
            : parent.create_group(child),
        file
      );

  for (const [path, values] of Object.entries(attributes))
    for (const [key, value] of Object.entries(values))
      groupAt(path).create_attribute(
        key,
        value,
        null,
        typeof value === 'number' ? '<d' : null
      );
  const grid = groupAt('dataset1/data1').create_dataset({
    name: 'data',
    data: new Values(width),
    shape: [1, width],
    maxshape: [null, width],
    chunks: [STRIP_ROWS, width],
    compression: 'gzip',
    compression_opts: 1,
  });
  grid.resize([height, width]);
  for (let top = 0; top < height; top += STRIP_ROWS) {
    const rows = Math.min(STRIP_ROWS, height - top);
    const strip = new Values(rows * width);
    for (let row = 0; row < rows; row += 1)
      fillRow(strip.subarray(row * width, (row + 1) * width), top + row);
    grid.write_slice([[top, top + rows], []], strip);
    await nextTurn();
  }
  file.close();
  const bytes = Buffer.from(FS.readFile(name));
  FS.unlink(name);
  return bytes;
};
