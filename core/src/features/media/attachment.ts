import { insertRow, type Change } from '../../sync/changes';
import type { CommandContext } from '../../sync/command';
import { refuseUnless } from '../../sync/errors';
import * as z from '../../zod';
import { mediaItems, type MediaItem } from './tables';

/** The command argument for a finished upload. For a direct thread, pass `{ ...uploadedMedia, recipientId }`. */
export const uploadedMediaSchema = mediaItems.args
  .omit({ purpose: true, uploaderId: true, createdAt: true, generationStatus: true, albumId: true })
  .extend({ kind: z.enum(['photo', 'video']) });

export type UploadedMedia = z.input<typeof uploadedMediaSchema>;

type Destination = Pick<MediaItem, 'purpose'> & Partial<Pick<MediaItem, 'recipientId' | 'albumId'>>;

/**
 * Returns the change that stores the actor's upload, for any command to commit beside its own row. The database
 * refuses it unless the upload is complete. `deleteRow(mediaItems, id)` erases it again.
 */
export function insertMediaItem(
  { actor, now }: CommandContext,
  media: z.output<typeof uploadedMediaSchema>,
  { purpose, recipientId = null, albumId = null }: Destination,
): Change {
  refuseUnless(media.recipientId === recipientId, 'The photo was meant for someone else.');
  refuseUnless(purpose === 'vault' || media.kind === 'photo', 'Only a photo can be added here.');
  return insertRow(mediaItems, {
    ...media,
    purpose,
    albumId,
    uploaderId: actor.id,
    createdAt: now,
    generationStatus: 'none',
  });
}
