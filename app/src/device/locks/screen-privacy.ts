import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';
import type { ScreenPrivacy } from './lock-parts';

const MAX_BLUR_INTENSITY = 1;
const APP_SWITCHER_KEY = 'app-switcher';

/** The library skips a key that it has seen, but a recreated activity has a new window that lacks the flag. */
async function setSecureWindowFlag(): Promise<void> {
  await allowScreenCaptureAsync(APP_SWITCHER_KEY);
  await preventScreenCaptureAsync(APP_SWITCHER_KEY);
}

export const screenPrivacy: ScreenPrivacy = {
  hideFromAppSwitcher: () =>
    Platform.OS === 'ios' ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : setSecureWindowFlag(),
  blockCapture: preventScreenCaptureAsync,
  allowCapture: allowScreenCaptureAsync,
};
