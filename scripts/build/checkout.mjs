// The scripts in this folder run before anything is installed, so they import only Node's own modules.
import { spawnSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));

export const readJson = (path) =>
  JSON.parse(readFileSync(join(root, path), 'utf8'));

/** Flags of an outer `npm install --global` or `npm pack --dry-run` would be inherited. */
const OWN_FLAGS = { npm_config_global: 'false', npm_config_dry_run: 'false' };

/** Runs npm in the checkout. Its output goes to stderr, since `npm pack --json` owns stdout. */
export const npm = (args, env = {}) => {
  const { status } = spawnSync('npm', args, {
    cwd: root,
    env: { ...process.env, ...OWN_FLAGS, ...env },
    stdio: ['ignore', 2, 2],
    shell: process.platform === 'win32',
  });
  if (status !== 0) throw new Error(`"npm ${args.join(' ')}" failed.`);
};
