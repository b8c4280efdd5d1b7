import type { ByteSource } from '@forum/core/features/media/byte-source';
import type { TransferOptions } from '@forum/core/features/media/upload';
import type { Bytes } from '@forum/core/platform';

export interface PickedFile extends ByteSource {
  name: string;
  uri: string;
  /** Deletes the picker's copy of the file. */
  release: () => void;
}

export interface PickOptions {
  allowsVideos: boolean;
  allowsMultiple: boolean;
}

export interface PixelSize {
  width: number;
  height: number;
}

export interface EncodedPhoto extends PixelSize {
  jpeg: Bytes;
  thumbnail: Bytes;
}

export interface VideoDetails extends PixelSize {
  durationMs: number | null;
  /** A JPEG of an early frame. */
  thumbnail: Bytes;
}

export interface ChunkedVideo {
  mimeType: string;
  byteCount: number;
  readChunk: (index: number) => Promise<Bytes>;
}

/** Decrypted media. The URI is invalid after `release`, and after the app's next start. */
export interface MediaUri {
  uri: string;
  release: () => void;
}

export interface DeviceMedia {
  /** Opens the photo library or the file dialog. Resolves to no files if the member cancels. */
  pickFiles: (options: PickOptions) => Promise<PickedFile[] | 'denied'>;
  /** Re-encodes a photo upright and without metadata. Rejects if it cannot be decoded. */
  encodePhoto: (file: PickedFile, mimeType: string) => Promise<EncodedPhoto>;
  /** Returns a copy of a stored photo in `AI_IMAGE_FORMAT`. */
  downscalePhoto: (jpeg: Bytes) => Promise<Bytes>;
  /** Rejects if the video cannot be decoded. */
  inspectVideo: (file: PickedFile) => Promise<VideoDetails>;
  createImageUri: (jpeg: Bytes) => MediaUri;
  /** Resolves once playback can start: at once in a browser, and after the download on a phone. */
  createVideoUri: (video: ChunkedVideo, onProgress: TransferOptions['onProgress']) => Promise<MediaUri>;
}
