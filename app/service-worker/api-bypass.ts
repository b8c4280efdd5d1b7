declare const self: ServiceWorkerGlobalScope;

/** The Static Routing API. TypeScript does not declare it, and not every browser has it. */
interface RoutingInstallEvent extends ExtendableEvent {
  addRoutes?: (rule: { condition: { urlPattern: string }; source: 'network' }) => Promise<void>;
}

/**
 * Sends API requests straight to the network. Otherwise Chromium copies each request's body into the worker and keeps
 * it until the worker's next garbage collection, so an upload takes as much memory as its file.
 */
export function registerApiBypass(): void {
  self.addEventListener('install', (event: RoutingInstallEvent) => {
    if (event.addRoutes) event.waitUntil(event.addRoutes({ condition: { urlPattern: '/api/*' }, source: 'network' }));
  });
}
