import type { ExpoConfig } from 'expo/config';

const APP_IDENTIFIER = process.env.APP_IDENTIFIER ?? 'app.privateforum.companion';
const BRAND_COLOR = '#173D31';
const FACE_ID_PERMISSION = 'Private Forum uses Face ID to unlock the app and the vault.';
const MICROPHONE_PERMISSION = 'Private Forum listens only while you hold the assistant’s microphone button.';

/** Android permissions that a library or the project template requests and the app does not use. */
const BLOCKED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'CAMERA',
  'READ_EXTERNAL_STORAGE',
  'READ_MEDIA_IMAGES',
  'READ_MEDIA_VIDEO',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
].map((name) => `android.permission.${name}`);

/** The server that a phone build talks to. The web app uses the origin that served it. */
function readServerUrl(): URL | undefined {
  const { SERVER_URL, EAS_BUILD, EAS_BUILD_PROFILE } = process.env;
  if (!SERVER_URL && EAS_BUILD) throw new Error('SERVER_URL must be set for a phone build');
  const url = SERVER_URL ? new URL(SERVER_URL) : undefined;
  if (EAS_BUILD && EAS_BUILD_PROFILE !== 'development' && url?.protocol !== 'https:') {
    throw new Error('SERVER_URL must be an https:// URL for a release build');
  }
  return url;
}

const serverUrl = readServerUrl();
/** Invite links to these hosts open the app. Both systems verify the association over HTTPS only. */
const linkHosts = serverUrl?.protocol === 'https:' ? [serverUrl.hostname] : [];

const config: ExpoConfig = {
  name: 'Private Forum',
  slug: 'private-forum',
  scheme: 'privateforum',
  version: '0.1.0',
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  extra: { serverUrl: serverUrl?.origin },
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    infoPlist: {
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
    },
  },
  android: {
    package: APP_IDENTIFIER,
    allowBackup: false,
    blockedPermissions: BLOCKED_PERMISSIONS,
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: { scheme: 'https', host, path: '/join' },
    })),
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  web: { output: 'single', favicon: './assets/favicon.png' },
  plugins: [
    [
      'expo-calendar',
      {
        calendarPermission: 'Private Forum adds your meetings to your calendar and keeps those entries up to date.',
        remindersPermission: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Private Forum shares the photos and videos that you choose with your forum only.',
        microphonePermission: MICROPHONE_PERMISSION,
        cameraPermission: false,
      },
    ],
    ['expo-local-authentication', { faceIDPermission: FACE_ID_PERMISSION }],
    ['expo-notifications', { icon: './assets/notification-icon.png', color: BRAND_COLOR }],
    ['expo-router', { sitemap: false }],
    ['expo-secure-store', { faceIDPermission: FACE_ID_PERMISSION }],
    [
      'expo-speech-recognition',
      {
        microphonePermission: MICROPHONE_PERMISSION,
        speechRecognitionPermission:
          'Private Forum turns your speech into text on this device. The audio never leaves it.',
      },
    ],
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 160,
        backgroundColor: '#F6F2E9',
        dark: { image: './assets/splash-dark.png', backgroundColor: '#101714' },
      },
    ],
    'expo-sqlite',
    'react-native-quick-crypto',
    './plugins/with-ios-backup-exclusion',
  ],
};

export default config;
