import { keepSecret } from '@device/secrets';

import type { WatchLink } from './contract';

export const BROWSER_LINK = 'watch-link';

/** For /watch in the same browser. */
export const watchLink: WatchLink = {
  offer: (issue) => {
    keepSecret(BROWSER_LINK, JSON.stringify(issue())).catch(() => {});
    return () => {};
  },
};
