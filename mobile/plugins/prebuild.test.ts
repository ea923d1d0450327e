import { existsSync, readFileSync } from 'node:fs';
import { rm } from 'node:fs/promises';
import path from 'node:path';

import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { parsePermissions, readLibraryPermissions, runPrebuild } from './testing/runPrebuild';

const PREBUILD_TIMEOUT_MS = 300_000;

let projectDirectory;

function readOutput(file) {
  return readFileSync(path.join(projectDirectory, file), 'utf8');
}

beforeAll(async () => {
  projectDirectory = await runPrebuild();
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rm(projectDirectory, { recursive: true, force: true }));

describe('the Android project', () => {
  const readManifest = () => readOutput('android/app/src/main/AndroidManifest.xml');

  function readLinkedResource(attribute) {
    const [, name] = new RegExp(`android:${attribute}="@xml/(\\w+)"`).exec(readManifest());
    return readOutput(`android/app/src/main/res/xml/${name}.xml`);
  }

  it('has the application id com.rowpad.app', () => {
    expect(readOutput('android/app/build.gradle')).toContain("applicationId 'com.rowpad.app'");
  });

  it('requests only the permissions that the app uses, its libraries included', async () => {
    const permissions = new Set(await readLibraryPermissions());
    for (const { name, isRemoved } of parsePermissions(readManifest())) {
      if (isRemoved) permissions.delete(name);
      else permissions.add(name);
    }

    expect([...permissions].sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'ACCESS_WIFI_STATE',
      'CAMERA',
      // expo-screen-capture registers a callback at launch, which throws without this permission.
      'DETECT_SCREEN_CAPTURE',
      'INTERNET',
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
    ]);
  });

  it('refuses cleartext traffic', () => {
    const values = readLinkedResource('networkSecurityConfig').match(/cleartext\w+="\w+"/g);

    expect(values).toEqual(['cleartextTrafficPermitted="false"']);
  });

  it.each(['system', 'user'])('trusts %s CAs', (source) => {
    expect(readLinkedResource('networkSecurityConfig')).toContain(`<certificates src="${source}"`);
  });

  it('raises the AsyncStorage size', () => {
    expect(readOutput('android/gradle.properties')).toMatch(/^AsyncStorage_db_size_in_MB=1024$/m);
  });

  it('disables backup', () => {
    expect(readManifest()).toContain('android:allowBackup="false"');
  });

  it.each(['cloud-backup', 'device-transfer'])('excludes records and images from %s', (section) => {
    const rules = readLinkedResource('dataExtractionRules').split(section)[1];

    expect(rules).toContain('<exclude domain="database" path="." />');
    expect(rules).toContain('<exclude domain="file" path="." />');
  });

  it('allows both orientations', () => {
    expect(readManifest()).toContain('android:screenOrientation="unspecified"');
  });

  it.each([
    'mipmap-xxxhdpi/ic_launcher_foreground.webp',
    'mipmap-xxxhdpi/ic_launcher_monochrome.webp',
    'drawable-xxxhdpi/splashscreen_logo.png',
  ])('has the image %s', (file) => {
    expect(existsSync(path.join(projectDirectory, 'android/app/src/main/res', file))).toBe(true);
  });
});

describe('the iOS project', () => {
  const readInfoPlist = () => readOutput('ios/Rowpad/Info.plist').replace(/>\s+</g, '><');

  it('has the bundle identifier com.rowpad.app', () => {
    expect(readOutput('ios/Rowpad.xcodeproj/project.pbxproj')).toMatch(
      /PRODUCT_BUNDLE_IDENTIFIER = "?com\.rowpad\.app"?;/,
    );
  });

  it('has a purpose string of its own for each permission that the app uses, and no other', () => {
    const entries = readInfoPlist().matchAll(/<key>NS(\w+)UsageDescription<\/key><string>(.*?)</g);

    expect(Object.fromEntries([...entries].map(([, name, text]) => [name, text]))).toEqual({
      Camera: expect.stringMatching(/^Rowpad /),
      FaceID: expect.stringMatching(/^Rowpad /),
      LocalNetwork: expect.stringMatching(/^Rowpad /),
      LocationWhenInUse: expect.stringMatching(/^Rowpad /),
    });
  });

  it('refuses cleartext traffic', () => {
    const [, policy] = /NSAppTransportSecurity<\/key><dict>(.*?)<\/dict>/.exec(readInfoPlist());

    expect(policy).not.toContain('<true/>');
  });

  it('excludes AsyncStorage from backups', () => {
    expect(readInfoPlist()).toContain('<key>RCTAsyncStorageExcludeFromBackup</key><true/>');
  });

  it('excludes the document directory from backups at launch', () => {
    expect(readOutput('ios/Rowpad/AppDelegate.swift')).toMatch(
      /didFinishLaunchingWithOptions[^}]*\.documentDirectory[^}]*isExcludedFromBackup = true/,
    );
  });

  it.each(['Portrait', 'LandscapeLeft', 'LandscapeRight'])('allows the orientation %s', (name) => {
    const [, orientations] = /UISupportedInterfaceOrientations<\/key><array>(.*?)<\/array>/.exec(
      readInfoPlist(),
    );

    expect(orientations).toContain(`<string>UIInterfaceOrientation${name}</string>`);
  });

  it.each(['AppIcon.appiconset', 'SplashScreenLogo.imageset'])('has the asset %s', (name) => {
    expect(readOutput(`ios/Rowpad/Images.xcassets/${name}/Contents.json`)).toContain('.png');
  });
});
