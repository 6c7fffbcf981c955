import { SECOND } from '@livewind/core';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { whileInForeground } from '@device/foreground';

import { syncAccount } from '../account/syncAccount';
import { useWindDispatch } from '../hooks';

const READ_EVERY = 20 * SECOND;

/** Keeps reading the list while a screen shows it. The map has no need of it. */
export const useFreshGear = (): void => {
  const dispatch = useWindDispatch();
  useFocusEffect(
    useCallback(
      () =>
        whileInForeground(() => {
          const read = (): void => void dispatch(syncAccount({ gear: true }));
          read();
          const poll = setInterval(read, READ_EVERY);
          return () => clearInterval(poll);
        }),
      [dispatch]
    )
  );
};
