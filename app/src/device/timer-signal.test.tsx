import { Platform, Vibration } from 'react-native';
import { timerSignal } from './timer-signal';

/** On iOS each entry of a pattern precedes one vibration. On Android each pair of entries describes one. */
const countVibrations = (pattern) => (Platform.OS === 'ios' ? pattern.length : pattern.length / 2);

test.each([
  ['last-minute', 1],
  ['expired', 2],
])('the %s signal has %d vibrations', (kind, expectedCount) => {
  const vibrate = jest.spyOn(Vibration, 'vibrate').mockImplementation(() => undefined);

  timerSignal.playSignal(kind);

  expect(countVibrations(vibrate.mock.lastCall[0])).toBe(expectedCount);
});
