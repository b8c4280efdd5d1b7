import { getDocumentAsync } from 'expo-document-picker';
import type { Documents } from './device';

export const documents: Documents = {
  async pickCsvFile(maxBytes) {
    const [asset] = (await getDocumentAsync({ type: ['.csv', '.tsv', '.txt'], base64: false })).assets ?? [];
    if (!asset?.file) return 'cancelled';
    URL.revokeObjectURL(asset.uri);
    if (asset.file.size > maxBytes) return 'too-large';
    return { fileName: asset.name, text: await asset.file.text() };
  },
};
