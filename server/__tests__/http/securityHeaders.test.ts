import { writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { tempFolder } from '../support/testDatabase';
import { startServer } from '../support/testServer';

/** Each outside source that a page may load, with its directive. */
const outsideSources = async (env, demo = false) => {
  const webDir = tempFolder();
  writeFileSync(join(webDir, 'index.html'), 'map');
  const { headers } = await (await startServer(env, { webDir, demo })).ask('/');
  return headers
    .get('content-security-policy')
    .split('; ')
    .map((rule) => rule.split(' '))
    .flatMap(([directive, ...sources]) =>
      sources
        .filter((source) => source.includes('//'))
        .map((source) => `${directive} ${source}`)
    );
};

const APPLE = { APPLE_CLIENT_IDS: 'org.example.wind.web' };
const GOOGLE = { GOOGLE_CLIENT_IDS: 'web.example.org' };

it('lets pages load what each provider that is on needs', async () => {
  expect(await outsideSources(APPLE)).toEqual([
    'script-src https://appleid.cdn-apple.com/appleauth/static/jsapi/',
  ]);
  expect(await outsideSources(GOOGLE)).toEqual([
    'script-src https://accounts.google.com/gsi/client',
    'style-src https://accounts.google.com/gsi/style',
    'connect-src https://accounts.google.com/gsi/',
    'frame-src https://accounts.google.com/gsi/',
  ]);
});

it('lets pages load nothing from outside without sign-in, or in the demo', async () => {
  expect(await outsideSources({})).toEqual([]);
  expect(await outsideSources({ ...APPLE, ...GOOGLE }, true)).toEqual([]);
});
