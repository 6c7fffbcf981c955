// Runs the command from a checkout, in this process so that signals reach the server.
import { buildIfOutdated, getReady } from './build/ready.mjs';

// npm passes a SIGTERM only to the shell between us, and Debian's shell dies without passing it on.
if (process.env.npm_lifecycle_event) {
  const shell = process.ppid;
  setInterval(() => {
    if (process.ppid !== shell) process.kill(process.pid, 'SIGTERM');
  }, 250).unref();
}

await getReady('server', ...(process.argv.includes('--demo') ? ['demo'] : []));
await buildIfOutdated('web').catch((error) =>
  console.error(`${error.message} The API is served without a new web app.`)
);
await import('../bin/live-wind-map.mjs');
