// React Native's autolinking, cut down to the packages that the Wear OS app lists. Gradle runs this with plain Node.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

const app = path.resolve(import.meta.dirname, '../../app');
const listed = JSON.parse(
  readFileSync(path.join(app, 'wear/native-packages.json'), 'utf8')
);
const cli = path.join(app, '../node_modules/react-native/cli.js');
const config = JSON.parse(
  execFileSync(process.execPath, [cli, 'config'], { cwd: app })
);

const dependencies = Object.fromEntries(
  listed.map((name) => {
    if (!config.dependencies[name]?.platforms.android) {
      throw new Error(`${name} is not an Android library of the app.`);
    }
    return [name, config.dependencies[name]];
  })
);
console.log(JSON.stringify({ ...config, dependencies }));
