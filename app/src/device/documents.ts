import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { Documents } from './device';

/** Android's document providers report a CSV file under any of these types. */
const CSV_MIME_TYPES = ['text/*', 'application/csv', 'application/vnd.ms-excel', 'application/octet-stream'];

export const documents: Documents = {
  async pickCsvFile(maxBytes) {
    const [asset] = (await getDocumentAsync({ type: CSV_MIME_TYPES, copyToCacheDirectory: true })).assets ?? [];
    if (!asset) return 'cancelled';
    const cachedCopy = new File(asset.uri);
    try {
      if (cachedCopy.size > maxBytes) return 'too-large';
      return { fileName: asset.name, text: new TextDecoder().decode(await cachedCopy.bytes()) };
    } finally {
      cachedCopy.delete();
    }
  },
};
