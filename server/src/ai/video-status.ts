import { videoRequests } from '@forum/core/features/assistant/tables';
import { mediaItems, type MediaItem } from '@forum/core/features/media/tables';
import { deleteRow, updateRow, type Change } from '@forum/core/sync/changes';
import { sql } from 'kysely';
import type { BlobAddress } from '../features/media/blob-records';
import { getInstant, type ServerContext } from '../server-context';

/** Writes nothing if the video was deleted or has expired meanwhile. */
async function commitIfPending(
  { engine }: ServerContext,
  { forumId, id }: BlobAddress,
  changes: Change[],
): Promise<void> {
  await engine.commit(forumId, async ({ read }) => {
    const video = await read.getRow(mediaItems, id);
    return { changes: video?.generationStatus === 'pending' ? changes : [] };
  });
}

export function markVideoReady(
  context: ServerContext,
  video: BlobAddress,
  details: Pick<MediaItem, 'byteCount' | 'width' | 'height' | 'durationMs'>,
): Promise<void> {
  return commitIfPending(context, video, [
    updateRow(mediaItems, video.id, { ...details, generationStatus: 'ready' }),
    deleteRow(videoRequests, video.id),
  ]);
}

export function failPendingVideo(context: ServerContext, video: BlobAddress): Promise<void> {
  return commitIfPending(context, video, [updateRow(mediaItems, video.id, { generationStatus: 'failed' })]);
}

/** Fails the videos past their deadline: their process died, or their device never started the job. */
export async function failExpiredVideos(context: ServerContext): Promise<void> {
  const { db, clock, settings } = context;
  const query = sql<BlobAddress>`
    select forum_id, id from media_items
    where generation_status = 'pending' and created_at <= ${getInstant(clock, -settings.AI_VIDEO_TIMEOUT_MS)}`;
  for (const video of (await query.execute(db.kysely)).rows) await failPendingVideo(context, video);
}
