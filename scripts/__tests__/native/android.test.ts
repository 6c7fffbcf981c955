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
const sharedGradle = readInApp('android/shared/module.gradle');
const inBothBuilds = (name) =>
  ['android', 'wear'].flatMap((build) => sourcesIn(build, name));
const xmlFiles = inBothBuilds(/\.xml$/);

describe('the Gradle projects', () => {
  it('names only paths that exist', () => {
    const paths = inBothBuilds(/\.gradle$/).flatMap((gradle) =>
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
    expect(sharedGradle.match(/release \{[^}]*\}/)[0]).not.toContain(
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
    expect(sharedGradle).toContain('preBuild.dependsOn(copyTextFonts)');
    expect(inBothBuilds(/\.ttf$/)).toEqual([]);
  });
});

describe('the Wear OS app', () => {
  const wearGradle = readInApp('wear/app/build.gradle');
  const wear = parser.parse(
    readInApp('wear/app/src/main/AndroidManifest.xml')
  ).manifest;
  const kotlinOf = (name) =>
    readInApp(`wear/app/src/main/java/org/example/livewind/${name}.kt`);
  const settingOf = (gradle, name) =>
    gradle.match(new RegExp(`^ *${name} (.+)$`, 'm'))[1];

  it('is a watch app that needs its phone, and asks only for the network', () => {
    expect(wear['uses-feature'].name).toBe('android.hardware.type.watch');
    expect(wear['uses-permission'].name).toBe('android.permission.INTERNET');
    expect(wear.application['meta-data']).toEqual([
      { name: 'com.google.android.wearable.standalone', value: 'false' },
    ]);
  });

  it("has the phone app's id and key, and a version code of its own", () => {
    for (const name of ['applicationId', 'namespace'])
      expect(settingOf(wearGradle, name)).toBe(settingOf(appGradle, name));
    expect(settingOf(wearGradle, 'versionCode')).not.toBe(
      settingOf(appGradle, 'versionCode')
    );
    for (const gradle of [appGradle, wearGradle]) {
      expect(gradle).toMatch(/^apply from: .*shared\/module.gradle/m);
      expect(gradle).not.toContain('signingConfig');
    }
  });

  it('finds the shared paths from its own module', () => {
    const paths = Array.from(
      sharedGradle.matchAll(/file\("(.+?)"\)/g),
      ([, file]) => inApp('wear/app', file)
    );
    expect(paths.length).toBeGreaterThan(5);
    expect(paths.filter((file) => !existsSync(file))).toEqual([]);
  });

  it("starts the watch's entry point under the app's name", () => {
    const { name, activity } = wear.application;
    expect(settingOf(wearGradle, 'entryFile')).toBe('= file("../index.js")');
    expect(kotlinOf(name.slice(1))).toContain(
      'jsMainModulePath = "wear/index"'
    );
    expect(kotlinOf(activity.name.slice(1))).toContain(
      `= "${JSON.parse(readInApp('app.json')).name}"`
    );
  });

  it('has the data-layer module that the TypeScript calls, as the phone app has', () => {
    const kotlin = readInApp(
      'android/shared/java/org/example/livewind/HandoverItem.kt'
    );
    const script = readInApp('src/watchLink/handoverItem.ts');
    expect(kotlin.match(/(?<=@ReactMethod\s+fun )\w+/g)).toEqual(
      script.match(/(?<=^ {2})\w+(?=: \()/gm)
    );
    expect(kotlin).toContain(
      `NAME = "${script.match(/NativeModules\.(\w+)/)[1]}"`
    );
    expect(kotlin).toContain(
      `emitDeviceEvent("${script.match(/CHANGED = '(\w+)'/)[1]}")`
    );
    const applications = inBothBuilds(/Application\.kt$/).map(readInApp);
    expect(
      applications.filter((source) => source.includes('+ HandoverPackage()'))
    ).toHaveLength(2);
  });
});
