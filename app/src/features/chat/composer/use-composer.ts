import { sendMessage } from '@forum/core/features/chat/commands';
import { MAX_MESSAGE_LENGTH, messages, type Message } from '@forum/core/features/chat/tables';
import { isMessageExpired } from '@forum/core/features/chat/threads';
import type { UploadedMedia } from '@forum/core/features/media/attachment';
import { useEffect, useRef, useState } from 'react';
import { useSync } from '@/data/sync-context';
import { useExecute } from '@/data/use-action';
import { useRow } from '@/data/use-row';
import type { Upload } from '@/features/media/upload-queue';
import { usePhotoUpload } from '@/features/media/use-photo-upload';
import type { Thread } from '../thread/thread';
import { useExpiryCutoff } from '../use-expiry-cutoff';
import { EMPTY_DRAFT, useDraft } from './use-draft';

interface ComposerState {
  text: string;
  setText: (text: string) => void;
  /** The number of characters past the limit, or zero. */
  excessLength: number;
  replyTarget: Message | undefined;
  setReplyTarget: (messageId: string | undefined) => void;
  photo: UploadedMedia | undefined;
  upload: Upload | undefined;
  pickPhoto: () => unknown;
  removePhoto: () => void;
  canSend: boolean;
  sendDraft: () => Promise<void>;
}

export function useComposer({ threadId, peerId: recipientId }: Thread, onQueued: () => void): ComposerState {
  const sync = useSync();
  const execute = useExecute();
  const expiryCutoff = useExpiryCutoff();
  const [{ text, replyToId }, setDraft] = useDraft(threadId);
  const [photo, setPhoto] = useState<UploadedMedia>();
  const { pickPhoto, upload } = usePhotoUpload(setPhoto);
  const original = useRow(messages, replyToId);
  const replyTarget = original && !isMessageExpired(original, expiryCutoff) ? original : undefined;

  const latestText = useRef(text);
  useEffect(() => {
    latestText.current = text;
  });

  const body = text.trim();
  const excessLength = Math.max(0, body.length - MAX_MESSAGE_LENGTH);
  const canSend = (body !== '' || photo !== undefined) && excessLength === 0 && !upload;

  /** The draft is cleared at once, so that the next keystroke starts a new message, and restored after a failure. */
  async function sendDraft(): Promise<void> {
    if (!canSend) return;
    const media = photo && { ...photo, recipientId };
    const queuing = execute(sendMessage, {
      id: sync.generateId(),
      recipientId,
      body,
      replyToId: replyTarget?.id,
      media,
    });
    latestText.current = '';
    setDraft(EMPTY_DRAFT);
    setPhoto(undefined);
    if (await queuing) return onQueued();
    setDraft({ text: [body, latestText.current].filter(Boolean).join('\n'), replyToId });
    setPhoto(photo);
  }

  return {
    text,
    setText: (nextText) => setDraft({ text: nextText, replyToId }),
    excessLength,
    replyTarget,
    setReplyTarget: (messageId) => setDraft({ text, replyToId: messageId }),
    photo,
    upload,
    pickPhoto,
    removePhoto: () => setPhoto(undefined),
    canSend,
    sendDraft,
  };
}
