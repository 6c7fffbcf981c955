// Installs what is missing, then builds the targets named on the command line if they are outdated.
import { getReady } from './build/ready.mjs';

await getReady(...process.argv.slice(2));
