// Runs the command from a checkout, in this process so that signals reach the server.
import { buildIfOutdated, getReady } from './build/ready.mjs';

await getReady('server', ...(process.argv.includes('--demo') ? ['demo'] : []));
await buildIfOutdated('web').catch((error) =>
  console.error(`${error.message} The API is served without a new web app.`)
);
await import('../bin/live-wind-map.mjs');
