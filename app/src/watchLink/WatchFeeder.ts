import { type Handover, stationsForWatch } from '@livewind/core';
import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import { useEffect } from 'react';

import { SERVER_URL } from '@config/server';
import { selectSessionToken } from '@store/account/selectors';
import { useWindSelector } from '@store/hooks';
import { selectWindUnit } from '@store/preferences/selectors';
import { selectIsDemo } from '@store/stations/selectors';
import {
  selectHomeStationId,
  selectNearby,
  selectTracked,
} from '@store/tracking/selectors';

import { watchLink } from './watchLink';

/** Null until the keychain is read: a hand-over with no token would sign the watch out. */
const selectNews = createSelector(
  [
    selectSessionToken,
    selectWindUnit,
    selectIsDemo,
    selectTracked,
    selectHomeStationId,
    selectNearby,
  ],
  (
    token,
    unit,
    demo,
    tracked,
    homeId,
    nearby
  ): Omit<Handover, 'issuedAt'> | null =>
    token === undefined
      ? null
      : {
          server: SERVER_URL,
          token: token ?? undefined,
          unit,
          demo,
          // The watch may reach a pin that the phone has no wind for.
          stations: stationsForWatch(
            tracked ??
              (homeId === null
                ? null
                : { stationId: homeId, reason: 'pinned' }),
            nearby
          ),
        },
  {
    memoize: lruMemoize,
    memoizeOptions: {
      resultEqualityCheck: (a, b) => JSON.stringify(a) === JSON.stringify(b),
    },
  }
);

let lastIssuedAt = 0;

/** Renews the watch's hand-over whenever something in it changes. */
export const WatchFeeder = (): null => {
  const news = useWindSelector(selectNews);
  useEffect(() => {
    if (!news) return;
    return watchLink.offer(() => {
      lastIssuedAt = Math.max(Date.now(), lastIssuedAt + 1);
      return { ...news, issuedAt: lastIssuedAt };
    });
  }, [news]);
  return null;
};
