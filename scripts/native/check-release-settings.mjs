// Stops a release build that could reach no server or draw no map.
// Usage: node check-release-settings.mjs ios|android
import { buildSettings, settingsFile } from './build-settings.mjs';

const mapsKey = `GOOGLE_MAPS_API_KEY_${process.argv[2].toUpperCase()}`;

const NEEDS = [
  {
    name: 'API_URL',
    what: 'an https address',
    isMet: (value) => /^https:\/\/\S+$/i.test(value) && URL.canParse(value),
  },
  {
    name: mapsKey,
    what: 'a Google Maps key',
    isMet: (value) => /^[\w-]+$/.test(value),
  },
];

for (const { name, what, isMet } of NEEDS) {
  if (!isMet(buildSettings[name] ?? '')) {
    // Xcode lists a line that starts with "error:" among the build's errors.
    console.error(
      `error: a release build needs ${what} as ${name} in ${settingsFile}`
    );
    process.exitCode = 1;
  }
}
