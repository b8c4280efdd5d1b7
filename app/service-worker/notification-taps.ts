import { NOTIFICATION_TAP } from './protocol';

declare const self: ServiceWorkerGlobalScope;

/** An open tab navigates by itself, because loading `path` in it would discard typed text. */
async function openPath(path: string): Promise<void> {
  const [lastFocusedTab] = await self.clients.matchAll({ type: 'window', includeUncontrolled: true });
  if (lastFocusedTab) {
    lastFocusedTab.postMessage({ type: NOTIFICATION_TAP, path });
    await lastFocusedTab.focus();
  } else {
    await self.clients.openWindow(path);
  }
}

export function registerNotificationTaps(): void {
  self.addEventListener('notificationclick', (event) => {
    event.notification.close();
    event.waitUntil(openPath(event.notification.data as string));
  });
}
