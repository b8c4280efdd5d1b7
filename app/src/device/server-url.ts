import Constants from 'expo-constants';

/** `app.config.ts` copies the `SERVER_URL` build setting into the app's manifest. */
export function getServerUrl(): string {
  const serverUrl: unknown = Constants.expoConfig?.extra?.serverUrl;
  if (typeof serverUrl !== 'string') throw new Error('SERVER_URL was not set when this app was built');
  return serverUrl;
}
