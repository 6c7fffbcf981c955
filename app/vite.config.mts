import { createRequire } from 'node:module';
import path from 'node:path';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

import { compileAtOnce } from './web/plugins/compileAtOnce.mts';
import { precompress } from './web/plugins/precompress.mts';
import { subsetFonts } from './web/plugins/subsetFonts.mts';
import { compileWorklets } from './web/plugins/worklets.mts';

const require = createRequire(import.meta.url);
const aliases: Record<string, string> = require('./aliases.js');
const nativeWeb = path.dirname(
  require.resolve('react-native-web/package.json')
);
const victorySource = path.join(
  path.dirname(require.resolve('victory-native')),
  '../src/index.ts'
);
const scripts = ['.tsx', '.ts', '.mjs', '.js', '.jsx'];

export default defineConfig(({ mode }) => ({
  root: 'web',
  plugins: [
    compileWorklets(),
    subsetFonts(),
    react(),
    compileAtOnce(),
    precompress(),
  ],
  define: {
    global: 'globalThis',
    __DEV__: JSON.stringify(mode !== 'production'),
  },
  resolve: {
    extensions: [
      ...scripts.map((ending) => `.web${ending}`),
      ...scripts,
      '.json',
    ],
    alias: [
      ...Object.entries(aliases).map(([find, replacement]) => ({
        find,
        replacement,
      })),
      {
        find: /^react-native(-web)?$/,
        replacement: `${nativeWeb}/dist/index.js`,
      },
      { find: /^react-native-web\//, replacement: `${nativeWeb}/` },
      // The default locale files register with a second copy of moment, which leaves dates in English.
      { find: /^moment\/locale\//, replacement: 'moment/dist/locale/' },
      // Its ES build exports a type as if it were a value.
      {
        find: /^react-native-element-dropdown$/,
        replacement: 'react-native-element-dropdown/lib/commonjs/index.js',
      },
      { find: /^victory-native$/, replacement: victorySource },
    ],
  },
  build: {
    outDir: '../../dist/web',
    emptyOutDir: true,
    assetsInlineLimit: 0,
    reportCompressedSize: false,
    rolldownOptions: {
      input: ['index', 'watch'].map((page) =>
        path.join(import.meta.dirname, `web/${page}.html`)
      ),
      moduleTypes: { '.js': 'jsx' },
    },
  },
}));
