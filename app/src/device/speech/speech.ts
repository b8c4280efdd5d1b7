import { ExpoSpeechRecognitionModule as recognizer } from 'expo-speech-recognition';
import { Platform } from 'react-native';
import { localization } from '../localization';
import { getSpeechFailure, type Speech, type SpeechFailure } from './device-speech';

const ANDROID_13_API_LEVEL = 33;

/**
 * On iOS support is per locale, and the library reports it only for the default recognizer. In an English app, that one
 * is sure to have the phone's locale only if the locale is English and has a recognizer of its own.
 */
async function isDefaultRecognizerLocale(locale: string): Promise<boolean> {
  return locale.startsWith('en-') && (await recognizer.getSupportedLocales({})).locales.includes(locale);
}

/** Where this is false, the library may ignore `requiresOnDeviceRecognition` and send the audio to a server. */
async function canRecognizeOnDevice(): Promise<boolean> {
  if (Platform.OS === 'android' && Platform.Version < ANDROID_13_API_LEVEL) return false;
  if (Platform.OS === 'ios' && !(await isDefaultRecognizerLocale(localization.getLocale()))) return false;
  return recognizer.supportsOnDeviceRecognition();
}

export const speech: Speech = {
  async requestAccess() {
    if (!(await canRecognizeOnDevice())) return 'unavailable';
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
      lang: localization.getLocale(),
      requiresOnDeviceRecognition: true,
      continuous: true,
      interimResults: true,
      addsPunctuation: true,
    });
    return () => recognizer.stop();
  },
};
