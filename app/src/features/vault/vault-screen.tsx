import { albums } from '@forum/core/features/vault/tables';
import { groupBy } from 'es-toolkit/array/groupBy';
import { useMemo, type ReactElement } from 'react';
import { useRows } from '@/data/use-rows';
import { VaultGate } from '@/features/locks/vault-gate';
import { LoadingState } from '@/ui/loading-state';
import { CollectionScreen } from './collection-screen';
import { useVaultItems } from './use-vault-items';

function UnlockedVault(): ReactElement {
  const albumRows = useRows(albums);
  const items = useVaultItems();
  const summaries = useMemo(() => {
    const itemsByAlbum = groupBy(items ?? [], ({ albumId }) => albumId ?? '');
    return albumRows.map((album) => ({ album, items: itemsByAlbum[album.id] ?? [] })).reverse();
  }, [albumRows, items]);
  return items ? <CollectionScreen items={items} albums={summaries} /> : <LoadingState />;
}

export function VaultScreen(): ReactElement {
  return (
    <VaultGate>
      <UnlockedVault />
    </VaultGate>
  );
}
