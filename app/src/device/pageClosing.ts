import type { Stop } from './foreground';

/** A phone gives an app no say in its closing. */
export const askBeforeClosing = (): Stop => () => {};
