import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import { npm, readJson, root } from './checkout.mjs';

/** Each entry becomes dist/server/NAME.js. A worker thread needs one of its own. */
const WORKER_ENTRIES = { radarWorker: 'server/src/radar/decoding/worker.ts' };
const SERVER_ENTRIES = { run: 'server/src/run.ts', ...WORKER_ENTRIES };
const DEMO_ENTRIES = { demo: 'standin/src/demo.ts', ...WORKER_ENTRIES };

const productsOf = (entries) =>
  Object.keys(entries).map((name) => `dist/server/${name}.js`);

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
    products: productsOf(SERVER_ENTRIES),
    build: () => bundle(SERVER_ENTRIES),
  },
  demo: {
    sources: [...SHARED, 'server/src', 'standin'],
    products: productsOf(DEMO_ENTRIES),
    build: () => bundle(DEMO_ENTRIES),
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
