import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

export const LANGUAGES = ['en', 'fr', 'hr', 'sl', 'da'];

export const inApp = (...parts: string[]) =>
  path.resolve(import.meta.dirname, '../../../app', ...parts);

export const readInApp = (file: string) => readFileSync(inApp(file), 'utf8');

const BUILD_OUTPUT = [
  'Pods',
  'build',
  '.gradle',
  '.cxx',
  '.idea',
  'xcuserdata',
];

/** The sources under a folder of the app, by their paths from the app. */
export const sourcesIn = (folder: string, name: RegExp): string[] =>
  readdirSync(inApp(folder), { withFileTypes: true })
    .filter((entry) => !BUILD_OUTPUT.includes(entry.name))
    .flatMap((entry) => {
      const file = `${folder}/${entry.name}`;
      if (entry.isDirectory()) {
        return sourcesIn(file, name);
      }
      return name.test(entry.name) ? [file] : [];
    });
