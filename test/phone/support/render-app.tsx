import path from 'node:path';
import { createClient } from '@forum/core/client/client';
import { render } from '@testing-library/react-native';
import { ExpoRoot } from 'expo-router';
import { getMockContext } from 'expo-router/testing-library';
import { DeviceProvider } from '@/device/device-context';
import { createTestDevice } from './test-device';

const routeContext = getMockContext(path.join(__dirname, '../../../app/src/app'));

/**
 * Renders the real routes at `url`, and returns the device. Unlike `renderRouter` it keeps real timers, which the
 * sockets need. The router is a singleton, so a test renders one app and drives other members through their clients.
 */
export function renderApp({ url = '/', device = createTestDevice() } = {}) {
  render(
    <DeviceProvider device={device}>
      <ExpoRoot context={routeContext} location={url} />
    </DeviceProvider>,
  );
  return device;
}

/** Like `renderApp`, on a device where `member` is already signed in. */
export async function renderAppAs(member, { url = '/', device = createTestDevice() } = {}) {
  const client = await createClient(device);
  await client.signInWithPassword({ email: member.email, password: member.password });
  await client.close();
  return renderApp({ url, device });
}
