import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

const PROGRAM_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  locale: 'en-GB',
  timezoneId: 'Europe/Paris',
} satisfies BrowserContextOptions;

/** Launches the installed Chromium, so that Playwright downloads no browser. */
export const chromiumLaunch = (): LaunchOptions => {
  const { CHROMIUM_PATH, PATH = '' } = process.env;
  const candidates = CHROMIUM_PATH
    ? [CHROMIUM_PATH]
    : PATH.split(delimiter).flatMap((folder) =>
        PROGRAM_NAMES.map((name) => join(folder, name))
      );
  const executablePath = candidates.find(existsSync);
  if (!executablePath) {
    throw new Error(
      `Chromium was not found ${CHROMIUM_PATH ? `at ${CHROMIUM_PATH}` : 'on PATH'}. Install it (Debian: apt-get install chromium), or set CHROMIUM_PATH to a Chromium or Chrome program.`
    );
  }
  return { executablePath };
};
