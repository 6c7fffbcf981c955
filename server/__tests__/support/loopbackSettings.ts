import { FEED_IDS } from '@livewind/core';

const NOWHERE = 'http://127.0.0.1:1';

/** A free port, and feeds and providers that lead nowhere, so that no test can reach a real service. */
export const LOOPBACK_SETTINGS: NodeJS.ProcessEnv = {
  HOST: '127.0.0.1',
  PORT: '0',
  RATE_LIMIT_PER_MINUTE: '0',
  APPLE_URL: NOWHERE,
  APPLE_JWKS_URL: NOWHERE,
  GOOGLE_JWKS_URL: NOWHERE,
  ...Object.fromEntries(
    FEED_IDS.map((id) => [`${id.toUpperCase()}_URL`, NOWHERE])
  ),
};
