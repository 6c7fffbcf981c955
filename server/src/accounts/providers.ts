import { type Provider, PROVIDERS } from '@livewind/core';

import type { Settings } from '../settings';

export interface ProviderSetup {
  name: string;
  issuers: string[];
  /** The accepted audiences, the web app's first. With none, the provider is off. */
  clientIds: string[];
  keysUrl: string;
}

export const APPLE_ISSUER = 'https://appleid.apple.com';

export const providerSetupsOf = (
  settings: Settings
): Record<Provider, ProviderSetup> => ({
  apple: {
    name: 'Apple',
    issuers: [APPLE_ISSUER, 'https://account.apple.com'],
    clientIds: settings.APPLE_CLIENT_IDS,
    keysUrl: settings.APPLE_JWKS_URL,
  },
  google: {
    name: 'Google',
    issuers: ['https://accounts.google.com', 'accounts.google.com'],
    clientIds: settings.GOOGLE_CLIENT_IDS,
    keysUrl: settings.GOOGLE_JWKS_URL,
  },
});

export const providersOn = (settings: Settings): Provider[] => {
  const setups = providerSetupsOf(settings);
  return PROVIDERS.filter((provider) => setups[provider].clientIds.length > 0);
};
