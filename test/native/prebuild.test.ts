import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { EXPO_COMMAND_TIMEOUT_MS, runExpoCommand } from '@/test/support/runExpoCommand';

const INFO_PLIST = 'ios/Stonecrop/Info.plist';
const ENTITLEMENTS = 'ios/Stonecrop/Stonecrop.entitlements';
const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';

let projectDirectory;

function readGeneratedFile(relativePath) {
  return readFileSync(path.join(projectDirectory, relativePath), 'utf8');
}

beforeAll(() => {
  projectDirectory = mkdtempSync(path.join(tmpdir(), 'stonecrop-prebuild-'));
  for (const name of ['app.json', 'package.json', 'assets', 'plugins']) {
    cpSync(name, path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(path.resolve('node_modules'), path.join(projectDirectory, 'node_modules'));
  runExpoCommand([
    'prebuild',
    projectDirectory,
    '--no-install',
    '--template',
    path.resolve('node_modules/expo/template.tgz'),
  ]);
}, EXPO_COMMAND_TIMEOUT_MS);

afterAll(() => rmSync(projectDirectory, { recursive: true }));

it.each([
  ['the HealthKit entitlement', ENTITLEMENTS, /com.apple.developer.healthkit<\/key>\s*<true\/>/],
  [
    'the purpose of reading health data',
    INFO_PLIST,
    /NSHealthShareUsageDescription<\/key>\s*<string>Stonecrop reads your body weight/,
  ],
  [
    'the purpose of writing health data',
    INFO_PLIST,
    /NSHealthUpdateUsageDescription<\/key>\s*<string>Stonecrop saves/,
  ],
  [
    'the diary as part of the iOS backup',
    INFO_PLIST,
    /RCTAsyncStorageExcludeFromBackup<\/key>\s*<false\/>/,
  ],
  ['the diary as part of the Android backup', ANDROID_MANIFEST, /android:allowBackup="true"/],
  ['the billing permission', ANDROID_MANIFEST, /com.android.vending.BILLING/],
  ['a source map for iOS releases', 'ios/Stonecrop.xcodeproj/project.pbxproj', /SOURCEMAP_FILE = /],
  ['the storage cap', 'android/gradle.properties', /^AsyncStorage_db_size_in_MB=64$/m],
  [
    'the Maven repository of notifee',
    'android/build.gradle',
    /@notifee\/react-native\/android\/libs/,
  ],
])('declares %s', (_description, relativePath, expectedPattern) => {
  expect(readGeneratedFile(relativePath)).toMatch(expectedPattern);
});

it.each([
  [INFO_PLIST, 'UIBackgroundModes'],
  [ENTITLEMENTS, 'background-delivery'],
  [ENTITLEMENTS, 'icloud'],
])('keeps %s free of %s', (relativePath, text) => {
  expect(readGeneratedFile(relativePath)).not.toContain(text);
});

it.each(['C617.1', '0A2A.1', '3B52.1', 'E174.1', '85F4.1', 'CA92.1', '35F9.1'])(
  'lists reason %s in the privacy manifest',
  (reason) => {
    expect(readGeneratedFile('ios/Stonecrop/PrivacyInfo.xcprivacy')).toContain(reason);
  },
);

it.each([
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
  'FOREGROUND_SERVICE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
])('removes the permission %s', (permission) => {
  expect(readGeneratedFile(ANDROID_MANIFEST)).toMatch(
    new RegExp(`permission.${permission}"[^>]*tools:node="remove"`),
  );
});

it('adds the small icon of the notification', () => {
  expect(
    existsSync(
      path.join(projectDirectory, 'android/app/src/main/res/drawable-xxxhdpi/ic_notification.png'),
    ),
  ).toBe(true);
});
