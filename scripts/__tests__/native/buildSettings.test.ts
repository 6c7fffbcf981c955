import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { inApp, readInApp } from './appFiles';

const folder = mkdtempSync(path.join(tmpdir(), 'live-wind-settings-'));
afterAll(() => rmSync(folder, { recursive: true }));

const runWith = (settings, script, ...args) => {
  const ENVFILE = path.join(folder, 'settings');
  writeFileSync(ENVFILE, settings);
  return spawnSync(
    process.execPath,
    [inApp('../scripts/native', script), ...args],
    {
      env: { ENVFILE },
      encoding: 'utf8',
    }
  );
};

describe.each([
  ['ios', 'GOOGLE_MAPS_API_KEY_IOS', 'GOOGLE_MAPS_API_KEY_ANDROID'],
  ['android', 'GOOGLE_MAPS_API_KEY_ANDROID', 'GOOGLE_MAPS_API_KEY_IOS'],
])('a release build for %s', (platform, key, otherKey) => {
  const check = (settings) =>
    runWith(settings, 'check-release-settings.mjs', platform);

  it('goes ahead with an https address and its key', () => {
    expect(
      check(`API_URL = "https://wind.example"\r\n${key}=a-key\r\n`)
    ).toMatchObject({ status: 0, stderr: '' });
  });

  it.each(['http://wind.example', 'https://', 'https://wind.example/ # live'])(
    'refuses the address %s',
    (address) => {
      expect(check(`API_URL=${address}\n${key}=a-key`)).toMatchObject({
        status: 1,
        stderr: expect.stringContaining('an https address as API_URL'),
      });
    }
  );

  it("refuses the other platform's key", () => {
    expect(
      check(`API_URL=https://wind.example\n${otherKey}=a-key`)
    ).toMatchObject({
      status: 1,
      stderr: expect.stringContaining(key),
    });
  });

  it('names both settings that the example leaves empty', () => {
    expect(check(readInApp('.env.example')).stderr).toMatch(
      new RegExp(`API_URL.*\n.*${key}`)
    );
  });
});

describe("Google's URL scheme on iOS", () => {
  const urlTypes = (settings) =>
    JSON.parse(runWith(settings, 'print-url-types.mjs').stdout);

  it('is the client id reversed', () => {
    expect(
      urlTypes('GOOGLE_IOS_CLIENT_ID=12-ab.apps.googleusercontent.com')
    ).toEqual([{ CFBundleURLSchemes: ['com.googleusercontent.apps.12-ab'] }]);
  });

  it('is left out without a client id', () => {
    expect(urlTypes(readInApp('.env.example'))).toEqual([]);
  });
});
