import type { ComponentType } from 'react';

import { SERVER_URL } from '@config/server';
import { startTranslations } from '@i18n/index';
import { serverClient } from '@network/client';
import { createStore } from '@store/index';

import { WindApp } from './WindApp';

/** Everything that happens once per start, on the phone and on the web. */
export const launch = (): ComponentType => {
  serverClient.defaults.baseURL = SERVER_URL;
  startTranslations();
  const { store, persistor } = createStore();
  return () => <WindApp store={store} persistor={persistor} />;
};
