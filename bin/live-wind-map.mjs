#!/usr/bin/env node
import { existsSync, readFileSync } from 'node:fs';
import { parseArgs } from 'node:util';

const USAGE = `Usage: live-wind-map [--demo]

Serves live wind from stations on the coasts and lakes of France, Croatia,
Slovenia and Denmark: the API and the web app, at http://127.0.0.1:8080.

  --demo         Made-up wind at real spots; needs no internet and no keys
  -v, --version  Print the version
  -h, --help     Print this help

Settings come from the environment, or from a .env file in the current folder:
  HOST, PORT           Where to listen (127.0.0.1, 8080)
  DATA_DIR             The folder for the SQLite file (./data)
  DATABASE_URL         PostgreSQL in place of SQLite
  METEOFRANCE_API_KEY  A free key from https://portail-api.meteofrance.fr
The rest are in the package's docs/running-a-server.md.`;

const stopWith = (line, exitCode) => {
  console.error(line);
  process.exit(exitCode);
};

const readFlags = () => {
  try {
    return parseArgs({
      options: {
        demo: { type: 'boolean' },
        version: { type: 'boolean', short: 'v' },
        help: { type: 'boolean', short: 'h' },
      },
    }).values;
  } catch (error) {
    return stopWith(`${error.message}. Try live-wind-map --help.`, 2);
  }
};

const start = async (demo) => {
  if (existsSync('.env')) {
    const { parse, populate } = await import('dotenv');
    populate(process.env, parse(readFileSync('.env')));
  }
  return demo
    ? (await import('../dist/server/demo.js')).runDemo()
    : (await import('../dist/server/run.js')).runServer(process.env);
};

const serve = async (demo) => {
  const starting = start(demo).catch((error) =>
    stopWith(error.name === 'StartError' ? error.message : error, 1)
  );
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, async () => {
      await (await starting).close();
      process.exit(0);
    });
  }
};

const { demo, version, help } = readFlags();
if (help) {
  console.log(USAGE);
} else if (version) {
  const manifest = new URL('../package.json', import.meta.url);
  console.log(JSON.parse(readFileSync(manifest, 'utf8')).version);
} else {
  await serve(demo);
}
