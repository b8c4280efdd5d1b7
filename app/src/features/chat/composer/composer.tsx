import { MAX_MESSAGE_LENGTH } from '@forum/core/features/chat/tables';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import X from 'lucide-react-native/icons/x';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, type TextInput, type TextInputKeyPressEvent } from 'react-native';
import { SealedImage } from '@/features/media/sealed-image';
import { UploadRow } from '@/features/media/upload-row';
import { IconButton } from '@/ui/icon-button';
import { Row, Stack } from '@/ui/layout';
import { getSendKeyProps } from '@/ui/send-key';
import { TextField } from '@/ui/text-field';
import { sizes, spacing } from '@/ui/tokens';
import { useIsLaptop } from '@/ui/use-is-laptop';
import { Quote } from '../message/quote';
import type { Thread } from '../thread/thread';
import { useComposer } from './use-composer';

export interface ComposerHandle {
  startReply: (messageId: string) => void;
}

interface ComposerProps {
  thread: Thread;
  onQueued: () => void;
  ref: Ref<ComposerHandle>;
}

function describeExcess(excessLength: number): string {
  const limit = MAX_MESSAGE_LENGTH.toLocaleString('en-US');
  return `A message holds up to ${limit} characters. Shorten this one by ${excessLength.toLocaleString('en-US')}.`;
}

export function Composer({ thread, onQueued, ref }: ComposerProps): ReactElement {
  const inputRef = useRef<TextInput>(null);
  const isLaptop = useIsLaptop();
  const composer = useComposer(thread, onQueued);
  const { replyTarget, photo, upload, excessLength } = composer;

  useImperativeHandle(ref, () => ({
    startReply(messageId) {
      composer.setReplyTarget(messageId);
      // The message's menu holds the focus until it has closed.
      requestAnimationFrame(() => inputRef.current?.focus());
    },
  }));

  function sendAndKeepFocus(): void {
    void composer.sendDraft();
    inputRef.current?.focus();
  }

  function handleKeyPress(event: TextInputKeyPressEvent): void {
    if (event.nativeEvent.key === 'Escape') composer.setReplyTarget(undefined);
    else getSendKeyProps(composer.sendDraft).onKeyPress?.(event);
  }

  return (
    <Stack gap="sm" paddingX={isLaptop ? 'xl' : 'md'} paddingY={isLaptop ? 'lg' : 'sm'}>
      {replyTarget && (
        <Row gap="sm" style={styles.attachment}>
          <Stack grow>
            <Quote message={replyTarget} />
          </Stack>
          <IconButton label="Cancel reply" icon={X} tone="muted" onPress={() => composer.setReplyTarget(undefined)} />
        </Row>
      )}
      {upload && (
        <Stack style={styles.attachment}>
          <UploadRow upload={upload} />
        </Stack>
      )}
      {photo && (
        <Row justify="between" style={styles.attachment}>
          <SealedImage file={photo} label="Photo to send" radius="control" style={styles.photo} />
          <IconButton label="Remove photo" icon={X} tone="muted" onPress={composer.removePhoto} />
        </Row>
      )}
      <Row gap="sm" align="end">
        <Stack paddingY="xxs">
          <IconButton label="Add a photo" icon={ImagePlus} onPress={composer.pickPhoto} />
        </Stack>
        <Stack grow>
          <TextField
            ref={inputRef}
            label="Message"
            hideLabel
            placeholder={thread.peerId === null ? 'Message the forum' : 'Direct message'}
            multiline
            minLines={1}
            maxLines={isLaptop ? 10 : 5}
            autoFocus={isLaptop}
            value={composer.text}
            onChangeText={composer.setText}
            error={excessLength > 0 ? describeExcess(excessLength) : undefined}
            style={styles.input}
            onKeyPress={handleKeyPress}
          />
        </Stack>
        <Stack paddingY="xxs">
          <IconButton
            label="Send"
            icon={ArrowUp}
            variant="primary"
            disabled={!composer.canSend}
            onPress={sendAndKeepFocus}
          />
        </Stack>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  attachment: { paddingLeft: spacing.sm },
  photo: { width: 96, height: 72 },
  input: { borderRadius: sizes.control / 2, paddingHorizontal: spacing.lg },
});
