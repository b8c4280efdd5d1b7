import type { Bytes } from '@forum/core/platform';

// The service worker forwards a video element's Range requests to its page, which downloads and decrypts the chunk.
// So the worker never holds a key or a token, and a URL stops working when its page releases it or closes.

export const VIDEO_PATH_PREFIX = '/sealed-video/';

export interface VideoRangeRequest {
  type: 'video-range';
  pathname: string;
  start: number;
}

/** `bytes` runs from the request's `start` to the end of that chunk. `null` if the video is unavailable. */
export type VideoRangeReply = { bytes: Bytes; byteCount: number; mimeType: string } | null;
