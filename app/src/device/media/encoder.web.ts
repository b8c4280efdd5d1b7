import type { Bytes } from '@forum/core/platform';
import type { EncodedPhoto, PickedFile, PixelSize, VideoDetails } from './device-media';
import {
  AI_IMAGE_FORMAT,
  fitToFormat,
  PHOTO_FORMAT,
  POSTER_TIME_SECONDS,
  THUMBNAIL_FORMAT,
  type JpegFormat,
} from './jpeg-formats';

async function encodeJpeg(source: CanvasImageSource, sourceSize: PixelSize, format: JpegFormat): Promise<Bytes> {
  const { width, height } = fitToFormat(sourceSize, format);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('Failed to create a canvas context');
  // JPEG has no transparency, and would show it as black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'high';
  context.drawImage(source, 0, 0, width, height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: format.quality });
  return new Uint8Array(await blob.arrayBuffer());
}

/** `createImageBitmap` applies the EXIF orientation. */
async function decodePhoto(file: PickedFile, mimeType: string): Promise<ImageBitmap> {
  const bytes = await file.readRange(0, file.byteCount);
  if (mimeType !== 'image/heic') return createImageBitmap(new Blob([bytes], { type: mimeType }));
  const { decodeHeic } = await import('./heic-decoder.web');
  return createImageBitmap(await decodeHeic(bytes));
}

export async function encodePhoto(file: PickedFile, mimeType: string): Promise<EncodedPhoto> {
  const bitmap = await decodePhoto(file, mimeType);
  try {
    return {
      ...fitToFormat(bitmap, PHOTO_FORMAT),
      jpeg: await encodeJpeg(bitmap, bitmap, PHOTO_FORMAT),
      thumbnail: await encodeJpeg(bitmap, bitmap, THUMBNAIL_FORMAT),
    };
  } finally {
    bitmap.close();
  }
}

export async function downscalePhoto(jpeg: Bytes): Promise<Bytes> {
  const bitmap = await createImageBitmap(new Blob([jpeg], { type: 'image/jpeg' }));
  return encodeJpeg(bitmap, bitmap, AI_IMAGE_FORMAT).finally(() => bitmap.close());
}

function waitForVideoEvent(video: HTMLVideoElement, eventName: 'loadedmetadata' | 'seeked'): Promise<unknown> {
  return new Promise((resolve, reject) => {
    video.addEventListener(eventName, resolve, { once: true });
    video.addEventListener('error', () => reject(new Error('Failed to decode the video')), { once: true });
  });
}

export async function inspectVideo({ uri }: PickedFile): Promise<VideoDetails> {
  const video = document.createElement('video');
  video.src = uri;
  try {
    await waitForVideoEvent(video, 'loadedmetadata');
    const size = { width: video.videoWidth, height: video.videoHeight };
    if (size.width === 0) throw new Error('The video has no decodable picture track');
    video.currentTime = Math.min(POSTER_TIME_SECONDS, video.duration / 2);
    await waitForVideoEvent(video, 'seeked');
    // A live recording declares no duration.
    const durationMs = Number.isFinite(video.duration) ? Math.round(video.duration * 1000) : null;
    return { ...size, durationMs, thumbnail: await encodeJpeg(video, size, THUMBNAIL_FORMAT) };
  } finally {
    video.removeAttribute('src');
    video.load();
  }
}
