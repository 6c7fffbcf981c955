import * as parts from './laterParts';

type Parts = typeof parts;

/** A phone's bundle is bytecode, and holds every part from the start. */
export const later = <Name extends keyof Parts>(name: Name): Parts[Name] =>
  parts[name];
