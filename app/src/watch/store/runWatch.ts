import { type Stop, whileInForeground } from '@device/foreground';
import { keepTime } from '@store/connection/keepTime';

import { followPhone } from './followPhone';
import type { WatchStore } from './index';
import { pollServer } from './pollServer';

/** Listens to the store itself: an answer must not slip in between a new hand-over and the next render. */
const pollForEachHandover = (store: WatchStore): Stop => {
  let issuedAt: number | undefined;
  let stop: Stop | undefined;
  const follow = (): void => {
    const { handover } = store.getState().pairing;
    if (!handover || handover.issuedAt === issuedAt) return;
    issuedAt = handover.issuedAt;
    stop?.();
    stop = store.dispatch(pollServer(handover));
  };
  const unsubscribe = store.subscribe(follow);
  follow();
  return () => {
    unsubscribe();
    stop?.();
  };
};

/** All that the watch does, and only while it is in view. */
export const runWatch = (store: WatchStore): Stop =>
  whileInForeground(() => {
    const stops = [
      store.dispatch(keepTime()),
      store.dispatch(followPhone()),
      pollForEachHandover(store),
    ];
    return () => stops.forEach((stop) => stop());
  });
