import ArrowUp from 'lucide-react-native/icons/arrow-up';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import type { ReactElement, RefObject } from 'react';
import { StyleSheet, type TextInput } from 'react-native';
import { IconButton } from '@/ui/icon-button';
import { Row, Stack } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { getSendKeyProps } from '@/ui/send-key';
import { TextField } from '@/ui/text-field';
import { sizes, spacing } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { MicrophoneButton } from '../voice/microphone-button';
import { SpeechFailureNotice } from '../voice/speech-failure-notice';
import { useDictation } from '../voice/use-dictation';
import { COLUMN_STYLE } from './column-style';
import type { MessageDraft } from './use-message-draft';

interface ComposerProps {
  draft: MessageDraft;
  inputRef: RefObject<TextInput | null>;
}

export function Composer({ draft, inputRef }: ComposerProps): ReactElement {
  const isLaptop = useIsLaptop();
  const dictation = useDictation(draft.text, draft.setText);
  const canSend = draft.text.trim() !== '' && draft.pendingMessage === null && !dictation.isListening;

  function sendAndKeepFocus(): void {
    if (!canSend) return;
    dictation.dismissFailure();
    void draft.sendDraft();
    if (isLaptop) inputRef.current?.focus();
  }

  return (
    <Stack gap="sm" paddingY={isLaptop ? 'lg' : 'sm'} style={COLUMN_STYLE}>
      {draft.failure && <Notice tone="negative" {...draft.failure} onDismiss={draft.dismissFailure} />}
      {dictation.failure && <SpeechFailureNotice failure={dictation.failure} onDismiss={dictation.dismissFailure} />}
      {dictation.isListening && <Notice icon={AudioLines} title="Listening…" message="Let go when you are done." />}
      <Row gap="sm" align="end">
        <Stack grow>
          <TextField
            ref={inputRef}
            label="Message"
            hideLabel
            placeholder="Ask, or hold to speak"
            value={draft.text}
            onChangeText={draft.setText}
            multiline
            minLines={1}
            maxLines={5}
            autoFocus={isLaptop}
            style={styles.input}
            {...getSendKeyProps(sendAndKeepFocus)}
          />
        </Stack>
        <Row gap="sm" paddingY="xxs">
          <MicrophoneButton dictation={dictation} />
          <IconButton label="Send" icon={ArrowUp} variant="primary" disabled={!canSend} onPress={sendAndKeepFocus} />
        </Row>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ input: { borderRadius: sizes.control / 2, paddingHorizontal: spacing.lg } });
