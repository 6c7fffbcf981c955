import { accessSync, constants, existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import plist from 'plist';
import { PNG } from 'pngjs';
import { describe, expect, it } from 'vitest';
import xcode from 'xcode';
import { inApp, LANGUAGES, readInApp, sourcesIn } from './appFiles';

const PROJECT = 'ios/LiveWind.xcodeproj/project.pbxproj';
const { objects: sections, rootObject } = xcode
  .project(inApp(PROJECT))
  .parseSync().hash.project;
const objects = Object.assign({}, ...Object.values(sections));
const ofKind = (isa) =>
  Object.values(objects).filter((object) => object.isa === isa);
const unquote = (text = '') => text.replace(/^"|"$/g, '');

/** Walks the groups as Xcode does, leaving out what a build makes. */
const filesUnder = (id, folder) => {
  const { children, path: own, sourceTree } = objects[id];
  if (unquote(sourceTree) !== '<group>' || own === 'Pods') {
    return [];
  }
  const file = path.join(folder, unquote(own));
  return children
    ? children.flatMap(({ value }) => filesUnder(value, file))
    : [{ id, file }];
};
const files = filesUnder(objects[rootObject].mainGroup, inApp('ios'));

const targetOf = (name) =>
  ofKind('PBXNativeTarget').find((target) => target.name === name);

const phasesOf = (target, isa) =>
  targetOf(target)
    .buildPhases.map(({ value }) => objects[value])
    .filter((phase) => phase.isa === isa);

const settingsOf = (target) =>
  objects[targetOf(target).buildConfigurationList].buildConfigurations.map(
    ({ value }) => objects[value].buildSettings
  );

const builtBy = (phase, target = 'LiveWind') =>
  phasesOf(target, phase)
    .flatMap((each) => each.files)
    .map(({ value }) => objects[value].fileRef)
    .flatMap((id) => objects[id].children?.map(({ value }) => value) ?? id)
    .map((id) => files.find((file) => file.id === id)?.file);

const info = plist.parse(readInApp('ios/LiveWind/Info.plist'));
const podfile = readInApp('ios/Podfile');

describe('the Xcode project', () => {
  it('refers to no object that it lacks', () => {
    const ids = readInApp(PROJECT).match(/\b[0-9A-F]{24}\b/g);
    expect(ids.filter((id) => !objects[id])).toEqual([]);
  });

  it('lists only files that exist', () => {
    expect(files.length).toBeGreaterThan(10);
    expect(files.filter(({ file }) => !existsSync(file))).toEqual([]);
  });

  it('names only files that exist in its build settings', () => {
    const named = ofKind('XCBuildConfiguration')
      .flatMap(({ buildSettings }) => [
        buildSettings.INFOPLIST_FILE,
        buildSettings.CODE_SIGN_ENTITLEMENTS,
        buildSettings.SWIFT_OBJC_BRIDGING_HEADER,
      ])
      .filter(Boolean);
    expect(named.length).toBeGreaterThanOrEqual(6);
    expect(
      named.filter((file) => !existsSync(inApp('ios', unquote(file))))
    ).toEqual([]);
  });

  it.each(['LiveWind', 'LiveWindWatch'])(
    'compiles every Swift file of %s',
    (target) => {
      expect(new Set(builtBy('PBXSourcesBuildPhase', target))).toEqual(
        new Set(
          sourcesIn(`ios/${target}`, /\.swift$/).map((file) => inApp(file))
        )
      );
    }
  );

  it.each(sourcesIn('ios/scripts', /\.sh$/))('runs %s in a build', (file) => {
    accessSync(inApp(file), constants.X_OK);
    const phases = ofKind('PBXNativeTarget').flatMap(({ buildPhases }) =>
      buildPhases.map(({ value }) => objects[value].shellScript)
    );
    expect(phases.join()).toContain(file.replace('ios', '$SRCROOT'));
  });

  it.each(sourcesIn('ios', /\.(plist|entitlements|xcprivacy)$/))(
    'parses %s',
    (file) => {
      expect(Object.keys(plist.parse(readInApp(file)))).not.toEqual([]);
    }
  );
});

describe('the iOS app', () => {
  it("starts the app's module under its name", () => {
    const { name, displayName } = JSON.parse(readInApp('app.json'));
    expect(readInApp('ios/LiveWind/SceneDelegate.swift')).toContain(
      `withModuleName: "${name}"`
    );
    expect(info.CFBundleDisplayName).toBe(displayName);
  });

  it('uses Google Maps with the key from the settings', () => {
    const [, folder] = podfile.match(
      /^ *pod 'react-native-maps\/Google', :path => '(.+)'/m
    );
    expect(existsSync(inApp('ios', folder, 'react-native-maps.podspec'))).toBe(
      true
    );
    expect(readInApp('ios/LiveWind/AppDelegate.swift')).toMatch(
      /mapsKey = RNCConfig.env\(for: "GOOGLE_MAPS_API_KEY_IOS"\).*\n *GMSServices.provideAPIKey\(mapsKey/
    );
  });

  it('asks for the position only while in use', () => {
    expect(podfile).toContain("setup_permissions(['LocationWhenInUse'])");
    expect(Object.keys(info).filter((key) => /^NSLocation/.test(key))).toEqual([
      'NSLocationWhenInUseUsageDescription',
    ]);
  });

  it.each(LANGUAGES)('says why it asks in %s', (language) => {
    const file = `ios/LiveWind/${language}.lproj/InfoPlist.strings`;
    expect(readInApp(file)).toMatch(
      /^"NSLocationWhenInUseUsageDescription" = "[^"]{30,}";$/m
    );
    expect(builtBy('PBXResourcesBuildPhase')).toContain(inApp(file));
    expect(info.CFBundleLocalizations).toContain(language);
  });

  it('ships and registers every font', () => {
    const fonts = sourcesIn('src/assets/fonts', /\.ttf$/);
    expect(builtBy('PBXResourcesBuildPhase')).toEqual(
      expect.arrayContaining(fonts.map((file) => inApp(file)))
    );
    // The icon font's own pod ships it.
    expect(new Set(info.UIAppFonts)).toEqual(
      new Set([
        'MaterialDesignIcons.ttf',
        ...fonts.map((file) => path.basename(file)),
      ])
    );
  });

  it('may sign in with Apple', () => {
    expect(
      plist.parse(readInApp('ios/LiveWind/LiveWind.entitlements'))
    ).toMatchObject({
      'com.apple.developer.applesignin': ['Default'],
    });
  });

  it.each(['LiveWind', 'LiveWindWatch'])(
    'has an icon that the App Store takes in %s',
    (target) => {
      const icon = readFileSync(
        inApp('ios', target, 'Images.xcassets/AppIcon.appiconset/icon.png')
      );
      const { width, height, alpha } = PNG.sync.read(icon);
      expect([width, height, alpha]).toEqual([1024, 1024, false]);
    }
  );
});

describe('the Apple Watch app', () => {
  it('is built before the iOS app, and embedded in it', () => {
    const watch = targetOf('LiveWindWatch');
    const [{ value: dependency }] = targetOf('LiveWind').dependencies;
    const [embed] = phasesOf('LiveWind', 'PBXCopyFilesBuildPhase');
    expect(objects[objects[dependency].target]).toBe(watch);
    expect(unquote(embed.dstPath)).toBe('$(CONTENTS_FOLDER_PATH)/Watch');
    expect(objects[embed.files[0].value].fileRef).toBe(watch.productReference);
  });

  it("extends the iOS app's id, and has its version", () => {
    const watchInfo = plist.parse(readInApp('ios/LiveWindWatch/Info.plist'));
    expect(watchInfo.WKApplication).toBe(true);
    settingsOf('LiveWind').forEach((phone, configuration) => {
      const id = unquote(phone.PRODUCT_BUNDLE_IDENTIFIER);
      expect(watchInfo.WKCompanionAppBundleIdentifier).toBe(id);
      expect(settingsOf('LiveWindWatch')[configuration]).toMatchObject({
        SDKROOT: 'watchos',
        PRODUCT_BUNDLE_IDENTIFIER: `"${id}.watchkitapp"`,
        MARKETING_VERSION: phone.MARKETING_VERSION,
        CURRENT_PROJECT_VERSION: phone.CURRENT_PROJECT_VERSION,
      });
    });
  });

  it.each(LANGUAGES)('asks for the phone app in %s', (language) => {
    const file = 'ios/LiveWindWatch/Localizable.xcstrings';
    const { localizations } = JSON.parse(readInApp(file)).strings.openPhone;
    expect(localizations[language].stringUnit.value).toBe(
      JSON.parse(readInApp(`i18n/watch/${language}.json`)).openPhone
    );
    expect(builtBy('PBXResourcesBuildPhase', 'LiveWindWatch')).toContain(
      inApp(file)
    );
  });
});
