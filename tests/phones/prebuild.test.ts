import { execFileSync } from 'node:child_process';
import {
  cpSync,
  existsSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
  symlinkSync,
} from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { afterAll, beforeAll, expect, it } from 'vitest';

const require = createRequire(import.meta.url);
const plist = require('@expo/plist').default;

const INPUTS = ['package.json', 'app.config.ts', 'assets', 'plugins', 'src/theme/palettes.json'];
const scratch = mkdtempSync(join(tmpdir(), 'prebuild-'));
const read = (path) => readFileSync(join(scratch, path), 'utf8');

beforeAll(() => {
  for (const input of INPUTS)
    cpSync(join('packages/mobile', input), join(scratch, input), { recursive: true });
  symlinkSync(resolve('node_modules'), join(scratch, 'node_modules'), 'junction');
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), 'prebuild', '--no-install'], {
    cwd: scratch,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
}, 300_000);
afterAll(() => rmSync(scratch, { recursive: true }));

const manifest = (buildType) => read(`android/app/src/${buildType}/AndroidManifest.xml`);

function libraryManifests() {
  const { dependencies } = JSON.parse(read('package.json'));
  return [
    ...Object.keys(dependencies),
    ...readdirSync('node_modules').filter((name) => name.startsWith('expo')),
  ]
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((path) => existsSync(path))
    .map(read);
}

/** What a build asks for. As in Gradle's merger, a later manifest overrules an earlier one. */
function permissions(...buildTypes) {
  const asked = new Set();
  for (const xml of [...libraryManifests(), ...buildTypes.map(manifest)]) {
    for (const [tag, name] of xml.matchAll(
      /<uses-permission[^>]*?name="(?:android\.permission\.)?(.+?)"[^>]*>/g,
    )) {
      if (tag.includes('tools:node="remove"')) asked.delete(name);
      else asked.add(name);
    }
  }
  return [...asked].sort();
}

it('an Android release asks only for the microphone and audio settings', () => {
  expect(permissions('main')).toEqual(['MODIFY_AUDIO_SETTINGS', 'RECORD_AUDIO']);
  expect(manifest('main')).not.toContain('<service');
});

it.each(['debug', 'debugOptimized'])('an Android %s build can reach Metro', (buildType) => {
  expect(permissions('main', buildType)).toContain('INTERNET');
  expect(manifest(buildType)).toContain('android:usesCleartextTraffic="true"');
});

it('Android has the name, icons and splash, turns freely, and backs nothing up', () => {
  expect(manifest('main')).toContain('android:allowBackup="false"');
  expect(manifest('main')).toContain('android:screenOrientation="unspecified"');
  expect(read('android/app/build.gradle')).toContain("applicationId 'org.musicalequalizer.app'");
  const resource = (path) => read(`android/app/src/main/res/${path}`);
  expect(resource('values/strings.xml')).toContain('>Musical Equalizer<');
  expect(resource('mipmap-anydpi-v26/ic_launcher.xml')).toMatch(/<foreground.*<monochrome/s);
  expect(resource('values/colors.xml')).toContain('"splashscreen_background">#0a0a0a');
});

it('iOS asks only for the microphone, with no background mode and no iCloud', () => {
  const info = plist.parse(read('ios/MusicalEqualizer/Info.plist'));
  const usages = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
  expect(usages).toEqual(['NSMicrophoneUsageDescription']);
  expect(info.NSMicrophoneUsageDescription).toContain('Nothing is recorded or sent');
  expect(info.UIBackgroundModes).toBeUndefined();
  expect(info.RCTAsyncStorageExcludeFromBackup).not.toBe(false);
  expect(plist.parse(read('ios/MusicalEqualizer/MusicalEqualizer.entitlements'))).toEqual({});
});

it('iOS has the name and icon, and runs on iPhone and iPad in every orientation', () => {
  const info = plist.parse(read('ios/MusicalEqualizer/Info.plist'));
  expect(info.CFBundleDisplayName).toBe('Musical Equalizer');
  expect(info.UISupportedInterfaceOrientations).toHaveLength(4);
  expect(info['UISupportedInterfaceOrientations~ipad']).toHaveLength(4);
  const project = read('ios/MusicalEqualizer.xcodeproj/project.pbxproj');
  expect(project).toContain('TARGETED_DEVICE_FAMILY = "1,2"');
  expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?org\.musicalequalizer\.app/);
  expect(read('ios/MusicalEqualizer/Images.xcassets/AppIcon.appiconset/Contents.json')).toContain(
    '.png',
  );
});

it('iOS starts React Native from a scene, as Xcode 27 demands', () => {
  const info = plist.parse(read('ios/MusicalEqualizer/Info.plist'));
  const scenes = info.UIApplicationSceneManifest.UISceneConfigurations;
  expect(scenes.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
  const delegate = read('ios/MusicalEqualizer/AppDelegate.swift');
  expect(delegate).toContain('ExpoReactNativeFactoryProvider');
  expect(delegate).not.toContain('UIWindow(frame');
});
