import { createMemorySource } from '@forum/core/features/media/byte-source';
import { DAMAGED_FILE_MESSAGE, detectFileFormat, UnusableFileError } from '@forum/core/features/media/file-format';
import { findSizeRefusal } from '@forum/core/features/media/limits';
import type { PreparedMedia } from '@forum/core/features/media/upload';
import { removeVideoMetadata } from '@forum/core/features/media/video-metadata/remove-video-metadata';
import type { DeviceMedia, PickedFile } from '@/device/media/device-media';

function throwUndecodable(cause: unknown): never {
  throw new UnusableFileError(DAMAGED_FILE_MESSAGE, { cause });
}

/** Checks a file's type and size, then removes its metadata and makes its thumbnail. Sends nothing. */
export async function prepareMedia(
  media: DeviceMedia,
  file: PickedFile,
  allowsVideos: boolean,
): Promise<PreparedMedia> {
  const format = await detectFileFormat(file);
  if (!allowsVideos && format?.kind !== 'photo') {
    throw new UnusableFileError('This file is not a photo. Choose a JPEG, HEIC or PNG file.');
  }
  if (!format) {
    throw new UnusableFileError('This file is not a photo or video. Choose a JPEG, HEIC, PNG, MP4 or MOV file.');
  }
  const { kind, mimeType } = format;
  const sizeRefusal = findSizeRefusal(kind, file.byteCount);
  if (sizeRefusal) throw new UnusableFileError(sizeRefusal);

  if (kind === 'photo') {
    const { jpeg, ...photo } = await media.encodePhoto(file, mimeType).catch(throwUndecodable);
    return { ...photo, kind, mimeType: 'image/jpeg', durationMs: null, content: createMemorySource(jpeg) };
  }
  const content = await removeVideoMetadata(file, mimeType);
  return { ...(await media.inspectVideo(file).catch(throwUndecodable)), kind, mimeType, content };
}
