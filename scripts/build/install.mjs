import { existsSync } from 'node:fs';
import { join } from 'node:path';

import { npm, readJson, root } from './checkout.mjs';

/** npm writes this last, so an interrupted install lacks it. */
const RECEIPT = 'node_modules/.package-lock.json';

export const isInstalled = () => {
  if (!existsSync(join(root, RECEIPT))) return false;
  const installed = readJson(RECEIPT).packages;
  return Object.entries(readJson('package-lock.json').packages).every(
    ([path, { version, optional }]) =>
      !path.includes('node_modules/') ||
      optional ||
      (installed[path]?.version === version && existsSync(join(root, path)))
  );
};

export const install = () => {
  console.error('Installing packages. The first time takes a few minutes.');
  const command = existsSync(join(root, RECEIPT))
    ? ['install', '--no-save']
    : ['ci'];
  // The build tools are needed under NODE_ENV=production too.
  npm([...command, '--include=dev', '--no-audit', '--no-fund']);
};
