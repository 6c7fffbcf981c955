import { generateKeyPairSync } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { parse } from 'dotenv';
import { expect, it } from 'vitest';

import { AppleGrantDesk } from '../../standin/src/signIn/appleGrantDesk';
import { readSettings } from '../src/settings';
import { LOOPBACK_SETTINGS } from './support/loopbackSettings';

it('has safe defaults', () => {
  expect(readSettings({})).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8080,
    DATA_DIR: './data',
    SHORE_KM: 5,
    RATE_LIMIT_PER_MINUTE: 1200,
    TRUST_PROXY: [],
    APPLE_CLIENT_IDS: [],
    GOOGLE_CLIENT_IDS: [],
    DMI_URL: 'https://opendataapi.dmi.dk',
  });
});

it('reads values as people type them', () => {
  expect(
    readSettings({
      HOST: '::',
      PORT: ' 9000\r',
      SHORE_KM: '2,5',
      DATABASE_URL: '',
      METEOFRANCE_API_KEY: ' ',
      DMI_URL: 'HTTP://127.0.0.1:99/',
      TRUST_PROXY: '127.0.0.1, 10.0.0.0/8,',
    })
  ).toEqual({
    ...readSettings({}),
    HOST: '::',
    PORT: 9000,
    SHORE_KM: 2.5,
    DMI_URL: 'http://127.0.0.1:99',
    TRUST_PROXY: ['127.0.0.1', '10.0.0.0/8'],
  });
});

it.each([
  ['HOST', 'http://localhost'],
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['PORT', '80.5'],
  ['SHORE_KM', '-1'],
  ['SHORE_KM', '5 km'],
  ['DATABASE_URL', 'mysql://wind:secret@localhost/wind'],
  ['METEOFRANCE_API_KEY', 'secret key'],
  ['DMI_URL', 'localhost:8000'],
  ['DMI_URL', 'not an address'],
  ['ARSO_URL', 'http://localhost/uploads'],
  ['DHMZ_URL', 'http://wind:secret@localhost'],
  ['GOOGLE_CLIENT_IDS', '["secret"]'],
  ['APPLE_JWKS_URL', 'localhost/keys'],
  ['APPLE_PRIVATE_KEY', './secret.p8'],
  ['RATE_LIMIT_PER_MINUTE', '1,200'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
])('refuses %s=%s in one line that names it', (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(new RegExp(`^The setting ${name} must [^\\n]+\\.$`));
  expect(read).not.toThrow(/secret/);
});

it("takes Apple's key however its line breaks are written", () => {
  const { env } = new AppleGrantDesk();
  for (const lineBreak of ['\n', '\r\n', '\\n']) {
    const APPLE_PRIVATE_KEY = env.APPLE_PRIVATE_KEY.replaceAll('\n', lineBreak);
    const key = readSettings({ ...env, APPLE_PRIVATE_KEY }).APPLE_PRIVATE_KEY;
    expect(key.export({ type: 'pkcs8', format: 'pem' })).toBe(
      env.APPLE_PRIVATE_KEY
    );
  }
});

it("refuses a part of Apple's key, or a key of another kind", () => {
  const { env } = new AppleGrantDesk();
  for (const name of Object.keys(env))
    expect(() => readSettings({ ...env, [name]: '' })).toThrow(
      `The setting ${name} must be set too`
    );
  const APPLE_PRIVATE_KEY = String(
    generateKeyPairSync('ed25519').privateKey.export({
      type: 'pkcs8',
      format: 'pem',
    })
  );
  expect(() => readSettings({ ...env, APPLE_PRIVATE_KEY })).toThrow('.p8');
});

it('has no outside address that tests leave at its default', () => {
  const addresses = Object.values(readSettings(LOOPBACK_SETTINGS)).filter(
    (value) => String(value).includes('://')
  );
  expect(
    new Set(addresses.map((address) => new URL(address).hostname))
  ).toEqual(new Set(['127.0.0.1']));
});

it('accepts every line of .env.example', () => {
  const example = readFileSync('.env.example', 'utf8');
  const env = parse(example.replace(/^# (?=[A-Z_]+=)/gm, ''));
  expect(Object.keys(readSettings(env))).toEqual(
    expect.arrayContaining(Object.keys(env))
  );
});
