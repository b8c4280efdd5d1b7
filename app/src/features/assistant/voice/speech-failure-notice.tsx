import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import type { Failure } from '@/data/failure';
import type { SpeechFailure } from '@/device/speech/device-speech';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';

const HAS_SETTINGS_APP = Platform.OS !== 'web';
const SETTINGS_NAME = HAS_SETTINGS_APP ? 'Settings' : 'your browser’s settings for this site';

const NOTICES: Record<SpeechFailure, Failure> = {
  denied: {
    title: 'The microphone is off',
    message: `Allow it in ${SETTINGS_NAME}, or type instead. Your voice never leaves this device.`,
  },
  unavailable: {
    title: 'Voice isn’t available here',
    message: 'This device can’t turn speech into text without sending your voice elsewhere. Type your message instead.',
  },
  downloading: {
    title: 'Getting voice ready',
    message: 'Your browser is downloading what it needs to understand speech on this device. Try again in a minute.',
  },
  'no-speech': { title: 'Nothing was heard', message: 'Hold the microphone down while you speak.' },
  interrupted: { title: 'Listening stopped', message: 'Check that the microphone is free, then try again.' },
};

interface SpeechFailureNoticeProps {
  failure: SpeechFailure;
  onDismiss: () => void;
}

export function SpeechFailureNotice({ failure, onDismiss }: SpeechFailureNoticeProps): ReactElement {
  return (
    <Notice tone="warning" icon={MicOff} {...NOTICES[failure]} onDismiss={onDismiss}>
      {failure === 'denied' && HAS_SETTINGS_APP && (
        <Row>
          <Button variant="text" compact label="Open Settings" onPress={() => Linking.openSettings()} />
        </Row>
      )}
    </Notice>
  );
}
