import { executionAsyncResource } from 'node:async_hooks';

const kept: object[] = [];

/**
 * Every answer takes several `process.nextTick` calls. Once a full garbage collection finds none of Node's tick
 * records alive, V8 forgets their shape and makes all later ones slowly. Holding on to one prevents that.
 */
export const keepTicksFast = (): void =>
  process.nextTick(() => (kept[0] = executionAsyncResource()));
