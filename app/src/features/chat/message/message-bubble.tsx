import type { MessageEntry } from '@forum/core/features/chat/thread-window';
import { isMessageSent } from '@forum/core/features/chat/threads';
import { useRef, type ReactElement } from 'react';
import { Pressable as NativePressable, StyleSheet, type GestureResponderEvent } from 'react-native';
import { useSyncStatus } from '@/data/sync-context';
import { SealedImage } from '@/features/media/sealed-image';
import { Stack } from '@/ui/layout';
import { LoadingState } from '@/ui/loading-state';
import { Pressable } from '@/ui/pressable';
import { spacing } from '@/ui/tokens';
import { getPhotoStyle, useBubbleStyle } from './bubble-style';
import { useMessageActions } from './message-actions-context';
import { MessageText } from './message-text';
import { Quote } from './quote';

export function MessageBubble({ entry, isOwn }: { entry: MessageEntry; isOwn: boolean }): ReactElement {
  const { message, quote, photo } = entry;
  const actions = useMessageActions();
  const isWaitingForConnection = useSyncStatus(({ connection }) => !isMessageSent(message) && connection !== 'online');
  const ownVariant = isWaitingForConnection ? 'unsent' : 'sent';
  const bubbleStyle = useBubbleStyle(isOwn ? ownVariant : 'received', message.mediaId !== null);
  const wasLongPressed = useRef(false);

  function openMenu(): void {
    wasLongPressed.current = true;
    actions.openMenu(message.id);
  }

  /** A browser would turn the end of a long press into a click on the menu that has opened under the finger. */
  function preventClickAfterLongPress(event: GestureResponderEvent): void {
    if (wasLongPressed.current && event.cancelable) event.preventDefault();
    wasLongPressed.current = false;
  }

  return (
    // Keyboards and screen readers reach the menu through the button beside the bubble.
    <NativePressable
      accessible={false}
      tabIndex={-1}
      onLongPress={openMenu}
      onTouchEnd={preventClickAfterLongPress}
      style={[bubbleStyle, styles.bubble]}
    >
      {quote && (
        <Pressable onPress={() => actions.showMessage(quote.id)} onLongPress={openMenu} style={styles.quote}>
          <Quote message={quote} />
        </Pressable>
      )}
      {!quote && message.replyToId !== null && (
        <Stack style={styles.quote}>
          <Quote message={undefined} />
        </Stack>
      )}
      {photo && (
        <Pressable
          aria-label="Open photo"
          onPress={() => actions.openPhoto(message.id)}
          onLongPress={openMenu}
          style={[styles.photo, message.replyToId !== null && styles.photoBelowQuote]}
        >
          <SealedImage file={photo} style={getPhotoStyle(photo)} />
        </Pressable>
      )}
      {!photo && message.mediaId !== null && <LoadingState label="Photo" />}
      {message.body !== '' && <MessageText body={message.body} isEdited={message.editedAt !== null} />}
    </NativePressable>
  );
}

// The bubble clips its content, so focus outlines are drawn inside it.
const styles = StyleSheet.create({
  bubble: { cursor: 'auto' },
  quote: { paddingHorizontal: spacing.md + spacing.xxs, paddingTop: spacing.md, outlineOffset: -2 },
  photo: { outlineOffset: -2 },
  photoBelowQuote: { marginTop: spacing.md },
});
