import type { CalendarEntry } from '@forum/core/features/meetings/calendar/calendar-entry';
import type { LockPlatform } from '@forum/core/features/locks/lock-platform';
import type { Notifications } from '@forum/core/features/notifications/notification-platform';
import type { Bytes, Platform } from '@forum/core/platform';
import type { Persistence, ScreenPrivacy, Unlock } from './locks/lock-parts';
import type { DeviceMedia } from './media/device-media';
import type { Speech } from './speech/device-speech';

/**
 * Everything that the app needs from a phone or a browser. Each part has a phone version (`NAME.ts`), a browser version
 * (`NAME.web.ts`) and a line in `create-device.ts`.
 */
export interface Device extends Platform, LockPlatform, Persistence {
  calendar: Calendar;
  clipboard: Clipboard;
  documents: Documents;
  haptics: Haptics;
  localization: Localization;
  media: DeviceMedia;
  notifications: Notifications;
  printing: Printing;
  screenPrivacy: ScreenPrivacy;
  sharing: Sharing;
  speech: Speech;
  timerSignal: TimerSignal;
  unlock: Unlock;
  wakeLock: WakeLock;
}

export interface CalendarWrite {
  entry: CalendarEntry;
  /** The event that an earlier write returned for the same `entry.uid`. */
  eventId: string | null;
}

export interface Calendar {
  /** Whether `writeEntries` needs neither a prompt nor a download. */
  canWriteSilently: () => Promise<boolean>;
  /** Prompts if needed, and resolves to whether access is granted. */
  requestAccess: () => Promise<boolean>;
  /** Creates, updates or deletes one event per write. Returns their ids, with `null` for a cancelled entry. */
  writeEntries: (writes: readonly CalendarWrite[]) => Promise<(string | null)[]>;
}

export interface Clipboard {
  /** Rejects if the system refuses the write. */
  copyText: (text: string) => Promise<void>;
}

export interface TextFile {
  fileName: string;
  /** Decoded as UTF-8, with U+FFFD for invalid bytes. */
  text: string;
}

export interface Documents {
  /** Opens the file picker. A file above `maxBytes` is not read. */
  pickCsvFile: (maxBytes: number) => Promise<TextFile | 'cancelled' | 'too-large'>;
}

export type HapticFeedback = 'selection' | 'impact' | 'success';

export interface Haptics {
  /** Never fails: without a haptic engine it does nothing. */
  playFeedback: (feedback: HapticFeedback) => void;
}

export interface Localization {
  /** A BCP 47 tag, such as `en-GB`. */
  getLocale: () => string;
  /** An IANA name, such as `Europe/Berlin`. */
  getTimeZone: () => string;
}

export interface Printing {
  /** Opens the print dialog for a self-contained HTML document. Dismissing it is not an error. */
  printHtml: (html: string) => Promise<void>;
}

export interface SharedFile {
  fileName: string;
  mimeType: string;
  /** A string is written as UTF-8. */
  content: Bytes | string;
}

export interface Sharing {
  /** Whether `shareText` has a share sheet to open. Some desktop browsers have none. */
  canShareText: () => boolean;
  /** Opens the share sheet. Dismissing it is not an error. */
  shareText: (text: string) => Promise<void>;
  /** Opens the share sheet on a phone, and downloads the file in a browser. */
  shareFile: (file: SharedFile) => Promise<void>;
}

export type TimerSignalKind = 'last-minute' | 'expired';

export interface TimerSignal {
  /** A vibration on a phone and a chime in a browser: one for `'last-minute'`, two for `'expired'`. */
  playSignal: (kind: TimerSignalKind) => void;
}

export interface WakeLock {
  /** Keeps the screen on until the returned function is called. Never fails: if the system refuses, it does nothing. */
  keepScreenAwake: () => () => void;
}
