import type { FeedAccess } from '../../feeds/contract';
import type { Upstream } from '../../upstream/client';
import type { RadarFile } from '../decoding/radarFile';

export interface ListedPicture {
  listedAt: number;
  download: () => Promise<RadarFile>;
}

/** Asks a service which pictures it has, in any order. */
export type RadarSource = (
  upstream: Upstream,
  access: FeedAccess
) => Promise<ListedPicture[]>;
