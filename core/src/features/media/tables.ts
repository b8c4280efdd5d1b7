import { encodedKeySchema } from '../../keys/encoding';
import { idSchema, instantSchema } from '../../sync/column-types';
import { defineSealed } from '../../sync/sealed';
import { defineTable, type Row } from '../../sync/table';
import * as z from '../../zod';

const pixelCountSchema = z.int().min(1).max(65_535);

/** One row per stored file. Deleting the row, by any means, erases the file. */
export const mediaItems = defineTable('media_items', {
  audience: ({ uploaderId, recipientId }) => (recipientId === null ? 'forum' : [uploaderId, recipientId]),
  loading: 'paged',
  partitionBy: 'purpose',
  columns: {
    purpose: z.enum(['vault', 'chat', 'receipt']),
    uploaderId: idSchema,
    /** The other member of a direct thread. `null` shares the file with the whole forum. */
    recipientId: idSchema.nullable(),
    createdAt: instantSchema,
    kind: z.enum(['photo', 'video', 'generated_video']),
    /** `'none'` for an upload. A generated video has a file only once it is `'ready'`. */
    generationStatus: z.enum(['none', 'pending', 'ready', 'failed']),
    mimeType: z.enum(['image/jpeg', 'video/mp4', 'video/quicktime', 'video/webm']),
    /** Zero while there is no file. */
    byteCount: z.int32().min(0),
    width: pixelCountSchema,
    height: pixelCountSchema,
    durationMs: z.int32().min(0).nullable(),
    albumId: idSchema.nullable(),
    fileKey: defineSealed(encodedKeySchema, {
      maxBytes: 64,
      key: ({ recipientId }) => (typeof recipientId === 'string' ? { pairWith: recipientId } : 'forum'),
      getTexts: () => [],
    }),
  },
});

export type MediaItem = Row<typeof mediaItems>;

/** What it takes to download and show a file. Both a row and the result of `uploadMedia` have it. */
export type MediaFile = Pick<MediaItem, 'id' | 'fileKey' | 'kind' | 'mimeType' | 'byteCount' | 'width' | 'height'>;

export function hasStoredFile({ generationStatus }: MediaItem): boolean {
  return generationStatus === 'none' || generationStatus === 'ready';
}
