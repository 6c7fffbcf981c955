import { MINUTE, type Position, SECOND } from '@livewind/core';

import type { Stop } from './foreground';
import { locator, mayLocate } from './locationAccess';

const PERMISSION_DENIED = 1;
const FIRST_FIX_PATIENCE = 10 * SECOND;
const WATCH_OPTIONS = {
  enableHighAccuracy: true,
  maximumAge: MINUTE,
  distanceFilter: 100,
  interval: 30 * SECOND,
};

export interface PositionListener {
  onFix: (position: Position) => void;
  onDenied: () => void;
  onUnavailable: () => void;
}

export const watchRiderPosition = (
  ask: boolean,
  { onFix, onDenied, onUnavailable }: PositionListener
): Stop => {
  let stopped = false;
  let watchId: number | null = null;
  // A browser's unanswered question, or a phone indoors, reports nothing at all.
  const patience = setTimeout(onUnavailable, FIRST_FIX_PATIENCE);
  const settle = (report: () => void): void => {
    clearTimeout(patience);
    if (!stopped) report();
  };

  mayLocate(ask)
    .then((allowed) => {
      if (stopped || !allowed) return settle(onDenied);
      watchId = locator.watchPosition(
        ({ coords }) =>
          settle(() => onFix({ lat: coords.latitude, lon: coords.longitude })),
        ({ code }) =>
          settle(code === PERMISSION_DENIED ? onDenied : onUnavailable),
        WATCH_OPTIONS
      );
    })
    .catch(() => settle(onUnavailable));

  return () => {
    stopped = true;
    clearTimeout(patience);
    if (watchId !== null) locator.clearWatch(watchId);
  };
};
