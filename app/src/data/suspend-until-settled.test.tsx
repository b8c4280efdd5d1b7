import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Suspense, useDeferredValue, useState } from 'react';
import { Text } from 'react-native';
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

test('a synchronous event completes all its renders in a component that has suspended', async () => {
  const promise = Promise.resolve();
  function Counter() {
    suspendUntilSettled(promise);
    const [pressCount, setPressCount] = useState(0);
    const deferredCount = useDeferredValue(pressCount);
    return <Text onPress={() => setPressCount(pressCount + 1)}>{deferredCount}</Text>;
  }
  await renderAsync(
    <Suspense>
      <Counter />
    </Suspense>,
  );

  fireEvent.press(screen.getByText('0'));

  expect(screen.getByText('1')).toBeOnTheScreen();
});
