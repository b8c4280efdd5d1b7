import { suspendUntilSettled } from './suspend-until-settled';

/** Does what Suspense does: waits for the thrown promise. */
async function waitForSuspension(promise) {
  try {
    suspendUntilSettled(promise);
  } catch (suspension) {
    return suspension;
  }
  throw new Error('suspendUntilSettled did not suspend');
}

test('returns once the promise has resolved', async () => {
  const promise = Promise.resolve();
  await waitForSuspension(promise);

  expect(() => suspendUntilSettled(promise)).not.toThrow();
});

test('throws the reason once the promise has rejected', async () => {
  const promise = Promise.reject(new Error('Storage is closed'));
  await waitForSuspension(promise);

  expect(() => suspendUntilSettled(promise)).toThrow('Storage is closed');
});
