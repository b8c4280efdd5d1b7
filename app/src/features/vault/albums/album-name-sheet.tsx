import { createAlbum, renameAlbum } from '@forum/core/features/vault/commands';
import type { Album } from '@forum/core/features/vault/tables';
import type { ReactElement } from 'react';
import { FormTextField } from '@/data/form-fields';
import { FormSheet } from '@/data/form-sheet';
import { useSync } from '@/data/sync-context';
import { useCommandForm } from '@/data/use-form';

interface AlbumNameSheetProps {
  /** Omit it to create an album. */
  album?: Album;
  onSaved: (albumId: string) => unknown;
  onClose: () => void;
}

export function AlbumNameSheet({ album, onSaved, onClose }: AlbumNameSheetProps): ReactElement {
  const sync = useSync();
  const form = useCommandForm(album ? renameAlbum : createAlbum, {
    defaultValues: { id: album?.id ?? sync.generateId(), name: album?.name ?? '' },
    onSuccess: ({ id }) => onSaved(id),
  });
  return (
    <FormSheet
      form={form}
      title={album ? 'Rename album' : 'New album'}
      submitLabel={album ? 'Save' : 'Create album'}
      onClose={onClose}
    >
      <FormTextField form={form} name="name" label="Album name" autoFocus />
    </FormSheet>
  );
}
