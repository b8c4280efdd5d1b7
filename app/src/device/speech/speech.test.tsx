import { getLocales } from 'expo-localization';
import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { speech } from './speech';

jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({
  ExpoSpeechRecognitionModule: {
    getSupportedLocales: async () => ({ locales: ['en-GB', 'hi-IN'] }),
    supportsOnDeviceRecognition: jest.fn(),
    requestMicrophonePermissionsAsync: jest.fn(),
    addListener: jest.fn(),
    start: jest.fn(),
  },
}));

beforeEach(() => {
  jest.clearAllMocks();
  getLocales.mockReturnValue([{ languageTag: 'en-GB-u-fw-mon' }]);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
  recognizer.supportsOnDeviceRecognition.mockReturnValue(true);
  recognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: true });
  recognizer.addListener.mockReturnValue({ remove: jest.fn() });
});

function startRecognition() {
  const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
  speech.startRecognition(listener);
  return { ...listener, nativeListeners: Object.fromEntries(recognizer.addListener.mock.calls) };
}

test('is unavailable, without a prompt, on a phone that lacks on-device recognition', async () => {
  recognizer.supportsOnDeviceRecognition.mockReturnValue(false);

  expect(await speech.requestAccess()).toBe('unavailable');
  expect(recognizer.requestMicrophonePermissionsAsync).not.toHaveBeenCalled();
});

test('requires API level 33 on Android only', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(32);

  expect(await speech.requestAccess()).toBe(Platform.select({ android: 'unavailable', ios: null }));
});

test.each(['hi-IN', 'en-DE'])(
  'is unavailable on iOS in %s, whose support the library cannot report',
  async (languageTag) => {
    getLocales.mockReturnValue([{ languageTag }]);

    expect(await speech.requestAccess()).toBe(Platform.select({ android: null, ios: 'unavailable' }));
  },
);

test('reports a denied microphone', async () => {
  recognizer.requestMicrophonePermissionsAsync.mockResolvedValue({ granted: false });

  expect(await speech.requestAccess()).toBe('denied');
});

test('requires on-device recognition in the phone’s own language', () => {
  startRecognition();

  expect(recognizer.start).toHaveBeenCalledWith(
    expect.objectContaining({ requiresOnDeviceRecognition: true, lang: 'en-GB' }),
  );
});

test('keeps the transcript across a pause', () => {
  const { onTranscript, nativeListeners } = startRecognition();

  nativeListeners.result({ isFinal: false, results: [{ transcript: 'Remember' }] });
  nativeListeners.result({ isFinal: true, results: [{ transcript: 'Remember that' }] });
  nativeListeners.result({ isFinal: false, results: [{ transcript: ' I sail' }] });

  expect(onTranscript).toHaveBeenLastCalledWith('Remember that I sail');
});

test('ends with the failure that an error reported', () => {
  const { onEnd, nativeListeners } = startRecognition();

  nativeListeners.error({ error: 'language-not-supported' });
  nativeListeners.end();

  expect(onEnd).toHaveBeenCalledWith('unavailable');
});
