import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';

/**
 * The folder that holds package.json. This file lies two levels below it both as
 * source (server/src) and once bundled (dist/server).
 */
export const packageRoot: string = dirname(
  fileURLToPath(new URL('../../package.json', import.meta.url))
);
