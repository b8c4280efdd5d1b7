import { notificationAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';
import { haptics } from './haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.reject(new Error('No haptic engine'))),
  performAndroidHapticsAsync: jest.fn(() => Promise.reject(new Error('No haptic engine'))),
}));

test('requests the system feedback and ignores a missing haptic engine', () => {
  haptics.playFeedback('success');

  if (Platform.OS === 'ios') expect(notificationAsync).toHaveBeenCalledWith('success');
  else expect(performAndroidHapticsAsync).toHaveBeenCalledWith('confirm');
});
