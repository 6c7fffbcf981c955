import { type ComponentType, type ReactElement, useEffect } from 'react';
import { Provider, useStore } from 'react-redux';

import { gear } from '@i18n/gear';
import { startWith } from '@i18n/startWith';
import { watch } from '@i18n/watch';
import { wind } from '@i18n/wind';

import { WatchPager } from './pages/WatchPager';
import { createWatchStore, useWatchSelector, type WatchStore } from './store';
import { runWatch } from './store/runWatch';

const WatchApp = (): ReactElement | null => {
  const store = useStore() as WatchStore;
  const restored = useWatchSelector(({ pairing }) => pairing.restored);
  useEffect(() => (restored ? runWatch(store) : undefined), [restored, store]);
  return restored ? <WatchPager /> : null;
};

/** Everything that happens once per start, on Wear OS and at /watch. */
export const launchWatch = (): ComponentType => {
  startWith({ wind, gear, watch });
  const store = createWatchStore();
  return () => (
    <Provider store={store}>
      <WatchApp />
    </Provider>
  );
};
