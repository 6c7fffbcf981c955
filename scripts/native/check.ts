// Checks the phone and Wear OS builds as far as that can be done without Xcode or the Android SDK.
import { execFileSync } from 'node:child_process';
import {
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { type Bundle, wearFaults } from './wearBundle';

const APP = path.resolve(import.meta.dirname, '../../app');
const MODULES = path.resolve(APP, '../node_modules');
const PLATFORMS = ['ios', 'android'] as const;
type Platform = (typeof PLATFORMS)[number];

const BUNDLES = {
  ios: { platform: 'ios', entry: 'index.js' },
  android: { platform: 'android', entry: 'index.js' },
  wear: { platform: 'android', entry: 'wear/index.js' },
} as const;

const HERMESC: Record<string, string | undefined> = {
  'linux-x64': 'linux64-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'darwin-arm64': 'osx-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
};

const run = (program: string, args: string[]): string =>
  execFileSync(program, args, {
    cwd: APP,
    encoding: 'utf8',
    maxBuffer: Infinity,
    stdio: ['ignore', 'pipe', 'inherit'],
  });

const reactNative = (...args: string[]): string =>
  run(process.execPath, [path.join(MODULES, 'react-native/cli.js'), ...args]);

const hasNativeCode = (name: string, platform: Platform): boolean => {
  const root = [path.join(APP, 'node_modules'), MODULES]
    .map((modules) => path.join(modules, name))
    .find(existsSync);
  if (!root) {
    throw new Error(`${name} is not installed.`);
  }
  return platform === 'ios'
    ? readdirSync(root).some((file) => file.endsWith('.podspec'))
    : existsSync(path.join(root, 'android/src'));
};

const checkAutolinking = (): void => {
  const linked = JSON.parse(reactNative('config')).dependencies;
  const { dependencies } = JSON.parse(
    readFileSync(path.join(APP, 'package.json'), 'utf8')
  );
  for (const platform of PLATFORMS) {
    const native = Object.keys(dependencies).filter(
      (name) => name !== 'react-native' && hasNativeCode(name, platform)
    );
    const missing = native.filter((name) => !linked[name]?.platforms[platform]);
    if (missing.length > 0) {
      throw new Error(`Not linked on ${platform}: ${missing.join(', ')}`);
    }
    console.log(`Autolinking: ${native.length} libraries on ${platform}`);
  }
};

const checkCodegen = (folder: string): void => {
  const output = path.join(folder, 'codegen');
  reactNative('codegen', '--platform', 'all', '--outputPath', output);
  const sources = readdirSync(output, {
    recursive: true,
    encoding: 'utf8',
  }).filter((file) => /\.(h|mm|cpp|java)$/.test(file));
  if (sources.length === 0) {
    throw new Error('Codegen wrote no source files.');
  }
  console.log(`Codegen: ${sources.length} source files`);
};

const checkBundle = (folder: string, name: keyof typeof BUNDLES): Bundle => {
  const { platform, entry } = BUNDLES[name];
  const script = path.join(folder, `${name}.js`);
  const map = `${script}.map`;
  reactNative(
    ...['bundle', '--platform', platform, '--entry-file', entry],
    ...['--dev', 'false', '--minify', 'false'],
    ...['--bundle-output', script, '--assets-dest', folder],
    ...['--sourcemap-output', map]
  );
  const bundle = {
    bytes: statSync(script).size,
    sources: JSON.parse(readFileSync(map, 'utf8')).sources,
  };
  const machine = `${process.platform}-${process.arch}`;
  const hermesc = HERMESC[machine];
  if (!hermesc) {
    console.log(
      `${entry} on ${platform}: bundled. Bytecode skipped: no hermesc for ${machine}`
    );
    return bundle;
  }
  const bytecode = path.join(folder, 'main.hbc');
  run(path.join(MODULES, 'hermes-compiler/hermesc', hermesc), [
    ...['-emit-binary', '-O', '-w', '-out', bytecode, script],
  ]);
  const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
  console.log(`${entry} on ${platform}: ${megabytes} MB of Hermes bytecode`);
  return bundle;
};

const checkWear = (wear: Bundle, phone: Bundle): void => {
  const { dependencies } = JSON.parse(
    run(process.execPath, [
      path.join(import.meta.dirname, 'print-wear-links.mjs'),
    ])
  );
  const faults = wearFaults(wear, phone, Object.keys(dependencies), (name) =>
    hasNativeCode(name, 'android')
  );
  if (faults.length > 0) {
    throw new Error(faults.join('\n'));
  }
  const share = Math.round((100 * wear.bytes) / phone.bytes);
  console.log(
    `Wear OS: ${share} % of the phone's bundle, with only the native packages that it lists`
  );
};

const folder = mkdtempSync(path.join(tmpdir(), 'live-wind-native-'));
try {
  checkAutolinking();
  checkCodegen(folder);
  checkBundle(folder, 'ios');
  checkWear(checkBundle(folder, 'wear'), checkBundle(folder, 'android'));
} finally {
  rmSync(folder, { recursive: true });
}
