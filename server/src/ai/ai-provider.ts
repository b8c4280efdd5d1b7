import type { ProviderReply, ReplyRequest, UpdateTexts } from '@forum/core/features/assistant/ai-schemas';

export interface VideoRequest {
  /** Empty if the member gave none. */
  prompt: string;
  /** JPEG images in playing order. */
  images: readonly Uint8Array[];
}

export interface GeneratedVideo {
  mp4: Uint8Array;
  /** A JPEG of at most `MAX_THUMBNAIL_BYTES`. */
  poster: Uint8Array;
  width: number;
  height: number;
  durationMs: number;
}

/**
 * A provider neither logs nor stores its inputs, never blocks the event loop, and stops its work when `signal` aborts.
 * The server validates every result.
 */
export interface AiProvider {
  /** Returns a text for every field of `texts`. */
  organizeUpdate: (texts: UpdateTexts, signal: AbortSignal) => Promise<UpdateTexts>;
  replyToMessage: (request: ReplyRequest, signal: AbortSignal) => Promise<ProviderReply>;
  /** No route calls it: the app recognizes speech on the device. */
  transcribeAudio: (audio: File, signal: AbortSignal) => Promise<string>;
  generateVideo: (request: VideoRequest, signal: AbortSignal) => Promise<GeneratedVideo>;
}
