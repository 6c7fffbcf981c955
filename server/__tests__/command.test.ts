import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { beforeAll, expect, it, onTestFinished } from 'vitest';

import { version } from '../../package.json';
import { demoStationsAt } from '../../standin/src/madeUp/stations';
import { startStandinFeeds } from '../../standin/src/standinFeeds';
import { packageRoot } from '../src/packageRoot';
import { LOOPBACK_SETTINGS } from './support/loopbackSettings';
import { followStream } from './support/streamClient';
import { newDatabase, tempFolder } from './support/testDatabase';
import { eventually } from './support/testServer';

beforeAll(() => {
  execFileSync('node', [join(packageRoot, 'scripts/ready.mjs'), 'server']);
});

const command = (args, { env = {}, dotEnv = '' } = {}) => {
  const cwd = tempFolder();
  writeFileSync(join(cwd, '.env'), dotEnv);
  const child = spawn(
    process.execPath,
    [join(packageRoot, 'bin/live-wind-map.mjs'), ...args],
    { cwd, env: { ...LOOPBACK_SETTINGS, ...env } }
  );
  onTestFinished(() => void child.kill('SIGKILL'));
  const output = { out: '', err: '' };
  child.stdout.on('data', (chunk) => (output.out += chunk));
  child.stderr.on('data', (chunk) => (output.err += chunk));
  const result = once(child, 'close').then(([code]) => ({ code, ...output }));
  return { child, output, result };
};

it('prints its version and its help, and refuses an unknown flag', async () => {
  expect((await command(['--version']).result).out).toBe(`${version}\n`);
  expect((await command(['--help']).result).out).toContain('--demo');
  expect(await command(['--kite']).result).toMatchObject({
    code: 2,
    err: expect.stringMatching(/--kite.*--help/),
  });
});

it('reads .env as Windows writes it, and stops with one line at a wrong value', async () => {
  const dotEnv = '\uFEFFSHORE_KM = far\r\nMAX_STREAMS=5\r\n';
  expect(await command([], { dotEnv }).result).toEqual({
    code: 1,
    out: '',
    err: 'The setting SHORE_KM must be a number from 0 to 20000.\n',
  });
});

it('shows no wind without feeds, and on SIGTERM ends its streams and exits cleanly', async () => {
  const { child, output, result } = command([], {
    env: (await newDatabase()).env,
    dotEnv: 'PORT=overruled by the environment',
  });
  await eventually(() => expect(output.out).toContain('npm run demo'));
  const [url] = output.out.match(/http:\S+/);
  expect(await (await fetch(`${url}/stations`)).json()).toEqual({
    stations: [],
  });

  const { response } = await followStream(`${url}/stream`);
  const ended = once(response, 'end');
  child.kill('SIGTERM');
  await ended;
  expect(await result).toMatchObject({ code: 0, err: '' });
});

it('exits cleanly on SIGTERM while a radar file decodes and a forecast waits', async () => {
  const asked = [];
  const feeds = await startStandinFeeds({
    stations: demoStationsAt(Date.now()),
    onRequest: (service) => asked.push(service),
  });
  onTestFinished(feeds.close);
  feeds.setFault('forecast', 'hanging');
  const { child, output, result } = command([], {
    env: { ...(await newDatabase()).env, ...feeds.env },
  });
  const [url] = await eventually(() =>
    /http:[^\s,]+/.exec(output.out)!.slice()
  );
  await eventually(async () =>
    expect((await fetch(`${url}/stations/dmi-06058`)).status).toBe(200)
  );

  const forecast = fetch(`${url}/forecast?stationId=dmi-06058`);
  await eventually(() => expect(asked).toContain('forecast'));
  const radar = fetch(`${url}/radar?area=meteofrance`);
  await eventually(() =>
    expect(asked.filter((each) => each === 'meteofranceRadar')).toHaveLength(2)
  );
  // Time for the file to arrive, and not for its worker to finish.
  await sleep(100);
  child.kill('SIGTERM');
  expect((await forecast).status).toBe(503);
  expect((await radar).status).toBe(200);
  expect(await result).toMatchObject({ code: 0, err: '' });
  expect(output.out).not.toMatch(/radar|forecast/);
});
