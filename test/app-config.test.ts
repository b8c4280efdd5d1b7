import { execSync } from 'node:child_process';
import { INVITE_LINK_PATH } from '@forum/core/features/forum/invite-code';
import { parseServerSettings } from '@forum/server/settings';
import { beforeAll, expect, test } from 'vitest';
import { addBackupExclusion } from '../app/plugins/with-ios-backup-exclusion';

let config;
let infoPlist;
let androidManifest;

beforeAll(() => {
  const output = execSync('npm run --silent expo --workspace app -- config --type introspect --json', {
    encoding: 'utf8',
    env: { ...process.env, APP_IDENTIFIER: undefined, SERVER_URL: 'https://forum.example.com/' },
  });
  config = JSON.parse(output);
  infoPlist = config._internal.modResults.ios.infoPlist;
  androidManifest = config._internal.modResults.android.manifest.manifest;
});

test('takes the server address from the SERVER_URL build setting', () => {
  expect(config.extra.serverUrl).toBe('https://forum.example.com');
});

test('registers the link scheme', () => {
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('privateforum');
});

test('claims the invite links of the server on iOS', () => {
  const { entitlements } = config._internal.modResults.ios;

  expect(entitlements['com.apple.developer.associated-domains']).toEqual(['applinks:forum.example.com']);
});

test('claims the invite links of the server on Android', () => {
  const filters = androidManifest.application[0].activity[0]['intent-filter'];

  expect(filters.find((filter) => filter.$?.['android:autoVerify'] === 'true').data).toEqual([
    { $: { 'android:scheme': 'https', 'android:host': 'forum.example.com', 'android:path': INVITE_LINK_PATH } },
  ]);
});

test('has the default identifier that the server assumes', () => {
  const { APP_IDENTIFIER } = parseServerSettings({ SERVER_SECRET: 's'.repeat(32) });

  expect([config.ios.bundleIdentifier, config.android.package]).toEqual([APP_IDENTIFIER, APP_IDENTIFIER]);
});

test('gives its own reason for every iOS permission', () => {
  const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(reasons).not.toEqual([]);
  expect(reasons.filter(([, text]) => !text.startsWith('Private Forum '))).toEqual([]);
});

test('declares only the iOS permissions that a feature uses', () => {
  const names = Object.keys(infoPlist).flatMap((key) => /^NS(\w+)UsageDescription$/.exec(key)?.[1] ?? []);

  expect(names.sort()).toEqual([
    'Calendars',
    'CalendarsFullAccess',
    'FaceID',
    'Microphone',
    'PhotoLibrary',
    'SpeechRecognition',
  ]);
});

test('declares no background mode on iOS', () => {
  expect(infoPlist).not.toHaveProperty('UIBackgroundModes');
});

test('requires TLS on iOS', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('turns Android backups off', () => {
  expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
});

function readAppDelegateTemplate() {
  const command = 'tar -xzOf node_modules/expo/template.tgz package/ios/HelloWorld/AppDelegate.swift';
  return execSync(command, { encoding: 'utf8' });
}

test('turns iOS backups off at launch', () => {
  const source = addBackupExclusion(readAppDelegateTemplate());

  expect(config.plugins).toContain('./plugins/with-ios-backup-exclusion');
  expect(source).toMatch(/didFinishLaunchingWithOptions[^}]*isExcludedFromBackup = true/);
});

test('a repeated prebuild adds the iOS backup exclusion once', () => {
  const source = addBackupExclusion(readAppDelegateTemplate());

  expect(addBackupExclusion(source)).toBe(source);
});

test('requests only the Android permissions that a feature uses', () => {
  const names = androidManifest['uses-permission']
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name'].replace('android.permission.', ''));

  expect(names.sort()).toEqual([
    'INTERNET',
    'READ_CALENDAR',
    'RECORD_AUDIO',
    'USE_BIOMETRIC',
    'USE_FINGERPRINT',
    'VIBRATE',
    'WRITE_CALENDAR',
  ]);
});

test.each(['CAMERA', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'])('removes the Android permission %s', (name) => {
  const permissions = androidManifest['uses-permission'].map((element) => element.$);

  expect(permissions).toContainEqual({ 'android:name': `android.permission.${name}`, 'tools:node': 'remove' });
});
