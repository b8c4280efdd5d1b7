// A phone app ships with its files, so it has no service worker.

export function activateWaitingUpdate(): Promise<void> {
  return Promise.resolve();
}

export function ServiceWorkerInstaller(): null {
  return null;
}
