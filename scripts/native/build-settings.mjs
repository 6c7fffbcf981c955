// Xcode and Gradle run this with plain Node, so it is not TypeScript.
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

/** react-native-config's grammar. Unlike dotenv's, it keeps a trailing comment in the value. */
const SETTING = /^(?:export +)?(\w+) *= *['"]?(.*?)['"]?[ \t]*$/gm;

export const settingsFile = path.resolve(
  import.meta.dirname,
  '../../app',
  process.env.ENVFILE || '.env'
);

/** The settings as the built app will see them. */
export const buildSettings = Object.fromEntries(
  Array.from(
    (existsSync(settingsFile)
      ? readFileSync(settingsFile, 'utf8')
      : ''
    ).matchAll(SETTING),
    ([, name, value]) => [name, value]
  )
);
