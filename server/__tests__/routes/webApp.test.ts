import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, gzipSync } from 'node:zlib';

import { beforeEach, expect, it } from 'vitest';

import { tempFolder } from '../support/testDatabase';
import { startServer } from '../support/testServer';

let ask;
beforeEach(async () => {
  const folder = tempFolder();
  const webDir = join(folder, 'web');
  mkdirSync(join(webDir, 'assets'), { recursive: true });
  writeFileSync(join(folder, 'private.txt'), 'private');
  for (const [file, text] of Object.entries({
    'index.html': 'map',
    'watch.html': 'watch',
    'assets/main-1a2b.js': 'code',
  })) {
    writeFileSync(join(webDir, file), text);
    writeFileSync(join(webDir, `${file}.br`), brotliCompressSync(text));
    writeFileSync(join(webDir, `${file}.gz`), gzipSync(text));
  }
  ({ ask } = await startServer({}, { webDir }));
});

it('opens the app at each of its own links, and the watch at its', async () => {
  for (const link of [
    '/',
    '/spot/dhmz-split.marjan?from=map',
    '/playback',
    '/profile',
    '/gear',
    '/gear/new',
    '/sign-in',
    '/watch',
  ]) {
    const response = await ask(link);
    expect(await response.text()).toBe(link === '/watch' ? 'watch' : 'map');
    expect(response.headers.get('content-type')).toMatch(/^text\/html/);
    expect(response.headers.get('cache-control')).toBe('no-cache');
  }
  expect((await ask('/', { method: 'HEAD' })).status).toBe(200);
});

it('serves hashed files precompressed and immutable', async () => {
  for (const encoding of ['br', 'gzip']) {
    const response = await ask('/assets/main-1a2b.js', {
      headers: { 'accept-encoding': encoding },
    });
    expect(response.headers.get('content-encoding')).toBe(encoding);
    expect(response.headers.get('cache-control')).toContain('immutable');
    expect(await response.text()).toBe('code');
  }
});

it('gives a browser the map at an unknown address, as a 404', async () => {
  const response = await ask('/kites', {
    headers: { accept: 'text/html,*/*' },
  });
  expect([response.status, await response.text()]).toEqual([404, 'map']);
});

it('answers anything else with a JSON 404', async () => {
  for (const path of ['/kites', '/assets/gone.js', '/assets', '/assets/']) {
    const response = await ask(path);
    expect([path, response.status, (await response.json()).error]).toEqual([
      path,
      404,
      'not_found',
    ]);
  }
  expect((await ask('/..%2fprivate.txt')).ok).toBe(false);
});

it('gives pages a strict policy that works without HTTPS and with sign-in popups', async () => {
  const { headers } = await ask('/');
  const policy = headers.get('content-security-policy');
  expect(policy).toContain("default-src 'self'");
  expect(policy).toMatch(/script-src 'self' 'wasm-unsafe-eval'/);
  expect(policy).not.toMatch(/script-src[^;]*'unsafe-|upgrade-insecure/);
  expect(headers.get('cross-origin-opener-policy')).toBe(
    'same-origin-allow-popups'
  );
  expect(headers.get('x-content-type-options')).toBe('nosniff');
});
