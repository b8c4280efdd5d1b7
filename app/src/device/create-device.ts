import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { cryptoProvider } from './crypto';
import type { Device } from './device';
import { getDeviceName } from './device-name';
import { haptics } from './haptics';
import { createKeyStore } from './key-store';
import { localization } from './localization';
import { createMedia } from './media/create-media';
import { createNetwork } from './network';
import { createSharing } from './sharing';
import { createStorage } from './storage';
import { createTabCoordinator } from './tabs';

export function createDevice(): Device {
  return {
    calendar,
    clipboard,
    clock: Date,
    crypto: cryptoProvider,
    haptics,
    keyStore: createKeyStore(),
    localization,
    logError: (message, error) => console.error(message, error),
    media: createMedia(),
    name: getDeviceName(),
    network: createNetwork(),
    sharing: createSharing(),
    storage: createStorage(),
    tabs: createTabCoordinator(),
  };
}
