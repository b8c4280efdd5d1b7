import type { Device } from '@/device/device';
import { createAdjustableClock } from '../../../dev/adjustable-clock';
import { createTestPlatform } from '../../support/forum';
import { createTestCalendar } from './device/calendar';
import { createTestClipboard } from './device/clipboard';
import { createTestDocuments } from './device/documents';
import { createTestHaptics } from './device/haptics';
import { createTestLocalization } from './device/localization';
import { createTestLockParts } from './device/locks';
import { createTestMedia } from './device/media';
import { createTestMeetingModeParts } from './device/meeting-mode';
import { createTestNetwork } from './device/network';
import { createTestNotifications } from './device/notifications';
import { createTestPrinting } from './device/printing';
import { createTestSharing } from './device/sharing';
import { createTestSpeech } from './device/speech';
import { server } from './server';

/** A freshly installed phone, with in-memory storage and low-cost Argon2id. */
export function createTestDevice() {
  return {
    ...createTestPlatform(server),
    ...createTestLockParts(),
    ...createTestMeetingModeParts(),
    calendar: createTestCalendar(),
    clipboard: createTestClipboard(),
    clock: createAdjustableClock(),
    documents: createTestDocuments(),
    haptics: createTestHaptics(),
    localization: createTestLocalization(),
    media: createTestMedia(),
    name: 'Test phone',
    network: createTestNetwork(),
    notifications: createTestNotifications(),
    printing: createTestPrinting(),
    sharing: createTestSharing(),
    speech: createTestSpeech(),
  } satisfies Device;
}
