import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { localization } from '../localization';
import { getSpeechFailure, type Speech, type SpeechFailure } from './device-speech';

const ANDROID_13_API_LEVEL = 33;

/** Where this is false, the library ignores `requiresOnDeviceRecognition` and sends the audio to a server. */
function canRecognizeOnDevice(): boolean {
  if (Platform.OS === 'android' && Platform.Version < ANDROID_13_API_LEVEL) return false;
  return recognizer.supportsOnDeviceRecognition();
}

export const speech: Speech = {
  async requestAccess() {
    if (!canRecognizeOnDevice()) return 'unavailable';
    const { granted } = await recognizer.requestMicrophonePermissionsAsync();
    return granted ? null : 'denied';
  },

  startRecognition({ onTranscript, onEnd }) {
    let finalText = '';
    let failure: SpeechFailure | null = null;
    const subscriptions = [
      // A pause makes a result final, and the next result starts empty.
      recognizer.addListener('result', ({ isFinal, results }) => {
        const transcript = `${finalText} ${results[0]?.transcript.trim() ?? ''}`.trim();
        if (isFinal) finalText = transcript;
        onTranscript(transcript);
      }),
      recognizer.addListener('error', ({ error }) => {
        failure = getSpeechFailure(error);
      }),
      recognizer.addListener('end', () => {
        for (const subscription of subscriptions) subscription.remove();
        onEnd(failure);
      }),
    ];
    recognizer.start({
      // On iOS, support is per language, and `supportsOnDeviceRecognition` reports on the device's own.
      lang: localization.getLocale(),
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
    });
    return () => recognizer.stop();
  },
};
