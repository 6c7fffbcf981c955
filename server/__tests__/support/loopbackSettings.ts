import { FEED_IDS } from '@livewind/core';

/** A free port, and feeds that lead nowhere, so that no test can reach a real service. */
export const LOOPBACK_SETTINGS: NodeJS.ProcessEnv = {
  HOST: '127.0.0.1',
  PORT: '0',
  RATE_LIMIT_PER_MINUTE: '0',
  ...Object.fromEntries(
    FEED_IDS.map((id) => [`${id.toUpperCase()}_URL`, 'http://127.0.0.1:1'])
  ),
};
