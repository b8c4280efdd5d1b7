import { SERVICE_WORKER_PATH } from '@forum/core/http/web-app-paths';
import { useEffect } from 'react';
import { useSyncStatus } from '@/data/sync-context';
import { useDevice } from '@/device/device-context';
import { ACTIVATION_REQUEST, DEFERRED_CACHE_REQUEST } from '../../service-worker/protocol';

/** Leaves the network to the first sync and the first screens. */
const DEFERRED_CACHE_DELAY_MS = 20_000;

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
  if (!registration?.installing) await registration?.update();
}

async function requestDeferredFiles(): Promise<void> {
  const registration = await container?.ready;
  registration?.active?.postMessage(DEFERRED_CACHE_REQUEST);
}

/** Installs or updates the service worker at each connection. A deployment makes every socket reconnect. */
export function ServiceWorkerInstaller(): null {
  const { logError } = useDevice();
  const isServerReachable = useSyncStatus(({ connection }) => connection === 'online' || connection === 'outdated');
  useEffect(() => {
    if (!isServerReachable) return;
    installLatestWorker().catch((error: unknown) => {
      // A TypeError is a failed download, which the next connection repeats.
      if (!(error instanceof TypeError)) logError('Failed to install the service worker', error);
    });
    const timer = setTimeout(() => void requestDeferredFiles(), DEFERRED_CACHE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [isServerReachable, logError]);
  return null;
}
