import { expect, test } from 'vitest';

import { decodeInWorker } from '../../src/radar/decodeInWorker';
import { DANISH } from './pictures';

const PAGE = { ...DANISH, bytes: Buffer.from('<html>') };

test("a worker's crash is an error that names the cause", async () => {
  await expect(
    decodeInWorker(PAGE, new AbortController().signal)
  ).rejects.toThrow('the picture cannot be read: it is damaged, or not HDF5');
});

test('a worker that takes too long is ended', async () => {
  await expect(
    decodeInWorker(PAGE, new AbortController().signal, 1)
  ).rejects.toThrow('it took over 0.001 s');
});
