import { DAY } from '@livewind/core';
import { LRUCache } from 'lru-cache';

/** Only the first load is waited for. The daily refresh runs behind the polls, and the old list stands if it fails. */
export const refreshedDaily = <List extends object>(
  load: () => Promise<List>
): (() => Promise<List>) => {
  const cache = new LRUCache<'list', List>({
    max: 1,
    ttl: DAY,
    ttlResolution: 0,
    allowStale: true,
    noDeleteOnFetchRejection: true,
    fetchMethod: load,
    perf: { now: () => Date.now() },
  });
  return () => cache.forceFetch('list');
};
