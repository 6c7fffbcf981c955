import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { root } from './checkout.mjs';
import { fingerprintOf } from './fingerprint.mjs';
import { install, isInstalled } from './install.mjs';
import { withLock } from './lock.mjs';
import { TARGETS } from './targets.mjs';

const inCheckout = (path) => join(root, path);

/** Checks again under the lock, since another start may just have done the job. */
const doOnce = async (name, isDone, job) => {
  if (isDone()) return;
  await withLock(inCheckout(`dist/.${name}.lock`), () => isDone() || job());
};

const installIfNeeded = () => doOnce('install', isInstalled, install);

export const buildIfOutdated = (name) => {
  const { sources, products, build } = TARGETS[name];
  const stamp = inCheckout(`dist/.${name}.stamp`);
  const fingerprint = () => fingerprintOf(sources.map(inCheckout));
  const isCurrent = () =>
    [stamp, ...products.map(inCheckout)].every(existsSync) &&
    readFileSync(stamp, 'utf8') === fingerprint();
  return doOnce(name, isCurrent, async () => {
    const builtFrom = fingerprint();
    rmSync(stamp, { force: true });
    await build();
    writeFileSync(stamp, builtFrom);
  });
};

/** Installs what is missing and builds the named targets, or ends the process with the reason. */
export const getReady = async (...targets) => {
  try {
    await installIfNeeded();
    for (const name of targets) await buildIfOutdated(name);
  } catch (error) {
    console.error(error.message);
    process.exit(1);
  }
};
