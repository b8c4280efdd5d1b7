import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

export const androidTest = Platform.OS === 'android' ? test : test.skip;

/** Emits the native event of Android's back button. */
export function pressBackButton() {
  return act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
