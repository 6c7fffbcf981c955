import { setTimeout as sleep } from 'node:timers/promises';

import { RADAR_IDS, type RadarId, SECOND } from '@livewind/core';

import { feedAccessOf } from '../feedAccess';
import type { ServerParts } from '../parts';
import { connectUpstream } from '../upstream/client';
import { decodeInWorker } from './decodeInWorker';
import type { AreaPicture } from './picture';
import { PictureKeeper } from './pictureKeeper';
import { RADAR_SOURCES } from './sources/registry';
import { TileCache } from './tileCache';

/** How long one picture waits for the others that were asked for with it. */
const GRACE = 3 * SECOND;

/** An area's picture, taken at `since` or later. */
export interface WantedPicture {
  id: RadarId;
  since: number;
}

export interface RainRadar {
  /** Those of the wanted pictures that can be had; at once, when nothing is worth waiting for. */
  pictures: (
    wanted: readonly WantedPicture[]
  ) => AreaPicture[] | Promise<AreaPicture[]>;
  tiles: TileCache;
}

export const openRainRadar = ({
  settings,
  log,
  signal,
}: Pick<ServerParts, 'settings' | 'log' | 'signal'>): RainRadar => {
  const access = feedAccessOf(settings);
  const tiles = new TileCache();
  const keeperOf = (id: RadarId): PictureKeeper => {
    const upstream = connectUpstream(access.origins[id], {
      signal,
      maxRedirects: 0,
    });
    return new PictureKeeper({
      id,
      list: () => RADAR_SOURCES[id](upstream, access),
      decode: (file) => decodeInWorker(file, signal),
      onRelease: () => tiles.clear(),
      log,
      signal,
    });
  };
  const keepers = Object.fromEntries(RADAR_IDS.map((id) => [id, keeperOf(id)]));

  const held = (wanted: readonly WantedPicture[]): AreaPicture[] => {
    const found: AreaPicture[] = [];
    for (const { id, since } of wanted) {
      const picture = keepers[id].held(since);
      if (picture) found.push({ id, picture });
    }
    return found;
  };

  const awaitPictures = async (
    wanted: readonly WantedPicture[],
    looks: Promise<void>[]
  ): Promise<AreaPicture[]> => {
    let left = looks;
    while (left.length > 0 && held(wanted).length === 0) {
      const ended = await Promise.race(
        left.map((look, index) => look.then(() => index))
      );
      left = left.toSpliced(ended, 1);
    }
    await Promise.race([Promise.all(left), sleep(GRACE, null, { ref: false })]);
    return held(wanted);
  };

  return {
    tiles,
    pictures: (wanted) => {
      const found = held(wanted);
      const looks: Promise<void>[] = [];
      for (const { id, since } of wanted) {
        const look = keepers[id].use(since);
        if (look && (found.length === 0 || !keepers[id].failing))
          looks.push(look);
      }
      return looks.length === 0 ? found : awaitPictures(wanted, looks);
    },
  };
};
