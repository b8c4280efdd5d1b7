import type { Bytes } from '@forum/core/platform';
import { File, FileMode } from 'expo-file-system';
import {
  launchImageLibraryAsync,
  requestMediaLibraryPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
  type ImagePickerAsset,
} from 'expo-image-picker';
import { Platform } from 'react-native';
import { deleteIfPresent } from './delete-if-present';
import type { PickedFile, PickOptions } from './device-media';

function readFileRange(file: File, start: number, end: number): Bytes {
  const handle = file.open(FileMode.ReadOnly);
  try {
    handle.offset = start;
    return handle.readBytes(end - start);
  } finally {
    handle.close();
  }
}

function createPickedFile({ uri, fileName }: ImagePickerAsset): PickedFile {
  const file = new File(uri);
  const byteCount = file.size;
  return {
    uri,
    byteCount,
    name: fileName ?? file.name,
    readRange: (start, end) => Promise.resolve(readFileRange(file, start, Math.min(end, byteCount))),
    release: () => deleteIfPresent(file),
  };
}

export async function pickFiles({ allowsVideos, allowsMultiple }: PickOptions): Promise<PickedFile[] | 'denied'> {
  // Android's photo picker needs no permission.
  if (Platform.OS === 'ios' && !(await requestMediaLibraryPermissionsAsync()).granted) return 'denied';
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: allowsVideos ? ['images', 'videos'] : ['images'],
    allowsMultipleSelection: allowsMultiple,
    orderedSelection: true,
    quality: 1,
    shouldDownloadFromNetwork: true,
    preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
  });
  return (assets ?? []).map(createPickedFile);
}
