import fastify from 'fastify';
import { expect, it } from 'vitest';
import { parseServerSettings } from '../settings';
import { registerAppLinkRoutes } from './app-link-routes';

const IOS_PATH = '/.well-known/apple-app-site-association';
const ANDROID_PATH = '/.well-known/assetlinks.json';
const FINGERPRINT = Array(32).fill('A1').join(':');

function requestFile(path, environment = {}) {
  const app = fastify();
  const settings = parseServerSettings({
    SERVER_SECRET: 's'.repeat(32),
    APP_IDENTIFIER: 'com.example.forum',
    ...environment,
  });
  registerAppLinkRoutes(app, settings);
  return app.inject(path);
}

it('associates only invite links with the iOS app', async () => {
  const response = await requestFile(IOS_PATH, { APPLE_TEAM_ID: 'ABCDE12345' });

  expect(response.json().applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.example.forum'], components: [{ '/': '/join' }] },
  ]);
});

it('names the Android package and its certificate', async () => {
  const response = await requestFile(ANDROID_PATH, { ANDROID_CERTIFICATE_SHA256: FINGERPRINT });

  expect(response.json()).toMatchObject([
    { target: { package_name: 'com.example.forum', sha256_cert_fingerprints: [FINGERPRINT] } },
  ]);
});

it.each([IOS_PATH, ANDROID_PATH])('does not serve %s without its setting', async (path) => {
  expect((await requestFile(path)).statusCode).toBe(404);
});
