import { createImageUri, createVideoUri, prepareDecryptedMedia } from './decrypted-media';
import type { DeviceMedia } from './device-media';
import { downscalePhoto, encodePhoto, inspectVideo } from './encoder';
import { pickFiles } from './picker';

export function createMedia(): DeviceMedia {
  prepareDecryptedMedia();
  return { pickFiles, encodePhoto, downscalePhoto, inspectVideo, createImageUri, createVideoUri };
}
