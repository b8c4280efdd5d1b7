import { uniqBy } from 'es-toolkit/array/uniqBy';
import type { Unsubscribe } from '../../platform';
import type { SyncClient } from '../../sync/sync-client-types';
import { getPlainDate } from '../../time/plain-date';
import { meetingRsvps } from '../attendance/tables';
import { messages, readMarkers, type Message } from '../chat/tables';
import { getPeerId, getThreadPath } from '../chat/threads';
import { meetings, type Meeting } from '../meetings/tables';
import { sharedUpdates } from '../updates/tables';
import { readCheckIns } from '../wellness/check-ins';
import { checkIns } from '../wellness/tables';
import { createArrivalReader } from './arrivals';
import type { NotificationSettings } from './local-notification';
import type { NotificationPlatform } from './notification-platform';
import { createTaskTrigger } from './notification-queue';
import { planReminders } from './reminder-plan';

interface NotifierOptions {
  platform: NotificationPlatform;
  sync: SyncClient;
  settings: NotificationSettings;
  isThreadVisible: (threadId: string) => boolean;
  /** Stops the notifier. Pending reminders stay scheduled. */
  signal: AbortSignal;
}

async function listUndeclinedMeetings(sync: SyncClient): Promise<Meeting[]> {
  const declines = await sync.listRows(meetingRsvps, { memberId: sync.memberId, isAttending: false });
  const declinedIds = declines.map(({ meetingId }) => meetingId);
  return (await sync.listRows(meetings)).filter(({ id }) => !declinedIds.includes(id));
}

function watchReminders({ platform, sync, settings, signal }: NotifierOptions): Unsubscribe[] {
  const refreshReminders = createTaskTrigger(platform, signal, async () => {
    const now = platform.clock.now();
    const timeZone = platform.localization.getTimeZone();
    const hasCheckedInToday =
      settings.isEnabled.checkIn && (await readCheckIns(sync, getPlainDate(now, timeZone), 1)).length > 0;
    await platform.notifications.replaceReminders(
      planReminders({ meetings: await listUndeclinedMeetings(sync), hasCheckedInToday, settings, now, timeZone }),
    );
  });
  refreshReminders();
  return [
    sync.subscribeToTable(meetings, refreshReminders),
    sync.subscribeToTable(meetingRsvps, refreshReminders),
    sync.subscribeToTable(checkIns, refreshReminders),
    // The date or the time zone may have changed in the background.
    platform.lifecycle.subscribeToActivity((activity) => {
      if (activity === 'active') refreshReminders();
    }),
  ];
}

async function isMessageRead(sync: SyncClient, { threadId, sequence }: Message): Promise<boolean> {
  const [marker] = await sync.listRows(readMarkers, { threadId });
  return marker !== undefined && marker.lastReadSequence >= sequence;
}

function watchMessages({ platform, sync, isThreadVisible, signal }: NotifierOptions): Unsubscribe[] {
  const messagesByNotificationId = new Map<string, Message>();
  const readArrivals = createArrivalReader(sync, platform.clock, messages, ({ senderId, sentAt }) => ({
    authorId: senderId,
    createdAt: sentAt,
  }));

  const showArrivals = createTaskTrigger(platform, signal, async () => {
    for (const message of uniqBy(await readArrivals(), ({ threadId }) => threadId)) {
      if (isThreadVisible(message.threadId) || (await isMessageRead(sync, message))) continue;
      const id = `thread-${message.threadId}`;
      const path = getThreadPath(getPeerId(message, sync.memberId));
      await platform.notifications.showNotification({ id, kind: 'chat', body: 'You have a new message.', path });
      messagesByNotificationId.set(id, message);
    }
  });

  const dismissReadThreads = createTaskTrigger(platform, signal, async () => {
    for (const [id, message] of messagesByNotificationId) {
      if (!(await isMessageRead(sync, message))) continue;
      messagesByNotificationId.delete(id);
      await platform.notifications.dismissNotification(id);
    }
  });

  return [sync.subscribeToTable(messages, showArrivals), sync.subscribeToTable(readMarkers, dismissReadThreads)];
}

function watchUpdates({ platform, sync, signal }: NotifierOptions): Unsubscribe[] {
  const readArrivals = createArrivalReader(sync, platform.clock, sharedUpdates, ({ memberId, sharedAt }) => ({
    authorId: memberId,
    createdAt: sharedAt,
  }));
  const showArrivals = createTaskTrigger(platform, signal, async () => {
    for (const { id, month, memberId } of await readArrivals()) {
      await platform.notifications.showNotification({
        id: `update-${id}`,
        kind: 'updates',
        body: 'An update was shared with you.',
        path: `/updates/${month}/${memberId}`,
      });
    }
  });
  return [sync.subscribeToTable(sharedUpdates, showArrivals)];
}

/** Keeps a device's notifications consistent with its replica. Run it in one tab only. */
export function startNotifier(options: NotifierOptions): void {
  const { settings, signal } = options;
  if (signal.aborted) return;
  const subscriptions = [
    ...watchReminders(options),
    ...(settings.isEnabled.chat ? watchMessages(options) : []),
    ...(settings.isEnabled.updates ? watchUpdates(options) : []),
  ];
  signal.addEventListener('abort', () => {
    for (const unsubscribe of subscriptions) unsubscribe();
  });
}
