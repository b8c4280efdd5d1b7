import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import type { Sharing } from './device';
import { deleteIfPresent } from './media/delete-if-present';

const RESERVED_FILE_NAME_CHARACTERS = /[/\\:*?"<>|%#]/g;

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

/**
 * On Android the receiving app may read a file after `shareAsync` resolves. So a shared file is deleted at the next
 * share or start, not at once.
 */
export function createSharing(): Sharing {
  deleteIfPresent(getShareDirectory());
  return {
    canShareText: () => true,
    async shareText(text) {
      await Share.share({ message: text });
    },
    async shareFile({ fileName, mimeType, content }) {
      deleteIfPresent(getShareDirectory());
      const file = new File(getShareDirectory(), fileName.replace(RESERVED_FILE_NAME_CHARACTERS, '-'));
      file.create({ intermediates: true });
      file.write(content);
      await shareAsync(file.uri, { mimeType });
    },
  };
}
