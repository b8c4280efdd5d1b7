import { calendar } from './calendar';
import { clipboard } from './clipboard';
import { cryptoProvider } from './crypto';
import type { Device } from './device';
import { getDeviceName } from './device-name';
import { documents } from './documents';
import { haptics } from './haptics';
import { localization } from './localization';
import { lifecycle } from './locks/lifecycle';
import { createPersistence } from './locks/persistence';
import { screenPrivacy } from './locks/screen-privacy';
import { unlock } from './locks/unlock';
import { createMedia } from './media/create-media';
import { createNetwork } from './network';
import { createNotifications } from './notifications';
import { printing } from './printing';
import { createSharing } from './sharing';
import { speech } from './speech/speech';
import { timerSignal } from './timer-signal';
import { wakeLock } from './wake-lock';

export function createDevice(): Device {
  return {
    ...createPersistence(),
    calendar,
    clipboard,
    clock: Date,
    crypto: cryptoProvider,
    documents,
    haptics,
    lifecycle,
    localization,
    logError: (message, error) => console.error(message, error),
    media: createMedia(),
    name: getDeviceName(),
    network: createNetwork(),
    notifications: createNotifications(),
    printing,
    screenPrivacy,
    sharing: createSharing(),
    speech,
    timerSignal,
    unlock,
    wakeLock,
  };
}
