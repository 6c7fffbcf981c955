// The program of a worker thread that decodes one file. What it throws reaches its parent.
import { parentPort, workerData } from 'node:worker_threads';

import { decode } from './decode';

const picture = await decode(workerData);
parentPort?.postMessage(picture, [
  picture.lattice.nodes.buffer,
  ...picture.grids.map(({ cells }) => cells.buffer),
]);
