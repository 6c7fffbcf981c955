// A module hook. The server runs in the tests' process, and imports JSON in the bundlers' way, which Node refuses.
import { readFile } from 'node:fs/promises';

import { transform } from 'esbuild';

export const load = async (url, context, nextLoad) => {
  if (!url.endsWith('.json') || context.importAttributes.type)
    return nextLoad(url, context);
  const { code } = await transform(await readFile(new URL(url)), {
    loader: 'json',
    format: 'esm',
  });
  return { format: 'module', source: code, shortCircuit: true };
};
