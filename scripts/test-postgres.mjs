// Runs the server's tests on a throw-away PostgreSQL cluster. Arguments choose test files.
import { execFileSync, spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import {
  chownSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';

import { root } from './build/checkout.mjs';
import { getReady } from './build/ready.mjs';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

const findPrograms = () =>
  [
    ...process.env.PATH.split(delimiter),
    ...(existsSync(DEBIAN_VERSIONS) ? readdirSync(DEBIAN_VERSIONS) : []).map(
      (version) => join(DEBIAN_VERSIONS, version, 'bin')
    ),
  ].find((folder) =>
    ['initdb', 'pg_ctl', 'postgres'].every((name) =>
      existsSync(join(folder, name))
    )
  );

/** PostgreSQL refuses to run as root. */
const clusterOwner = () => {
  if (process.getuid() !== 0) return {};
  const id = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: id('-u'), gid: id('-g') };
};

const freePort = async () => {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
};

/** Resolves to the cluster's address. It is stopped and removed when this process exits. */
const startCluster = async (programs) => {
  const owner = clusterOwner();
  const folder = mkdtempSync(join(tmpdir(), 'wind-postgres-'));
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const run = (program, args) =>
    execFileSync(join(programs, program), ['-D', 'data', ...args], {
      cwd: folder,
      stdio: ['ignore', 'ignore', 'inherit'],
      ...owner,
    });
  process.on('exit', () => {
    if (existsSync(join(folder, 'data/postmaster.pid')))
      run('pg_ctl', ['stop', '--mode=immediate']);
    rmSync(folder, { recursive: true, force: true });
  });

  const password = randomUUID();
  writeFileSync(join(folder, 'password'), password);
  run(
    'initdb',
    '-U wind -A password --pwfile=password -E UTF8 --no-locale --no-sync'.split(
      ' '
    )
  );
  const port = await freePort();
  const options = `-h 127.0.0.1 -p ${port} -k '' -F -c max_connections=300`;
  run('pg_ctl', ['start', '--wait', '--log=log', '-o', options]);
  return `postgres://wind:${password}@127.0.0.1:${port}/postgres`;
};

const programs = findPrograms();
if (!programs) {
  console.error(
    'PostgreSQL is not installed. On Debian or Ubuntu: apt-get install postgresql. On macOS: brew install postgresql.'
  );
  process.exit(1);
}
await getReady();
for (const signal of ['SIGINT', 'SIGTERM'])
  process.on(signal, () => process.exit(1));

const chosen = process.argv.slice(2);
const tests = spawn(
  process.execPath,
  [
    'node_modules/vitest/vitest.mjs',
    'run',
    ...(chosen.length > 0 ? chosen : ['server/__tests__']),
  ],
  {
    cwd: root,
    stdio: 'inherit',
    env: { ...process.env, TEST_POSTGRES_URL: await startCluster(programs) },
  }
);
process.on('exit', () => tests.kill());
const [exitCode] = await once(tests, 'exit');
process.exit(exitCode ?? 1);
