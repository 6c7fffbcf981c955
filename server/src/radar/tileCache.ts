import { setImmediate as nextTurn } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';

import type { AreaPicture } from './picture';
import { drawTile, type TileAddress } from './tile';

const MOST_BYTES = 16 * 1024 * 1024;
/** The key and the bookkeeping, which outweigh a blank tile. */
const ENTRY_BYTES = 600;

export class TileCache {
  private readonly tiles: LRUCache<string, Buffer>;
  private readonly drawing = new PQueue({ concurrency: 1 });

  constructor(mostBytes = MOST_BYTES) {
    this.tiles = new LRUCache({
      maxSize: mostBytes,
      sizeCalculation: (tile) => tile.length + ENTRY_BYTES,
    });
  }

  /** New tiles are drawn one to a turn of the event loop, so that a screenful does not hold up the wind. */
  get(
    shown: readonly AreaPicture[],
    address: TileAddress
  ): Buffer | Promise<Buffer> {
    let key = `${address.z}/${address.x}/${address.y}`;
    for (const { id, picture } of shown) key += ` ${id} ${picture.takenAt}`;
    const draw = async (): Promise<Buffer> => {
      await nextTurn();
      // Copied out of Node's shared pool, of which a small buffer would keep a whole block alive.
      const tile =
        this.tiles.get(key) ??
        Buffer.from(
          new Uint8Array(
            drawTile(
              shown.map(({ picture }) => picture),
              address
            )
          ).buffer
        );
      this.tiles.set(key, tile);
      return tile;
    };
    return (
      this.tiles.get(key) ?? this.drawing.add(draw, { throwOnTimeout: true })
    );
  }

  clear(): void {
    this.tiles.clear();
  }
}
