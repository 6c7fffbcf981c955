import { SECOND } from '@livewind/core';
import {
  updateApplicationContext,
  watchEvents,
} from 'react-native-watch-connectivity';

import { forAppleWatch } from './forAppleWatch';
import type { WatchLink } from './contract';

/** WCError.sessionNotActivated. The library does not report activation, so this refusal is waited out. */
const NOT_ACTIVATED = 7004;
const LONGEST_WAIT = 60 * SECOND;

export const watchLink: WatchLink = {
  offer: (issue) => {
    let wait = SECOND / 2;
    let retry: ReturnType<typeof setTimeout> | undefined;
    const update = (): void => {
      clearTimeout(retry);
      updateApplicationContext({
        handover: JSON.stringify(forAppleWatch(issue())),
      });
    };
    const stops = [
      watchEvents.on('paired', (paired) => paired && update()),
      watchEvents.on('installed', (installed) => installed && update()),
      watchEvents.on<{ error: { code: number } }>(
        'application-context-error',
        ({ error }) => {
          if (error.code !== NOT_ACTIVATED) return;
          clearTimeout(retry);
          retry = setTimeout(update, wait);
          wait = Math.min(2 * wait, LONGEST_WAIT);
        }
      ),
      () => clearTimeout(retry),
    ];
    update();
    return () => stops.forEach((stop) => stop());
  },
};
