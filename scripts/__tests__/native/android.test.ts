import { existsSync } from 'node:fs';
import path from 'node:path';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import { describe, expect, it } from 'vitest';
import { inApp, LANGUAGES, readInApp, sourcesIn } from './appFiles';

const MAIN = 'android/app/src/main';
const parser = new XMLParser({
  ignoreAttributes: false,
  attributeNamePrefix: '',
  removeNSPrefix: true,
  isArray: (tag) => tag === 'meta-data',
});
const { manifest } = parser.parse(readInApp(`${MAIN}/AndroidManifest.xml`));
const appGradle = readInApp('android/app/build.gradle');
const xmlFiles = sourcesIn('android', /\.xml$/);

describe('the Gradle project', () => {
  it('names only paths that exist', () => {
    const paths = sourcesIn('android', /\.gradle$/).flatMap((gradle) =>
      Array.from(
        readInApp(gradle).matchAll(
          /(?<=\bfile\(["'])[^"']+|(?<=["'])\.\.\/[^"']+/g
        ),
        ([file]) => inApp(path.dirname(gradle), file)
      )
    );
    expect(paths.length).toBeGreaterThan(10);
    expect(paths.filter((file) => !existsSync(file))).toEqual([]);
  });

  it.each(xmlFiles)('parses %s', (file) => {
    expect(XMLValidator.validate(readInApp(file))).toBe(true);
  });

  it('refers only to resources that exist', () => {
    const xml = xmlFiles.map(readInApp).join();
    const missing = Array.from(
      xml.matchAll(/@(color|string|style|xml|mipmap|drawable)\/(\w+)/g)
    )
      // AppCompat's own start with abc_.
      .filter(([, , name]) => !name.startsWith('abc_'))
      .filter(
        ([, kind, name]) =>
          !xml.includes(`<${kind} name="${name}"`) &&
          !xmlFiles.some((file) =>
            new RegExp(`/${kind}[^/]*/${name}.xml`).test(file)
          )
      );
    expect(missing.map(([reference]) => reference)).toEqual([]);
  });

  it('checks the settings before a release, and never gives it the debug key', () => {
    expect(appGradle).toMatch(
      /"preReleaseBuild".*dependsOn\(checkReleaseSettings\)/
    );
    expect(appGradle.match(/release \{[^}]*\}/)[0]).not.toContain(
      'signingConfigs.debug'
    );
  });
});

describe('the Android app', () => {
  it("starts the app's module under its name", () => {
    const { name, displayName } = JSON.parse(readInApp('app.json'));
    expect(
      readInApp(`${MAIN}/java/org/example/livewind/MainActivity.kt`)
    ).toContain(`= "${name}"`);
    expect(readInApp(`${MAIN}/res/values/strings.xml`)).toContain(
      `>${displayName}<`
    );
  });

  it('takes the Google Maps key from the settings', () => {
    expect(manifest.application['meta-data']).toContainEqual({
      name: 'com.google.android.geo.API_KEY',
      value: '${googleMapsApiKey}',
    });
    expect(appGradle).toMatch(
      /"googleMapsApiKey".*"GOOGLE_MAPS_API_KEY_ANDROID"/
    );
  });

  it('asks for the position only while in use', () => {
    expect(
      manifest['uses-permission']
        .map(({ name }) => name)
        .filter((name) => name.includes('LOCATION'))
    ).toEqual([
      'android.permission.ACCESS_COARSE_LOCATION',
      'android.permission.ACCESS_FINE_LOCATION',
    ]);
  });

  it('declares the five languages', () => {
    const { locale } = parser.parse(readInApp(`${MAIN}/res/xml/locales.xml`))[
      'locale-config'
    ];
    expect(locale.map(({ name }) => name)).toEqual(LANGUAGES);
  });

  it('copies the fonts at build time, and keeps no second copy', () => {
    expect(appGradle).toContain('preBuild.dependsOn(copyTextFonts)');
    expect(sourcesIn('android', /\.ttf$/)).toEqual([]);
  });
});
