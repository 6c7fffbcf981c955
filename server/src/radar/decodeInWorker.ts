import { once } from 'node:events';
import { Worker } from 'node:worker_threads';

import { SECOND } from '@livewind/core';

import { causeOf } from '../log';
import type { RadarFile } from './decoding/radarFile';
import type { RadarPicture } from './picture';

/** The build puts the worker beside the server's bundle. */
const PROGRAM = new URL(
  import.meta.url.endsWith('.ts')
    ? 'decoding/workerFromSource.mjs'
    : 'radarWorker.js',
  import.meta.url
);

/** Each file gets a thread of its own, so a crash or a hang costs that file alone, and the libraries' memory goes with it. */
export const decodeInWorker = async (
  file: RadarFile,
  signal: AbortSignal,
  timeoutMs = 30 * SECOND
): Promise<RadarPicture> => {
  signal.throwIfAborted();
  const worker = new Worker(PROGRAM, { workerData: file, execArgv: [] });
  const ending = new AbortController();
  const end = (): void => ending.abort();
  const deadline = setTimeout(end, timeoutMs);
  signal.addEventListener('abort', end);
  // An error after the deadline would have no listener, and end the server.
  worker.on('error', () => {});
  try {
    const [picture] = await once(worker, 'message', { signal: ending.signal });
    return picture;
  } catch (error) {
    const why = ending.signal.aborted
      ? `it took over ${timeoutMs / SECOND} s`
      : causeOf(error);
    throw new Error(`the picture cannot be read: ${why}`);
  } finally {
    clearTimeout(deadline);
    signal.removeEventListener('abort', end);
    await worker.terminate();
  }
};
