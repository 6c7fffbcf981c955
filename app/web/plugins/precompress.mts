import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';
import type { Plugin } from 'vite';

const COMPRESSIBLE = /\.(html|m?js|css|json|topojson|wasm)$/;
/** Brotli's best setting takes many seconds on files above this size. */
const LARGE_BYTES = 2_000_000;

/** Writes the .br and .gz twins that the server sends. */
export const precompress = (): Plugin => ({
  name: 'precompress',
  async writeBundle({ dir = '' }, bundle) {
    const files = Object.values(bundle).filter(({ fileName }) =>
      COMPRESSIBLE.test(fileName)
    );
    await Promise.all(
      files.map(async (file) => {
        const content = Buffer.from(
          file.type === 'chunk' ? file.code : file.source
        );
        const params = {
          [constants.BROTLI_PARAM_QUALITY]:
            content.length > LARGE_BYTES ? 7 : 10,
        };
        const target = path.join(dir, file.fileName);
        await writeFile(
          `${target}.br`,
          await promisify(brotliCompress)(content, { params })
        );
        await writeFile(
          `${target}.gz`,
          await promisify(gzip)(content, { level: 9 })
        );
      })
    );
  },
});
