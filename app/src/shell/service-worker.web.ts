import { SERVICE_WORKER_PATH } from '@forum/core/http/web-app-paths';
import { useEffect } from 'react';
import { useSyncStatus } from '@/data/sync-context';
import { useDevice } from '@/device/device-context';
import { ACTIVATION_REQUEST } from '../../service-worker/protocol';

/** Absent in an insecure context, in Safari's Lockdown Mode and in some private windows. */
const container = navigator.serviceWorker as ServiceWorkerContainer | undefined;

/** Reloads into an already downloaded build if no other tab is open. Call it at start, before anything is typed. */
export async function activateWaitingUpdate(): Promise<void> {
  const registration = await container?.getRegistration();
  if (!registration?.waiting) return;
  container?.addEventListener('controllerchange', () => window.location.reload());
  registration.waiting.postMessage(ACTIVATION_REQUEST);
}

async function installLatestWorker(): Promise<void> {
  const registration = await container?.register(SERVICE_WORKER_PATH);
  await registration?.update();
}

/** Installs or updates the service worker at each connection. A deployment makes every socket reconnect. */
export function ServiceWorkerInstaller(): null {
  const { logError } = useDevice();
  const isServerReachable = useSyncStatus(({ connection }) => connection === 'online' || connection === 'outdated');
  useEffect(() => {
    if (!isServerReachable) return;
    installLatestWorker().catch((error: unknown) => logError('Failed to install the service worker', error));
  }, [isServerReachable, logError]);
  return null;
}
