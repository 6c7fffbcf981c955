import { SECOND } from '@livewind/core';
import type { Dispatch } from '@reduxjs/toolkit';

import type { Stop } from '@device/foreground';

import { clockTicked, wentToBackground } from './slice';

/** Ages readings with no fetch. It reads the wall clock, as a monotonic one can stop while a phone sleeps. */
export const keepTime =
  () =>
  (dispatch: Dispatch): Stop => {
    const tick = (): void => void dispatch(clockTicked(Date.now()));
    tick();
    const timer = setInterval(tick, SECOND);
    return () => {
      clearInterval(timer);
      dispatch(wentToBackground());
    };
  };
