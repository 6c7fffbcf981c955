// Starts the worker where nothing is built, as in tests: a thread does not inherit its parent's TypeScript loader.
import { tsImport } from 'tsx/esm/api';

await tsImport('./worker.ts', import.meta.url);
