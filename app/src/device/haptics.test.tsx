import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.reject(new Error('No haptic engine'))),
}));

test('requests the system feedback and ignores a missing haptic engine', () => {
  haptics.playFeedback('success');

  expect(notificationAsync).toHaveBeenCalledWith(NotificationFeedbackType.Success);
});
