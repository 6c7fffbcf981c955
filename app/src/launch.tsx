import type { ComponentType } from 'react';

import { startTranslations } from '@i18n/index';
import { createStore } from '@store/index';

import { WindApp } from './WindApp';

/** Everything that happens once per start, on the phone and on the web. */
export const launch = (): ComponentType => {
  startTranslations();
  const { store, persistor } = createStore();
  return () => <WindApp store={store} persistor={persistor} />;
};
