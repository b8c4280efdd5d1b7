import type { Bytes } from '@forum/core/platform';
import { clamp } from 'es-toolkit/math/clamp';
import { withTimeout } from 'es-toolkit/promise/withTimeout';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { createVideoPlayer, type VideoPlayer, type VideoThumbnail } from 'expo-video';
import { createImageUri } from './decrypted-media';
import type { EncodedPhoto, PickedFile, PixelSize, VideoDetails } from './device-media';
import {
  AI_IMAGE_FORMAT,
  fitToFormat,
  PHOTO_FORMAT,
  POSTER_TIME_SECONDS,
  THUMBNAIL_FORMAT,
  type JpegFormat,
} from './jpeg-formats';

/** A player that reports neither success nor failure would otherwise block the upload queue. */
const VIDEO_LOAD_TIMEOUT_MS = 30_000;

// Native bitmaps are released by hand: the garbage collector does not run often enough for a batch of photos.

async function renderImage(source: string | ImageRef | VideoThumbnail, size?: PixelSize): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(source);
  try {
    return await (size ? context.resize(size) : context).renderAsync();
  } finally {
    context.release();
  }
}

async function encodeJpeg(source: ImageRef | VideoThumbnail, format: JpegFormat): Promise<Bytes> {
  const image = await renderImage(source, fitToFormat(source, format));
  const saving = image.saveAsync({ format: SaveFormat.JPEG, compress: format.quality });
  const file = new File((await saving.finally(() => image.release())).uri);
  return file.bytes().finally(() => file.delete());
}

export async function encodePhoto({ uri }: PickedFile): Promise<EncodedPhoto> {
  const original = await renderImage(uri);
  try {
    return {
      ...fitToFormat(original, PHOTO_FORMAT),
      jpeg: await encodeJpeg(original, PHOTO_FORMAT),
      thumbnail: await encodeJpeg(original, THUMBNAIL_FORMAT),
    };
  } finally {
    original.release();
  }
}

export async function downscalePhoto(jpeg: Bytes): Promise<Bytes> {
  const { uri, release } = createImageUri(jpeg);
  const original = await renderImage(uri).finally(release);
  return encodeJpeg(original, AI_IMAGE_FORMAT).finally(() => original.release());
}

function loadVideo(player: VideoPlayer, uri: string): Promise<void> {
  return new Promise((resolve, reject) => {
    player.addListener('statusChange', ({ status }) => {
      if (status === 'readyToPlay') resolve();
      if (status === 'error') reject(new Error('Failed to load the video'));
    });
    player.replaceAsync(uri).catch(reject);
  });
}

export async function inspectVideo({ uri }: PickedFile): Promise<VideoDetails> {
  const player = createVideoPlayer(null);
  try {
    await withTimeout(() => loadVideo(player, uri), VIDEO_LOAD_TIMEOUT_MS);
    // For a file that states no duration, this is 0 on iOS and negative on Android.
    const { duration } = player;
    const [frame] = await player.generateThumbnailsAsync([clamp(duration / 2, 0, POSTER_TIME_SECONDS)]);
    if (!frame) throw new Error('The video has no frame');
    const { width, height } = frame;
    const thumbnail = await encodeJpeg(frame, THUMBNAIL_FORMAT).finally(() => frame.release());
    return { width, height, thumbnail, durationMs: duration > 0 ? Math.round(duration * 1000) : null };
  } finally {
    player.release();
  }
}
