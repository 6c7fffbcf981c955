import { spawnSync } from 'node:child_process';
import { existsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { expect, it } from 'vitest';

import { tempFolder } from '../../../server/__tests__/support/testDatabase';
import { withLock } from '../../build/lock.mjs';

it('waits while a running process holds the lock', async () => {
  const file = join(tempFolder(), 'build.lock');
  writeFileSync(file, String(process.ppid));
  let released = false;
  setTimeout(() => {
    released = true;
    writeFileSync(file, '');
  }, 400);
  expect(await withLock(file, () => released)).toBe(true);
});

it('takes over from a process that died, and lets go after a failed build', async () => {
  const file = join(tempFolder(), 'build.lock');
  writeFileSync(file, String(spawnSync('node', ['--version']).pid));
  const build = () => Promise.reject(new Error('Syntax error'));
  await expect(withLock(file, build)).rejects.toThrow('Syntax error');
  expect(existsSync(file)).toBe(false);
});
