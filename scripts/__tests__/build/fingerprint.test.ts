import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { expect, it } from 'vitest';

import { tempFolder } from '../../../server/__tests__/support/testDatabase';
import { fingerprintOf } from '../../build/fingerprint.mjs';

it('changes with a source file, and not with tests or installed packages', () => {
  const folder = tempFolder();
  const afterWriting = (path, text) => {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), text);
    return fingerprintOf([folder]);
  };
  const first = afterWriting('src/gust.ts', 'a');
  expect(afterWriting('__tests__/gust.test.ts', 'a')).toBe(first);
  expect(afterWriting('node_modules/zod/index.js', 'a')).toBe(first);
  const edited = afterWriting('src/gust.ts', 'ab');
  rmSync(join(folder, 'src/gust.ts'));
  expect(new Set([first, edited, fingerprintOf([folder])]).size).toBe(3);
});
