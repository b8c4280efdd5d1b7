import { createMemorySource } from '@forum/core/features/media/byte-source';
import { detectFileFormat } from '@forum/core/features/media/file-format';
import { MAX_THUMBNAIL_BYTES } from '@forum/core/features/media/limits';
import { mediaItems } from '@forum/core/features/media/tables';
import { z } from 'zod';
import type { BlobAddress } from '../features/media/blob-records';
import { discardUpload } from '../features/media/erase-blobs';
import { storeGeneratedVideo } from '../features/media/store-generated-video';
import type { ServerContext } from '../server-context';
import type { AiProvider, GeneratedVideo, VideoRequest } from './ai-provider';
import { callProvider } from './call-provider';
import { failPendingVideo, markVideoReady } from './video-status';

/** Exists only in the memory of the process that accepted it. */
interface VideoJob {
  provider: AiProvider;
  request: VideoRequest;
  file: BlobAddress & { uploaderId: string; fileKey: string };
  timeoutMs: number;
  controller: AbortController;
}

function createFileSchema(mimeType: string): z.ZodType<Uint8Array> {
  return z
    .instanceof(Uint8Array)
    .refine(async (bytes) => (await detectFileFormat(createMemorySource(bytes)))?.mimeType === mimeType);
}

const generatedVideoSchema = mediaItems.args.pick({ width: true, height: true }).extend({
  mp4: createFileSchema('video/mp4'),
  poster: createFileSchema('image/jpeg').refine((bytes) => bytes.length <= MAX_THUMBNAIL_BYTES),
  durationMs: z.int32().min(1),
});

async function publishVideo(context: ServerContext, { file }: VideoJob, video: GeneratedVideo): Promise<void> {
  const { mp4, poster, ...details } = video;
  await storeGeneratedVideo(context, { ...file, content: createMemorySource(mp4), thumbnail: new Uint8Array(poster) });
  await markVideoReady(context, file, { ...details, byteCount: mp4.length });
}

export async function runVideoJob(context: ServerContext, job: VideoJob): Promise<void> {
  const { provider, request, file, timeoutMs, controller } = job;
  try {
    const outcome = await callProvider(context.logger, {
      run: (signal) => provider.generateVideo(request, signal),
      resultSchema: generatedVideoSchema,
      timeoutMs,
      controller,
    });
    if ('result' in outcome) await publishVideo(context, job, outcome.result);
  } finally {
    // Neither call affects a video that became ready.
    await failPendingVideo(context, file);
    await discardUpload(context, file);
  }
}
