import { useEffect } from 'react';

import { whileInForeground } from '@device/foreground';
import { keepAccountInSync } from '@store/account/syncAccount';
import { keepTime } from '@store/connection/keepTime';
import { useWindDispatch } from '@store/hooks';
import { followRider } from '@store/rider/followRider';
import { keepWindFresh } from '@store/stations/keepWindFresh';

/** Each job starts when the app comes to the front, and gives back the way to stop it. */
const JOBS = [keepTime, keepWindFresh, followRider, keepAccountInSync];

export const ForegroundWork = (): null => {
  const dispatch = useWindDispatch();
  useEffect(
    () =>
      whileInForeground(() => {
        const stops = JOBS.map((job) => dispatch(job()));
        return () => stops.forEach((stop) => stop());
      }),
    [dispatch]
  );
  return null;
};
