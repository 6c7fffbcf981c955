import type { FeedHealth } from './schemas/wind';

/** No feed is answering, and none is still starting. */
export const areFeedsDown = (
  feeds: readonly Pick<FeedHealth, 'state'>[]
): boolean =>
  feeds.every(({ state }) => state === 'failing' || state === 'off');
