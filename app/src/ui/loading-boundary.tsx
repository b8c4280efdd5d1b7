import { Suspense, type ReactElement, type SuspenseProps } from 'react';
import { createStore, useStore } from 'zustand';

const retryCountStore = createStore(() => 0);

/** Makes each suspended `LoadingBoundary` try its children again. Call it when something they wait for has loaded. */
export function retryLoadingBoundaries(): void {
  retryCountStore.setState((count) => count + 1);
}

/**
 * `Suspense` for reads from the device, which take milliseconds. React delays its own retry until 300 ms after a
 * fallback appeared, but commits at once when the boundary renders for another reason.
 */
export function LoadingBoundary({ fallback, children }: SuspenseProps): ReactElement {
  useStore(retryCountStore);
  return <Suspense fallback={fallback}>{children}</Suspense>;
}
