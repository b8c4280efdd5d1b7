import { retryLoadingBoundaries } from '@/ui/loading-boundary';

const results = new WeakMap<Promise<unknown>, PromiseSettledResult<unknown>>();

/**
 * Suspends the current render until `promise` settles, and throws its rejection to the error boundary.
 *
 * It throws the promise because React's `use` does not fit a value that is read from a store. A render that suspended
 * in `use` must call it again, and any call of `use` on a promise, even a resolved one, can stop a synchronous `act`.
 */
export function suspendUntilSettled(promise: Promise<unknown>): void {
  const result = results.get(promise);
  if (result?.status === 'fulfilled') return;
  if (result?.status === 'rejected') throw result.reason;
  throw promise
    .then(
      (value) => results.set(promise, { status: 'fulfilled', value }),
      (reason: unknown) => results.set(promise, { status: 'rejected', reason }),
    )
    .then(retryLoadingBoundaries);
}
