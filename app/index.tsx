import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { ctx as routeContext } from 'expo-router/_ctx';
import type { ReactElement } from 'react';
import { createDevice } from './src/device/create-device';
import { CryptoGate } from './src/device/crypto-gate';
import { DeviceProvider } from './src/device/device-context';
import { activateWaitingUpdate } from './src/shell/service-worker';

const device = createDevice();
activateWaitingUpdate().catch((error: unknown) => device.logError('Failed to activate an update', error));

function App(): ReactElement {
  return (
    <DeviceProvider device={device}>
      <CryptoGate>
        <ExpoRoot context={routeContext} />
      </CryptoGate>
    </DeviceProvider>
  );
}

registerRootComponent(App);
