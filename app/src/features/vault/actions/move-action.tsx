import { moveVaultItems } from '@forum/core/features/vault/commands';
import { albums } from '@forum/core/features/vault/tables';
import { uniq } from 'es-toolkit/array/uniq';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useExecute } from '@/data/use-action';
import { useRows } from '@/data/use-rows';
import { Button } from '@/ui/button';
import { OptionList } from '@/ui/option-list';
import { Sheet } from '@/ui/sheet';
import { useToast } from '@/ui/toast';
import { AlbumNameSheet } from '../albums/album-name-sheet';
import { formatItemCount } from '../vault-text';
import { ActionButton, type ItemActionProps } from './action-button';

export function MoveAction({ items, onDone }: ItemActionProps): ReactElement {
  const execute = useExecute();
  const showToast = useToast();
  const albumOptions = useRows(albums).map(({ id, name }) => ({ value: id, label: name }));
  const [openSheet, setOpenSheet] = useState<'choose' | 'create' | null>(null);
  const currentAlbumIds = uniq(items.map(({ albumId }) => albumId));
  const countText = formatItemCount(items.length);

  async function moveItems(albumId: string | null): Promise<void> {
    setOpenSheet(null);
    if (!(await execute(moveVaultItems, { ids: items.map(({ id }) => id), albumId }))) return;
    showToast(`Moved ${countText}`);
    onDone?.();
  }

  return (
    <>
      <ActionButton
        label="Move"
        icon={FolderInput}
        disabled={items.length === 0}
        onPress={() => setOpenSheet('choose')}
      />
      <Sheet
        title={`Move ${countText}`}
        visible={openSheet === 'choose'}
        onClose={() => setOpenSheet(null)}
        footer={<Button label="New album" variant="secondary" icon={Plus} onPress={() => setOpenSheet('create')} />}
      >
        <OptionList
          label="Album"
          options={[...albumOptions.reverse(), { value: null, label: 'No album' }]}
          value={currentAlbumIds.length === 1 ? currentAlbumIds[0] : undefined}
          onChange={moveItems}
        />
      </Sheet>
      {openSheet === 'create' && <AlbumNameSheet onSaved={moveItems} onClose={() => setOpenSheet(null)} />}
    </>
  );
}
