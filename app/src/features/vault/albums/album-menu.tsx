import { deleteAlbum } from '@forum/core/features/vault/commands';
import type { Album } from '@forum/core/features/vault/tables';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useSync } from '@/data/sync-context';
import { useExecute } from '@/data/use-action';
import { useIsModerator } from '@/data/use-forum';
import { useConfirm } from '@/ui/confirm';
import { Menu } from '@/ui/menu';
import { AlbumNameSheet } from './album-name-sheet';

export function AlbumMenu({ album }: { album: Album }): ReactElement {
  const { memberId } = useSync();
  const isModerator = useIsModerator();
  const execute = useExecute();
  const requestConfirmation = useConfirm();
  const [isRenaming, setIsRenaming] = useState(false);

  async function confirmAndDelete(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this album?',
      message: 'Its photos and videos stay in the vault.',
      confirmLabel: 'Delete album',
      destructive: true,
    });
    if (isConfirmed && (await execute(deleteAlbum, { id: album.id }))) router.dismissTo('/vault');
  }

  const canDelete = isModerator || album.createdBy === memberId;
  return (
    <>
      <Menu
        label="Album options"
        items={[
          { label: 'Rename album', icon: Pencil, onPress: () => setIsRenaming(true) },
          canDelete && { label: 'Delete album', icon: Trash, destructive: true, onPress: confirmAndDelete },
        ]}
      />
      {isRenaming && (
        <AlbumNameSheet album={album} onSaved={() => setIsRenaming(false)} onClose={() => setIsRenaming(false)} />
      )}
    </>
  );
}
