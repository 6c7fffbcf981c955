import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { npm, readJson, root } from './checkout.mjs';

/** Each becomes dist/server/NAME.js. A worker thread needs an entry of its own. */
const SERVER_ENTRIES = {
  run: 'server/src/run.ts',
};

const bundle = async (entryPoints) => {
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    absWorkingDir: root,
    entryPoints,
    outdir: 'dist/server',
    bundle: true,
    platform: 'node',
    target: 'node20',
    format: 'esm',
    external: Object.keys(readJson('package.json').dependencies),
    write: false,
  });
  // Renamed into place, so that a server that is starting never reads half a file.
  for (const { path, contents } of outputFiles) {
    mkdirSync(dirname(path), { recursive: true });
    writeFileSync(`${path}.part`, contents);
    renameSync(`${path}.part`, path);
  }
};

const SHARED = [
  'package.json',
  'package-lock.json',
  'core/src',
  'scripts/build',
];

export const TARGETS = {
  server: {
    sources: [...SHARED, 'server/src'],
    products: Object.keys(SERVER_ENTRIES).map(
      (name) => `dist/server/${name}.js`
    ),
    build: () => bundle(SERVER_ENTRIES),
  },
  demo: {
    sources: [...SHARED, 'server/src', 'standin'],
    products: ['dist/server/demo.js'],
    build: () => bundle({ demo: 'standin/src/demo.ts' }),
  },
  web: {
    sources: [...SHARED, 'app'],
    products: ['dist/web/index.html'],
    build: () => {
      console.error('Building the web app.');
      npm(['run', 'build:web', '-w', 'app'], { NODE_ENV: 'production' });
    },
  },
};
