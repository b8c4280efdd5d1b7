import type { RecognitionListener, Speech } from '@/device/speech/device-speech';

/** Grants access unless a test mocks `requestAccess`. */
export function createTestSpeech() {
  let activeListener: RecognitionListener | null = null;
  const speech = {
    requestAccess: jest.fn<ReturnType<Speech['requestAccess']>, []>(async () => null),
    startRecognition(listener) {
      activeListener = listener;
      return () => {
        activeListener = null;
        listener.onEnd(null);
      };
    },
  } satisfies Speech;

  return {
    ...speech,
    isMicrophoneOpen: () => activeListener !== null,
    emitTranscript: (transcript: string) => activeListener?.onTranscript(transcript),
  };
}
