import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import path from 'node:path';
import type { Plugin } from 'vite';

import { GLYPH_NAMES } from '../../src/assets/glyphs.ts';

const require = createRequire(import.meta.url);
const subsetFont: (
  font: Buffer,
  text: string,
  options: { targetFormat: 'woff2' }
) => Promise<Buffer> = require('subset-font');
const ALL_GLYPHS: Record<
  string,
  number
> = require('@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json');

const usedGlyphs = Object.fromEntries(
  GLYPH_NAMES.map((name) => [name, ALL_GLYPHS[name]])
);
const LATIN_END = 0x17f;
const latin = `${String.fromCodePoint(...Array(LATIN_END + 1).keys())}–—‘’“”„…‹›−\u202f`;

/** Cuts the icon font and its name table down to the icons in use, and Roboto to Latin letters. */
export const subsetFonts = (): Plugin => ({
  name: 'subset-fonts',
  enforce: 'pre',
  async load(id) {
    if (id.endsWith('glyphmaps/MaterialDesignIcons.json'))
      return JSON.stringify(usedGlyphs);
    if (!id.endsWith('.ttf')) return null;
    const name = path.basename(id, '.ttf');
    const text =
      name === 'MaterialDesignIcons'
        ? String.fromCodePoint(...Object.values(usedGlyphs))
        : latin;
    const source = await subsetFont(await readFile(id), text, {
      targetFormat: 'woff2',
    });
    const file = this.emitFile({
      type: 'asset',
      name: `${name}.woff2`,
      source,
    });
    return `export default import.meta.ROLLUP_FILE_URL_${file};`;
  },
});
