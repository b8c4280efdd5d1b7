import type { ComponentType, ReactElement } from 'react';
import { OfflineExpiryTask } from '@/features/chat/offline-expiry-task';
import { UnsentWorkWarning } from '@/features/locks/unsent-work-warning';
import { MediaCacheTask } from '@/features/media/media-cache-task';
import { CalendarSync } from '@/features/meetings/calendar/calendar-sync';
import { MembershipEndToast } from '@/features/membership/membership-end-toast';
import { NotificationTask } from '@/features/notifications/notification-task';
import { ServiceWorkerInstaller } from './service-worker';
import { StoragePersistenceRequest } from './storage-persistence';
import { TablePreload } from './table-preload';
import { ScreenPrefetch } from './use-screens';

/** Components that render nothing and stay mounted while a member is signed in. */
const TASKS: readonly ComponentType[] = [
  ScreenPrefetch,
  TablePreload,
  ServiceWorkerInstaller,
  StoragePersistenceRequest,
  UnsentWorkWarning,
  MediaCacheTask,
  OfflineExpiryTask,
  CalendarSync,
  NotificationTask,
  MembershipEndToast,
];

export function BackgroundTasks(): ReactElement[] {
  return TASKS.map((Task, index) => <Task key={index} />);
}
