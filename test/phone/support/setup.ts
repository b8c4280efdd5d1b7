import { configure } from '@testing-library/react-native';
import 'react-native-gesture-handler/jestSetup';

// Native views have no Device part to hand in, so they use the mocks that their libraries publish.
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
// This library publishes no mock, and throws on import under the Android preset.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
// Like the date picker, it publishes no mock and throws on import.
jest.mock('expo-video', () => {
  const player = { status: 'readyToPlay', play: jest.fn(), addListener: () => ({ remove: jest.fn() }) };
  return { VideoView: 'VideoView', useVideoPlayer: jest.fn(() => player) };
});

jest.mock('@/ui/loading-boundary', () => jest.requireActual('./yielding-boundary').loadingBoundaryModule);

if (process.env.CI) jest.retryTimes(1, { logErrorsBeforeRetry: true });

// With a cold cache, a route is compiled while a query waits for it.
configure({ asyncUtilTimeout: 60_000 });

globalThis.fetch = globalThis.nodeFetch;
