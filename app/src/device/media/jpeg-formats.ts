import type { PixelSize } from './device-media';

export interface JpegFormat {
  maxLongEdge: number;
  quality: number;
}

/** 4096² pixels is the largest canvas that Safari on an iPhone draws. */
export const PHOTO_FORMAT: JpegFormat = { maxLongEdge: 4096, quality: 0.9 };
export const THUMBNAIL_FORMAT: JpegFormat = { maxLongEdge: 560, quality: 0.72 };
export const AI_IMAGE_FORMAT: JpegFormat = { maxLongEdge: 1280, quality: 0.8 };

/** The first frame of a video is often black. */
export const POSTER_TIME_SECONDS = 0.5;

/** Scales `size` down to the format's limit, keeping its proportions. */
export function fitToFormat({ width, height }: PixelSize, { maxLongEdge }: JpegFormat): PixelSize {
  const scale = Math.min(1, maxLongEdge / Math.max(width, height));
  return { width: Math.max(1, Math.round(width * scale)), height: Math.max(1, Math.round(height * scale)) };
}
