import { createHash } from 'node:crypto';
import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

const NOT_BUILT_FROM = /^(node_modules|__tests__|ios|android|vendor|\..*)$/;

const describe = (path) => {
  const stats = statSync(path, { throwIfNoEntry: false });
  if (!stats) return [];
  if (!stats.isDirectory()) return [`${path} ${stats.size} ${stats.mtimeMs}`];
  return readdirSync(path)
    .filter((name) => !NOT_BUILT_FROM.test(name))
    .sort()
    .flatMap((name) => describe(join(path, name)));
};

/** Changes whenever a source file under the paths is edited, added or removed. */
export const fingerprintOf = (paths) =>
  createHash('sha1').update(paths.flatMap(describe).join('\n')).digest('hex');
