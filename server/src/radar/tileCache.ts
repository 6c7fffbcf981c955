import { setImmediate as nextTurn } from 'node:timers/promises';

import { LRUCache } from 'lru-cache';
import PQueue from 'p-queue';

import type { AreaPicture } from './picture';
import { drawTile, type TileAddress } from './tile';

const MOST_BYTES = 16 * 1024 * 1024;
/** The key and the bookkeeping, which outweigh a blank tile. */
const ENTRY_BYTES = 600;
/** Some seconds of drawing. A tile that waited longer would come after its rider had given up. */
export const MOST_WAITING_TILES = 300;

export class TileCache {
  private readonly tiles: LRUCache<string, Buffer>;
  private readonly drawing = new PQueue({ concurrency: 1 });
  private readonly waiting = new Map<string, Promise<Buffer>>();

  constructor(mostBytes = MOST_BYTES) {
    this.tiles = new LRUCache({
      maxSize: mostBytes,
      sizeCalculation: (tile) => tile.length + ENTRY_BYTES,
    });
  }

  /** Undefined when the tile is new and too many others wait to be drawn. */
  get(
    shown: readonly AreaPicture[],
    address: TileAddress
  ): Buffer | Promise<Buffer> | undefined {
    let key = `${address.z}/${address.x}/${address.y}`;
    for (const { id, picture } of shown) key += ` ${id} ${picture.takenAt}`;
    const known = this.tiles.get(key) ?? this.waiting.get(key);
    if (known || this.waiting.size >= MOST_WAITING_TILES) return known;

    const draw = async (): Promise<Buffer> => {
      // One to a turn of the event loop, so that a screenful does not hold up the wind.
      await nextTurn();
      const png = drawTile(
        shown.map(({ picture }) => picture),
        address
      );
      // Copied out of Node's shared pool, of which a small buffer would keep a whole block alive.
      const tile = Buffer.from(new Uint8Array(png).buffer);
      this.tiles.set(key, tile);
      return tile;
    };
    const drawn = this.drawing
      .add(draw, { throwOnTimeout: true })
      .finally(() => this.waiting.delete(key));
    this.waiting.set(key, drawn);
    return drawn;
  }

  clear(): void {
    this.tiles.clear();
  }
}
