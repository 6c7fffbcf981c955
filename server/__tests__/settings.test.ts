import { readFileSync } from 'node:fs';

import { parse } from 'dotenv';
import { expect, it } from 'vitest';

import { readSettings } from '../src/settings';

it('has safe defaults', () => {
  expect(readSettings({})).toMatchObject({
    HOST: '127.0.0.1',
    PORT: 8080,
    DATA_DIR: './data',
    SHORE_KM: 5,
    RATE_LIMIT_PER_MINUTE: 1200,
    TRUST_PROXY: [],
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
  ['RATE_LIMIT_PER_MINUTE', '1,200'],
  ['TRUST_PROXY', 'true'],
  ['TRUST_PROXY', '0.0.0.0/0'],
])('refuses %s=%s in one line that names it', (name, value) => {
  const read = () => readSettings({ [name]: value });
  expect(read).toThrow(new RegExp(`^The setting ${name} must [^\\n]+\\.$`));
  expect(read).not.toThrow(/secret/);
});

it('accepts every line of .env.example', () => {
  const example = readFileSync('.env.example', 'utf8');
  const env = parse(example.replace(/^# (?=[A-Z_]+=)/gm, ''));
  expect(Object.keys(readSettings(env))).toEqual(
    expect.arrayContaining(Object.keys(env))
  );
});
