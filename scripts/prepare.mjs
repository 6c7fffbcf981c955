// Builds all that the package ships, for `npm pack` and for an install from a git URL.
import { relative } from 'node:path';

import { root } from './build/checkout.mjs';
import { getReady } from './build/ready.mjs';
import { TARGETS } from './build/targets.mjs';

const { npm_command: command, npm_config_local_prefix: project = root } =
  process.env;
// npm also runs this after the checkout's own install, which needs no build.
const isOwnInstall =
  ['install', 'ci'].includes(command) && relative(project, root) === '';

if (!isOwnInstall) await getReady(...Object.keys(TARGETS));
// An install without the development tools has no husky, and needs no hook.
else
  await import('husky').then(
    ({ default: installHooks }) => installHooks(),
    () => {}
  );
