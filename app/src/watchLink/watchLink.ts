import { whileInForeground } from '@device/foreground';

import type { WatchLink } from './contract';
import { handoverItem } from './handoverItem';

/** Android. The data layer refuses until a watch is set up, so each return to the app tries again. */
export const watchLink: WatchLink = {
  offer: (issue) => {
    let refused = false;
    const put = (): void => {
      refused = false;
      handoverItem.put(JSON.stringify(issue())).catch(() => (refused = true));
    };
    put();
    return whileInForeground(() => {
      if (refused) put();
      return () => {};
    });
  },
};
