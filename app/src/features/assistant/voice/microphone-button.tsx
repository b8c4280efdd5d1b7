import Mic from 'lucide-react-native/icons/mic';
import type { ReactElement } from 'react';
import { IconButton } from '@/ui/icon-button';
import type { Dictation } from './use-dictation';

/** A screen reader cannot hold a button, so its activation toggles listening. */
const ACCESSIBILITY_ACTIONS = [{ name: 'activate' }];

export function MicrophoneButton({ dictation }: { dictation: Dictation }): ReactElement {
  const { isListening, startListening, stopListening } = dictation;
  return (
    <IconButton
      label="Hold to speak"
      icon={Mic}
      variant={isListening ? 'primary' : 'outlined'}
      onPressIn={startListening}
      onPressOut={stopListening}
      // Without a handler, a long touch opens a browser's context menu, which ends the press.
      onLongPress={() => undefined}
      accessibilityActions={ACCESSIBILITY_ACTIONS}
      onAccessibilityAction={isListening ? stopListening : startListening}
    />
  );
}
