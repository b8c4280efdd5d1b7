import { execSync } from 'node:child_process';
import { beforeAll, expect, test } from 'vitest';

let config;
let infoPlist;
let androidManifest;

beforeAll(() => {
  const output = execSync('npm run --silent expo --workspace app -- config --type introspect --json', {
    encoding: 'utf8',
    env: { ...process.env, SERVER_URL: 'https://forum.example.com/' },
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

test('gives its own reason for every iOS permission', () => {
  const reasons = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));

  expect(reasons).not.toEqual([]);
  expect(reasons.filter(([, text]) => !text.startsWith('Private Forum '))).toEqual([]);
});

test.each(['NSCameraUsageDescription', 'NSRemindersUsageDescription'])('does not declare %s', (key) => {
  expect(infoPlist).not.toHaveProperty(key);
});

test('requires TLS on iOS', () => {
  expect(infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads).toBe(false);
});

test('turns Android backups off', () => {
  expect(androidManifest.application[0].$['android:allowBackup']).toBe('false');
});

test.each(['CAMERA', 'SYSTEM_ALERT_WINDOW', 'WRITE_EXTERNAL_STORAGE'])('removes the Android permission %s', (name) => {
  const permissions = androidManifest['uses-permission'].map((element) => element.$);

  expect(permissions).toContainEqual({ 'android:name': `android.permission.${name}`, 'tools:node': 'remove' });
});
